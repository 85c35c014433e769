import {t} from 'i18next';

import {formatGameReference} from './formatGameReference';
import type {RefusalMessages} from './RefusalMessages';

export const moveRefusals = {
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
