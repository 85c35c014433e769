import {addMinutes, differenceInMinutes, max, min} from 'date-fns';

import type {EventView, GameView} from '../../services/generated/api';
import {getLocalDate} from '../../utils/dateFormat';
import {groupBy} from '../../utils/groupBy';

/** The time between games on a field. A cell includes it, so that consecutive cells touch. */
const TURNOVER_MINUTES = 15;

export interface GridCell {
  game: GameView;
  /** Minutes from the first start of the day. */
  offsetMinutes: number;
  slotMinutes: number;
}

export interface DayGrid {
  date: string;
  firstStart: Date;
  lastEnd: Date;
  totalMinutes: number;
  cells: GridCell[];
}

/** Lays out the scheduled games of each date. `games` must be in order of start. */
export function buildDayGrids(event: EventView, games: GameView[]): DayGrid[] {
  const minutesByDivision = new Map(
    event.divisions.map(({id, gameMinutes}) => [id, gameMinutes]),
  );
  const timedGames = games.flatMap(game =>
    game.start &&
    game.status !== 'cancelled' &&
    game.isNeeded &&
    !game.forfeitedBy
      ? [
          {
            game,
            start: game.start,
            gameMinutes: minutesByDivision.get(game.divisionId) ?? 0,
          },
        ]
      : [],
  );
  const gamesByDate = groupBy(timedGames, ({start}) =>
    getLocalDate(start, event.venue.timeZone),
  );

  return [...gamesByDate].map(([date, dayGames]) => {
    const firstStart = min(dayGames.map(({start}) => start));
    const lastEnd = max(
      dayGames.map(({start, gameMinutes}) => addMinutes(start, gameMinutes)),
    );
    return {
      date,
      firstStart,
      lastEnd,
      totalMinutes: differenceInMinutes(lastEnd, firstStart) + TURNOVER_MINUTES,
      cells: dayGames.map(({game, start, gameMinutes}) => ({
        game,
        offsetMinutes: differenceInMinutes(start, firstStart),
        slotMinutes: gameMinutes + TURNOVER_MINUTES,
      })),
    };
  });
}
