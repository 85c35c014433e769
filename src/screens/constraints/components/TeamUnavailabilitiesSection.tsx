import type {ReactElement} from 'react';
import {useEventNames} from '../../../hooks/events/useEventNames';
import {formatTeamWithDivision, listTeamOptions} from '../constraintOptions';
import type {ConstraintSectionProps} from '../ConstraintSectionProps';
import {formatPeriod} from '../formatPeriod';
import {useRefusedAdditions} from '../useRefusedAdditions';
import ConstraintList from './ConstraintList';
import PeriodSheet from './PeriodSheet';

export default function TeamUnavailabilitiesSection({
  event,
  constraints,
  onChange,
  onSave,
}: ConstraintSectionProps): ReactElement {
  const names = useEventNames(event.id);
  const items = constraints.teamUnavailabilities;
  const [refusedItem] = useRefusedAdditions('teamUnavailabilities');
  return (
    <ConstraintList
      kind="unavailabilities"
      items={items}
      describeItem={({teamId, period}) => ({
        title: formatTeamWithDivision(teamId, names),
        subtitle: formatPeriod(period),
      })}
      onRemove={teamUnavailabilities => onChange({teamUnavailabilities})}
      isInitiallyAdding={refusedItem !== undefined}
      renderAddSheet={closeSheet => (
        <PeriodSheet
          kind="unavailabilities"
          event={event}
          subjectOptions={listTeamOptions(event)}
          initialValues={
            refusedItem && {
              subjectId: refusedItem.teamId,
              ...refusedItem.period,
            }
          }
          onSave={({subjectId, ...period}) =>
            onSave({
              teamUnavailabilities: [...items, {teamId: subjectId, period}],
            })
          }
          onClose={closeSheet}
        />
      )}
    />
  );
}
