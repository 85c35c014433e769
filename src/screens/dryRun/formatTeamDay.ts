import {t} from 'i18next';
import type {TeamDay} from '../../services/generated/api';
import {formatDate} from '../../utils/dateFormat';

/** Returns "5.5 h", or "up to 5.5 h" if the day depends on bracket results. */
export function formatHoursOnSite(day: TeamDay): string {
  const hours = t('scheduling:hours', {hours: day.hours});
  return day.hasPossibleGames ? t('scheduling:teamDays.upTo', {hours}) : hours;
}

/** Returns "Sat: 3 games, 5.5 h". */
export function formatTeamDay(day: TeamDay): string {
  return t('scheduling:teamDays.day', {
    day: formatDate(day.date, 'shortWeekday'),
    count: day.gameIds.length,
    hours: formatHoursOnSite(day),
  });
}
