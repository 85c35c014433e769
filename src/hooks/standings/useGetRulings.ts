import type {RulingsView} from '../../services/generated/api';
import {useEventView} from '../events/useEventView';
import type {QueryResult} from '../queries/useQueryResult';

export function useGetRulings(eventId?: string): QueryResult<RulingsView> {
  return useEventView(eventId, 'rulings');
}
