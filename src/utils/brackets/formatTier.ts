import {t} from 'i18next';
import type {TierView} from '../../services/generated/api';
import type {EventNames} from '../eventLookup';
import {formatList} from '../formatList';
import {formatOrdinal} from '../formatOrdinal';

/** Returns "12U Gold", or "12U" without a tier. */
export function formatGroupName(
  {divisionId, tierId}: {divisionId: string; tierId?: string | null},
  names: EventNames,
): string {
  return `${names.getDivisionName(divisionId)} ${names.getTierName(tierId)}`.trim();
}

function formatRankRange(firstRank: number, lastRank: number): string {
  const [first, last] = [formatOrdinal(firstRank), formatOrdinal(lastRank)];
  return firstRank === lastRank
    ? first
    : t('brackets:seeding.range', {first, last});
}

/** Returns "1st and 2nd" or "3rd to 6th" for distinct `ranks` in ascending order. */
export function formatRanks(ranks: number[]): string {
  const [first, last] = [Math.min(...ranks), Math.max(...ranks)];
  const isRange = ranks.length > 2 && ranks.length === last - first + 1;
  return isRange
    ? formatRankRange(first, last)
    : formatList(ranks.map(formatOrdinal));
}

export function formatOverallRanks({
  firstRank,
  lastRank,
}: {
  firstRank: number;
  lastRank: number;
}): string {
  return t('brackets:seeding.overallRanks', {
    ranks: formatRankRange(firstRank, lastRank),
  });
}

/** Returns where a tier's teams come from, such as "1st and 2nd in each pool". */
export function formatSeeding(
  {seeding, size}: TierView,
  poolCount: number,
): string {
  if (seeding.kind === 'seed_order') {
    return t('brackets:seeding.seedOrder');
  }
  const text =
    seeding.kind === 'overall_ranks'
      ? formatOverallRanks(seeding)
      : t(
          poolCount === 1
            ? 'brackets:seeding.onlyPoolRanks'
            : 'brackets:seeding.poolRanks',
          {ranks: formatRanks(seeding.poolRanks)},
        );
  return size === null
    ? text
    : t('brackets:seeding.bestOf', {count: size, seeding: text});
}
