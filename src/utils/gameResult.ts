import i18next from 'i18next';
import type {
  GameView,
  ResultChange,
  RunTotals,
  ScoreAuthor,
  ScoreInput,
  Side,
} from '../services/generated/api';

/** A scoreboard lists the away team first. */
export const SIDES = ['away', 'home'] as const;

export const MAX_RUNS = 99;

export type TeamNames = Record<Side, string>;

export function hasFinalScore(game: GameView): boolean {
  return game.status === 'final' || game.status === 'final_unconfirmed';
}

export function isGamePlayable(game: GameView): boolean {
  return (
    game.status !== 'cancelled' &&
    game.isNeeded &&
    game.homeTeamId !== null &&
    game.awayTeamId !== null
  );
}

export function getRunTotals({homeRuns, awayRuns}: GameView): RunTotals | null {
  return homeRuns === null || awayRuns === null ? null : {homeRuns, awayRuns};
}

/** Returns `game` as it is shown while a start is unsent. */
export function overlayStart<Game extends GameView>(game: Game): Game {
  return game.status === 'scheduled' ? {...game, status: 'live'} : game;
}

/** Returns `game` as it is shown while `score` is unsent. */
export function overlayScore<Game extends GameView>(
  game: Game,
  score: ScoreInput,
  author: ScoreAuthor,
): Game {
  const finalStatus = author === 'director' ? 'final' : 'final_unconfirmed';
  return {
    ...game,
    status: score.isFinal === false ? 'live' : finalStatus,
    homeRuns: score.homeRuns,
    awayRuns: score.awayRuns,
    homeDefensiveOuts: score.homeDefensiveOuts ?? null,
    awayDefensiveOuts: score.awayDefensiveOuts ?? null,
    forfeitedBy: null,
    scoreBy: author,
  };
}

/** Returns `game` as it is shown while the director's `change` is unsent. */
export function overlayResultChange(
  game: GameView,
  change: ResultChange,
  forfeitRuns: number,
): GameView {
  const unplayedGame: GameView = {
    ...game,
    status: 'scheduled',
    homeRuns: null,
    awayRuns: null,
    homeDefensiveOuts: null,
    awayDefensiveOuts: null,
    forfeitedBy: null,
    scoreBy: null,
  };
  switch (change.kind) {
    case 'score':
      return overlayScore(game, change.score, 'director');
    case 'forfeit': {
      const {forfeitedBy} = change;
      const runs = {
        homeRuns: forfeitRuns,
        awayRuns: forfeitRuns,
        [`${forfeitedBy}Runs`]: 0,
      };
      return {...overlayScore(game, runs, 'director'), forfeitedBy};
    }
    case 'reset':
      return unplayedGame;
  }
}

/** Returns "Lake Storm 3, Red Foxes 1". */
export function formatScoreLine(teamNames: TeamNames, runs: RunTotals): string {
  return SIDES.map(side => `${teamNames[side]} ${runs[`${side}Runs`]}`).join(
    ', ',
  );
}

/** Returns "Lake Storm win 3–1" or "Tie game, 2–2". */
export function formatOutcome(
  teamNames: TeamNames,
  {homeRuns, awayRuns}: RunTotals,
): string {
  const score = `${Math.max(homeRuns, awayRuns)}–${Math.min(homeRuns, awayRuns)}`;
  if (homeRuns === awayRuns) {
    return i18next.t('scoreForm:outcome.tie', {score});
  }
  const winner = teamNames[homeRuns > awayRuns ? 'home' : 'away'];
  return i18next.t('scoreForm:outcome.win', {winner, score});
}
