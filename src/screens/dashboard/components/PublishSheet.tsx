import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import ConfirmSheet from '../../../components/sheets/ConfirmSheet';
import Banner from '../../../components/ui/Banner';
import {showToast} from '../../../components/ui/showToast';
import type {EventWithGames} from '../../../hooks/events/useEventWithGames';
import {usePublishEvent} from '../../../hooks/events/usePublishEvent';
import {describeScheduleGap} from '../scheduleProgress';

interface Props extends EventWithGames {
  onClose: () => void;
}

export default function PublishSheet({
  event,
  games,
  onClose,
}: Props): ReactElement {
  const {t} = useTranslation('dashboard', {keyPrefix: 'publish'});
  const [errorMessage, setErrorMessage] = useState<string>();
  const publishEvent = usePublishEvent(event.id, {
    onSuccess() {
      onClose();
      showToast(t('success'));
    },
    onError: (_error, message) => setErrorMessage(message),
  });
  const scheduleGap = describeScheduleGap(event, games);

  return (
    <ConfirmSheet
      isOpen
      title={t('title', {name: event.name})}
      message={t('message', {code: event.code})}
      confirmLabel={t('confirm')}
      isLoading={publishEvent.isPending}
      error={errorMessage}
      onConfirm={publishEvent.mutate}
      onClose={onClose}>
      {scheduleGap && (
        <Banner tone="caution" title={scheduleGap} message={t('scheduleGap')} />
      )}
    </ConfirmSheet>
  );
}
