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

export interface CachedSlip {
  token: string;
  view: SlipView;
  updatedAt: number;
}

export interface SlipState {
  clientId: string;
  lastSequence: number;
  /** At most one per game, oldest first. */
  submissions: SlipSubmission[];
  /** Typed values that are not submitted yet, by `getDraftKey`. */
  drafts: Record<string, ScoreFormValues | undefined>;
  /** The latest valid slip of each field, most recently updated last. */
  cachedSlips: CachedSlip[];
}

/** The state of the slip page, in localStorage so that it survives a reload. */
export const useSlipStore = create<SlipState>()(
  persist(
    (): SlipState => ({
      clientId: createId(),
      lastSequence: 0,
      submissions: [],
      drafts: {},
      cachedSlips: [],
    }),
    {name: 'homestand.slip'},
  ),
);

export function reloadSlipStore(): void {
  // `persist` is undefined in a browser that blocks storage.
  useSlipStore.persist?.rehydrate();
}

/** Each scan of a slip opens a new tab, so every update starts from the stored state. */
export function updateSlipState(
  getChanges: (state: SlipState) => Partial<SlipState>,
): void {
  reloadSlipStore();
  useSlipStore.setState(getChanges);
}
