import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';

import {createDivision, createGameView, EVENT_ID} from '../support/fixtures';
import {pressButton} from '../support/pressButton';
import {pressText} from '../support/pressText';
import {renderApp} from '../support/renderApp';
import {createBracketGame, createServerWithGames} from './fixtures';

const SCORE_ROUTE = 'PUT /games/:id/score';
const CONFIRMED = {
  status: 'final',
  homeRuns: 6,
  awayRuns: 4,
  scoreBy: 'director',
} as const;

async function openScoreEntry(gameOverrides = {}, eventOverrides = {}) {
  const server = createServerWithGames(
    [createGameView(gameOverrides), createBracketGame()],
    eventOverrides,
  );
  return renderApp(`/manage/${EVENT_ID}/games/game-1/score`, {
    server,
    isSignedIn: true,
  });
}

async function typeRuns(hawksRuns: string, owlsRuns: string) {
  fireEvent.changeText(await screen.findByLabelText('Hawks runs'), hawksRuns);
  fireEvent.changeText(screen.getByLabelText('Owls runs'), owlsRuns);
}

function findRequestBody(server, route = SCORE_ROUTE) {
  return waitFor(() => server.findRequests(route)[0].body);
}

/** Owls replace Hawks in the next game. */
function setCorrectionPreview(server, hasStarted: boolean) {
  const before = {homeTeamId: 'hawks', awayTeamId: 'foxes'};
  server.setResponse('POST /games/:id/correction-preview', {
    affectedGames: [
      {
        gameId: 'game-2',
        hasStarted,
        before,
        after: {...before, homeTeamId: 'owls'},
      },
    ],
  });
}

async function submitCorrection(hasStarted: boolean) {
  const {server} = await openScoreEntry(CONFIRMED);
  setCorrectionPreview(server, hasStarted);
  await typeRuns('4', '6');
  await pressButton('Save final score');
  return server;
}

test('saves typed and stepped runs with the teams that the director saw', async () => {
  const {server} = await openScoreEntry();
  await typeRuns('11', '3');
  await pressButton('Add a run for Owls');
  expect(screen.getByText('Hawks win 11–4')).toBeOnTheScreen();
  await pressButton('Save final score');

  expect(await findRequestBody(server)).toEqual({
    homeRuns: 11,
    awayRuns: 4,
    isFinal: true,
    previous: {homeTeamId: 'hawks', awayTeamId: 'owls', confirmedRuns: null},
  });
});

test('saves a scoreless final only after confirmation', async () => {
  const {server} = await openScoreEntry();
  await pressButton('Save final score');
  await screen.findByText('Did this game end 0–0?');
  expect(server.findRequests(SCORE_ROUTE)).toEqual([]);
  await pressButton('Save the tie');
  expect(await findRequestBody(server)).toMatchObject({
    homeRuns: 0,
    awayRuns: 0,
  });
});

test('sends a running score as not final', async () => {
  const {server} = await openScoreEntry();
  await typeRuns('1', '1');
  await pressButton('Update live score');
  expect(await findRequestBody(server)).toMatchObject({isFinal: false});
});

test('shows an error beside invalid runs and keeps the text', async () => {
  await openScoreEntry();
  await typeRuns('100', '3');
  await pressButton('Save final score');
  expect(await screen.findByText('Enter runs from 0 to 99.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Hawks runs')).toHaveDisplayValue('100');
});

test('sends innings as outs in a division that needs them', async () => {
  const {server} = await openScoreEntry(
    {},
    {divisions: [createDivision({requiresDefensiveOuts: true})]},
  );
  await typeRuns('5', '3');
  fireEvent.changeText(screen.getByLabelText('Hawks innings'), '6');
  fireEvent.changeText(screen.getByLabelText('Owls innings'), '5.1');
  await pressButton('Save final score');
  expect(await findRequestBody(server)).toMatchObject({
    homeDefensiveOuts: 18,
    awayDefensiveOuts: 16,
  });
});

test('keeps typed runs when an umpire sends a score', async () => {
  const {server} = await openScoreEntry();
  await typeRuns('5', '3');
  const games = [
    createGameView({status: 'live', homeRuns: 1, awayRuns: 0, scoreBy: 'slip'}),
  ];
  act(() => server.setEventView(EVENT_ID, 'schedule', {revision: 2, games}));
  expect(
    await screen.findByText('From the umpire: Owls 0, Hawks 1'),
  ).toBeOnTheScreen();
  expect(screen.getByLabelText('Hawks runs')).toHaveDisplayValue('5');
});

test('asks before discarding typed runs', async () => {
  await openScoreEntry();
  await typeRuns('5', '3');
  await pressButton('Back');
  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

test('records a forfeit by the chosen team', async () => {
  const {server} = await openScoreEntry();
  server.setResponse('POST /games/:id/forfeit', createGameView());
  await pressButton('Record a forfeit');
  await pressButton('Forfeit by Owls');
  expect(
    await findRequestBody(server, 'POST /games/:id/forfeit'),
  ).toMatchObject({forfeitedBy: 'away'});
});

test('a forfeit choice names the winner and the score', async () => {
  await openScoreEntry({}, {divisions: [createDivision({forfeitRuns: 6})]});
  await pressButton('Record a forfeit');
  expect(
    await screen.findByRole('button', {name: 'Forfeit by Owls'}),
  ).toHaveTextContent(/Hawks win 6–0/);
});

test('clears a score after confirmation', async () => {
  const {server} = await openScoreEntry(CONFIRMED);
  server.setResponse('POST /games/:id/correction-preview', {affectedGames: []});
  server.setResponse('POST /games/:id/reset', createGameView());
  await pressButton(/Clear the score/);
  await pressButton('Clear score');
  expect(await findRequestBody(server, 'POST /games/:id/reset')).toMatchObject({
    previous: {confirmedRuns: {homeRuns: 6, awayRuns: 4}},
  });
});

test('a final pool game can be excluded from the standings of one team', async () => {
  const {server} = await openScoreEntry(CONFIRMED);
  server.setResponse('PATCH /games/:id', createGameView());
  await pressText('Counts for Owls');
  expect(await findRequestBody(server, 'PATCH /games/:id')).toEqual({
    countsInStandings: {home: true, away: false},
  });
});

test('previews a correction before saving it', async () => {
  const server = await submitCorrection(false);
  expect(await screen.findByText('Corrected: Foxes vs Owls')).toBeOnTheScreen();
  expect(server.findRequests(SCORE_ROUTE)).toEqual([]);
  await pressButton('Save correction');
  expect(await findRequestBody(server)).not.toHaveProperty('correctionPolicy');
});

test.each([
  [/Keep as played/, 'keep_as_played'],
  [/Replay/, 'replay'],
])('%s sends correctionPolicy %s', async (name, correctionPolicy) => {
  const server = await submitCorrection(true);
  await pressButton(name);
  expect(await findRequestBody(server)).toMatchObject({correctionPolicy});
});

test('offers the policies when a first result affects a started game', async () => {
  const {server} = await openScoreEntry();
  setCorrectionPreview(server, true);
  server.setRefusal(SCORE_ROUTE, 409, {
    code: 'started_games_affected',
    gameIds: ['game-2'],
  });
  await typeRuns('4', '6');
  await pressButton('Save final score');
  expect(await screen.findByText('Keep as played')).toBeOnTheScreen();
});

test('shows a refusal and keeps the typed runs', async () => {
  const {server} = await openScoreEntry();
  server.setRefusal(SCORE_ROUTE, 409, {
    code: 'cancelled_game',
    gameId: 'game-1',
  });
  await typeRuns('4', '6');
  await pressButton('Save final score');
  expect(
    await screen.findByText(/cancelled, so it can’t have a score/),
  ).toBeOnTheScreen();
  expect(screen.getByLabelText('Owls runs')).toHaveDisplayValue('6');
});

test('queues a correction offline and sends it on reconnection', async () => {
  const {server, setOnline} = await openScoreEntry(CONFIRMED);
  await typeRuns('7', '4');
  await setOnline(false);
  await pressButton('Save final score');
  await screen.findByText(/^Saved on this device/);
  await setOnline(true);
  expect(await findRequestBody(server)).toMatchObject({homeRuns: 7});
});

test('restores a queued correction that was refused, and resends it with a policy', async () => {
  const {server, setOnline, restartApp} = await openScoreEntry(CONFIRMED);
  await typeRuns('4', '6');
  await setOnline(false);
  await pressButton('Save final score');
  await screen.findByText(/^Saved on this device/);
  server.setRefusal(SCORE_ROUTE, 409, {
    code: 'started_games_affected',
    gameIds: ['game-2'],
  });
  await setOnline(true);
  await restartApp('/manage/unsent');
  await pressButton(/^Edit/);

  setCorrectionPreview(server, true);
  server.setResponse(SCORE_ROUTE, createGameView());
  await pressButton('Save final score');
  await pressButton(/Replay/);

  await waitFor(() =>
    expect(server.findRequests(SCORE_ROUTE).at(-1).body).toMatchObject({
      homeRuns: 4,
      awayRuns: 6,
      correctionPolicy: 'replay',
    }),
  );
});

test.each([
  [{homeTeamId: null}, {}, 'The teams aren’t set yet'],
  [{status: 'cancelled'}, {}, 'This game is cancelled'],
  [{}, {state: 'draft'}, 'Publish first'],
])(
  'explains why game %j of event %j takes no score',
  async (game, event, expected) => {
    await openScoreEntry(game, event);
    expect(await screen.findByText(expected)).toBeOnTheScreen();
  },
);
