import {create} from 'zustand';
import {persist} from 'zustand/middleware';
import type {ProblemCode} from '../services/ApiError';
import type {
  ScoreInput,
  SlipGameView,
  SlipView,
} from '../services/generated/api';
import {createId} from '../utils/createId';
import type {ScoreFormValues} from '../utils/validation/scoreSchema';

const MAX_RESPONSE_DELAY_MS = 20_000;

/** A start or score that the server has not accepted. */
export interface SlipSubmission {
  /** The game as the umpire saw it. */
  game: SlipGameView;
  /** Null starts the game. */
  score: ScoreInput | null;
  clientId: string;
  sequence: number;
  /** Set when the server refused the submission, which is then not sent again. */
  refusalCode?: ProblemCode;
}

interface CachedSlip {
  token: string;
  view: SlipView;
  updatedAt: number;
}

interface SlipState {
  clientId: string;
  lastSequence: number;
  /** At most one per game, oldest first. */
  submissions: SlipSubmission[];
  /** Typed values that are not submitted yet, by `getDraftKey`. */
  drafts: Record<string, ScoreFormValues | undefined>;
  cachedSlip: CachedSlip | null;
}

/** The state of the slip page, in localStorage so that it survives a reload. */
export const useSlipStore = create<SlipState>()(
  persist(
    (): SlipState => ({
      clientId: createId(),
      lastSequence: 0,
      submissions: [],
      drafts: {},
      cachedSlip: null,
    }),
    {name: 'homestand.slip'},
  ),
);

export function reloadSlipStore(): void {
  // `persist` is undefined in a browser that blocks storage.
  useSlipStore.persist?.rehydrate();
}

/** Each scan of a slip opens a new tab, so every update starts from the stored state. */
function updateState(
  getChanges: (state: SlipState) => Partial<SlipState>,
): void {
  reloadSlipStore();
  useSlipStore.setState(getChanges);
}

/** Includes the teams, so that a draft is never shown for a team that replaced another. */
export function getDraftKey(game: SlipGameView): string {
  return [game.id, game.awayTeamId, game.homeTeamId].join();
}

export function setDraft(
  game: SlipGameView,
  values: ScoreFormValues | undefined,
): void {
  updateState(({drafts}) => ({
    drafts: {...drafts, [getDraftKey(game)]: values},
  }));
}

/** Replaces the draft and any earlier submission for `game`. */
export function enqueueSubmission(
  game: SlipGameView,
  score: ScoreInput | null,
): void {
  updateState(({clientId, lastSequence, submissions}) => ({
    lastSequence: lastSequence + 1,
    submissions: [
      ...submissions.filter(submission => submission.game.id !== game.id),
      {game, score, clientId, sequence: lastSequence + 1},
    ],
  }));
  setDraft(game, undefined);
}

export function removeSubmission(sequence: number): void {
  updateState(({submissions}) => ({
    submissions: submissions.filter(
      submission => submission.sequence !== sequence,
    ),
  }));
}

export function markSubmissionRefused(
  sequence: number,
  refusalCode: ProblemCode,
): void {
  updateState(({submissions}) => ({
    submissions: submissions.map(submission =>
      submission.sequence === sequence
        ? {...submission, refusalCode}
        : submission,
    ),
  }));
}

/** Submissions belong to a field, not a token, so that a rotated slip's successor sends them. */
export function listUnsentSubmissions(
  submissions: SlipSubmission[],
  fieldId: string | undefined,
): SlipSubmission[] {
  return submissions.filter(
    ({game, refusalCode}) =>
      game.fieldId === fieldId && refusalCode === undefined,
  );
}

/** Caches and returns `view`, or returns the cached view if `view` arrived out of order. */
export function cacheSlipView(token: string, view: SlipView): SlipView {
  const {cachedSlip} = useSlipStore.getState();
  if (
    cachedSlip?.token === token &&
    cachedSlip.view.revision > view.revision &&
    Date.now() - cachedSlip.updatedAt < MAX_RESPONSE_DELAY_MS
  ) {
    return cachedSlip.view;
  }
  updateState(() => ({cachedSlip: {token, view, updatedAt: Date.now()}}));
  return view;
}
