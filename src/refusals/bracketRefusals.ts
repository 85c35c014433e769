import {t} from 'i18next';
import type {MissingPlacing} from '../services/generated/api';
import {formatGroupName, formatRanks} from '../utils/brackets/formatTier';
import {formatList} from '../utils/formatList';
import {groupBy} from '../utils/groupBy';
import type {RefusalMessages} from './RefusalMessages';

function formatMissingPlacings(placings: MissingPlacing[]): string {
  const groups = groupBy(placings, ({divisionName, tierName}) =>
    `${divisionName} ${tierName ?? ''}`.trim(),
  );
  return [...groups]
    .map(([group, missing]) =>
      t('brackets:refusals.missingPlaces', {
        group,
        ranks: formatRanks(missing.map(({place}) => place)),
      }),
    )
    .join('; ');
}

export const bracketRefusals = {
  tier_too_small: (problem, lookup) =>
    t('tiers:issues.tooSmall', {
      tier: formatGroupName(problem, lookup),
      count: problem.teamCount,
    }),
  tier_too_large: (problem, lookup) =>
    t('tiers:issues.tooLarge', {
      tier: formatGroupName(problem, lookup),
      count: problem.teamCount,
    }),
  tiers_overlap: ({divisionId, tierIds}, {getDivisionName, getTierName}) =>
    t('brackets:refusals.tiersOverlap', {
      division: getDivisionName(divisionId),
      tiers: formatList(tierIds.map(getTierName)),
    }),
  mixed_tier_seeding: ({divisionId}, {getDivisionName}) =>
    t('brackets:refusals.mixedSeeding', {
      division: getDivisionName(divisionId),
    }),
  tier_started: ({tierId, gameIds}, {getTierName, getGameName}) =>
    t('brackets:refusals.tierStarted', {
      tier: getTierName(tierId),
      games: formatList(gameIds.map(getGameName)),
    }),
  started_games_affected: ({gameIds}, {getGameName}) =>
    t('brackets:refusals.startedGamesAffected', {
      games: formatList(gameIds.map(getGameName)),
    }),
  not_bracket_game: () => t('brackets:refusals.notBracketGame'),
  slot_not_assignable: ({gameId}, {getGameName}) =>
    t('brackets:refusals.slotNotAssignable', {game: getGameName(gameId)}),
  ineligible_team: ({teamId}, {getTeamName}) =>
    t('brackets:refusals.ineligibleTeam', {team: getTeamName(teamId)}),
  team_already_assigned: ({teamId, gameId}, {getTeamName, getGameName}) =>
    t('brackets:refusals.teamAlreadyAssigned', {
      team: getTeamName(teamId),
      game: getGameName(gameId),
    }),
  missing_placing: ({placings}) =>
    t('brackets:refusals.missingPlacing', {
      placings: formatMissingPlacings(placings),
    }),
  unconfirmed_scores: ({gameIds}, {getGameName}) =>
    t('brackets:refusals.unconfirmedScores', {
      count: gameIds.length,
      games: formatList(gameIds.map(getGameName)),
    }),
} satisfies RefusalMessages;
