import {useState} from 'react';
import type {ErrorHandler} from '../../refusals/showErrorToast';
import type {
  DuplicateEventRequest,
  EventView,
} from '../../services/generated/api';
import {duplicateEvent} from '../../services/placingService';
import {createId} from '../../utils/createId';
import {
  useOnlineMutation,
  type OnlineMutationResult,
} from '../writes/useOnlineMutation';

/** Creates at most one draft per mounted component, even if a response is lost and retried. */
export function useDuplicateEvent(
  eventId: string,
  onError: ErrorHandler,
): OnlineMutationResult<EventView, DuplicateEventRequest> {
  const [idempotencyKey] = useState(createId);
  return useOnlineMutation({
    eventId,
    mutationFn: (request: DuplicateEventRequest) =>
      duplicateEvent(eventId, request, idempotencyKey),
    onError,
  });
}
