import type {ReactElement} from 'react';
import {useController, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import DateTimeField from '../../../components/fields/DateTimeField';
import FieldGrid from '../../../components/fields/FieldGrid';
import FormDateTimeField from '../../../components/form/FormDateTimeField';
import FormNumberField from '../../../components/form/FormNumberField';
import DefaultValueLabel from '../../../components/rules/DefaultValueLabel';
import SectionHeader from '../../../components/ui/SectionHeader';
import {DEFAULT_HOURS, type EventForm} from '../eventFormValues';

interface Props {
  form: EventForm;
}

export default function ScheduleSection({form}: Props): ReactElement {
  const {t} = useTranslation('eventSetup');
  const {control} = form;
  const values = useWatch({control});
  const startDate = useController({control, name: 'startDate'});

  function changeStartDate(date: string): void {
    const endDate = form.getValues('endDate');
    startDate.field.onChange(date);
    form.setValue('endDate', endDate < date ? date : endDate, {
      shouldDirty: true,
      shouldValidate: form.formState.isSubmitted,
    });
  }

  function renderSourceLabel(name: keyof typeof DEFAULT_HOURS): ReactElement {
    return (
      <DefaultValueLabel
        value={values[name]}
        defaultValue={DEFAULT_HOURS[name]}
      />
    );
  }

  return (
    <>
      <SectionHeader title={t('schedule.title')} variant="title" />
      <FieldGrid minColumnWidth={192}>
        <DateTimeField
          mode="date"
          label={t('schedule.startDate')}
          value={startDate.field.value}
          error={startDate.fieldState.error?.message}
          onChange={changeStartDate}
        />
        <FormDateTimeField
          control={control}
          name="endDate"
          mode="date"
          label={t('schedule.endDate')}
          minimumDate={values.startDate || undefined}
        />
      </FieldGrid>
      <FieldGrid minColumnWidth={160}>
        {(['dayStart', 'dayEnd'] as const).map(name => (
          <FormDateTimeField
            key={name}
            control={control}
            name={name}
            mode="time"
            label={t(`schedule.${name}`)}
            labelAccessory={renderSourceLabel(name)}
          />
        ))}
      </FieldGrid>
      <FormNumberField
        control={control}
        name="maxHoursPerDay"
        label={t('schedule.maxHours')}
        labelAccessory={renderSourceLabel('maxHoursPerDay')}
        suffix={t('schedule.maxHoursUnit')}
        hint={t('schedule.maxHoursHint')}
        allowsDecimals
      />
    </>
  );
}
