import {t} from 'i18next';
import type {EventView, GameView} from '../../services/generated/api';
import {isUnfinished} from '../../utils/gameSelectors';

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
