import type {RulingCase, RulingsView} from '../../services/generated/api';
import {recordRuling} from '../../services/standingsService';
import {
  useOnlineMutation,
  type OnlineMutationResult,
} from '../writes/useOnlineMutation';

/** Has the server put the tied teams in a random order. The caller displays `error`. */
export function useDrawRuling(
  eventId: string,
): OnlineMutationResult<RulingsView, RulingCase> {
  return useOnlineMutation({
    eventId,
    mutationFn: ({divisionId, criterion, teamIds}: RulingCase) =>
      recordRuling(eventId, {
        divisionId,
        criterion,
        teamIds,
        method: 'random_draw',
      }),
    onError: () => {},
  });
}
