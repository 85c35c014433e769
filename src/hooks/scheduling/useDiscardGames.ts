import {discardGames} from '../../services/schedulingService';
import {
  useOnlineMutation,
  type OnlineMutationResult,
} from '../writes/useOnlineMutation';

/** The caller shows the error. */
export function useDiscardGames(eventId: string): OnlineMutationResult<void> {
  return useOnlineMutation({
    eventId,
    mutationFn: () => discardGames(eventId),
    onError: () => {},
  });
}
