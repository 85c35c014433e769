import Clock from 'iconsax-react-native/dist/esm/Clock';
import Trash from 'iconsax-react-native/dist/esm/Trash';
import VolumeHigh from 'iconsax-react-native/dist/esm/VolumeHigh';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import MessageHeader from '../../../components/inbox/MessageHeader';
import ConfirmSheet from '../../../components/sheets/ConfirmSheet';
import ErrorState from '../../../components/states/ErrorState';
import Card from '../../../components/ui/Card';
import IconButton from '../../../components/ui/IconButton';
import SectionHeader from '../../../components/ui/SectionHeader';
import Text from '../../../components/ui/Text';
import {useGetAnnouncements} from '../../../hooks/announcements/useGetAnnouncements';
import {useGetScheduledAnnouncements} from '../../../hooks/announcements/useGetScheduledAnnouncements';
import {usePendingInputs} from '../../../hooks/writes/usePendingInputs';
import {useQueuedWrite} from '../../../hooks/writes/useQueuedWrite';
import type {Announcement, EventView} from '../../../services/generated/api';
import {formatDayAndTime} from '../../../utils/dateFormat';

/** Lists the scheduled announcements, then the sent ones. */
export default function AnnouncementHistory({
  event,
}: {
  event: EventView;
}): ReactElement {
  const {t} = useTranslation(['inbox', 'common']);
  const sentQuery = useGetAnnouncements(event.id);
  const scheduledQuery = useGetScheduledAnnouncements(event.id);
  const queuedAnnouncements = usePendingInputs('createAnnouncement', event.id);
  const deleteAnnouncement = useQueuedWrite('deleteAnnouncement', event.id);
  const [idToDelete, setIdToDelete] = useState<string>();

  const failedQuery = [sentQuery, scheduledQuery].find(({error}) => error);
  if (failedQuery?.error) {
    return (
      <ErrorState error={failedQuery.error} onRetry={failedQuery.refetch} />
    );
  }
  // An announcement that has just become due is briefly in both views.
  const announcements = [
    ...(scheduledQuery.data?.announcements ?? []),
    ...(sentQuery.data?.announcements ?? []),
  ];
  const announcementsById = new Map(
    announcements.map(announcement => [announcement.id, announcement]),
  );

  function renderAnnouncement({
    id,
    text,
    sendAt,
    sentAt,
  }: Announcement): ReactElement {
    const isQueued = queuedAnnouncements.some(queued => queued.id === id);
    const storedStatus = sentAt ? 'sent' : 'scheduled';
    const status = isQueued ? 'queued' : storedStatus;
    return (
      <Card key={id} className="gap-3">
        <MessageHeader
          icon={status === 'sent' ? VolumeHigh : Clock}
          tone={status === 'sent' ? 'accent' : 'caution'}
          title={t(`history.statuses.${status}`)}
          subtitle={formatDayAndTime(sentAt ?? sendAt, event.venue.timeZone)}
          trailing={
            event.state !== 'complete' && (
              <IconButton
                icon={Trash}
                variant="plain"
                label={t('history.delete')}
                onPress={() => setIdToDelete(id)}
              />
            )
          }
        />
        <Text selectable>{text}</Text>
      </Card>
    );
  }

  function confirmDeletion(): void {
    if (idToDelete) {
      deleteAnnouncement.mutate({id: idToDelete});
    }
    setIdToDelete(undefined);
  }

  return (
    <>
      {announcementsById.size > 0 && (
        <SectionHeader title={t('history.title')} />
      )}
      {[...announcementsById.values()].map(renderAnnouncement)}
      <ConfirmSheet
        isOpen={idToDelete !== undefined}
        title={t('history.deleteTitle')}
        message={t('history.deleteMessage')}
        confirmLabel={t('common:actions.delete')}
        isDestructive
        onConfirm={confirmDeletion}
        onClose={() => setIdToDelete(undefined)}
      />
    </>
  );
}
