import type {PendingReviewsView} from '../../services/generated/api';
import {useEventView} from '../events/useEventView';
import type {QueryResult} from '../queries/useQueryResult';

export function useGetPendingReviews(
  eventId: string,
): QueryResult<PendingReviewsView> {
  return useEventView(eventId, 'pending-reviews');
}
