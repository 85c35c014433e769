import type {QueryClient} from '@tanstack/react-query';

import type {EventViewName} from '../services/eventViewService';
import {createEventViewQuery} from './eventQueries';

/** Views that stay readable offline once a spectator has opened the event. */
export const PUBLIC_VIEW_NAMES: EventViewName[] = [
  'schedule',
  'standings',
  'rules',
  'brackets',
  'announcements',
];

/** Views that stay readable offline once the director has opened the event. */
export const DIRECTOR_VIEW_NAMES: EventViewName[] = [
  ...PUBLIC_VIEW_NAMES,
  'constraints',
  'rulings',
  'scheduled-announcements',
  'pending-reviews',
];

/** A hidden view is refreshed by age, not on every revision, to save data and server load. */
const MAX_HIDDEN_VIEW_AGE_MS = 5 * 60_000;

export function prefetchEventViews(
  queryClient: QueryClient,
  eventId: string,
  names: EventViewName[],
): void {
  for (const name of names) {
    const query = createEventViewQuery(eventId, name);
    const updatedAt =
      queryClient.getQueryState(query.queryKey)?.dataUpdatedAt ?? 0;
    if (Date.now() - updatedAt > MAX_HIDDEN_VIEW_AGE_MS) {
      queryClient.prefetchQuery(query);
    }
  }
}
