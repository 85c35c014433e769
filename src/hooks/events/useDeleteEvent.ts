import type {ErrorHandler} from '../../refusals/showErrorToast';
import {deleteEvent} from '../../services/eventService';
import {
  useOnlineMutation,
  type OnlineMutationResult,
} from '../writes/useOnlineMutation';

export function useDeleteEvent(
  eventId: string,
  callbacks: {onSuccess: () => void; onError: ErrorHandler},
): OnlineMutationResult<void> {
  return useOnlineMutation({
    eventId,
    mutationFn: () => deleteEvent(eventId),
    ...callbacks,
  });
}
