import {fireEvent, screen, waitFor} from '@testing-library/react-native';

import type {BracketGameView} from '../../src/services/generated/api';
import {EVENT_ID} from '../support/fixtures';
import {renderApp} from '../support/renderApp';
import {
  createBracketServer,
  createBracketsView,
  createSlot,
  FINAL,
} from './bracketFixtures';

const ASSIGN_ROUTE = 'PUT /games/:id/bracket-slot';

async function openAssignment(game: BracketGameView) {
  const server = createBracketServer(createBracketsView({games: [game]}));
  server.setResponse(ASSIGN_ROUTE, game);
  await renderApp(`/manage/${EVENT_ID}/games/final/teams`, {
    server,
    isSignedIn: true,
  });
  return server;
}

test('the director chooses the team of an unfilled slot', async () => {
  const server = await openAssignment(FINAL);

  fireEvent.press(await screen.findByLabelText(/^Away team/));
  fireEvent.press(await screen.findByText('Foxes'));

  await waitFor(() =>
    expect(server.findRequests(ASSIGN_ROUTE)).toMatchObject([
      {
        body: {
          side: 'away',
          teamId: 'foxes',
          previous: {awaySource: FINAL.awaySource},
        },
      },
    ]),
  );
});

test('a game that was kept as played can be replayed', async () => {
  const server = await openAssignment({
    ...FINAL,
    status: 'live',
    awayTeamId: 'owls',
    awaySlot: createSlot(FINAL.awaySlot.source, true),
    isAssignable: false,
  });

  fireEvent.press(await screen.findByText('Replay this game'));
  fireEvent.press(await screen.findByText('Erase score and replay'));

  await waitFor(() =>
    expect(server.findRequests(ASSIGN_ROUTE)).toMatchObject([
      {body: {side: 'away', teamId: null, correctionPolicy: 'replay'}},
    ]),
  );
});
