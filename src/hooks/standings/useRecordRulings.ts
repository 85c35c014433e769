import {useMutation, type UseMutationResult} from '@tanstack/react-query';

import type {Ruling} from '../../services/generated/api';
import {useQueuedWrite} from '../writes/useQueuedWrite';

/** Queues rulings in order. A refusal appears in a toast and drops the remaining ones. */
export function useRecordRulings(
  eventId: string,
): UseMutationResult<void, Error, Ruling[]> {
  const write = useQueuedWrite('recordRuling', eventId);
  return useMutation({
    async mutationFn(rulings: Ruling[]) {
      for (const ruling of rulings) {
        await write.mutateAsync(ruling);
      }
    },
  });
}
