import type {ReactElement} from 'react';

import {useEventNames} from '../../../hooks/events/useEventNames';
import {formatTeamWithDivision, listTeamOptions} from '../constraintOptions';
import type {ConstraintSectionProps} from '../ConstraintSectionProps';
import ConstraintList from './ConstraintList';
import TeamLinkSheet from './TeamLinkSheet';

export default function TeamLinksSection({
  event,
  constraints,
  onChange,
  onSave,
}: ConstraintSectionProps): ReactElement {
  const names = useEventNames(event.id);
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
      renderAddSheet={closeSheet => (
        <TeamLinkSheet
          teamOptions={listTeamOptions(event)}
          onSave={teamIds =>
            onSave({teamLinks: [...constraints.teamLinks, {teamIds}]})
          }
          onClose={closeSheet}
        />
      )}
    />
  );
}
