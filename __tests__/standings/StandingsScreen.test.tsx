import {screen} from '@testing-library/react-native';

import type {StandingsView} from '../../src/services/generated/api';
import {createServer, EVENT_CODE} from '../support/fixtures';
import {pressButton} from '../support/pressButton';
import {renderApp} from '../support/renderApp';
import {
  createComparedTeam,
  createRanking,
  createRow,
  createStandingsView,
  THREE_WAY_TIE,
} from './standingsFixtures';

function renderStandings(standings: StandingsView = createStandingsView()) {
  return renderApp(`/e/${EVENT_CODE}/standings`, {
    server: createServer({}, {standings}),
  });
}

function createEqualTeams(value: number) {
  return ['hawks', 'owls'].map(teamId => createComparedTeam(teamId, 1, value));
}

test('acceptance check 8: a placing decided by head-to-head cites it', async () => {
  await renderStandings(
    createStandingsView(createRanking({step: {criterion: 'head_to_head'}})),
  );

  expect(
    await screen.findByRole('button', {name: /tie for Hawks/}),
  ).toHaveTextContent('Head-to-head');
});

test('the sheet names the tied teams and each step tried', async () => {
  await renderStandings();

  await pressButton(/tie for Owls/);

  for (const text of [
    'Why Owls are 2nd',
    'Hawks, Owls and Foxes finished 2-1.',
    'Skipped: it applies only when two teams are tied.',
    'Hawks take 1st. Owls and Foxes start over.',
    '14',
    'Head-to-head decided it',
    /Example Softball · 2026 edition · Rule 4.11/,
  ]) {
    expect(await screen.findByText(text)).toBeOnTheScreen();
  }
});

test('the sheet ends at the step that placed the team', async () => {
  await renderStandings();

  await pressButton(/tie for Hawks/);

  expect(
    await screen.findByText('Fewest runs allowed decided it'),
  ).toBeOnTheScreen();
  expect(screen.queryByText(/Owls take 2nd/)).toBeNull();
});

test('the sheet omits a step that only restates equal records', async () => {
  const ranking = createRanking(
    {
      step: {criterion: 'most_wins'},
      outcome: 'equal',
      teams: createEqualTeams(2),
    },
    {step: {criterion: 'head_to_head'}},
  );
  await renderStandings(createStandingsView(ranking));

  await pressButton(/tie for Hawks/);

  await screen.findByText('Head-to-head decided it');
  expect(screen.queryByText('Most wins')).toBeNull();
});

test('a step with equal values states the value once, without bars', async () => {
  const ranking = createRanking(
    {
      step: {criterion: 'runs_allowed'},
      outcome: 'equal',
      teams: createEqualTeams(11),
    },
    {step: {criterion: 'coin_flip'}},
  );
  await renderStandings(createStandingsView(ranking));

  await pressButton(/tie for Hawks/);

  expect(await screen.findByText('Still tied: 11 each.')).toBeOnTheScreen();
  expect(screen.queryAllByText('11')).toEqual([]);
});

test('an equal head-to-head step states the shared record', async () => {
  const ranking = createRanking(
    {outcome: 'equal', teams: createEqualTeams(0.5)},
    {step: {criterion: 'coin_flip'}},
  );
  await renderStandings(createStandingsView(ranking));

  await pressButton(/tie for Hawks/);

  expect(
    await screen.findByText('Still tied: 2-1 against each other.'),
  ).toBeOnTheScreen();
});

test('the sheet says when innings were assumed', async () => {
  const ranking = createRanking({
    step: {criterion: 'runs_allowed_ratio'},
    assumedInnings: {gameCount: 3, inningsPerGame: 6},
  });
  await renderStandings(createStandingsView(ranking));

  await pressButton(/tie for Hawks/);

  expect(
    await screen.findByText(
      'Innings weren’t entered for 3 games, so each counts as 6 innings.',
    ),
  ).toBeOnTheScreen();
});

test('the sheet attributes a ruling and compares no records for it', async () => {
  await renderStandings(
    createStandingsView(
      createRanking({step: {criterion: 'coin_flip'}, rulingMethod: 'recorded'}),
    ),
  );

  await pressButton(/tie for Hawks/);

  expect(await screen.findByText(/Recorded by the director/)).toBeOnTheScreen();
  expect(screen.queryAllByText('2-1')).toEqual([]);
});

test('teams that await a coin flip share their rank', async () => {
  const teams = [createComparedTeam('hawks', 1), createComparedTeam('owls', 1)];
  await renderStandings(
    createStandingsView(
      createRanking({
        step: {criterion: 'coin_flip'},
        outcome: 'ruling_required',
        teams,
      }),
    ),
  );

  expect(await screen.findAllByText('Coin flip needed')).toHaveLength(2);
  expect(screen.getAllByText('T1')).toHaveLength(2);
});

test('a pool with an unconfirmed score reads Provisional', async () => {
  await renderStandings(
    createStandingsView({...THREE_WAY_TIE, isProvisional: true}),
  );

  expect(await screen.findByText('Provisional')).toBeOnTheScreen();
});

test('a forfeit is shown under the forfeiting team', async () => {
  await renderStandings(
    createStandingsView({
      ...THREE_WAY_TIE,
      rows: [createRow('hawks', 1, {forfeitCount: 1})],
    }),
  );

  expect(await screen.findByText('1 forfeit')).toBeOnTheScreen();
});

test('a division without pools points to the brackets', async () => {
  await renderStandings({...createStandingsView(), pools: []});

  expect(
    await screen.findByRole('button', {name: 'See the brackets'}),
  ).toBeOnTheScreen();
});
