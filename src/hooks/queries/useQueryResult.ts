import type {UseQueryResult} from '@tanstack/react-query';
import {useCallback, useState} from 'react';

import {isNotFoundError, type ApiError} from '../../services/ApiError';
import {useDelayedFlag} from '../runtime/useDelayedFlag';
import {useIsOnline} from '../runtime/useIsOnline';

const SLOW_RESPONSE_MS = 2500;

/** A query reduced to the states that a screen shows. */
export interface QueryResult<Data> {
  data: Data | undefined;
  /** Non-null only when there is no data to show. */
  error: ApiError | null;
  isLoading: boolean;
  isNotFound: boolean;
  /** True when `data` is shown while the device is offline or a refresh is failing or slow. */
  isOutdated: boolean;
  /** Time of the response in `data`, in milliseconds since the epoch. */
  updatedAt: number;
  refetch: () => Promise<void>;
}

export function useQueryResult<Data>(
  query: UseQueryResult<Data>,
): QueryResult<Data> {
  const {data, dataUpdatedAt, refetch: refetchQuery} = query;
  const error = useLastError(query);
  const isOnline = useIsOnline();
  const isSlow = useDelayedFlag(query.isFetching, SLOW_RESPONSE_MS);
  const hasData = data !== undefined;

  const refetch = useCallback(async () => {
    await refetchQuery();
  }, [refetchQuery]);

  return {
    data,
    error: hasData ? null : error,
    isLoading: !hasData && !error,
    isNotFound: isNotFoundError(error),
    isOutdated: hasData && (!isOnline || isSlow || error !== null),
    updatedAt: dataUpdatedAt,
    refetch,
  };
}

/** React Query clears the error while it refetches a query without data, which would show the skeleton again. */
function useLastError({
  error,
  errorUpdateCount,
  isPending,
}: UseQueryResult<unknown>): ApiError | null {
  const [lastError, setLastError] = useState(error);
  if (error && error !== lastError) {
    setLastError(error);
  }
  return isPending && errorUpdateCount > 0 ? lastError : error;
}
