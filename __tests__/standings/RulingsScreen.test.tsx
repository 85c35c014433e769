import {screen, waitFor} from '@testing-library/react-native';

import type {InMemoryServer} from '../../dev/InMemoryServer';
import type {Ruling, RulingCase} from '../../src/services/generated/api';
import {createServer, EVENT_ID} from '../support/fixtures';
import {pressButton} from '../support/pressButton';
import {renderApp} from '../support/renderApp';

const RECORD_RULING = 'POST /events/:id/rulings';

async function renderRuling(overrides: Partial<RulingCase> = {}) {
  const rulingCase: RulingCase = {
    divisionId: 'division-1',
    poolId: 'pool-a',
    poolRank: null,
    firstRank: 2,
    criterion: 'coin_flip',
    teamIds: ['hawks', 'owls'],
    canSkip: false,
    method: null,
    ...overrides,
  };
  const server = createServer(
    {},
    {rulings: {revision: 1, cases: [rulingCase]}},
  );
  server.setResponse(RECORD_RULING, {});
  const app = await renderApp(`/manage/${EVENT_ID}/rulings`, {
    server,
    isSignedIn: true,
  });
  await screen.findByText('Hawks');
  return app;
}

async function expectSentRuling(
  server: InMemoryServer,
  expected: Partial<Ruling>,
) {
  await waitFor(() =>
    expect(server.findRequests(RECORD_RULING)[0]?.body).toMatchObject(expected),
  );
}

async function recordOwlsFirst() {
  await pressButton('Enter the result');
  await pressButton('Move Owls up');
  await pressButton('Save this order');
}

test('records the order of a real flip', async () => {
  const {server} = await renderRuling();

  await recordOwlsFirst();

  await expectSentRuling(server, {
    teamIds: ['owls', 'hawks'],
    method: 'recorded',
  });
});

test('an order recorded offline is shown as recorded', async () => {
  const {setOnline} = await renderRuling();
  await setOnline(false);

  await recordOwlsFirst();

  expect(await screen.findByText('Recorded')).toBeOnTheScreen();
});

test('requests a random draw after confirmation', async () => {
  const {server} = await renderRuling();

  await pressButton('Flip for me');
  await pressButton('Flip now');

  await expectSentRuling(server, {method: 'random_draw'});
});

test('a random draw cannot be changed', async () => {
  await renderRuling({method: 'random_draw'});

  expect(screen.queryByRole('button', {name: /result|Flip/})).toBeNull();
});

test('a step that needs external data can be skipped', async () => {
  const {server} = await renderRuling({
    criterion: 'sanctioning_points',
    canSkip: true,
  });

  await pressButton('Skip this step');

  await expectSentRuling(server, {method: 'skipped'});
});

test('a ruling on a tie that has changed is explained', async () => {
  const {server} = await renderRuling();
  server.setRefusal(RECORD_RULING, 409, {
    code: 'stale_ruling',
    teamIds: ['owls', 'hawks'],
  });

  await recordOwlsFirst();

  expect(await screen.findByText(/no longer tied this way/)).toBeOnTheScreen();
});
