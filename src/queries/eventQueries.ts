import type {QueryClient, QueryFunction, QueryKey} from '@tanstack/react-query';

import {
  fetchEventView,
  type EventViewName,
  type EventViews,
} from '../services/eventViewService';

export const EVENTS_QUERY_KEY = ['eventViews'];
export const MY_EVENTS_QUERY_KEY = ['myEvents'];

interface EventViewQuery<Data> {
  queryKey: QueryKey;
  queryFn: QueryFunction<Data>;
}

/** Prefix of every query that a change to the event invalidates. */
export function getEventQueryKey(eventId: string): QueryKey {
  return [...EVENTS_QUERY_KEY, eventId];
}

export function createEventViewQuery<Name extends EventViewName>(
  eventId: string,
  name: Name,
): EventViewQuery<EventViews[Name]> {
  return {
    queryKey: [...getEventQueryKey(eventId), name],
    queryFn: () => fetchEventView(eventId, name),
  };
}

/** Returns the view as the server last sent it, without fetching. */
export function getCachedEventView<Name extends EventViewName>(
  queryClient: QueryClient,
  eventId: string,
  name: Name,
): EventViews[Name] | undefined {
  return queryClient.getQueryData(createEventViewQuery(eventId, name).queryKey);
}

/** Refetches the visible views of the event and marks the others stale. */
export async function invalidateEventQueries(
  queryClient: QueryClient,
  eventId: string,
): Promise<void> {
  await Promise.all([
    queryClient.invalidateQueries({queryKey: getEventQueryKey(eventId)}),
    queryClient.invalidateQueries({queryKey: MY_EVENTS_QUERY_KEY}),
  ]);
}
