import {PUBLIC_VIEW_NAMES} from '../../queries/prefetchEventViews';
import type {EventView} from '../../services/generated/api';
import type {QueryResult} from '../queries/useQueryResult';
import {useEventView} from './useEventView';
import {usePrefetchEventViews} from './usePrefetchEventViews';

/** Returns the event, and caches each of its public views for offline use. */
export function useGetEvent(eventId?: string): QueryResult<EventView> {
  const result = useEventView(eventId, 'event');
  usePrefetchEventViews(result.data, PUBLIC_VIEW_NAMES);
  return result;
}
