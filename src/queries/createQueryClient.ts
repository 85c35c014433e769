import {onlineManager, QueryClient} from '@tanstack/react-query';

import type {ApiError} from '../services/ApiError';
import {EVENTS_QUERY_KEY} from './eventQueries';

const STALE_TIME_MS = 30_000;
const MAX_RETRY_COUNT = 1;

declare module '@tanstack/react-query' {
  interface Register {
    defaultError: ApiError;
    queryMeta: {isPersisted?: boolean};
  }
}

/** `networkMode: 'always'` makes an offline request fail at once; the default pauses it with no message. */
export function createQueryClient(): QueryClient {
  const queryClient = new QueryClient({
    defaultOptions: {
      queries: {
        networkMode: 'always',
        staleTime: STALE_TIME_MS,
        refetchOnReconnect: 'always',
        retry: (retryCount, error) =>
          retryCount < MAX_RETRY_COUNT &&
          error.isTransient &&
          onlineManager.isOnline(),
      },
      mutations: {networkMode: 'always'},
    },
  });
  queryClient.setQueryDefaults(EVENTS_QUERY_KEY, {meta: {isPersisted: true}});
  return queryClient;
}
