import type {EventView, Placing} from '../../services/generated/api';
import {closeEvent} from '../../services/placingService';
import {
  useOnlineMutation,
  type OnlineMutationResult,
} from '../writes/useOnlineMutation';

/** Shows no error toast, so the caller must render `error`. */
export function useCloseEvent(
  eventId: string,
): OnlineMutationResult<EventView, Placing[]> {
  return useOnlineMutation({
    eventId,
    mutationFn: (placings: Placing[]) => closeEvent(eventId, {placings}),
    onError: () => {},
  });
}
