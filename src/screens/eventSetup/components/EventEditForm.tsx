import {zodResolver} from '@hookform/resolvers/zod';
import {useState, type ReactElement} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {showToast} from '../../../components/ui/showToast';
import {useUnsavedChangesGuard} from '../../../hooks/ui/useUnsavedChangesGuard';
import {useQueuedWrite} from '../../../hooks/writes/useQueuedWrite';
import {useRefusedInput} from '../../../hooks/writes/useRefusedInput';
import {createFormErrorHandler} from '../../../refusals/createFormErrorHandler';
import type {EventView} from '../../../services/generated/api';
import {findChanges} from '../../../utils/findChanges';
import {
  eventSchema,
  type EventFormOutput,
} from '../../../utils/validation/eventSchemas';
import {applyEventChanges} from '../../../writes/definitions/eventWrites';
import {convertToFormValues} from '../eventFormValues';
import EventFormLayout from './EventFormLayout';
import StoredFieldsSection from './StoredFieldsSection';

interface Props {
  event: EventView;
}

export default function EventEditForm({event}: Props): ReactElement {
  const {t} = useTranslation(['eventSetup', 'common']);
  const refusedInput = useRefusedInput('updateEvent');
  // Edits are relative to the event as it was opened, so they never revert another device's changes.
  const [openedEvent] = useState(event);
  const form = useForm({
    resolver: zodResolver(eventSchema),
    defaultValues: convertToFormValues(
      refusedInput
        ? applyEventChanges(openedEvent, refusedInput.changes)
        : openedEvent,
    ),
  });
  const {guardSheet, leaveScreen} = useUnsavedChangesGuard(
    form.formState.isDirty,
  );
  const updateEvent = useQueuedWrite('updateEvent', event.id, {
    onError: createFormErrorHandler(form),
  });

  function saveEvent({venue, ...settings}: EventFormOutput): void {
    const settingEdits = findChanges(
      event,
      findChanges(openedEvent, settings).changes,
    );
    const venueEdits = findChanges(
      event.venue,
      findChanges(openedEvent.venue, venue).changes,
    );
    updateEvent.mutate(
      {
        changes: {...settingEdits.changes, venue: venueEdits.changes},
        previous: {...settingEdits.previous, venue: venueEdits.previous},
      },
      {
        onSuccess() {
          showToast(t('saved'), 'success');
          leaveScreen();
        },
      },
    );
  }

  return (
    <>
      <EventFormLayout
        form={form}
        fieldsSection={<StoredFieldsSection event={event} />}
        submitLabel={t('common:actions.save')}
        isSaving={updateEvent.isPending}
        onSubmit={saveEvent}
      />
      {guardSheet}
    </>
  );
}
