import {zodResolver} from '@hookform/resolvers/zod';
import type {ReactElement} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import FieldGrid from '../../../components/fields/FieldGrid';
import type {Option} from '../../../components/fields/OptionRow';
import FormDateTimeField from '../../../components/form/FormDateTimeField';
import FormSelectField from '../../../components/form/FormSelectField';
import type {EventView} from '../../../services/generated/api';
import {
  periodSchema,
  type PeriodFormValues,
} from '../../../utils/validation/constraintSchemas';
import {listDateOptions} from '../constraintOptions';
import ConstraintFormSheet from './ConstraintFormSheet';

interface Props {
  kind: 'closures' | 'unavailabilities';
  event: EventView;
  /** The fields or teams to which the period can apply. */
  subjectOptions: Option<string>[];
  /** Undefined starts with the whole first day and no subject. */
  initialValues: PeriodFormValues | undefined;
  onSave: (values: PeriodFormValues) => Promise<unknown>;
  onClose: () => void;
}

export default function PeriodSheet({
  kind,
  event,
  subjectOptions,
  initialValues,
  ...sheetProps
}: Props): ReactElement {
  const {t} = useTranslation('scheduling');
  const form = useForm({
    resolver: zodResolver(periodSchema),
    defaultValues: initialValues ?? {
      subjectId: '',
      date: event.startDate,
      start: event.dayStart,
      end: event.dayEnd,
    },
  });
  const {control} = form;
  return (
    <ConstraintFormSheet
      title={t(`constraints.${kind}.add`)}
      form={form}
      {...sheetProps}>
      <FormSelectField
        control={control}
        name="subjectId"
        label={t(`constraints.${kind}.subject`)}
        options={subjectOptions}
      />
      <FormSelectField
        control={control}
        name="date"
        label={t('constraints.period.date')}
        options={listDateOptions(event)}
      />
      <FieldGrid>
        {(['start', 'end'] as const).map(name => (
          <FormDateTimeField
            key={name}
            control={control}
            name={name}
            mode="time"
            label={t(`constraints.period.${name}`)}
          />
        ))}
      </FieldGrid>
    </ConstraintFormSheet>
  );
}
