import {apiClient} from './apiClient';
import type {
  EventView,
  EventSearchResults,
  OwnedEventList,
} from './generated/api';

/** A blank `query` lists the events nearest to today. */
export async function searchEvents(
  query: string,
  signal: AbortSignal,
): Promise<EventSearchResults> {
  const {data} = await apiClient.get<EventSearchResults>('/events', {
    params: {q: query},
    signal,
  });
  return data;
}

export async function fetchMyEvents(): Promise<OwnedEventList> {
  const {data} = await apiClient.get<OwnedEventList>('/me/events');
  return data;
}

export async function publishEvent(eventId: string): Promise<EventView> {
  const {data} = await apiClient.post<EventView>(`/events/${eventId}/publish`);
  return data;
}

export async function deleteEvent(eventId: string): Promise<void> {
  await apiClient.delete(`/events/${eventId}`);
}
