import {useQuery} from '@tanstack/react-query';

import {getEventQueryKey} from '../../queries/eventQueries';
import type {TimeSlot} from '../../services/generated/api';
import {
  fetchFreeTimeSlots,
  type TimeSlotSubject,
} from '../../services/moveService';
import {useQueryResult, type QueryResult} from '../queries/useQueryResult';

export function useGetFreeTimeSlots(
  eventId: string,
  subject: TimeSlotSubject,
): QueryResult<TimeSlot[]> {
  return useQueryResult(
    useQuery({
      queryKey: [...getEventQueryKey(eventId), 'freeTimeSlots', subject],
      queryFn: () => fetchFreeTimeSlots(eventId, subject),
      meta: {isPersisted: false},
      gcTime: 0,
    }),
  );
}
