import {t} from 'i18next';

import type {
  ComparedTeam,
  Comparison,
  Ranking,
  StandingsRow,
  TiebreakerRules,
  TiebreakerStep,
} from '../../services/generated/api';
import type {EventNames} from '../eventLookup';
import {formatOrdinal} from '../formatOrdinal';
import {formatStepOptions} from '../rules/formatTiebreakers';
import {formatComparedValue} from './formatComparedValue';
import {formatShortRecord, formatTeamNames} from './formatStandings';
import {listRowComparisons} from './listRowComparisons';

const MAX_LISTED_PLACEMENT_COUNT = 4;

/** The row that a trace explains, with what its wording refers to. */
export interface TraceContext {
  row: StandingsRow;
  ranking: Ranking;
  rules: TiebreakerRules;
  names: EventNames;
  isHypothetical: boolean;
}

/** Returns "Why Blue Sox are 2nd". */
export function formatTraceTitle({
  row,
  names,
  isHypothetical,
}: TraceContext): string {
  const team = names.getTeamName(row.teamId);
  const ordinal = formatOrdinal(row.rank);
  const rank = row.isTied
    ? t('standings:trace.sharedRank', {rank: ordinal})
    : ordinal;
  return isHypothetical
    ? t('standings:trace.hypotheticalTitle', {team, rank})
    : t('standings:trace.title', {team, rank});
}

/** Returns "Hawks and Owls finished 2-1." */
export function describeTie({
  row,
  ranking,
  rules,
  names,
  isHypothetical,
}: TraceContext): string {
  const [firstComparison] = listRowComparisons(ranking, row);
  const tiedTeamIds = new Set(firstComparison?.teams.map(team => team.teamId));
  const tiedRows = ranking.rows.filter(({teamId}) => tiedTeamIds.has(teamId));
  const record = formatShortRecord(row);
  const hasEqualRecords = tiedRows.every(
    tiedRow => formatShortRecord(tiedRow) === record,
  );
  const state = ranking.isComplete ? 'complete' : 'open';
  return t(`standings:trace.tie.${isHypothetical ? 'hypothetical' : state}`, {
    teams: formatTeamNames(
      tiedRows.map(({teamId}) => teamId),
      names,
    ),
    standing: hasEqualRecords
      ? record
      : t(`standings:trace.levelOn.${rules.procedure.primaryOrder.kind}`),
  });
}

/** Returns what one step did for the traced team. */
export function describeComparison(
  context: TraceContext,
  comparison: Comparison,
): string {
  const {step, outcome, teams, rulingMethod} = comparison;
  const [firstTeam] = teams;
  if (outcome === 'not_all_met' && teams.length === 2) {
    return t('standings:trace.pairNotMet');
  }
  if (outcome === 'equal' && firstTeam) {
    return describeEqualValues(step, firstTeam);
  }
  if (outcome !== 'separated') {
    return t(`standings:trace.outcomes.${outcome}`);
  }
  const sentences = describePlacements(context, comparison);
  if (rulingMethod === 'recorded' || rulingMethod === 'random_draw') {
    sentences.push(t(`standings:trace.rulings.${rulingMethod}`));
  }
  const comparisons = listRowComparisons(context.ranking, context.row);
  const nextComparison = comparisons[comparisons.indexOf(comparison) + 1];
  if (nextComparison) {
    const teamIds = nextComparison.teams.map(team => team.teamId);
    const transition = nextComparison.stepIndex === 0 ? 'restart' : 'continue';
    sentences.push(
      t(`standings:trace.${transition}`, {
        teams: formatTeamNames(teamIds, context.names),
      }),
    );
  }
  return sentences.join(' ');
}

/** Returns "Still tied: 7 each." for the value that `team` shares with the others. */
function describeEqualValues(step: TiebreakerStep, team: ComparedTeam): string {
  const value = formatComparedValue(step, team);
  if (step.criterion === 'head_to_head') {
    return t('standings:trace.equalRecords', {value});
  }
  const options = formatStepOptions(step).toLowerCase().replaceAll(' · ', ', ');
  return options
    ? t('standings:trace.equalValuesWithOptions', {value, options})
    : t('standings:trace.equalValues', {value});
}

/** Names each team whose rank the step settled; in a large group, only the traced team. */
function describePlacements(
  {row, names}: TraceContext,
  {teams}: Comparison,
): string[] {
  const separatedTeams = teams.filter(
    ({rank}, index) =>
      teams[index - 1]?.rank !== rank && teams[index + 1]?.rank !== rank,
  );
  return separatedTeams
    .filter(
      ({teamId}) =>
        separatedTeams.length <= MAX_LISTED_PLACEMENT_COUNT ||
        teamId === row.teamId,
    )
    .map(({teamId, rank}) =>
      t('standings:trace.placement', {
        team: names.getTeamName(teamId),
        rank: formatOrdinal(rank),
      }),
    );
}
