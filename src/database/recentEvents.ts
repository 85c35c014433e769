import type {LocalDatabase} from './LocalDatabase';
import {updateStoredValue} from './storedValues';

export const RECENT_EVENT_IDS_KEY = 'recentEventIds';
const MAX_RECENT_EVENT_COUNT = 5;

export async function addRecentEventId(
  database: LocalDatabase,
  eventId: string,
): Promise<void> {
  await updateStoredValue<string[]>(
    database,
    RECENT_EVENT_IDS_KEY,
    (eventIds = []) =>
      eventIds[0] === eventId
        ? eventIds
        : [...new Set([eventId, ...eventIds])].slice(0, MAX_RECENT_EVENT_COUNT),
  );
}
