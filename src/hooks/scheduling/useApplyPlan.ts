import {applyPlan} from '../../services/schedulingService';
import {
  useOnlineMutation,
  type OnlineMutationResult,
} from '../writes/useOnlineMutation';

export function useApplyPlan(
  eventId: string,
): OnlineMutationResult<void, string> {
  return useOnlineMutation({
    eventId,
    mutationFn: (planHash: string) => applyPlan(eventId, planHash),
  });
}
