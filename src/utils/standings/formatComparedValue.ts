import {t} from 'i18next';

import type {
  ComparedTeam,
  Criterion,
  TiebreakerStep,
} from '../../services/generated/api';
import {CRITERION_KINDS} from '../rules/criteria';
import {formatShortRecord} from './formatStandings';

const SIGNED_CRITERIA: Criterion[] = [
  'run_diff',
  'run_diff_capped',
  'team_quality_balance',
];
const INNING_FRACTIONS = ['', '⅓', '⅔'];

export function formatComparedValue(
  {criterion}: TiebreakerStep,
  {value, record}: ComparedTeam,
): string {
  if (criterion === 'head_to_head' || value === null) {
    return formatShortRecord(record);
  }
  const isRatio =
    criterion === 'win_percentage' ||
    CRITERION_KINDS[criterion] === 'perInning';
  const sign = value > 0 && SIGNED_CRITERIA.includes(criterion) ? '+' : '';
  return `${sign}${isRatio ? value.toFixed(3) : Number(value.toFixed(2))}`;
}

/** Returns "7 runs, 17 innings" for a runs ratio. */
export function formatRatioTerms(
  {criterion}: TiebreakerStep,
  {outCount, record}: ComparedTeam,
): string | undefined {
  if (outCount === null) {
    return undefined;
  }
  return t('standings:trace.ratio', {
    count:
      criterion === 'runs_allowed_ratio' ? record.runsAgainst : record.runsFor,
    innings: `${Math.floor(outCount / 3)}${INNING_FRACTIONS[outCount % 3]}`,
  });
}
