import {ApiError} from '../services/ApiError';
import type {WriteQueue} from './WriteQueue';

/** Resolves once the server has every queued write of the event; rejects if one remains unsent. */
export async function flushEventWrites(
  writeQueue: WriteQueue,
  eventId: string,
): Promise<void> {
  const hasUnsentWrite = (): boolean =>
    writeQueue.store.getState().writes.some(write => write.eventId === eventId);

  if (hasUnsentWrite()) {
    await writeQueue.flush();
  }
  if (hasUnsentWrite()) {
    const {writes} = writeQueue.store.getState();
    const isPaused = writes.some(write => write.refusal);
    throw new ApiError({
      code: isPaused ? 'unsent_writes' : 'connection_required',
    });
  }
}
