import {useQuery} from '@tanstack/react-query';
import {searchEvents} from '../../services/eventService';
import type {EventSearchResults} from '../../services/generated/api';
import {useQueryResult, type QueryResult} from '../queries/useQueryResult';
import {useIsScreenFocused} from '../runtime/useIsScreenFocused';

export function useSearchEvents(
  query: string,
): QueryResult<EventSearchResults> {
  return useQueryResult(
    useQuery({
      queryKey: ['eventSearch', query],
      queryFn: ({signal}) => searchEvents(query, signal),
      enabled: useIsScreenFocused(),
      staleTime: 0,
    }),
  );
}
