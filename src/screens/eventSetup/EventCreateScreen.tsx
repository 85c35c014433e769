import {zodResolver} from '@hookform/resolvers/zod';
import {useState, type ReactElement} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import Screen from '../../components/layout/Screen';
import {showToast} from '../../components/ui/showToast';
import {useUnsavedChangesGuard} from '../../hooks/ui/useUnsavedChangesGuard';
import {useQueuedWrite} from '../../hooks/writes/useQueuedWrite';
import {useRefusedInput} from '../../hooks/writes/useRefusedInput';
import type {ScreenProps} from '../../navigation/types';
import {createFormErrorHandler} from '../../refusals/createFormErrorHandler';
import {createId} from '../../utils/createId';
import {
  eventSchema,
  type EventFormOutput,
} from '../../utils/validation/eventSchemas';
import type {WriteOutcome} from '../../writes/WriteQueue';
import EventFormLayout from './components/EventFormLayout';
import NewFieldsSection from './components/NewFieldsSection';
import {convertToFormValues, createBlankFormValues} from './eventFormValues';

export default function EventCreateScreen({
  navigation,
}: ScreenProps<'EventCreate'>): ReactElement {
  const {t} = useTranslation('eventSetup');
  const refusedInput = useRefusedInput('createEvent');
  const [eventId] = useState(() => refusedInput?.id ?? createId());
  const form = useForm({
    resolver: zodResolver(eventSchema),
    defaultValues: refusedInput
      ? {
          ...convertToFormValues(refusedInput),
          newFields: refusedInput.venue.fields,
        }
      : createBlankFormValues(),
  });
  const {guardSheet, leaveScreen} = useUnsavedChangesGuard(
    form.formState.isDirty,
  );
  const createEvent = useQueuedWrite('createEvent', eventId, {
    onError: createFormErrorHandler(form),
  });

  function openNextScreen(outcome: WriteOutcome): void {
    if (outcome.status === 'queued') {
      showToast(t('createQueued'), 'info');
      navigation.popTo('MyEvents');
    } else {
      navigation.replace('EventDashboard', {eventId});
      navigation.navigate('PresetSelect', {eventId});
    }
  }

  function saveEvent({
    newFields = [],
    venue,
    ...settings
  }: EventFormOutput): void {
    createEvent.mutate(
      {id: eventId, ...settings, venue: {...venue, fields: newFields}},
      {onSuccess: outcome => leaveScreen(() => openNextScreen(outcome))},
    );
  }

  return (
    <Screen title={t('createTitle')} subtitle={t('createSubtitle')}>
      <EventFormLayout
        form={form}
        fieldsSection={<NewFieldsSection form={form} />}
        submitLabel={t('create')}
        isSaving={createEvent.isPending}
        onSubmit={saveEvent}
      />
      {guardSheet}
    </Screen>
  );
}
