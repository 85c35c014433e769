import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import DateTimeField from '../../../components/fields/DateTimeField';
import SelectField from '../../../components/fields/SelectField';
import Card from '../../../components/ui/Card';
import type {EventView} from '../../../services/generated/api';
import type {TimeSlotSubject} from '../../../services/moveService';
import {useIsLargeText} from '../../../theme/useIsLargeText';
import {
  createDraft,
  type OptionalTimeSlot,
  parseDraft,
  type TimeSlotDraft,
} from '../timeSlotDraft';
import TimeSlotSuggestions from './TimeSlotSuggestions';

interface Props {
  event: EventView;
  /** Undefined hides the suggestions. */
  subject: TimeSlotSubject | undefined;
  currentTimeSlot?: OptionalTimeSlot;
  value: TimeSlotDraft;
  onChange: (value: TimeSlotDraft) => void;
}

export default function TimeSlotFields({
  event,
  subject,
  currentTimeSlot = {},
  value,
  onChange,
}: Props): ReactElement {
  const {t} = useTranslation(['moves', 'common']);
  const {fields, timeZone} = event.venue;
  const isLargeText = useIsLargeText();
  const isStarted = Object.values(value).some(Boolean);

  function bindValue(name: keyof TimeSlotDraft): {
    value: string;
    placeholder: string;
    hint?: string;
    onChange: (text: string) => void;
  } {
    return {
      value: value[name],
      placeholder: t('common:fields.choose'),
      hint: isStarted && !value[name] ? t('timeSlot.required') : undefined,
      onChange: text => onChange({...value, [name]: text}),
    };
  }

  return (
    <Card className="gap-3">
      {subject && (
        <TimeSlotSuggestions
          event={event}
          subject={subject}
          currentTimeSlot={currentTimeSlot}
          selectedTimeSlot={parseDraft(value, timeZone)}
          onSelect={timeSlot => onChange(createDraft(timeSlot, timeZone))}
        />
      )}
      <SelectField
        label={t('timeSlot.field')}
        options={fields.map(({id, name}) => ({value: id, label: name}))}
        {...bindValue('fieldId')}
      />
      <View className="flex-row flex-wrap gap-3">
        <DateTimeField
          mode="date"
          label={t('timeSlot.date')}
          className={isLargeText ? 'w-full' : 'grow basis-40'}
          {...bindValue('date')}
        />
        <DateTimeField
          mode="time"
          label={t('timeSlot.time')}
          className={isLargeText ? 'w-full' : 'grow basis-32'}
          {...bindValue('time')}
        />
      </View>
    </Card>
  );
}
