import type {ReactElement} from 'react';
import {useEventNames} from '../../../hooks/events/useEventNames';
import {formatTeamWithDivision, listTeamOptions} from '../constraintOptions';
import type {ConstraintSectionProps} from '../ConstraintSectionProps';
import {useRefusedAdditions} from '../useRefusedAdditions';
import ConstraintList from './ConstraintList';
import TeamLinkSheet from './TeamLinkSheet';

export default function TeamLinksSection({
  event,
  constraints,
  onChange,
  onSave,
}: ConstraintSectionProps): ReactElement {
  const names = useEventNames(event.id);
  const [refusedLink] = useRefusedAdditions('teamLinks');
  return (
    <ConstraintList
      kind="links"
      items={constraints.teamLinks}
      describeItem={({teamIds}) => ({
        title: teamIds
          .map(teamId => formatTeamWithDivision(teamId, names))
          .join(' + '),
      })}
      onRemove={teamLinks => onChange({teamLinks})}
      isInitiallyAdding={refusedLink !== undefined}
      renderAddSheet={closeSheet => (
        <TeamLinkSheet
          teamOptions={listTeamOptions(event)}
          initialLink={refusedLink}
          onSave={link => onSave({teamLinks: [...constraints.teamLinks, link]})}
          onClose={closeSheet}
        />
      )}
    />
  );
}
