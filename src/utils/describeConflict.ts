import {t} from 'i18next';

import type {Conflict} from '../services/generated/api';
import {formatDate} from './dateFormat';
import type {EventLookup} from './eventLookup';
import {formatStage, formatTimeAndField} from './gameFormat';
import {joinDetails} from './joinDetails';

export interface ConflictText {
  title: string;
  subtitle: string;
}

/** Words a scheduling warning for the director. */
export function describeConflict(
  conflict: Conflict,
  lookup: EventLookup,
): ConflictText {
  const team = 'teamId' in conflict ? lookup.getTeamName(conflict.teamId) : '';
  const game =
    'gameId' in conflict ? lookup.getGame(conflict.gameId) : undefined;
  const stage = game && formatStage(game, lookup);

  switch (conflict.kind) {
    case 'team_without_pool':
      return {
        title: t('scheduling:conflicts.team_without_pool.title', {team}),
        subtitle: t('scheduling:conflicts.team_without_pool.detail', {
          division: lookup.getDivisionName(
            lookup.getTeam(conflict.teamId)?.divisionId,
          ),
        }),
      };
    case 'excessive_hours':
      return {
        title: conflict.teamId
          ? t('scheduling:conflicts.excessive_hours.title', {
              team,
              hours: conflict.hours,
            })
          : t('scheduling:conflicts.excessive_hours.bracketTitle', {
              stage,
              hours: conflict.hours,
            }),
        subtitle: t('scheduling:conflicts.excessive_hours.detail', {
          day: formatDate(conflict.date, 'weekday'),
          limit: lookup.event?.maxHoursPerDay,
        }),
      };
    case 'consecutive_games':
      return {
        title: t('scheduling:conflicts.consecutive_games.title', {
          team,
          count: conflict.gameCount,
        }),
        subtitle: formatDate(conflict.date),
      };
    default:
      return {
        title: t(`scheduling:conflicts.${conflict.kind}.title`, {
          team,
          otherGame:
            'otherGameId' in conflict
              ? lookup.getGameName(conflict.otherGameId)
              : '',
        }),
        subtitle: joinDetails(
          lookup.getGameName(conflict.gameId),
          stage,
          game?.start &&
            lookup.event &&
            formatTimeAndField(game, lookup, lookup.event.venue.timeZone),
        ),
      };
  }
}
