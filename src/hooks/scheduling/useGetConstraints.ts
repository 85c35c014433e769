import type {ConstraintsView} from '../../services/generated/api';
import {useEventView} from '../events/useEventView';
import type {QueryResult} from '../queries/useQueryResult';

export function useGetConstraints(
  eventId: string,
): QueryResult<ConstraintsView> {
  return useEventView(eventId, 'constraints');
}
