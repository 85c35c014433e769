import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';

import type {WhatIfView} from '../../src/services/generated/api';
import {
  createGameView,
  createServer,
  EVENT_CODE,
  EVENT_ID,
} from '../support/fixtures';
import {pressButton} from '../support/pressButton';
import {renderApp} from '../support/renderApp';
import {createStandingsView, THREE_WAY_TIE} from './standingsFixtures';

const WHAT_IF = 'POST /pools/:id/what-if';

const PROJECTION: WhatIfView = {
  ranking: THREE_WAY_TIE,
  bracketEntries: [
    {
      teamId: 'hawks',
      status: 'qualified',
      firstGame: createGameView({
        awayTeamId: null,
        awaySource: '2nd Pool B',
        start: '2027-06-13T14:45:00Z',
      }),
    },
  ],
};

async function renderWithWinner(teamName: string) {
  const server = createServer({}, {standings: createStandingsView()});
  server.setResponse(WHAT_IF, PROJECTION);
  const app = await renderApp(`/e/${EVENT_CODE}/what-if/pool-a`, {server});
  fireEvent.press(await screen.findByRole('radio', {name: teamName}));
  await screen.findByText('Imagined');
  return app;
}

test('shows the time, field and opponent of the first bracket game', async () => {
  await renderWithWinner('Hawks');

  expect(screen.getByText(/Sun 9:45.AM · Field 1/)).toBeOnTheScreen();
  expect(screen.getByText(/vs 2nd Pool B/)).toBeOnTheScreen();
});

test('sends the adjusted score of only the picked games', async () => {
  const {server} = await renderWithWinner('Hawks');

  await pressButton('Increase Owls runs');

  await waitFor(() =>
    expect(server.findRequests(WHAT_IF).at(-1)?.body).toEqual({
      scores: [{gameId: 'game-1', homeRuns: 6, awayRuns: 4}],
    }),
  );
});

test('the tiebreaker sheet is worded as hypothetical', async () => {
  await renderWithWinner('Hawks');

  await pressButton(/tie for Owls/);

  expect(await screen.findByText('Why Owls would be 2nd')).toBeOnTheScreen();
});

test('an imagined score is dropped when its game finishes', async () => {
  const {server} = await renderWithWinner('Hawks');

  const games = [
    createGameView({status: 'final', homeRuns: 1, awayRuns: 0}),
    createGameView({id: 'game-2'}),
  ];
  act(() => server.setEventView(EVENT_ID, 'schedule', {revision: 2, games}));

  expect(await screen.findByText(/Pick a winner/)).toBeOnTheScreen();
});

test('a change made offline replaces the earlier result with an error', async () => {
  const {setOnline} = await renderWithWinner('Hawks');
  await setOnline(false);

  await pressButton('Increase Owls runs');

  expect(
    await screen.findByRole('button', {name: 'Try again'}),
  ).toBeOnTheScreen();
  expect(screen.queryByText('Imagined')).toBeNull();
});
