import type {
  Comparison,
  Criterion,
  Ranking,
  StandingsRow,
} from '../../services/generated/api';
import {formatRecord} from './formatStandings';
import {listRowComparisons} from './listRowComparisons';

const RECORD_CRITERIA: Criterion[] = [
  'most_wins',
  'fewest_losses',
  'win_percentage',
];

/** Returns the row's comparisons without those that only restate that the teams have the same record. */
export function listExplainedComparisons(
  ranking: Ranking,
  row: StandingsRow,
): Comparison[] {
  const sameRecordIds = ranking.rows
    .filter(otherRow => formatRecord(otherRow) === formatRecord(row))
    .map(({teamId}) => teamId);

  const isRedundant = ({step, outcome, teams}: Comparison): boolean =>
    outcome === 'equal' &&
    RECORD_CRITERIA.includes(step.criterion) &&
    (step.gameScope ?? 'all_pool_games') === 'all_pool_games' &&
    teams.every(({teamId}) => sameRecordIds.includes(teamId));

  return listRowComparisons(ranking, row).filter(
    comparison => !isRedundant(comparison),
  );
}
