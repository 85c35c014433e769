import {fireEvent, screen, waitFor} from '@testing-library/react-native';

import type {InMemoryServer} from '../../dev/InMemoryServer';
import type {
  EventView,
  SchedulingConstraints,
} from '../../src/services/generated/api';
import {createDivision, createServer, EVENT_ID} from '../support/fixtures';
import {pressButton} from '../support/pressButton';
import {createDatabaseWithWrites, createWrite} from '../support/queuedWrites';
import {renderApp} from '../support/renderApp';

const UPDATE_ROUTE = 'PATCH /events/:id/constraints';
const PERIOD = {date: '2027-06-12', start: '08:00', end: '09:00'};
const VENUE_CLOSURES = [
  {fieldId: 'field-1', period: PERIOD},
  {fieldId: 'field-2', period: PERIOD},
];

function createConstraintsServer(
  overrides: Partial<SchedulingConstraints> = {},
  event: Partial<EventView> = {},
) {
  const view = {
    revision: 1,
    constraints: {
      maxConsecutiveGames: 2,
      poolDates: [],
      bracketDates: [],
      fieldClosures: [],
      teamLinks: [],
      teamUnavailabilities: [],
      ...overrides,
    },
  };
  const server = createServer(event, {constraints: view});
  server.setResponse(UPDATE_ROUTE, view);
  return server;
}

function renderConstraints(
  overrides?: Partial<SchedulingConstraints>,
  event?: Partial<EventView>,
) {
  return renderApp(`/manage/${EVENT_ID}/constraints`, {
    server: createConstraintsServer(overrides, event),
    isSignedIn: true,
  });
}

/** Presses Edit on a write that the server refused as stale. */
async function editRefusedWrite(
  type: string,
  input: object,
  server = createConstraintsServer(),
) {
  const database = await createDatabaseWithWrites([
    {
      ...createWrite(type, input, 'Change a limit'),
      refusal: {code: 'stale_write'},
    },
  ]);
  await renderApp('/manage/unsent', {
    server,
    isSignedIn: true,
    services: {database},
  });
  await pressButton('Edit');
  return server;
}

async function pressControl(role: string, name: string | RegExp) {
  fireEvent.press(await screen.findByRole(role, {name}));
}

async function selectOption(label: string, option: string) {
  await pressButton(`${label}, Choose`);
  await pressControl('radio', option);
}

async function expectRequestBody(
  server: InMemoryServer,
  body: object,
  route = UPDATE_ROUTE,
) {
  await waitFor(() =>
    expect(server.findRequests(route)[0]?.body).toMatchObject(body),
  );
}

test('saves the number of games in a row with the value that it replaces', async () => {
  const {server} = await renderConstraints();

  await pressButton('Decrease Pool games in a row');

  await expectRequestBody(server, {
    maxConsecutiveGames: 1,
    previous: {maxConsecutiveGames: 2},
  });
});

test('saves the pool days', async () => {
  const {server} = await renderConstraints();

  await pressButton(/Pool days/);
  await pressControl('checkbox', 'Sat, Jun 12');
  await pressButton('Save');

  await expectRequestBody(server, {poolDates: ['2027-06-12']});
});

test('saves the fields of a division', async () => {
  const {server} = await renderConstraints();

  await pressButton(/12U/);
  await pressControl('checkbox', 'Field 2');
  await pressButton('Save');

  await expectRequestBody(
    server,
    {fieldIds: ['field-2']},
    'PATCH /divisions/:id',
  );
});

test('copies the fields of another division', async () => {
  const divisions = [
    createDivision(),
    createDivision({id: 'division-2', name: '10U', fieldIds: ['field-2']}),
  ];
  const {server} = await renderConstraints({}, {divisions});

  await pressButton(/12U/);
  await pressButton('Same as 10U');
  await pressButton('Save');

  await expectRequestBody(
    server,
    {fieldIds: ['field-2']},
    'PATCH /divisions/:id',
  );
});

test('a closure of all fields is saved once per field', async () => {
  const {server} = await renderConstraints();

  await pressButton(/Close a field/);
  await selectOption('Field', 'All fields');
  fireEvent.changeText(screen.getByLabelText('Until'), '09:00');
  await pressButton('Save');

  await expectRequestBody(server, {fieldClosures: VENUE_CLOSURES});
});

test('a closure of all fields is removed with one press', async () => {
  const otherClosure = {
    fieldId: 'field-1',
    period: {...PERIOD, date: '2027-06-13'},
  };
  const {server} = await renderConstraints({
    fieldClosures: [...VENUE_CLOSURES, otherClosure],
  });

  await pressButton(/^Remove All fields/);

  await expectRequestBody(server, {fieldClosures: [otherClosure]});
});

test('a period that ends before it starts shows an error', async () => {
  await renderConstraints();

  await pressButton(/Block a time for a team/);
  await selectOption('Team', 'Hawks (12U)');
  fireEvent.changeText(screen.getByLabelText('Until'), '07:00');
  await pressButton('Save');

  expect(
    await screen.findByText('The end must come after the start.'),
  ).toBeOnTheScreen();
});

test('a link needs two different teams', async () => {
  await renderConstraints();

  await pressButton(/Link teams/);
  await selectOption('Team 1', 'Hawks (12U)');
  await selectOption('Team 2', 'Hawks (12U)');
  await pressButton('Save');

  expect(
    await screen.findByText('Choose at least two different teams.'),
  ).toBeOnTheScreen();
});

test('a link removed offline leaves the list', async () => {
  const {setOnline} = await renderConstraints({
    teamLinks: [{teamIds: ['hawks', 'owls']}],
  });
  await screen.findByText('Hawks (12U) + Owls (12U)');
  await setOnline(false);

  await pressButton(/Remove Hawks/);

  await waitFor(() =>
    expect(
      screen.queryByText('Hawks (12U) + Owls (12U)'),
    ).not.toBeOnTheScreen(),
  );
});

test('Done returns to the dashboard', async () => {
  await renderConstraints();

  await pressButton('Done');

  expect(await screen.findByText('Public page')).toBeOnTheScreen();
});

describe('Edit on a refused write', () => {
  test.each([
    ['poolDates', ['2027-06-12']],
    ['fieldClosures', VENUE_CLOSURES],
    ['teamLinks', [{teamIds: ['hawks', 'owls']}]],
    ['teamUnavailabilities', [{teamId: 'hawks', period: PERIOD}]],
  ])('prefills the sheet of %s', async (key, value) => {
    const server = await editRefusedWrite('updateConstraints', {
      changes: {[key]: value},
      previous: {[key]: []},
    });

    await pressButton('Save');

    await expectRequestBody(server, {[key]: value});
  });

  test('prefills the fields of a division', async () => {
    const server = await editRefusedWrite('updateDivision', {
      divisionId: 'division-1',
      changes: {fieldIds: ['field-2']},
      previous: {fieldIds: []},
    });

    await pressButton('Save');

    await expectRequestBody(
      server,
      {fieldIds: ['field-2']},
      'PATCH /divisions/:id',
    );
  });

  test('keeps an item that another device added', async () => {
    const storedLink = {teamIds: ['foxes', 'bears']};
    const refusedLink = {teamIds: ['hawks', 'owls']};
    const server = await editRefusedWrite(
      'updateConstraints',
      {changes: {teamLinks: [refusedLink]}, previous: {teamLinks: []}},
      createConstraintsServer({teamLinks: [storedLink]}),
    );

    await pressButton('Save');

    await expectRequestBody(server, {teamLinks: [storedLink, refusedLink]});
  });
});
