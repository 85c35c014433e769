import {listBracketPath} from '../../src/screens/event/bracketPath';
import {createGameView, createTeam} from '../support/fixtures';

function createBracketGame(id, [homeSource, awaySource], overrides = {}) {
  return {
    ...createGameView({id, homeTeamId: null, awayTeamId: null, ...overrides}),
    homeSlot: {source: homeSource},
    awaySlot: {source: awaySource},
  };
}

function listHawksPath(firstGameOverrides) {
  const createRankSources = ranks =>
    ranks.map(rank => ({kind: 'pool_rank', poolId: 'pool-a', rank}));
  const createResultSources = kind =>
    ['W1-1', 'W1-2'].map(gameId => ({kind, gameId}));
  const games = [
    createBracketGame('W1-1', createRankSources([1, 4]), firstGameOverrides),
    createBracketGame('W1-2', createRankSources([2, 3])),
    createBracketGame('W2-1', createResultSources('winner_of')),
    createBracketGame('L1-1', createResultSources('loser_of')),
  ];
  return listBracketPath(games, createTeam('Hawks')).map(
    step => `${step.rank ?? step.condition} ${step.game.id}`,
  );
}

test('lists the first game of each pool rank during pool play', () => {
  expect(listHawksPath({})).toEqual(['1 W1-1', '2 W1-2', '3 W1-2', '4 W1-1']);
});

test('lists the games after a win and after a loss', () => {
  expect(listHawksPath({homeTeamId: 'hawks'})).toEqual([
    'win W2-1',
    'loss L1-1',
  ]);
});

test('is empty once the team has no game left', () => {
  expect(listHawksPath({homeTeamId: 'hawks', status: 'final'})).toEqual([]);
});
