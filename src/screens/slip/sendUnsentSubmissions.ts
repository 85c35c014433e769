import {ApiError} from '../../services/ApiError';
import type {SlipView} from '../../services/generated/api';
import {
  isInvalidSlipError,
  postSlipScore,
  postSlipStart,
} from '../../services/slipService';
import {
  cacheSlipView,
  listUnsentSubmissions,
  markSubmissionRefused,
  removeSubmission,
  useSlipStore,
  type SlipSubmission,
} from '../../store/slipStore';

/** Sends the field's submissions in order. A transient error or an invalid slip rejects and leaves the rest unsent. */
export async function sendUnsentSubmissions(
  token: string,
  fieldId: string | undefined,
  onAccepted: (view: SlipView) => void,
): Promise<void> {
  const {submissions} = useSlipStore.getState();
  for (const submission of listUnsentSubmissions(submissions, fieldId)) {
    try {
      onAccepted(cacheSlipView(token, await sendSubmission(token, submission)));
      removeSubmission(submission.sequence);
    } catch (error) {
      if (
        !(error instanceof ApiError) ||
        error.isTransient ||
        isInvalidSlipError(error)
      ) {
        throw error;
      }
      markSubmissionRefused(submission.sequence, error.problem.code);
    }
  }
}

function sendSubmission(
  token: string,
  {game, score, clientId, sequence}: SlipSubmission,
): Promise<SlipView> {
  const matchup = {homeTeamId: game.homeTeamId, awayTeamId: game.awayTeamId};
  const request = {gameId: game.id, clientId, sequence, matchup};
  return score
    ? postSlipScore(token, {...request, ...score})
    : postSlipStart(token, request);
}
