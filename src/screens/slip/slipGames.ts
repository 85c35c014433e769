import type {SlipGameView, SlipView} from '../../services/generated/api';
import type {SlipSubmission} from '../../store/slipStore';
import {
  formatDayAndTime,
  formatTime,
  getLocalDate,
} from '../../utils/dateFormat';
import {
  formatScoreLine,
  hasFinalScore,
  isGamePlayable,
  overlayScore,
  overlayStart,
  type TeamNames,
} from '../../utils/gameResult';

/** A game of the slip with its unsent submission applied. */
export interface SlipGame extends SlipGameView {
  isUnsent: boolean;
  isToday: boolean;
  startText: string;
}

export function listSlipGames(
  slip: SlipView,
  unsentSubmissions: SlipSubmission[],
): SlipGame[] {
  return slip.games.map(game => {
    const submission = unsentSubmissions.find(
      unsent => unsent.game.id === game.id,
    );
    const start = game.start ?? 0;
    const isToday = getLocalDate(start, slip.timeZone) === slip.today;
    return {
      ...(submission ? overlaySubmission(game, submission) : game),
      isUnsent: submission !== undefined,
      isToday,
      startText: (isToday ? formatTime : formatDayAndTime)(
        start,
        slip.timeZone,
      ),
    };
  });
}

/** Omits a submission for other sides, so that no team shows another's runs. */
function overlaySubmission(
  game: SlipGameView,
  {game: {homeTeamId, awayTeamId}, score}: SlipSubmission,
): SlipGameView {
  if (homeTeamId !== game.homeTeamId || awayTeamId !== game.awayTeamId) {
    return game;
  }
  return score ? overlayScore(game, score, 'slip') : overlayStart(game);
}

export function canSlipScore(game: SlipGameView): boolean {
  return isGamePlayable(game) && game.status !== 'final';
}

/** Returns the game that most likely needs a score next: today's before others, live before scheduled. */
export function findCurrentGame(games: SlipGame[]): SlipGame | undefined {
  const openGames = games.filter(
    game => isGamePlayable(game) && !hasFinalScore(game),
  );
  const todayGames = openGames.filter(game => game.isToday);
  const candidates = todayGames.length > 0 ? todayGames : openGames;
  return (
    candidates.filter(game => game.status === 'live').pop() ?? candidates[0]
  );
}

/** Returns the game to show when the page opens. */
export function findInitialGame(games: SlipGame[]): SlipGame | undefined {
  return (
    games.filter(game => game.isUnsent).pop() ??
    findCurrentGame(games) ??
    games.filter(canSlipScore).pop()
  );
}

export function getTeamNames(game: SlipGameView): TeamNames {
  return {
    away: game.awayTeamName ?? game.awaySource ?? '',
    home: game.homeTeamName ?? game.homeSource ?? '',
  };
}

/** Returns the teams, with their runs unless `submission` is a start. */
export function formatSubmission({game, score}: SlipSubmission): string {
  const teamNames = getTeamNames(game);
  return score
    ? formatScoreLine(teamNames, score)
    : `${teamNames.away}, ${teamNames.home}`;
}
