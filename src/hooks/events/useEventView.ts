import {useCallback} from 'react';

import {createEventViewQuery} from '../../queries/eventQueries';
import type {EventViewName, EventViews} from '../../services/eventViewService';
import {applyOverlays} from '../../writes/writeDefinitions';
import {useCachedQuery} from '../queries/useCachedQuery';
import type {QueryResult} from '../queries/useQueryResult';
import {useOverlaidWrites} from '../writes/useOverlaidWrites';
import {useLiveUpdates} from './useLiveUpdates';

/**
 * Returns one view of an event: cached on the device, updated live, and with the director's unsent
 * writes applied. It stays in the loading state while `eventId` is undefined.
 */
export function useEventView<Name extends EventViewName>(
  eventId: string = '',
  name: Name,
): QueryResult<EventViews[Name]> {
  const writes = useOverlaidWrites(eventId);
  useLiveUpdates(eventId);

  return useCachedQuery({
    ...createEventViewQuery(eventId, name),
    enabled: eventId !== '',
    select: useCallback(
      (view: EventViews[Name]) => applyOverlays(name, view, writes),
      [name, writes],
    ),
  });
}
