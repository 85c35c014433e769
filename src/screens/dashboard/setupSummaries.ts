import {t} from 'i18next';
import type {EventView} from '../../services/generated/api';
import {joinDetails} from '../../utils/joinDetails';

/** Counts the teams without a pool, except in a division that plays only a bracket. */
export function countUnassignedTeams({teams, pools, tiers}: EventView): number {
  const pooledDivisionIds = new Set(pools.map(pool => pool.divisionId));
  const tieredDivisionIds = new Set(tiers.map(tier => tier.divisionId));
  return teams.filter(
    ({poolId, isWithdrawn, divisionId}) =>
      !poolId &&
      !isWithdrawn &&
      (pooledDivisionIds.has(divisionId) || !tieredDivisionIds.has(divisionId)),
  ).length;
}

export function formatCount(
  key:
    | 'fields'
    | 'teams'
    | 'divisions'
    | 'pools'
    | 'tiers'
    | 'games'
    | 'customRules'
    | 'unassignedTeams'
    | 'divisionsWithoutTier',
  count: number,
): string | undefined {
  return count > 0 ? t(`dashboard:counts.${key}`, {count}) : undefined;
}

/** Returns text such as "USSSA Baseball · 2 values are yours". */
export function describeRules(
  event: EventView,
  presetName: string | undefined,
): string {
  return joinDetails(
    event.presetId ? presetName : t('rules:commonDefaults'),
    formatCount('customRules', event.customRuleCount),
  );
}
