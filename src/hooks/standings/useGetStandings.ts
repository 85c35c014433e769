import type {StandingsView} from '../../services/generated/api';
import {useEventView} from '../events/useEventView';
import type {QueryResult} from '../queries/useQueryResult';

export function useGetStandings(eventId?: string): QueryResult<StandingsView> {
  return useEventView(eventId, 'standings');
}
