import {useShallow} from 'zustand/react/shallow';

import type {QueuedWriteRow} from '../../database/rows';
import {selectOverlaidWrites} from '../../writes/writeQueueState';
import {useWriteQueueState} from './useWriteQueueState';

export function useOverlaidWrites(eventId: string): QueuedWriteRow[] {
  return useWriteQueueState(
    useShallow(state => selectOverlaidWrites(state, eventId)),
  );
}
