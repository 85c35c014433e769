import {useStore} from 'zustand';

import type {FollowRow} from '../../database/rows';
import {useAppRuntime} from '../runtime/useAppRuntime';

/** Returns the follows of every event. A row's `id` is the team's id. */
export function useFollows(): FollowRow[] {
  return useStore(useAppRuntime().followList.store, state => state.follows);
}
