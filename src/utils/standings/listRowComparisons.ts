import type {
  Comparison,
  Ranking,
  StandingsRow,
} from '../../services/generated/api';

/** Returns the comparisons that the row's team took part in, in the order tried. */
export function listRowComparisons(
  ranking: Ranking,
  row: StandingsRow,
): Comparison[] {
  const indexes = row.tiebreaker?.comparisonIndexes ?? [];
  return indexes.flatMap(index => ranking.comparisons[index] ?? []);
}
