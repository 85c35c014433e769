import type {Ruling} from '../../services/generated/api';
import {recordRuling} from '../../services/standingsService';
import {
  type OnlineMutationResult,
  useOnlineMutation,
} from '../writes/useOnlineMutation';

/**
 * Sends a random draw after the skips that precede it. None is queued, because the server draws
 * the order. The caller displays `error`.
 */
export function useDrawRuling(
  eventId: string,
): OnlineMutationResult<void, Ruling[]> {
  return useOnlineMutation({
    eventId,
    async mutationFn(rulings: Ruling[]) {
      for (const ruling of rulings) {
        await recordRuling(eventId, ruling);
      }
    },
    onError: () => {},
  });
}
