import {useRefusedInput} from '../../hooks/writes/useRefusedInput';
import type {SchedulingConstraints} from '../../services/generated/api';

type ListKey = 'fieldClosures' | 'teamLinks' | 'teamUnavailabilities';

/** Returns the items that the refused write, which the director came to correct, appended to list `key`. */
export function useRefusedAdditions<Key extends ListKey>(
  key: Key,
): SchedulingConstraints[Key][number][] {
  const input = useRefusedInput('updateConstraints');
  return input?.changes[key]?.slice(input.previous[key]?.length) ?? [];
}
