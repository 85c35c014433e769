import {keepPreviousData, useQuery} from '@tanstack/react-query';

import {getEventQueryKey} from '../../queries/eventQueries';
import type {HypotheticalScore, WhatIfView} from '../../services/generated/api';
import {fetchWhatIf} from '../../services/standingsService';
import {useQueryResult, type QueryResult} from '../queries/useQueryResult';

interface WhatIfResult extends QueryResult<WhatIfView> {
  /** True while `data` belongs to earlier scores. */
  isPlaceholderData: boolean;
}

export function useGetWhatIf(
  eventId: string,
  poolId: string,
  scores: HypotheticalScore[],
): WhatIfResult {
  const query = useQuery({
    queryKey: [...getEventQueryKey(eventId), 'whatIf', poolId, scores],
    queryFn: () => fetchWhatIf(poolId, {scores}),
    enabled: scores.length > 0,
    placeholderData: keepPreviousData,
    gcTime: 0,
    meta: {isPersisted: false},
  });
  return {...useQueryResult(query), isPlaceholderData: query.isPlaceholderData};
}
