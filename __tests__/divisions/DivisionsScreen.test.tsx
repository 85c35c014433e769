import {
  fireEvent,
  screen,
  waitFor,
  within,
} from '@testing-library/react-native';

import type {EventView} from '../../src/services/generated/api';
import {
  createDivision,
  createEventView,
  createGameView,
  createServer,
  createTeam,
  EVENT_ID,
} from '../support/fixtures';
import {pressText} from '../support/pressText';
import {createDatabaseWithWrites, createWrite} from '../support/queuedWrites';
import {renderApp} from '../support/renderApp';

const POOLS = [
  {id: 'pool-a', divisionId: 'division-1', name: 'Pool A'},
  {id: 'pool-b', divisionId: 'division-1', name: 'Pool B'},
];

function renderScreen(server = createServer()) {
  return renderApp(`/manage/${EVENT_ID}/divisions`, {server, isSignedIn: true});
}

/** Renders a draft without games, with four teams in Pool A and none in Pool B. */
function renderDraft(overrides: Partial<EventView> = {}) {
  return renderScreen(
    createServer(
      {state: 'draft', gameCount: 0, pools: POOLS, ...overrides},
      {schedule: {revision: 1, games: []}},
    ),
  );
}

async function pressLabel(label: string) {
  fireEvent.press(await screen.findByLabelText(label));
}

async function enterText(label: string, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

function findPoolTeam(poolName: string, teamName: string) {
  return waitFor(() =>
    within(screen.getByLabelText(poolName)).getByText(teamName),
  );
}

test('an event without divisions leads to the import', async () => {
  await renderDraft({divisions: [], pools: [], teams: []});
  await pressText('Import teams');
  expect(await screen.findByLabelText('Team list')).toBeOnTheScreen();
});

test('a new division takes its name from its age', async () => {
  const {server} = await renderDraft({divisions: [], pools: [], teams: []});
  await pressText('Add division');
  await pressText('Baseball');
  await pressLabel('Age group, Choose');
  await pressText('10U');
  await enterText('Game length', '75');
  await pressText('Save');

  await screen.findByText('No teams in 10U yet');
  await waitFor(() =>
    expect(
      server.findRequests('POST /events/:id/divisions')[0]?.body,
    ).toMatchObject({name: '10U', age: 10, sport: 'baseball', gameMinutes: 75}),
  );
});

test('an invalid game length is explained beside its field', async () => {
  await renderDraft();
  await pressLabel('Edit 12U');
  await enterText('Game length', '5');
  await pressText('Save');
  expect(
    await screen.findByText('Enter a whole number from 15 to 300.'),
  ).toBeOnTheScreen();
});

test('a new team goes into the smallest pool', async () => {
  await renderDraft();
  await pressText('Add team');
  await enterText('Team name', 'Cranes');
  await pressText('Save');
  expect(await findPoolTeam('Pool B', 'Cranes')).toBeOnTheScreen();
});

test('a refused team name stays in the form with its reason', async () => {
  const {server} = await renderDraft();
  server.setRefusal('POST /events/:id/teams', 409, {
    code: 'duplicate_name',
    field: 'name',
    name: 'owls',
  });
  await pressText('Add team');
  await enterText('Team name', 'owls');
  await pressText('Save');

  expect(await screen.findByText(/already in use/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Team name')).toHaveDisplayValue('owls');
});

test('"Move to" changes the pool of a team while offline', async () => {
  const {setOnline} = await renderDraft();
  await pressText('Hawks');
  await setOnline(false);
  await pressText('Move to…');
  fireEvent.press(await screen.findByRole('radio', {name: /Pool B/}));
  expect(await findPoolTeam('Pool B', 'Hawks')).toBeOnTheScreen();
});

test('a team refused after reconnecting can be corrected', async () => {
  const {server, setOnline, restartApp} = await renderDraft();
  await pressText('Add team');
  await enterText('Team name', 'owls');
  await setOnline(false);
  await pressText('Save');
  await waitFor(() =>
    expect(screen.queryByLabelText('Team name')).not.toBeOnTheScreen(),
  );
  server.setRefusal('POST /events/:id/teams', 409, {
    code: 'duplicate_name',
    field: 'name',
    name: 'owls',
  });
  await setOnline(true);

  await restartApp('/manage/unsent');
  await pressText('Edit');
  expect(await screen.findByLabelText('Team name')).toHaveDisplayValue('owls');
});

test('a new pool takes the next letter', async () => {
  await renderDraft();
  await pressText('Add pool');
  expect(await screen.findByLabelText('Pool name')).toHaveDisplayValue(
    'Pool C',
  );
});

describe('automatic pools for 14 teams', () => {
  const teams = Array.from({length: 14}, (_, index) =>
    createTeam(`Hawks ${index}`, {poolId: null}),
  );

  test('default to pools of four and three', async () => {
    await renderDraft({pools: [], teams});
    await pressText('Make pools');
    expect(
      await screen.findByText('2 pools of 4 · 2 pools of 3'),
    ).toBeOnTheScreen();
  });

  test('are requested with the chosen pool count', async () => {
    const route = 'POST /divisions/:id/automatic-pools';
    const {server} = await renderDraft({pools: [], teams});
    server.setResponse(route, createEventView());
    await pressText('Make pools');
    await pressLabel('Decrease Number of pools');
    await pressText('Make 3 pools');
    await waitFor(() =>
      expect(server.findRequests(route)[0]?.body).toEqual({poolCount: 3}),
    );
  });
});

test('a number of pool games can apply to every division', async () => {
  const {server} = await renderDraft({
    divisions: [
      createDivision(),
      createDivision({id: 'division-2', name: '14U'}),
    ],
  });
  await pressText('Pool games');
  await pressText('A set number');
  await pressText('Use for every division');
  // `pressText` would await the promise of the async handler outside `act`.
  fireEvent.press(screen.getByText('Save'));

  await waitFor(() =>
    expect(screen.queryByText('A set number')).not.toBeOnTheScreen(),
  );
  const expected = {body: {poolGameCount: 2}};
  expect(server.findRequests('PATCH /divisions/:id')).toMatchObject([
    expected,
    expected,
  ]);
});

test('Edit on a refused number of pool games prefills its sheet', async () => {
  const input = {
    divisionId: 'division-1',
    changes: {poolGameCount: 3},
    previous: {poolGameCount: null},
  };
  const database = await createDatabaseWithWrites([
    {
      ...createWrite('updateDivision', input, 'Change 12U'),
      refusal: {code: 'stale_write'},
    },
  ]);
  await renderApp('/manage/unsent', {
    server: createServer(),
    isSignedIn: true,
    services: {database},
  });

  await pressText('Edit');

  expect(await screen.findByLabelText('Games per team')).toHaveTextContent('3');
});

test('a refused deletion names the game that depends on the pool', async () => {
  const {server} = await renderScreen();
  server.setRefusal('DELETE /pools/:id', 409, {
    code: 'in_use',
    resource: 'pool',
    gameIds: ['game-1'],
  });
  await pressLabel('Edit Pool A');
  await pressText('Delete pool');
  await screen.findByText('Delete Pool A?');
  await pressText('Delete pool');
  expect(
    await screen.findByText(/Owls vs Hawks \(Sat 8:00 AM, Field 1\)/),
  ).toBeOnTheScreen();
});

test('withdrawal of a team that has played warns of forfeits', async () => {
  const games = [createGameView({status: 'final', homeRuns: 5, awayRuns: 3})];
  await renderScreen(createServer({}, {schedule: {revision: 1, games}}));
  await pressText('Hawks');
  await pressText('Withdraw team');
  expect(await screen.findByText(/become forfeits/)).toBeOnTheScreen();
});

test('an unsent replacement takes the position of the withdrawn team', async () => {
  const {setOnline} = await renderScreen();
  await pressText('Hawks');
  await pressText('Replace team');
  await setOnline(false);
  await enterText('Team name', 'Cranes');
  await pressText('Replace team');

  expect(await findPoolTeam('Pool A', 'Cranes')).toBeOnTheScreen();
  expect(await findPoolTeam('Withdrawn', 'Hawks')).toBeOnTheScreen();
});

test('a late team prompts a dry run', async () => {
  await renderScreen(
    createServer({teams: [...createEventView().teams, createTeam('Cranes')]}),
  );
  expect(await screen.findByText('No games yet for Cranes')).toBeOnTheScreen();
});

test('a complete event has no editing controls', async () => {
  await renderScreen(createServer({state: 'complete'}));
  await screen.findByText(/This event is closed, so its teams/);
  expect(screen.queryByRole('button', {name: /Add|Edit|Hawks/})).toBeNull();
});
