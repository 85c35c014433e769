import type {QueryClient} from '@tanstack/react-query';
import {findProblem, isRefusal} from '../../services/ApiError';
import type {SlipView} from '../../services/generated/api';
import {postSlipScore, postSlipStart} from '../../services/slipService';
import {useSlipStore, type SlipSubmission} from '../../store/slipStore';
import {getSlipQueryKey} from './hooks/useGetSlip';
import {cacheSlipView, removeCachedSlip} from './slipCache';
import {
  findSendableSubmission,
  markSubmissionRefused,
  removeSubmission,
} from './slipOutbox';

/**
 * Sends the oldest submission, of any field, because an umpire can leave a field before its score
 * is sent. A transient error rejects.
 */
export async function sendNextSubmission(
  queryClient: QueryClient,
): Promise<void> {
  const next = findSendableSubmission(useSlipStore.getState());
  if (!next) {
    return;
  }

  const {submission, token} = next;
  const queryKey = getSlipQueryKey(token);
  try {
    const view = await postSubmission(token, submission);
    queryClient.setQueryData(queryKey, cacheSlipView(token, view));
    removeSubmission(submission.sequence);
  } catch (error) {
    if (findProblem(error, 'invalid_slip')) {
      removeCachedSlip(token);
      await queryClient.invalidateQueries({queryKey});
    } else if (isRefusal(error)) {
      markSubmissionRefused(submission.sequence, error.problem.code);
    } else {
      throw error;
    }
  }
}

function postSubmission(
  token: string,
  {game, score, clientId, sequence}: SlipSubmission,
): Promise<SlipView> {
  const matchup = {homeTeamId: game.homeTeamId, awayTeamId: game.awayTeamId};
  const request = {gameId: game.id, clientId, sequence, matchup};
  return score
    ? postSlipScore(token, {...request, ...score})
    : postSlipStart(token, request);
}
