import {shallow} from 'zustand/shallow';
import type {SlipGameView} from '../../services/generated/api';
import {updateSlipState} from '../../store/slipStore';
import {
  getScoreFormValues,
  type ScoreFormValues,
} from '../../utils/validation/scoreSchema';

/** Includes the teams, so that a draft is never shown for a team that replaced another. */
export function getDraftKey(game: SlipGameView): string {
  return [game.id, game.awayTeamId, game.homeTeamId].join();
}

export function setDraft(
  game: SlipGameView,
  values: ScoreFormValues | undefined,
): void {
  updateSlipState(({drafts}) => ({
    drafts: {...drafts, [getDraftKey(game)]: values},
  }));
}

export function hasDraftChanges(
  game: SlipGameView,
  draft: ScoreFormValues | undefined,
): boolean {
  return draft !== undefined && !shallow(draft, getScoreFormValues(game));
}
