import type {EventView, GameView} from '../../src/services/generated/api';
import {createGameView, createServer} from '../support/fixtures';

const GOLD_TIER = {
  id: 'gold',
  divisionId: 'division-1',
  name: 'Gold',
} as EventView['tiers'][number];

/** Foxes at Hawks, in the second round of the Gold tier. */
export function createBracketGame(overrides: Partial<GameView> = {}) {
  return createGameView({
    id: 'game-2',
    kind: 'bracket',
    label: 'W2-1',
    poolId: null,
    tierId: GOLD_TIER.id,
    awayTeamId: 'foxes',
    homeSource: 'Winner of W1-1',
    start: '2027-06-12T19:00:00Z',
    ...overrides,
  });
}

export function createServerWithGames(
  games: GameView[],
  eventOverrides: Partial<EventView> = {},
  views = {},
) {
  return createServer(
    {tiers: [GOLD_TIER], ...eventOverrides},
    {schedule: {revision: 1, games}, ...views},
  );
}
