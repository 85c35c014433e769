import {useQuery, type UseQueryResult} from '@tanstack/react-query';
import type {SlipView} from '../../../services/generated/api';
import {fetchSlip, isInvalidSlipError} from '../../../services/slipService';
import {cacheSlipView, findCachedSlip} from '../slipCache';

/** Polling detects a rotation and a new day, neither of which changes the event's revision. */
const POLL_INTERVAL_MS = 30_000;

export function getSlipQueryKey(token: string): string[] {
  return ['slip', token];
}

export function useGetSlip(token: string): UseQueryResult<SlipView> {
  const cachedSlip = findCachedSlip(token);
  return useQuery({
    queryKey: getSlipQueryKey(token),
    queryFn: async () => cacheSlipView(token, await fetchSlip(token)),
    initialData: cachedSlip?.view,
    initialDataUpdatedAt: cachedSlip?.updatedAt,
    networkMode: 'offlineFirst',
    retry: false,
    refetchInterval: ({state}) =>
      !isInvalidSlipError(state.error) && POLL_INTERVAL_MS,
  });
}
