import type {Remedy} from '../../services/generated/api';
import {applyRemedy} from '../../services/schedulingService';
import {
  useOnlineMutation,
  type OnlineMutationResult,
} from '../writes/useOnlineMutation';

/** The caller shows the error. */
export function useApplyRemedy(
  eventId: string,
): OnlineMutationResult<void, Remedy> {
  return useOnlineMutation({
    eventId,
    mutationFn: (remedy: Remedy) => applyRemedy(eventId, remedy),
    onError: () => {},
  });
}
