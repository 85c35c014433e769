import {screen, waitFor} from '@testing-library/react-native';

import type {InMemoryServer} from '../../dev/InMemoryServer';
import type {
  Criterion,
  Ruling,
  RulingCase,
} from '../../src/services/generated/api';
import {TIEBREAKER_RULES} from '../rules/rulesFixtures';
import {createServer, EVENT_ID} from '../support/fixtures';
import {pressButton} from '../support/pressButton';
import {renderApp} from '../support/renderApp';
import {createStandingsView} from './standingsFixtures';

const RECORD_RULING = 'POST /events/:id/rulings';

const EXTERNAL_DATA_CASE = {
  criterion: 'sanctioning_points',
  canSkip: true,
} as const;
const USSSA_CRITERIA: Criterion[] = [
  'runs_allowed',
  'sanctioning_points',
  'registration_date',
  'coin_flip',
];
const SKIPPED_RULINGS = [
  {criterion: 'sanctioning_points', method: 'skipped'},
  {criterion: 'registration_date', method: 'skipped'},
] as const;

async function renderRuling(
  overrides: Partial<RulingCase> = {},
  criteria: Criterion[] = ['coin_flip'],
) {
  const procedure = {
    ...TIEBREAKER_RULES.procedure,
    steps: criteria.map(criterion => ({criterion})),
  };
  const standings = {
    ...createStandingsView(),
    divisions: [
      {divisionId: 'division-1', tiebreakers: {...TIEBREAKER_RULES, procedure}},
    ],
  };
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
    {rulings: {revision: 1, cases: [rulingCase]}, standings},
  );
  server.setResponse(RECORD_RULING, {});
  const app = await renderApp(`/manage/${EVENT_ID}/rulings`, {
    server,
    isSignedIn: true,
  });
  await screen.findByText('Hawks');
  return app;
}

async function expectSentRulings(
  server: InMemoryServer,
  ...expected: Partial<Ruling>[]
) {
  await waitFor(() =>
    expect(
      server.findRequests(RECORD_RULING).map(({body}) => body),
    ).toMatchObject(expected),
  );
}

async function recordOwlsFirst() {
  await pressButton(/^Coin flip/);
  await pressButton('Move Owls up');
  await pressButton('Save this order');
}

test('records the order of a real flip', async () => {
  const {server} = await renderRuling();

  await recordOwlsFirst();

  await expectSentRulings(server, {
    teamIds: ['owls', 'hawks'],
    method: 'recorded',
  });
});

test('an unsaved order blocks unloading the page', async () => {
  const {services} = await renderRuling();

  await pressButton(/^Coin flip/);
  await pressButton('Move Owls up');

  expect(services.blockUnload).toHaveBeenCalledTimes(1);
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

  await expectSentRulings(server, {method: 'random_draw'});
});

test('a random draw cannot be changed', async () => {
  await renderRuling({method: 'random_draw'});

  expect(screen.queryByRole('button', {name: /flip/i})).toBeNull();
});

test('a random draw skips the steps that need external data', async () => {
  const {server} = await renderRuling(EXTERNAL_DATA_CASE, USSSA_CRITERIA);

  await pressButton('Flip for me');
  await pressButton('Flip now');

  await expectSentRulings(server, ...SKIPPED_RULINGS, {
    criterion: 'coin_flip',
    method: 'random_draw',
  });
});

test('recording a later step skips the earlier ones', async () => {
  const {server} = await renderRuling(EXTERNAL_DATA_CASE, USSSA_CRITERIA);

  await recordOwlsFirst();

  await expectSentRulings(server, ...SKIPPED_RULINGS, {
    criterion: 'coin_flip',
    method: 'recorded',
  });
});

test('a later step recorded offline settles the tie', async () => {
  const {setOnline} = await renderRuling(EXTERNAL_DATA_CASE, USSSA_CRITERIA);
  await screen.findByText('Coin flip');
  await setOnline(false);

  await recordOwlsFirst();

  expect(await screen.findByText('Settled')).toBeOnTheScreen();
});

test('an external step that precedes a computed one is skipped alone', async () => {
  const {server} = await renderRuling(EXTERNAL_DATA_CASE, [
    'sanctioning_points',
    'runs_scored',
    'coin_flip',
  ]);

  await pressButton('Skip to the next tiebreaker');

  await expectSentRulings(server, SKIPPED_RULINGS[0]);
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
