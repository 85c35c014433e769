import {useMemo} from 'react';

import {usePendingInputs} from '../writes/usePendingInputs';

/** Returns the ids of the games with a start, score or confirmation in the write queue. */
export function useUnsentGameIds(eventId: string): ReadonlySet<string> {
  const starts = usePendingInputs('startGame', eventId);
  const changes = usePendingInputs('changeResult', eventId);
  const confirmations = usePendingInputs('confirmScore', eventId);
  return useMemo(
    () =>
      new Set(
        [...starts, ...changes, ...confirmations].map(input => input.gameId),
      ),
    [starts, changes, confirmations],
  );
}
