import type {GameView} from '../../services/generated/api';
import type {EventFilters} from '../../store/filterStore';
import {getLocalDate} from '../../utils/dateFormat';
import {isCurrentOrUpcoming} from '../../utils/gameSelectors';

export interface ScheduleRow {
  /** The date at the venue, or null for games without a time. */
  date: string | null;
  /** Undefined in the row that starts a new date. */
  game?: GameView;
}

export function filterGames(
  games: GameView[],
  {divisionId, fieldId, isLiveOnly, isFollowedOnly}: EventFilters,
  followedTeamIds: ReadonlySet<string | null>,
): GameView[] {
  return games.filter(
    game =>
      (!divisionId || game.divisionId === divisionId) &&
      (!fieldId || game.fieldId === fieldId) &&
      (!isLiveOnly || game.status === 'live') &&
      (!isFollowedOnly ||
        followedTeamIds.has(game.homeTeamId) ||
        followedTeamIds.has(game.awayTeamId)),
  );
}

/** Returns `games`, which must be in schedule order, with a date row wherever the date changes. */
export function buildScheduleRows(
  games: GameView[],
  timeZone: string,
): ScheduleRow[] {
  const rows: ScheduleRow[] = [];
  for (const game of games) {
    const previousRow = rows.at(-1);
    // Time zone conversion is slow on Hermes, and consecutive games share a start.
    const date =
      previousRow?.game?.start === game.start
        ? previousRow.date
        : game.start && getLocalDate(game.start, timeZone);
    if (previousRow && previousRow.date !== date) {
      rows.push({date});
    }
    rows.push({date, game});
  }
  return rows;
}

/** Returns the index of the first game that is under way or upcoming, else of today's first game, else 0. */
export function findCurrentRowIndex(
  rows: ScheduleRow[],
  now: number,
  timeZone: string,
): number {
  const today = getLocalDate(now, timeZone);
  const currentIndex = rows.findIndex(
    ({game, date}) =>
      game?.start &&
      (isCurrentOrUpcoming(game, now) ||
        (game.status === 'live' && date === today)),
  );
  return currentIndex >= 0
    ? currentIndex
    : Math.max(0, findFirstGameIndex(rows, today));
}

export function findFirstGameIndex(
  rows: ScheduleRow[],
  date: string | null,
): number {
  return rows.findIndex(row => row.game && row.date === date);
}
