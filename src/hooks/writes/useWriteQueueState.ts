import {useStore} from 'zustand';

import type {WriteQueueState} from '../../writes/writeQueueState';
import {useAppRuntime} from '../runtime/useAppRuntime';

export function useWriteQueueState<Selection>(
  selector: (state: WriteQueueState) => Selection,
): Selection {
  return useStore(useAppRuntime().writeQueue.store, selector);
}
