import type {ErrorHandler} from '../../refusals/showErrorToast';
import {publishEvent} from '../../services/eventService';
import type {EventView} from '../../services/generated/api';
import {
  useOnlineMutation,
  type OnlineMutationResult,
} from '../writes/useOnlineMutation';

export function usePublishEvent(
  eventId: string,
  callbacks: {onSuccess: () => void; onError: ErrorHandler},
): OnlineMutationResult<EventView> {
  return useOnlineMutation({
    eventId,
    mutationFn: () => publishEvent(eventId),
    ...callbacks,
  });
}
