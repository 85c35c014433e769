import {fireEvent, screen, waitFor} from '@testing-library/react-native';

import type {InMemoryServer} from '../../dev/InMemoryServer';
import type {SchedulingConstraints} from '../../src/services/generated/api';
import {createServer, EVENT_ID} from '../support/fixtures';
import {renderApp} from '../support/renderApp';

const UPDATE_ROUTE = 'PATCH /events/:id/constraints';

function renderConstraints(overrides: Partial<SchedulingConstraints> = {}) {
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
  const server = createServer({}, {constraints: view});
  server.setResponse(UPDATE_ROUTE, view);
  return renderApp(`/manage/${EVENT_ID}/constraints`, {
    server,
    isSignedIn: true,
  });
}

async function pressControl(role: string, name: string | RegExp) {
  fireEvent.press(await screen.findByRole(role, {name}));
}

async function selectOption(label: string, option: string) {
  await pressControl('button', `${label}, Choose`);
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

  await pressControl('button', 'Decrease Pool games in a row');

  await expectRequestBody(server, {
    maxConsecutiveGames: 1,
    previous: {maxConsecutiveGames: 2},
  });
});

test('saves the pool days', async () => {
  const {server} = await renderConstraints();

  await pressControl('button', /Pool days/);
  await pressControl('checkbox', 'Sat, Jun 12');
  await pressControl('button', 'Save');

  await expectRequestBody(server, {poolDates: ['2027-06-12']});
});

test('saves the fields of a division', async () => {
  const {server} = await renderConstraints();

  await pressControl('button', /12U/);
  await pressControl('checkbox', 'Field 2');
  await pressControl('button', 'Save');

  await expectRequestBody(
    server,
    {fieldIds: ['field-2']},
    'PATCH /divisions/:id',
  );
});

test('a closure of all fields is saved once per field', async () => {
  const {server} = await renderConstraints();
  const period = {date: '2027-06-12', start: '08:00', end: '09:00'};

  await pressControl('button', /Close a field/);
  await selectOption('Field', 'All fields');
  fireEvent.changeText(screen.getByLabelText('Until'), '09:00');
  await pressControl('button', 'Save');

  await expectRequestBody(server, {
    fieldClosures: [
      {fieldId: 'field-1', period},
      {fieldId: 'field-2', period},
    ],
  });
});

test('a period that ends before it starts shows an error', async () => {
  await renderConstraints();

  await pressControl('button', /Block a time for a team/);
  await selectOption('Team', 'Hawks (12U)');
  fireEvent.changeText(screen.getByLabelText('Until'), '07:00');
  await pressControl('button', 'Save');

  expect(
    await screen.findByText('The end must come after the start.'),
  ).toBeOnTheScreen();
});

test('a link needs two different teams', async () => {
  await renderConstraints();

  await pressControl('button', /Link teams/);
  await selectOption('Team 1', 'Hawks (12U)');
  await selectOption('Team 2', 'Hawks (12U)');
  await pressControl('button', 'Save');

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

  await pressControl('button', /Remove Hawks/);

  await waitFor(() =>
    expect(
      screen.queryByText('Hawks (12U) + Owls (12U)'),
    ).not.toBeOnTheScreen(),
  );
});
