import type {ScheduleView} from '../../services/generated/api';
import type {QueryResult} from '../queries/useQueryResult';
import {useEventView} from './useEventView';

export function useGetSchedule(eventId?: string): QueryResult<ScheduleView> {
  return useEventView(eventId, 'schedule');
}
