import {t} from 'i18next';

import {formatGameReference} from './formatGameReference';
import type {RefusalMessages} from './RefusalMessages';

export const teamRefusals = {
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
} satisfies RefusalMessages;
