import type {ErrorHandler} from '../../refusals/showErrorToast';
import type {DivisionView, EventView} from '../../services/generated/api';
import {createAutomaticPools} from '../../services/setupService';
import {
  useOnlineMutation,
  type OnlineMutationResult,
} from '../writes/useOnlineMutation';

export function useCreateAutomaticPools(
  division: DivisionView,
  onError: ErrorHandler,
): OnlineMutationResult<EventView, number> {
  return useOnlineMutation({
    eventId: division.eventId,
    mutationFn: (poolCount: number) =>
      createAutomaticPools(division.id, {poolCount}),
    onError,
  });
}
