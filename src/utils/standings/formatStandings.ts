import {t} from 'i18next';

import type {
  Ranking,
  StandingsRow,
  TeamRecord,
} from '../../services/generated/api';
import type {EventNames} from '../eventLookup';
import {formatList} from '../formatList';
import {formatOrdinal} from '../formatOrdinal';
import {formatCriterion} from '../rules/formatTiebreakers';
import {listRowComparisons} from './listRowComparisons';

const MAX_NAMED_TEAM_COUNT = 5;

/** Returns "2-1-0". */
export function formatRecord({wins, losses, ties}: TeamRecord): string {
  return `${wins}-${losses}-${ties}`;
}

/** Returns "2-1", with ties only if there are any. */
export function formatShortRecord(record: TeamRecord): string {
  return record.ties > 0
    ? formatRecord(record)
    : `${record.wins}-${record.losses}`;
}

/** Names a ranking of the teams that finished at `poolRank`, or of the whole division. */
export function formatCrossPoolTitle(poolRank: number | null): string {
  return poolRank === null
    ? t('standings:table.overall')
    : t('standings:table.poolRank', {rank: formatOrdinal(poolRank)});
}

/** Returns "Hawks, Owls and Foxes", or "12 teams" for a long list. */
export function formatTeamNames(teamIds: string[], names: EventNames): string {
  return teamIds.length > MAX_NAMED_TEAM_COUNT
    ? t('standings:trace.teamCount', {count: teamIds.length})
    : formatList(teamIds.map(teamId => names.getTeamName(teamId)));
}

/** Returns the note under a tied team's row. */
export function formatTiebreakerNote(
  ranking: Ranking,
  row: StandingsRow,
): string | undefined {
  const lastComparison = listRowComparisons(ranking, row).at(-1);
  if (!lastComparison) {
    return undefined;
  }
  const {outcome, step} = lastComparison;
  const criterion = formatCriterion(step.criterion);
  return outcome === 'ruling_required' || outcome === 'ruling_deferred'
    ? t(`standings:note.${outcome}`, {criterion})
    : criterion;
}
