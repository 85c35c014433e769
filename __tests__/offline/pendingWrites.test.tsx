import {fireEvent, screen, waitFor} from '@testing-library/react-native';

import {createServer, EVENT_ID} from '../support/fixtures';
import {pressButton} from '../support/pressButton';
import {
  createDatabaseWithWrites,
  createTeamWrite,
  createWrite,
} from '../support/queuedWrites';
import {renderApp} from '../support/renderApp';

const REFUSED_WRITE = {
  ...createTeamWrite('Owls'),
  refusal: {code: 'duplicate_name', field: 'name', name: 'Owls'},
};
const WAITING_WRITE = createTeamWrite('Lynx');

async function renderWithWrites(path, writes, {isOnline = true} = {}) {
  const server = createServer();
  server.isReachable = isOnline;
  const database = await createDatabaseWithWrites(writes);
  return renderApp(path, {server, isSignedIn: true, services: {database}});
}

function expectSentNames(server, expectedNames) {
  return waitFor(() =>
    expect(
      server.findRequests('POST /events/:id/teams').map(({body}) => body.name),
    ).toEqual(expectedNames),
  );
}

test('the banner on a director screen opens the list of unsent writes', async () => {
  await renderWithWrites(`/manage/${EVENT_ID}`, [WAITING_WRITE], {
    isOnline: false,
  });

  await pressButton('1 change waiting to send');

  expect(await screen.findByText('Add Lynx')).toBeOnTheScreen();
});

test('the banner reports a refusal', async () => {
  await renderWithWrites('/manage', [REFUSED_WRITE]);

  expect(await screen.findByText(/needs your attention/)).toBeOnTheScreen();
});

test('the list empties when the device reconnects', async () => {
  const {setOnline} = await renderWithWrites(
    '/manage/unsent',
    [WAITING_WRITE],
    {isOnline: false},
  );
  await screen.findByText('Add Lynx');

  await setOnline(true);

  expect(await screen.findByText('Everything is sent')).toBeOnTheScreen();
});

test('Send now says so when the writes remain unsent', async () => {
  await renderWithWrites('/manage/unsent', [WAITING_WRITE], {isOnline: false});

  await pressButton('Send now');

  expect(await screen.findByText(/Still can’t send/)).toBeOnTheScreen();
});

describe('a refused write', () => {
  const renderRefusal = () =>
    renderWithWrites('/manage/unsent', [REFUSED_WRITE, WAITING_WRITE]);

  test('shows its reason', async () => {
    await renderRefusal();

    expect(await screen.findByText(/“Owls” is already/)).toBeOnTheScreen();
  });

  test('is skipped after Discard', async () => {
    const {server} = await renderRefusal();

    await pressButton('Discard');
    await pressButton('Discard change');

    await expectSentNames(server, ['Lynx']);
  });

  test('opens in its form after Edit and is sent first', async () => {
    const {server} = await renderRefusal();

    await pressButton('Edit');
    fireEvent.changeText(await screen.findByDisplayValue('Owls'), 'Owls Blue');
    await pressButton('Save');

    await expectSentNames(server, ['Owls Blue', 'Lynx']);
  });
});

test('a score entered after Edit replaces a refused confirmation', async () => {
  const runs = {homeRuns: 5, awayRuns: 3};
  const {services} = await renderWithWrites('/manage/unsent', [
    {
      ...createWrite('confirmScore', {gameId: 'game-1', ...runs}, 'Confirm'),
      refusal: {code: 'stale_score', gameId: 'game-1', expected: runs},
    },
  ]);

  await pressButton('Edit');
  fireEvent.changeText(await screen.findByLabelText('Hawks runs'), '6');
  await pressButton('Save final score');

  await waitFor(async () =>
    expect(await services.database.queuedWrites.list()).toEqual([]),
  );
});
