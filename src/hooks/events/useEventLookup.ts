import {useMemo} from 'react';

import {createEventLookup, type EventLookup} from '../../utils/eventLookup';
import {useEventView} from './useEventView';

/** Returns names and games, for wording. It changes with each revision; rows use `useEventNames`. */
export function useEventLookup(eventId?: string): EventLookup {
  const event = useEventView(eventId, 'event').data;
  const games = useEventView(eventId, 'schedule').data?.games;
  return useMemo(() => createEventLookup(event, games), [event, games]);
}
