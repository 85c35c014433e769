import {keepPreviousData, skipToken, useQuery} from '@tanstack/react-query';
import {fetchTierPreview} from '../../services/bracketService';
import type {
  CreateTierRequest,
  DivisionBracketsView,
} from '../../services/generated/api';
import {useQueryResult, type QueryResult} from '../queries/useQueryResult';

/** Fetches nothing while `request` is undefined. */
export function useGetTierPreview(
  divisionId: string,
  request: CreateTierRequest | undefined,
): QueryResult<DivisionBracketsView> {
  return useQueryResult(
    useQuery({
      queryKey: ['tierPreview', divisionId, request],
      queryFn: request
        ? () => fetchTierPreview(divisionId, request)
        : skipToken,
      placeholderData: keepPreviousData,
      gcTime: 0,
      meta: {isPersisted: false},
    }),
  );
}
