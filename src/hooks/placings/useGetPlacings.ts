import type {PlacingsView} from '../../services/generated/api';
import {useEventView} from '../events/useEventView';
import type {QueryResult} from '../queries/useQueryResult';

export function useGetPlacings(eventId?: string): QueryResult<PlacingsView> {
  return useEventView(eventId, 'placings');
}
