import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {useEventNames} from '../../../hooks/events/useEventNames';
import type {Period} from '../../../services/generated/api';
import {listFieldOptions} from '../constraintOptions';
import type {ConstraintSectionProps} from '../ConstraintSectionProps';
import {formatPeriod} from '../formatPeriod';
import ConstraintList from './ConstraintList';
import PeriodSheet from './PeriodSheet';

const ALL_FIELDS = 'all';

export default function FieldClosuresSection({
  event,
  constraints,
  onChange,
  onSave,
}: ConstraintSectionProps): ReactElement {
  const {t} = useTranslation('scheduling');
  const names = useEventNames(event.id);

  function addClosures(subjectId: string, period: Period): Promise<unknown> {
    const closures = event.venue.fields
      .filter(({id}) => subjectId === ALL_FIELDS || subjectId === id)
      .map(({id}) => ({fieldId: id, period}));
    return onSave({fieldClosures: [...constraints.fieldClosures, ...closures]});
  }

  return (
    <ConstraintList
      kind="closures"
      items={constraints.fieldClosures}
      describeItem={({fieldId, period}) => ({
        title: names.getFieldName(fieldId),
        subtitle: formatPeriod(period),
      })}
      onRemove={fieldClosures => onChange({fieldClosures})}
      renderAddSheet={closeSheet => (
        <PeriodSheet
          kind="closures"
          event={event}
          subjectOptions={[
            {value: ALL_FIELDS, label: t('constraints.fields.all')},
            ...listFieldOptions(event),
          ]}
          onSave={({subjectId, ...period}) => addClosures(subjectId, period)}
          onClose={closeSheet}
        />
      )}
    />
  );
}
