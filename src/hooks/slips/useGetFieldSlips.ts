import type {FieldSlipsView} from '../../services/generated/api';
import {useEventView} from '../events/useEventView';
import type {QueryResult} from '../queries/useQueryResult';

export function useGetFieldSlips(eventId: string): QueryResult<FieldSlipsView> {
  return useEventView(eventId, 'slips');
}
