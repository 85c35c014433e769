import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';

import ConfirmWriteSheet from '../../../components/sheets/ConfirmWriteSheet';
import LoadingState from '../../../components/states/LoadingState';
import SkeletonCards from '../../../components/states/SkeletonCards';
import Banner from '../../../components/ui/Banner';
import SectionHeader from '../../../components/ui/SectionHeader';
import {useGetAnnouncements} from '../../../hooks/announcements/useGetAnnouncements';
import {useGetScheduledAnnouncements} from '../../../hooks/announcements/useGetScheduledAnnouncements';
import {usePendingInputs} from '../../../hooks/writes/usePendingInputs';
import {describeError} from '../../../refusals/describeError';
import type {EventView} from '../../../services/generated/api';
import AnnouncementHistoryCard from './AnnouncementHistoryCard';

/** Lists the scheduled announcements, then the sent ones. */
export default function AnnouncementHistory({
  event,
}: {
  event: EventView;
}): ReactElement {
  const {t} = useTranslation(['announcements', 'common']);
  const queries = [
    useGetScheduledAnnouncements(event.id),
    useGetAnnouncements(event.id),
  ];
  const queuedAnnouncements = usePendingInputs('createAnnouncement', event.id);
  const [idToDelete, setIdToDelete] = useState<string>();

  const error = queries.find(query => query.error)?.error;
  if (error) {
    return (
      <Banner
        tone="neutral"
        title={t('history.title')}
        message={describeError(error)}
        action={{
          label: t('common:actions.retry'),
          onPress: () => queries.forEach(query => query.refetch()),
        }}
      />
    );
  }
  if (queries.some(query => query.isLoading)) {
    return (
      <LoadingState>
        <SkeletonCards cardCount={1} rowCount={1} />
      </LoadingState>
    );
  }
  // An announcement that has just become due is briefly in both views.
  const announcementsById = new Map(
    queries
      .flatMap(query => query.data?.announcements ?? [])
      .map(announcement => [announcement.id, announcement]),
  );

  return (
    <>
      {announcementsById.size > 0 && (
        <SectionHeader title={t('history.title')} />
      )}
      {[...announcementsById].map(([id, announcement]) => (
        <AnnouncementHistoryCard
          key={id}
          announcement={announcement}
          timeZone={event.venue.timeZone}
          isQueued={queuedAnnouncements.some(queued => queued.id === id)}
          onDelete={
            event.state === 'complete' ? undefined : () => setIdToDelete(id)
          }
        />
      ))}
      {idToDelete && (
        <ConfirmWriteSheet
          eventId={event.id}
          type="deleteAnnouncement"
          input={{id: idToDelete}}
          title={t('history.deleteTitle')}
          message={t('history.deleteMessage')}
          confirmLabel={t('history.delete')}
          onClose={() => setIdToDelete(undefined)}
        />
      )}
    </>
  );
}
