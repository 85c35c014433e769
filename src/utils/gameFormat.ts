import {differenceInHours} from 'date-fns/differenceInHours';
import {differenceInMinutes} from 'date-fns/differenceInMinutes';
import {t} from 'i18next';
import type {GameView, Side} from '../services/generated/api';
import {
  formatDate,
  formatDayAndTime,
  formatTime,
  getLocalDate,
} from './dateFormat';
import type {EventNames} from './eventLookup';
import {getDisplayStatus} from './gameSelectors';
import {joinDetails} from './joinDetails';

const MAX_COUNTDOWN_MINUTES = 90;

/** Returns the team's name, or the source label of an unfilled bracket slot. */
export function getSideName(
  game: GameView,
  side: Side,
  names: EventNames,
): string {
  return (
    names.getTeamName(game[`${side}TeamId`]) ||
    game[`${side}Source`] ||
    t('game.teamToBeDecided')
  );
}

/** Returns "Hawks vs Winner of W1-3". */
export function formatMatchup(game: GameView, names: EventNames): string {
  return t('game.matchup', {
    away: getSideName(game, 'away', names),
    home: getSideName(game, 'home', names),
  });
}

/** Returns "12U Pool A" or "12U Gold W1-3". */
export function formatStage(game: GameView, names: EventNames): string {
  const stage = game.tierId
    ? `${names.getTierName(game.tierId)} ${game.label}`
    : names.getPoolName(game.poolId) || t('game.crossPool');
  return `${names.getDivisionName(game.divisionId)} ${stage}`;
}

/** Returns "Sat 2:00 PM · Field 5", without the day if `showsDay` is false. */
export function formatTimeAndField(
  {start, fieldId}: Pick<GameView, 'start' | 'fieldId'>,
  names: EventNames,
  timeZone: string,
  showsDay = true,
): string {
  if (!start) {
    return t('game.timeToBeAnnounced');
  }
  const time = showsDay
    ? formatDayAndTime(start, timeZone)
    : formatTime(start, timeZone);
  return joinDetails(time, names.getFieldName(fieldId));
}

/** Returns what a move or postponement changed, such as "Was Field 2", until the game starts. */
export function formatPreviousTimeSlot(
  game: GameView,
  names: EventNames,
  timeZone: string,
): string | undefined {
  const {start, fieldId, previousStart, previousFieldId} = game;
  const status = getDisplayStatus(game);
  if (!previousStart || (status !== 'moved' && status !== 'postponed')) {
    return undefined;
  }
  const isSameDay =
    start &&
    getLocalDate(start, timeZone) === getLocalDate(previousStart, timeZone);
  const time = isSameDay
    ? formatTime(previousStart, timeZone)
    : formatDayAndTime(previousStart, timeZone);
  return t('game.previousTimeSlot', {
    timeSlot: joinDetails(
      previousStart !== start && time,
      previousFieldId !== fieldId && names.getFieldName(previousFieldId),
    ),
  });
}

/** Returns "Leading 3–1" for the team that has `runs`. */
export function formatRunningScore(runs: number, opponentRuns: number): string {
  if (runs === opponentRuns) {
    return t('game.tied', {runs});
  }
  return t(runs > opponentRuns ? 'game.leading' : 'game.trailing', {
    runs,
    opponentRuns,
  });
}

/** Returns the whole game as one sentence for a screen reader. */
export function describeGame(
  game: GameView,
  names: EventNames,
  timeZone: string,
): string {
  const {awayRuns, homeRuns} = game;
  const teams = {
    away: getSideName(game, 'away', names),
    home: getSideName(game, 'home', names),
  };
  const status = getDisplayStatus(game);
  const details = joinDetails(
    awayRuns === null
      ? t('game.spokenMatchup', teams)
      : t('game.score', {...teams, awayRuns, homeRuns}),
    status && t(`game.statuses.${status}`),
    formatTimeAndField(game, names, timeZone),
    formatPreviousTimeSlot(game, names, timeZone),
    formatStage(game, names),
  );
  return details.replaceAll(' · ', ', ');
}

/** Returns "in 50 min", "today", "tomorrow" or "Saturday, Jun 12". */
export function formatTimeUntil(
  start: string,
  now: number,
  timeZone: string,
): string {
  const minuteCount = differenceInMinutes(start, now, {roundingMethod: 'ceil'});
  if (minuteCount > 0 && minuteCount <= MAX_COUNTDOWN_MINUTES) {
    return t('game.inMinutes', {count: minuteCount});
  }
  const date = getLocalDate(start, timeZone);
  // Both dates parse as midnight UTC, so daylight saving has no effect.
  switch (differenceInHours(date, getLocalDate(now, timeZone))) {
    case 0:
      return t('game.today');
    case 24:
      return t('game.tomorrow');
    default:
      return formatDate(date);
  }
}
