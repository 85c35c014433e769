import {t} from 'i18next';

import {formatDayAndTime} from '../utils/dateFormat';
import type {EventLookup} from '../utils/eventLookup';
import type {RefusalMessages} from './RefusalMessages';

export const setupRefusals = {
  in_use: ({resource, gameIds}, lookup) =>
    [
      t('teams:refusals.inUse', {
        count: gameIds.length,
        game: formatGameReference(gameIds[0], lookup),
      }),
      resource === 'team' && t('teams:refusals.withdrawInstead'),
      lookup.event?.state === 'draft' && t('teams:refusals.discardGames'),
    ]
      .filter(Boolean)
      .join(' '),
  pool_assignment_in_use: ({gameIds}, lookup) =>
    t('teams:refusals.poolAssignmentInUse', {
      count: gameIds.length,
      game: formatGameReference(gameIds[0], lookup),
    }),
  team_withdrawn: ({teamId}, {getTeamName}) =>
    t('teams:refusals.teamWithdrawn', {name: getTeamName(teamId)}),
  team_has_played: ({teamId}, {getTeamName}) =>
    t('teams:refusals.teamHasPlayed', {name: getTeamName(teamId)}),

  unclosed_quote: ({lineNumber}) =>
    t('import:refusals.unclosedQuote', {lineNumber}),
  ambiguous_columns: ({ambiguity}) => t(`import:ambiguities.${ambiguity}`),

  game_has_final_score: ({gameId}, {getGameName}) =>
    t('moves:refusals.gameHasFinalScore', {game: getGameName(gameId)}),
  start_out_of_range: ({maxDays}) =>
    t('moves:refusals.startOutOfRange', {maxDays}),
  field_conflict: ({blockingGameId}, lookup) =>
    t('moves:refusals.fieldConflict', {
      game: formatGameReference(blockingGameId, lookup),
    }),
  team_conflict: ({blockingGameId, teamId}, lookup) =>
    t('moves:refusals.teamConflict', {
      team: lookup.getTeamName(teamId),
      game: formatGameReference(blockingGameId, lookup),
    }),
  before_source_game: ({blockingGameId}, lookup) =>
    t('moves:refusals.beforeSourceGame', {
      game: formatGameReference(blockingGameId, lookup),
    }),
  after_dependent_game: ({blockingGameId}, lookup) =>
    t('moves:refusals.afterDependentGame', {
      game: formatGameReference(blockingGameId, lookup),
    }),
} satisfies RefusalMessages;

/** Returns "Owls vs Hawks (Sat 2:00 PM, Field 1)". */
function formatGameReference(
  gameId: string | undefined,
  lookup: EventLookup,
): string {
  const game = lookup.getGame(gameId);
  const name = lookup.getGameName(gameId);
  return game?.start
    ? t('moves:refusals.scheduledGame', {
        name,
        time: formatDayAndTime(game.start, lookup.event?.venue.timeZone),
        field: lookup.getFieldName(game.fieldId),
      })
    : name;
}
