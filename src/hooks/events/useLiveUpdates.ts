import {useQuery} from '@tanstack/react-query';
import {useEffect} from 'react';

import {createEventViewQuery} from '../../queries/eventQueries';
import {useAppRuntime} from '../runtime/useAppRuntime';

/** Refetches the event's visible views when it changes. A draft needs no socket: only its owner writes. */
export function useLiveUpdates(eventId: string): void {
  const {eventSockets, eventRefresher} = useAppRuntime();
  const {data: isPublic} = useQuery({
    ...createEventViewQuery(eventId, 'event'),
    enabled: false,
    select: event => event.state !== 'draft',
  });

  useEffect(() => {
    if (!isPublic) {
      return undefined;
    }
    return eventSockets.subscribe(eventId, ({revision}) =>
      eventRefresher.refreshEvent(eventId, revision),
    );
  }, [eventId, isPublic, eventSockets, eventRefresher]);
}
