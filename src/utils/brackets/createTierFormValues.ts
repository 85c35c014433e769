import {t} from 'i18next';

import type {EventView, SeedingIssue} from '../../services/generated/api';
import type {TierSettings} from '../../writes/definitions/bracketWrites';
import {TIER_SIZE, type TierFormValues} from '../validation/tierSchema';

const DEFAULT_TEAM_COUNT = 4;

interface SeedingInputs {
  kind: TierFormValues['seeding']['kind'];
  poolRanks: number[];
  isOrderedByRecord: boolean;
  firstRank: number;
  lastRank: number;
  teamIds: string[];
}

/**
 * Suggests the teams that no tier takes yet, or the top of the division for its first tier. The
 * result has the inputs of every kind of seeding, so that the form can change the kind.
 */
function suggestSeeding(
  event: EventView,
  divisionId: string,
  issues: SeedingIssue[],
): SeedingInputs {
  const teams = event.teams.filter(
    team => team.divisionId === divisionId && !team.isWithdrawn,
  );
  const poolCount = event.pools.filter(
    pool => pool.divisionId === divisionId,
  ).length;
  const firstTier = event.tiers.find(tier => tier.divisionId === divisionId);
  const unclaimed = issues.flatMap(issue =>
    issue.kind === 'unclaimed' ? issue.entrants : [],
  );
  const overallRanks = unclaimed.find(group => group.kind === 'overall_ranks');
  const unclaimedTeams = unclaimed.find(group => group.kind === 'teams');
  const topPoolRanks =
    poolCount === 1 ? [1, 2, 3, 4].slice(0, Math.max(teams.length, 2)) : [1, 2];

  return {
    kind:
      firstTier?.seeding.kind ??
      (poolCount === 0 && teams.length > 0 ? 'seed_order' : 'pool_ranks'),
    poolRanks: firstTier
      ? unclaimed.flatMap(group =>
          group.kind === 'pool_rank' ? group.poolRank : [],
        )
      : topPoolRanks,
    isOrderedByRecord: false,
    firstRank: overallRanks?.firstRank ?? 1,
    lastRank:
      overallRanks?.lastRank ??
      Math.min(teams.length || DEFAULT_TEAM_COUNT, TIER_SIZE.maximum),
    teamIds: teams
      .map(team => team.id)
      .filter(id => unclaimedTeams?.teamIds.includes(id) ?? true)
      .slice(0, TIER_SIZE.maximum),
  };
}

/** Returns `settings` as form values, with suggestions for whatever they omit. */
export function createTierFormValues(
  event: EventView,
  divisionId: string,
  issues: SeedingIssue[],
  settings: Partial<TierSettings>,
): TierFormValues {
  const unusedName = t('tiers:editor.defaultNames', {
    returnObjects: true,
  }).find(
    name =>
      !event.tiers.some(
        tier => tier.divisionId === divisionId && tier.name === name,
      ),
  );
  const format = {
    kind: 'single_elimination' as const,
    hasThirdPlaceGame: false,
    ...settings.format,
  };
  return {
    name: settings.name ?? unusedName ?? '',
    size: settings.size ?? null,
    seeding: {
      ...suggestSeeding(event, divisionId, issues),
      ...settings.seeding,
    },
    format,
  };
}
