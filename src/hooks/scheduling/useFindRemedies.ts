import {useQuery, type UseQueryResult} from '@tanstack/react-query';

import type {Remedy} from '../../services/generated/api';
import {findRemedies} from '../../services/schedulingService';

export function useFindRemedies(
  eventId: string,
  planHash: string,
): UseQueryResult<Remedy[]> {
  return useQuery({
    queryKey: ['remedies', eventId, planHash],
    queryFn: ({signal}) => findRemedies(eventId, signal),
    staleTime: 'static',
    gcTime: 0,
    retry: false,
  });
}
