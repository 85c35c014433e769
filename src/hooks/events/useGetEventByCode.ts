import {useQueryClient} from '@tanstack/react-query';
import {useEffect} from 'react';

import {addRecentEventId} from '../../database/recentEvents';
import {createEventViewQuery} from '../../queries/eventQueries';
import {fetchEventByCode} from '../../services/eventViewService';
import type {EventView} from '../../services/generated/api';
import {useCachedQuery} from '../queries/useCachedQuery';
import type {QueryResult} from '../queries/useQueryResult';
import {usePlatformServices} from '../runtime/usePlatformServices';
import {useGetEvent} from './useGetEvent';

/** Like `useGetEvent`, and adds the event to the device's recent events. */
export function useGetEventByCode(code: string): QueryResult<EventView> {
  const queryClient = useQueryClient();
  const {database} = usePlatformServices();

  const idResult = useCachedQuery({
    queryKey: ['eventIds', code.toUpperCase()],
    staleTime: Infinity,
    refetchOnReconnect: true,
    async queryFn({signal}) {
      const event = await fetchEventByCode(code);
      // The response is the event view, so storing it saves a second request.
      const {queryKey} = createEventViewQuery(event.id, 'event');
      // Signing out aborts the query, and its response can be a draft.
      if (!signal.aborted && !queryClient.getQueryData(queryKey)) {
        queryClient.setQueryData(queryKey, event);
      }
      return event.id;
    },
  });
  const eventId = idResult.data;
  const eventResult = useGetEvent(eventId);

  useEffect(() => {
    if (eventId) {
      addRecentEventId(database, eventId);
    }
  }, [database, eventId]);

  return eventId ? eventResult : {...idResult, data: undefined};
}
