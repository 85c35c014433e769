import {useQuery, type UseQueryResult} from '@tanstack/react-query';

import type {DryRunView} from '../../services/generated/api';
import {runDryRun} from '../../services/schedulingService';
import {flushEventWrites} from '../../writes/flushEventWrites';
import {useAppRuntime} from '../runtime/useAppRuntime';
import {useIsScreenFocused} from '../runtime/useIsScreenFocused';

/** Runs the dry run each time the screen gains focus. Unmounting cancels it and drops the result. */
export function useRunDryRun(eventId: string): UseQueryResult<DryRunView> {
  const {writeQueue} = useAppRuntime();
  return useQuery({
    queryKey: ['dryRun', eventId],
    async queryFn({signal}) {
      await flushEventWrites(writeQueue, eventId);
      return runDryRun(eventId, signal);
    },
    enabled: useIsScreenFocused(),
    staleTime: 0,
    gcTime: 0,
    retry: false,
    refetchOnWindowFocus: false,
    refetchOnReconnect: query => query.state.status === 'error',
  });
}
