import type {EventView, RulesView} from '../../services/generated/api';
import type {QueryResult} from '../queries/useQueryResult';
import {useGetEventRules} from './useGetEventRules';

/** Combines `eventQuery` and the event's rules into one query result. */
export function useEventWithRules(
  eventQuery: QueryResult<EventView>,
): QueryResult<{event: EventView; rules: RulesView}> {
  const event = eventQuery.data;
  const rulesQuery = useGetEventRules(event?.id);
  return event
    ? {...rulesQuery, data: rulesQuery.data && {event, rules: rulesQuery.data}}
    : {...eventQuery, data: undefined};
}
