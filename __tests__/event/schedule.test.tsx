import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';

import * as gameFormat from '../../src/utils/gameFormat';
import {
  createDivision,
  createGameView,
  createServer,
  EVENT_CODE,
  EVENT_ID,
} from '../support/fixtures';
import {renderApp} from '../support/renderApp';

const SCHEDULED_GAME = createGameView();
const LIVE_GAME = createGameView({
  id: 'game-2',
  divisionId: 'division-2',
  homeTeamId: 'foxes',
  awayTeamId: 'bears',
  fieldId: 'field-2',
  status: 'live',
  homeRuns: 1,
  awayRuns: 3,
});

function renderSchedule(games = [SCHEDULED_GAME, LIVE_GAME]) {
  const divisions = [
    createDivision(),
    createDivision({id: 'division-2', name: '14U'}),
  ];
  return renderApp(`/e/${EVENT_CODE}`, {
    server: createServer({divisions}, {schedule: {revision: 1, games}}),
  });
}

test('labels a game with one sentence', async () => {
  await renderSchedule();

  expect(
    await screen.findByLabelText(
      'Bears 3, Foxes 1, Live, Sat 8:00 AM, Field 2, 14U Pool A',
    ),
  ).toBeOnTheScreen();
});

test('groups games by their date at the venue', async () => {
  await renderSchedule([
    {...SCHEDULED_GAME, start: '2027-06-13T02:00:00Z'},
    {...LIVE_GAME, start: '2027-06-13T13:00:00Z'},
  ]);

  expect(await screen.findByText('Saturday, Jun 12')).toBeOnTheScreen();
  expect(screen.getByText('Sunday, Jun 13')).toBeOnTheScreen();
});

test.each([
  ['Division', '14U'],
  ['Field', 'Field 2'],
])('filters games by %s', async (chipLabel, optionLabel) => {
  await renderSchedule();

  fireEvent.press(await screen.findByText(chipLabel));
  fireEvent.press(await screen.findByText(optionLabel));

  expect(await screen.findByText('Foxes')).toBeOnTheScreen();
  expect(screen.queryByText('Hawks')).toBeNull();
});

test('filters live games', async () => {
  await renderSchedule();

  fireEvent.press(await screen.findByRole('checkbox', {name: 'Live'}));

  expect(await screen.findByText('Foxes')).toBeOnTheScreen();
  expect(screen.queryByText('Hawks')).toBeNull();
});

test('filters the games of followed teams', async () => {
  await renderSchedule();
  fireEvent.press(await screen.findByLabelText('Follow Hawks'));
  await screen.findByLabelText('Stop following Hawks');

  fireEvent.press(screen.getByText('My teams'));

  expect(await screen.findByText('Owls')).toBeOnTheScreen();
  expect(screen.queryByText('Foxes')).toBeNull();
});

test('My teams asks for a team when none is followed, then shows its games', async () => {
  await renderSchedule();

  fireEvent.press(await screen.findByText('My teams'));
  fireEvent.press(await screen.findByRole('radio', {name: /Hawks/}));

  await screen.findByLabelText('Stop following Hawks');
  await waitFor(() => expect(screen.queryByText('Foxes')).toBeNull());
});

test('a complete event has no Live filter', async () => {
  await renderApp(`/e/${EVENT_CODE}`, {
    server: createServer({state: 'complete'}),
  });

  await screen.findByText('My teams');

  expect(screen.queryByText('Live')).toBeNull();
});

test('clears filters that match no game', async () => {
  await renderSchedule([SCHEDULED_GAME]);
  fireEvent.press(await screen.findByText('Live'));

  fireEvent.press(await screen.findByText('Show all games'));

  expect(await screen.findByText('Hawks')).toBeOnTheScreen();
});

test('offers Follow for each team of an event without games', async () => {
  await renderSchedule([]);

  expect(await screen.findAllByLabelText(/^Follow /)).toHaveLength(4);
});

test('re-renders one row of 1,000 after a score update', async () => {
  const games = Array.from({length: 1000}, (_, index) => ({
    ...LIVE_GAME,
    id: `game-${index}`,
  }));
  // GameCard calls describeGame once per render.
  const describeGame = jest.spyOn(gameFormat, 'describeGame');
  const {server} = await renderSchedule(games);
  expect((await screen.findAllByTestId('game-card')).length).toBeGreaterThan(2);
  describeGame.mockClear();

  await act(async () =>
    server.setEventView(EVENT_ID, 'schedule', {
      revision: 2,
      games: games.with(1, {...games[1], homeRuns: 17}),
    }),
  );
  await screen.findByText('17');

  expect(describeGame.mock.calls.map(([game]) => game.id)).toEqual(['game-1']);
});
