import type {
  BracketGameView,
  BracketsView,
  EventView,
  SeedingIssue,
  SlotSource,
  TierBracketView,
  TierView,
} from '../../src/services/generated/api';
import {createGameView, createServer} from '../support/fixtures';

export const GOLD_TIER: TierView = {
  id: 'gold',
  divisionId: 'division-1',
  name: 'Gold',
  order: 0,
  size: null,
  placingsFrom: [],
  seeding: {kind: 'pool_ranks', poolRanks: [1, 2, 3], isOrderedByRecord: false},
  format: {kind: 'single_elimination', hasThirdPlaceGame: false},
};

export function createSlot(source: SlotSource, isLocked = false) {
  return {source, isLocked};
}

const BRACKET_GAME = createGameView({
  kind: 'bracket',
  poolId: null,
  tierId: 'gold',
});

/** Foxes at Owls. */
export const SEMIFINAL: BracketGameView = {
  ...BRACKET_GAME,
  id: 'semifinal',
  label: 'W1-3',
  bracketPosition: {section: 'winners', round: 1, number: 3},
  homeTeamId: 'owls',
  awayTeamId: 'foxes',
  homeSource: '2nd Pool A',
  awaySource: '3rd Pool A',
  homeSlot: createSlot({kind: 'pool_rank', poolId: 'pool-a', rank: 2}),
  awaySlot: createSlot({kind: 'pool_rank', poolId: 'pool-a', rank: 3}),
  isAssignable: true,
};

/** The winner of the semifinal at Hawks, at 10:00 AM on Field 2. */
export const FINAL: BracketGameView = {
  ...BRACKET_GAME,
  id: 'final',
  label: 'W2-1',
  bracketPosition: {section: 'final', round: 2, number: 1},
  awayTeamId: null,
  homeSource: '1st Pool A',
  awaySource: 'Winner of W1-3',
  homeSlot: createSlot({kind: 'pool_rank', poolId: 'pool-a', rank: 1}),
  awaySlot: createSlot({kind: 'winner_of', gameId: 'semifinal'}),
  fieldId: 'field-2',
  start: '2027-06-12T15:00:00Z',
  isAssignable: true,
};

export function createBracketsView(
  bracket: Partial<TierBracketView> = {},
  issues: SeedingIssue[] = [],
): BracketsView {
  const tier = {
    tierId: 'gold',
    teamCount: 3,
    games: [SEMIFINAL, FINAL],
    championTeamIds: [],
    hasStarted: false,
    isOutdated: false,
    ...bracket,
  };
  return {
    revision: 1,
    divisions: [{divisionId: 'division-1', tiers: [tier], issues}],
  };
}

export function createBracketServer(
  brackets = createBracketsView(),
  event: Partial<EventView> = {},
) {
  const server = createServer({tiers: [GOLD_TIER], ...event}, {brackets});
  server.setResponse('POST /divisions/:id/tier-preview', {
    ...brackets.divisions[0],
  });
  return server;
}
