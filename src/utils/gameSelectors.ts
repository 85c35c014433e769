import type {GameView, Side} from '../services/generated/api';

export type DisplayStatus =
  | 'live'
  | 'unconfirmed'
  | 'final'
  | 'forfeit'
  | 'cancelled'
  | 'notNeeded'
  | 'ifNecessary'
  | 'postponed'
  | 'moved';

function getScheduledStatus(game: GameView): DisplayStatus | undefined {
  if (!game.isNeeded) {
    return 'notNeeded';
  }
  if (game.previousStart && !game.start) {
    return 'postponed';
  }
  if (
    game.previousStart &&
    (game.previousStart !== game.start || game.previousFieldId !== game.fieldId)
  ) {
    return 'moved';
  }
  const isConditional =
    game.bracketPosition?.section === 'if_necessary_final' && !game.homeTeamId;
  return isConditional ? 'ifNecessary' : undefined;
}

/** Returns undefined for a game that is scheduled as first published. */
export function getDisplayStatus(game: GameView): DisplayStatus | undefined {
  switch (game.status) {
    case 'scheduled':
      return getScheduledStatus(game);
    case 'final_unconfirmed':
      return 'unconfirmed';
    case 'final':
      return game.forfeitedBy ? 'forfeit' : 'final';
    default:
      return game.status;
  }
}

/** True for a game that is live or has yet to be played. */
export function isUnfinished(game: GameView): boolean {
  return (
    game.status === 'live' || (game.status === 'scheduled' && game.isNeeded)
  );
}

/** Includes a suspended game, which is `scheduled` and has a running score. */
export function hasStarted(game: GameView): boolean {
  return game.status === 'live' || game.homeRuns !== null;
}

export function includesTeam(game: GameView, teamId: string): boolean {
  return game.homeTeamId === teamId || game.awayTeamId === teamId;
}

/** Returns undefined for a tie and for a game without a final score. */
export function getLosingSide(game: GameView): Side | undefined {
  const {homeRuns, awayRuns} = game;
  if (
    isUnfinished(game) ||
    homeRuns === null ||
    awayRuns === null ||
    homeRuns === awayRuns
  ) {
    return undefined;
  }
  return homeRuns < awayRuns ? 'home' : 'away';
}

/** True for the losing side, and for both sides of a cancelled game. */
export function isSideMuted(game: GameView, side: Side): boolean {
  return game.status === 'cancelled' || getLosingSide(game) === side;
}

/** A game that started longer ago than this is over, even if nobody posted its score. */
const MAX_GAME_DURATION_MS = 3 * 60 * 60 * 1000;

/** True for an unfinished game that is under way, upcoming or without a time. */
export function isCurrentOrUpcoming(game: GameView, now: number): boolean {
  return (
    isUnfinished(game) &&
    (!game.start || Date.parse(game.start) > now - MAX_GAME_DURATION_MS)
  );
}

/**
 * Returns the game that is under way or next among `games`, which must be in
 * schedule order and must not overlap: those of one team or one field.
 */
export function findActiveGame(
  games: GameView[],
  now: number,
): GameView | undefined {
  const lastStartedIndex = games.findLastIndex(
    game =>
      game.status !== 'scheduled' &&
      game.status !== 'cancelled' &&
      !game.forfeitedBy,
  );
  const lastStartedGame = games[lastStartedIndex];
  const candidates = games
    .slice(lastStartedIndex + 1)
    .filter(game => isCurrentOrUpcoming(game, now));
  const dueGame = candidates.findLast(
    game => game.start && Date.parse(game.start) <= now,
  );
  const isLiveGameCurrent =
    lastStartedGame?.status === 'live' &&
    Date.parse(lastStartedGame.updatedAt) > now - MAX_GAME_DURATION_MS;
  return isLiveGameCurrent ? lastStartedGame : (dueGame ?? candidates[0]);
}

export function findNextGame(
  games: GameView[],
  teamId: string,
  now = Date.now(),
): GameView | undefined {
  return findActiveGame(
    games.filter(game => includesTeam(game, teamId)),
    now,
  );
}
