import {formatCriteria} from '../../src/utils/rules/formatTiebreakers';

test('formatCriteria names a repeated criterion once', () => {
  expect(
    formatCriteria([
      {criterion: 'runs_allowed', gameScope: 'among_tied_teams'},
      {criterion: 'runs_allowed'},
      {criterion: 'coin_flip'},
    ]),
  ).toBe('Fewest runs allowed, Coin flip');
});
