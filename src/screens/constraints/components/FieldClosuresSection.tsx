import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useEventNames} from '../../../hooks/events/useEventNames';
import type {PeriodFormValues} from '../../../utils/validation/constraintSchemas';
import {listFieldOptions} from '../constraintOptions';
import type {ConstraintSectionProps} from '../ConstraintSectionProps';
import {
  ALL_FIELDS_ID,
  collapseClosures,
  expandClosures,
} from '../fieldClosures';
import {formatPeriod} from '../formatPeriod';
import {useRefusedAdditions} from '../useRefusedAdditions';
import ConstraintList from './ConstraintList';
import PeriodSheet from './PeriodSheet';

export default function FieldClosuresSection({
  event,
  constraints,
  onChange,
  onSave,
}: ConstraintSectionProps): ReactElement {
  const {t} = useTranslation('scheduling');
  const names = useEventNames(event.id);
  const {fields} = event.venue;
  const closures = collapseClosures(constraints.fieldClosures, fields);
  const [refusedClosure] = collapseClosures(
    useRefusedAdditions('fieldClosures'),
    fields,
  );

  function addClosure({
    subjectId: fieldId,
    ...period
  }: PeriodFormValues): Promise<unknown> {
    return onSave({
      fieldClosures: [
        ...constraints.fieldClosures,
        ...expandClosures([{fieldId, period}], fields),
      ],
    });
  }

  return (
    <ConstraintList
      kind="closures"
      items={closures}
      describeItem={({fieldId, period}) => ({
        title:
          fieldId === ALL_FIELDS_ID
            ? t('constraints.fields.all')
            : names.getFieldName(fieldId),
        subtitle: formatPeriod(period),
      })}
      onRemove={remaining =>
        onChange({fieldClosures: expandClosures(remaining, fields)})
      }
      isInitiallyAdding={refusedClosure !== undefined}
      renderAddSheet={closeSheet => (
        <PeriodSheet
          kind="closures"
          event={event}
          subjectOptions={[
            {value: ALL_FIELDS_ID, label: t('constraints.fields.all')},
            ...listFieldOptions(event),
          ]}
          initialValues={
            refusedClosure && {
              subjectId: refusedClosure.fieldId,
              ...refusedClosure.period,
            }
          }
          onSave={addClosure}
          onClose={closeSheet}
        />
      )}
    />
  );
}
