import {useMemo} from 'react';

import type {WriteInput, WriteType} from '../../writes/writeDefinitions';
import {useOverlaidWrites} from './useOverlaidWrites';

/** Returns the inputs of the event's unsent writes of `type`, so that a list can tag their rows. */
export function usePendingInputs<Type extends WriteType>(
  type: Type,
  eventId: string,
): WriteInput<Type>[] {
  const writes = useOverlaidWrites(eventId);

  return useMemo(
    () =>
      writes
        .filter(write => write.type === type)
        .map(write => write.input as WriteInput<Type>),
    [writes, type],
  );
}
