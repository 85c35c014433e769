import {useQueries} from '@tanstack/react-query';

import {RECENT_EVENT_IDS_KEY} from '../../database/recentEvents';
import {createEventViewQuery} from '../../queries/eventQueries';
import type {EventView} from '../../services/generated/api';
import {useStoredValue} from '../database/useStoredValue';

/** Returns the cached public events that this device opened, latest first. It makes no request. */
export function useRecentEvents(): EventView[] {
  const eventIds = useStoredValue<string[]>(RECENT_EVENT_IDS_KEY) ?? [];

  return useQueries({
    queries: eventIds.map(eventId => ({
      ...createEventViewQuery(eventId, 'event'),
      enabled: false,
    })),
    combine: results =>
      results.flatMap(({data}) => (data && data.state !== 'draft' ? data : [])),
  });
}
