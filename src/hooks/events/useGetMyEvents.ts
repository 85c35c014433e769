import {MY_EVENTS_QUERY_KEY} from '../../queries/eventQueries';
import {fetchMyEvents} from '../../services/eventService';
import type {OwnedEventList} from '../../services/generated/api';
import {useCachedQuery} from '../queries/useCachedQuery';
import type {QueryResult} from '../queries/useQueryResult';

export function useGetMyEvents(): QueryResult<OwnedEventList> {
  return useCachedQuery({
    queryKey: MY_EVENTS_QUERY_KEY,
    queryFn: fetchMyEvents,
    staleTime: 0,
  });
}
