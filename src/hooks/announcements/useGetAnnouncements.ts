import type {AnnouncementsView} from '../../services/generated/api';
import {useEventView} from '../events/useEventView';
import type {QueryResult} from '../queries/useQueryResult';

export function useGetAnnouncements(
  eventId: string,
): QueryResult<AnnouncementsView> {
  return useEventView(eventId, 'announcements');
}
