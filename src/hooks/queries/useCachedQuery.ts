import {useQuery, type UseQueryOptions} from '@tanstack/react-query';

import {useIsScreenFocused} from '../runtime/useIsScreenFocused';
import {useQueryResult, type QueryResult} from './useQueryResult';

/** Runs a query whose last response stays readable offline. It fetches only on the visible screen. */
export function useCachedQuery<Data>(
  options: UseQueryOptions<Data>,
): QueryResult<Data> {
  const isFocused = useIsScreenFocused();

  return useQueryResult(
    useQuery({
      ...options,
      enabled: isFocused && (options.enabled ?? true),
      meta: {isPersisted: true},
    }),
  );
}
