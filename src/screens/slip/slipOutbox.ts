import type {ProblemCode} from '../../services/ApiError';
import type {ScoreInput, SlipGameView} from '../../services/generated/api';
import {
  updateSlipState,
  type SlipState,
  type SlipSubmission,
} from '../../store/slipStore';
import {setDraft} from './slipDrafts';

/** Replaces the draft and any earlier submission for `game`. */
export function enqueueSubmission(
  game: SlipGameView,
  score: ScoreInput | null,
): void {
  updateSlipState(({clientId, lastSequence, submissions}) => ({
    lastSequence: lastSequence + 1,
    submissions: [
      ...submissions.filter(submission => submission.game.id !== game.id),
      {game, score, clientId, sequence: lastSequence + 1},
    ],
  }));
  setDraft(game, undefined);
}

export function removeSubmission(sequence: number): void {
  updateSlipState(({submissions}) => ({
    submissions: submissions.filter(
      submission => submission.sequence !== sequence,
    ),
  }));
}

export function markSubmissionRefused(
  sequence: number,
  refusalCode: ProblemCode,
): void {
  updateSlipState(({submissions}) => ({
    submissions: submissions.map(submission =>
      submission.sequence === sequence
        ? {...submission, refusalCode}
        : submission,
    ),
  }));
}

export function isUnsent({refusalCode}: SlipSubmission): boolean {
  return refusalCode === undefined;
}

/** Returns the oldest unsent submission whose field has a valid slip. */
export function findSendableSubmission({
  submissions,
  cachedSlips,
}: SlipState): {submission: SlipSubmission; token: string} | undefined {
  for (const submission of submissions.filter(isUnsent)) {
    const slip = cachedSlips.find(
      ({view}) => view.fieldId === submission.game.fieldId,
    );
    if (slip) {
      return {submission, token: slip.token};
    }
  }
  return undefined;
}
