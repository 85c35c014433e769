import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import ConfirmSheet from '../../../components/sheets/ConfirmSheet';
import {showToast} from '../../../components/ui/showToast';
import {useDeleteEvent} from '../../../hooks/events/useDeleteEvent';
import type {EventSummary} from '../../../services/generated/api';

interface Props {
  event: EventSummary;
  onClose: () => void;
}

export default function DeleteDraftSheet({
  event,
  onClose,
}: Props): ReactElement {
  const {t} = useTranslation('dashboard', {keyPrefix: 'delete'});
  const [errorMessage, setErrorMessage] = useState<string>();
  const deleteEvent = useDeleteEvent(event.id, {
    onSuccess() {
      onClose();
      showToast(t('success'));
    },
    onError: (_error, message) => setErrorMessage(message),
  });

  return (
    <ConfirmSheet
      isOpen
      isDestructive
      title={t('title', {name: event.name})}
      message={t('message')}
      confirmLabel={t('confirm')}
      isLoading={deleteEvent.isPending}
      error={errorMessage}
      onConfirm={deleteEvent.mutate}
      onClose={onClose}
    />
  );
}
