import {getCachedEventView} from '../queries/eventQueries';
import {createEventLookup, type EventLookup} from '../utils/eventLookup';
import {applyOverlays} from '../writes/writeDefinitions';
import {selectOverlaidWrites} from '../writes/writeQueueState';
import type {AppRuntime} from './startAppRuntime';

/** Builds a lookup from the cached views and the unsent writes, without subscribing to either. */
export function readEventLookup(
  {queryClient, writeQueue}: AppRuntime,
  eventId: string,
): EventLookup {
  const writes = selectOverlaidWrites(writeQueue.store.getState(), eventId);
  const event = getCachedEventView(queryClient, eventId, 'event');
  const schedule = getCachedEventView(queryClient, eventId, 'schedule');

  return createEventLookup(
    event && applyOverlays('event', event, writes),
    schedule && applyOverlays('schedule', schedule, writes).games,
  );
}
