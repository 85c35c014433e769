import {fireEvent, screen, waitFor} from '@testing-library/react-native';

import {createGameView, createServer, EVENT_ID} from '../support/fixtures';
import {pressText} from '../support/pressText';
import {renderApp} from '../support/renderApp';

const MOVE_ROUTE = 'POST /events/:id/moves';
const PREVIEW_ROUTE = 'POST /events/:id/move-preview';
const FREE_TIME_SLOT = {fieldId: 'field-2', start: '2027-06-12T14:45:00Z'};

function renderScreen(path = 'game-1/edit', server = createServer()) {
  server.setResponse('GET /games/:id/free-time-slots', {
    timeSlots: [FREE_TIME_SLOT],
  });
  server.setResponse('GET /events/:id/free-time-slots', {
    timeSlots: [FREE_TIME_SLOT],
  });
  server.setResponse(PREVIEW_ROUTE, {games: [], conflicts: []});
  server.setResponse(MOVE_ROUTE, {games: [], conflicts: []});
  return renderApp(`/manage/${EVENT_ID}/games/${path}`, {
    server,
    isSignedIn: true,
  });
}

test('names the teams whose followers are notified', async () => {
  await renderScreen();
  expect(
    await screen.findByText(
      'Families following Owls or Hawks will be notified.',
    ),
  ).toBeOnTheScreen();
});

test('saves a suggested time slot with the values that it replaces', async () => {
  const {server} = await renderScreen();
  await pressText('Sat 9:45 AM');
  await pressText('Save move');

  const expected = {
    gameId: 'game-1',
    ...FREE_TIME_SLOT,
    previous: {fieldId: 'field-1', start: '2027-06-12T13:00:00Z'},
  };
  await waitFor(() =>
    expect(server.findRequests(MOVE_ROUTE)[0]?.body).toEqual({
      moves: [expected],
    }),
  );
});

test('interprets a picked time in the time zone of the venue', async () => {
  const {server} = await renderScreen();
  fireEvent.changeText(await screen.findByLabelText('Start time'), '19:10');
  await pressText('Save move');
  await waitFor(() =>
    expect(server.findRequests(MOVE_ROUTE)[0]?.body).toMatchObject({
      moves: [{start: '2027-06-13T00:10:00Z'}],
    }),
  );
});

test('names the blocking game before the move is saved', async () => {
  const {server} = await renderScreen();
  server.setRefusal(PREVIEW_ROUTE, 409, {
    code: 'field_conflict',
    gameId: 'game-1',
    blockingGameId: 'game-2',
  });
  await pressText('Sat 9:45 AM');

  expect(
    await screen.findByText(
      'The field is taken by Bears vs Foxes (Sat 8:00 AM, Field 2).',
    ),
  ).toBeOnTheScreen();
  expect(screen.getByRole('button', {name: 'Save move'})).toBeDisabled();
});

test('swaps two games in one write', async () => {
  const {server} = await renderScreen();
  await pressText('Swap');
  await pressText('Bears vs Foxes');
  await pressText('Save both moves');

  const expected = [
    {gameId: 'game-1', fieldId: 'field-2'},
    {gameId: 'game-2', fieldId: 'field-1'},
  ];
  await waitFor(() =>
    expect(server.findRequests(MOVE_ROUTE)).toMatchObject([
      {body: {moves: expected}},
    ]),
  );
});

test('sends a move made offline after reconnecting', async () => {
  const {server, setOnline} = await renderScreen();
  const timeField = await screen.findByLabelText('Start time');
  await setOnline(false);
  fireEvent.changeText(timeField, '11:30');
  await pressText('Save move');
  await waitFor(() =>
    expect(screen.queryByText('Save move')).not.toBeOnTheScreen(),
  );

  await setOnline(true);
  await waitFor(() => expect(server.findRequests(MOVE_ROUTE)).toHaveLength(1));
});

test.each([
  ['Postpone', 'Postpone', 'POST /games/:id/postpone'],
  ['Cancel', 'Cancel game', 'POST /games/:id/cancel'],
] as const)(
  '%s is sent after a confirmation',
  async (verb, buttonLabel, route) => {
    const {server} = await renderScreen();
    server.setResponse(route, createGameView());
    await pressText(buttonLabel);
    await screen.findByText(`${verb} this game?`);
    fireEvent.press(screen.getAllByText(`${verb} game`).at(-1)!);
    await waitFor(() => expect(server.findRequests(route)).toHaveLength(1));
  },
);

test('a game with a final score has no Save button', async () => {
  const games = [createGameView({status: 'final', homeRuns: 5, awayRuns: 3})];
  await renderScreen(
    'game-1/edit',
    createServer({}, {schedule: {revision: 1, games}}),
  );
  await screen.findByText(/has a final score/);
  expect(screen.queryByText('Save move')).toBeNull();
});

test('adds a game that counts for one team', async () => {
  const {server} = await renderScreen('new');
  server.setResponse('POST /events/:id/games', createGameView());
  fireEvent.press(await screen.findByLabelText('Away team, Choose'));
  await pressText('Hawks');
  fireEvent.press(screen.getByLabelText('Home team, Choose'));
  await pressText('Foxes');
  await pressText('Sat 9:45 AM');
  await pressText('Counts for Foxes');
  await pressText('Add game');

  const expected = {
    awayTeamId: 'hawks',
    homeTeamId: 'foxes',
    timeSlot: FREE_TIME_SLOT,
    countsInStandings: {home: false, away: true},
  };
  await waitFor(() =>
    expect(
      server.findRequests('POST /events/:id/games')[0]?.body,
    ).toMatchObject(expected),
  );
});
