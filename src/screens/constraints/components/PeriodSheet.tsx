import {zodResolver} from '@hookform/resolvers/zod';
import {useMutation} from '@tanstack/react-query';
import type {ReactElement} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import type {Option} from '../../../components/fields/OptionRow';
import FormDateTimeField from '../../../components/form/FormDateTimeField';
import FormSelectField from '../../../components/form/FormSelectField';
import Sheet from '../../../components/sheets/Sheet';
import type {EventView, Period} from '../../../services/generated/api';
import {periodSchema} from '../../../utils/validation/constraintSchemas';
import {listDateOptions} from '../constraintOptions';
import SaveButton from './SaveButton';

interface Props {
  kind: 'closures' | 'unavailabilities';
  event: EventView;
  /** The fields or teams to which the period can apply. */
  subjectOptions: Option<string>[];
  onSave: (values: Period & {subjectId: string}) => Promise<unknown>;
  onClose: () => void;
}

export default function PeriodSheet({
  kind,
  event,
  subjectOptions,
  onSave,
  onClose,
}: Props): ReactElement {
  const {t} = useTranslation('scheduling');
  const mutation = useMutation({mutationFn: onSave, onSuccess: onClose});
  const {control, formState, handleSubmit} = useForm({
    resolver: zodResolver(periodSchema),
    defaultValues: {
      subjectId: '',
      date: event.startDate,
      start: event.dayStart,
      end: event.dayEnd,
    },
  });
  return (
    <Sheet
      isOpen
      title={t(`constraints.${kind}.add`)}
      hasUnsavedChanges={formState.isDirty}
      onClose={onClose}>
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
      <View className="flex-row flex-wrap gap-3">
        {(['start', 'end'] as const).map(name => (
          <FormDateTimeField
            key={name}
            control={control}
            name={name}
            mode="time"
            label={t(`constraints.period.${name}`)}
            className="grow basis-32"
          />
        ))}
      </View>
      <SaveButton
        mutation={mutation}
        onPress={handleSubmit(values => mutation.mutate(values))}
      />
    </Sheet>
  );
}
