import type {QueuedWriteRow} from '../database/rows';

export interface WriteQueueState {
  /** The signed-in director's unsent writes, in replay order. */
  writes: QueuedWriteRow[];
  /** The refused write that the director is correcting on another screen. */
  editedWriteId: string | null;
}

export function selectEditedWrite(
  state: WriteQueueState,
): QueuedWriteRow | undefined {
  return state.writes.find(
    write => write.id === state.editedWriteId && write.refusal,
  );
}

/**
 * Returns the writes to overlay on the event's views. A correction is sent ahead of the other
 * writes, so its form must start from the server's values and gets no overlays.
 */
export function selectOverlaidWrites(
  state: WriteQueueState,
  eventId: string,
): QueuedWriteRow[] {
  return selectEditedWrite(state)
    ? []
    : state.writes.filter(write => write.eventId === eventId && !write.refusal);
}
