import type {BracketsView} from '../../services/generated/api';
import {useEventView} from '../events/useEventView';
import type {QueryResult} from '../queries/useQueryResult';

export function useGetBrackets(eventId?: string): QueryResult<BracketsView> {
  return useEventView(eventId, 'brackets');
}
