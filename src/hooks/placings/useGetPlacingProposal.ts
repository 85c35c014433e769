import type {PlacingProposalView} from '../../services/generated/api';
import {useEventView} from '../events/useEventView';
import type {QueryResult} from '../queries/useQueryResult';

export function useGetPlacingProposal(
  eventId?: string,
): QueryResult<PlacingProposalView> {
  return useEventView(eventId, 'placing-proposal');
}
