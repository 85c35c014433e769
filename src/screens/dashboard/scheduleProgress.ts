import {t} from 'i18next';
import type {EventView, GameView, Team} from '../../services/generated/api';
import {isUnfinished} from '../../utils/gameSelectors';
import {listTeamsBelowGameCount} from '../../utils/listTeamsBelowGameCount';

export interface GameCounts {
  /** Excludes cancelled and unneeded games. */
  totalCount: number;
  finalCount: number;
  unconfirmedCount: number;
  liveCount: number;
}

export function countGames(games: GameView[]): GameCounts {
  const countStatus = (status: GameView['status']): number =>
    games.filter(game => game.status === status).length;
  const finalCount = countStatus('final');
  const unconfirmedCount = countStatus('final_unconfirmed');
  return {
    totalCount:
      finalCount + unconfirmedCount + games.filter(isUnfinished).length,
    finalCount,
    unconfirmedCount,
    liveCount: countStatus('live'),
  };
}

/** Returns the teams that lack a pool game after a withdrawal, until their division's pool play ends. */
function listTeamsNeedingMakeUpGames(
  event: EventView,
  games: GameView[],
): Team[] {
  const withdrawalDivisionIds = new Set(
    event.teams.filter(team => team.isWithdrawn).map(team => team.divisionId),
  );
  const poolPlayDivisionIds = new Set(
    games
      .filter(game => game.kind === 'pool' && isUnfinished(game))
      .map(game => game.divisionId),
  );
  return listTeamsBelowGameCount(event, games).filter(
    ({poolId, divisionId}) =>
      poolId &&
      withdrawalDivisionIds.has(divisionId) &&
      poolPlayDivisionIds.has(divisionId),
  );
}

/** Names the first part of the setup that has no scheduled game, or returns undefined. */
export function describeScheduleGap(
  event: EventView,
  games: GameView[],
): string | undefined {
  if (games.length === 0) {
    return t('dashboard:scheduleGaps.noGames');
  }
  const usedIds = new Set(
    games.flatMap(game => [game.homeTeamId, game.awayTeamId, game.tierId]),
  );
  const gaps = [
    {
      key: 'teams',
      items: event.teams.filter(
        team => team.poolId && !team.isWithdrawn && !usedIds.has(team.id),
      ),
    },
    {key: 'makeUpGames', items: listTeamsNeedingMakeUpGames(event, games)},
    {key: 'tiers', items: event.tiers.filter(tier => !usedIds.has(tier.id))},
    {
      key: 'games',
      items: games.filter(game => isUnfinished(game) && !game.start),
    },
  ] as const;
  const gap = gaps.find(({items}) => items.length > 0);
  return (
    gap && t(`dashboard:scheduleGaps.${gap.key}`, {count: gap.items.length})
  );
}
