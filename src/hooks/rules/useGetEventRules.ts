import type {RulesView} from '../../services/generated/api';
import {useEventView} from '../events/useEventView';
import type {QueryResult} from '../queries/useQueryResult';

export function useGetEventRules(eventId?: string): QueryResult<RulesView> {
  return useEventView(eventId, 'rules');
}
