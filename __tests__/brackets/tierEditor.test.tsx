import {
  fireEvent,
  screen,
  waitFor,
  waitForElementToBeRemoved,
} from '@testing-library/react-native';

import type {SeedingIssue} from '../../src/services/generated/api';
import {expectRoute} from '../scoring/directorRoutes';
import {createDivision, EVENT_ID} from '../support/fixtures';
import {pressButton} from '../support/pressButton';
import {renderApp} from '../support/renderApp';
import {
  createBracketServer,
  createBracketsView,
  GOLD_TIER,
} from './bracketFixtures';

const TIERS_PATH = `/manage/${EVENT_ID}/brackets`;
const NEW_TIER_PATH = `${TIERS_PATH}/division-1/tier`;
const GOLD_TIER_PATH = `${NEW_TIER_PATH}?tierId=gold`;
const UNCLAIMED_FOURTH: SeedingIssue = {
  kind: 'unclaimed',
  entrants: {kind: 'pool_rank', poolRank: 4, teamCount: 1},
};

async function pressSave() {
  fireEvent.press(await screen.findByText('Save bracket'));
}

test('names a place that two tiers take', async () => {
  const overlap: SeedingIssue = {
    kind: 'overlap',
    entrants: {kind: 'pool_rank', poolRank: 3, teamCount: 2},
    tierIds: ['gold', 'silver'],
  };
  const tiers = [GOLD_TIER, {...GOLD_TIER, id: 'silver', name: 'Silver'}];
  const server = createBracketServer(createBracketsView({}, [overlap]), {
    tiers,
  });
  await renderApp(TIERS_PATH, {server, isSignedIn: true});

  expect(
    await screen.findByText('Gold and Silver each take 3rd place (2 teams).'),
  ).toBeOnTheScreen();
});

test('Done returns to the dashboard once the division has a tier', async () => {
  await renderApp(TIERS_PATH, {
    server: createBracketServer(),
    isSignedIn: true,
  });

  await pressButton('Done');

  await expectRoute('EventDashboard', {eventId: EVENT_ID});
});

test('the preview names a place that no tier takes', async () => {
  const server = createBracketServer(
    createBracketsView({}, [UNCLAIMED_FOURTH]),
  );
  await renderApp(GOLD_TIER_PATH, {server, isSignedIn: true});

  expect(
    await screen.findByText('No bracket takes 4th place (1 team).'),
  ).toBeOnTheScreen();
});

test('a second tier defaults to the next name and the unclaimed places', async () => {
  const server = createBracketServer(
    createBracketsView({}, [UNCLAIMED_FOURTH]),
  );
  server.setResponse('POST /divisions/:id/tiers', GOLD_TIER);
  await renderApp(NEW_TIER_PATH, {server, isSignedIn: true});

  await pressSave();

  await waitFor(() =>
    expect(
      server.findRequests('POST /divisions/:id/tiers')[0]?.body,
    ).toMatchObject({
      name: 'Silver',
      seeding: {kind: 'pool_ranks', poolRanks: [4]},
    }),
  );
});

test('a division without pools is seeded in the order that the director sets', async () => {
  const server = createBracketServer(undefined, {tiers: [], pools: []});
  server.setResponse('POST /divisions/:id/tiers', GOLD_TIER);
  await renderApp(NEW_TIER_PATH, {server, isSignedIn: true});

  fireEvent.press(await screen.findByLabelText('Move Owls up'));
  await pressSave();

  await waitFor(() =>
    expect(
      server.findRequests('POST /divisions/:id/tiers')[0]?.body,
    ).toMatchObject({
      seeding: {
        kind: 'seed_order',
        teamIds: ['owls', 'hawks', 'foxes', 'bears'],
      },
    }),
  );
});

test('a size out of range shows its message beside the field', async () => {
  await renderApp(GOLD_TIER_PATH, {
    server: createBracketServer(),
    isSignedIn: true,
  });

  fireEvent.changeText(
    await screen.findByLabelText('Bracket size (optional)'),
    '65',
  );
  await pressSave();

  expect(
    await screen.findByText('Enter 2 to 64, or leave it empty.'),
  ).toBeOnTheScreen();
});

test('renaming a tier keeps its games', async () => {
  const server = createBracketServer();
  await renderApp(GOLD_TIER_PATH, {server, isSignedIn: true});

  fireEvent.changeText(await screen.findByLabelText('Bracket name'), 'Elite');
  await pressSave();

  await waitFor(() =>
    expect(server.findRequests('PATCH /tiers/:id')[0]?.body).toMatchObject({
      name: 'Elite',
      discardsGames: false,
    }),
  );
});

test('a new format discards the games after a confirmation', async () => {
  const server = createBracketServer();
  await renderApp(GOLD_TIER_PATH, {server, isSignedIn: true});

  fireEvent.press(await screen.findByText('Double'));
  await pressSave();
  fireEvent.press(await screen.findByText('Save and redraw'));

  await waitFor(() =>
    expect(server.findRequests('PATCH /tiers/:id')).toMatchObject([
      {body: {format: {kind: 'double_elimination'}, discardsGames: true}},
    ]),
  );
});

test('a tier added offline appears in the list', async () => {
  const server = createBracketServer(
    createBracketsView({}, [UNCLAIMED_FOURTH]),
  );
  const {setOnline} = await renderApp(TIERS_PATH, {server, isSignedIn: true});
  fireEvent.press(await screen.findByText('Add a bracket'));
  await screen.findByLabelText('Bracket name');
  await setOnline(false);

  await pressSave();

  expect(await screen.findByLabelText('Options for Silver')).toBeOnTheScreen();
});

test('deleting a tier removes its games first', async () => {
  const server = createBracketServer();
  server.setResponse('DELETE /tiers/:id/games', {});
  await renderApp(TIERS_PATH, {server, isSignedIn: true});

  fireEvent.press(await screen.findByLabelText('Options for Gold'));
  fireEvent.press(await screen.findByText('Delete bracket'));
  fireEvent.press(await screen.findByText('Delete Gold'));

  expect(await screen.findByText('No brackets in 12U yet')).toBeOnTheScreen();
  expect(server.findRequests('DELETE /tiers/:id/games')).toHaveLength(1);
});

describe('Use for every division', () => {
  const CREATE_ROUTE = 'POST /divisions/:id/tiers';

  /** Opens the form for Gold in 12U. Of 14U and 16U, only 16U has a tier of that name. */
  async function openNewTierForm() {
    const server = createBracketServer(undefined, {
      divisions: ['12U', '14U', '16U'].map((name, index) =>
        createDivision({id: `division-${index + 1}`, name}),
      ),
      tiers: [{...GOLD_TIER, divisionId: 'division-3', name: 'GOLD'}],
    });
    server.setResponse(CREATE_ROUTE, GOLD_TIER);
    await renderApp(NEW_TIER_PATH, {server, isSignedIn: true});
    fireEvent.press(await screen.findByLabelText('Use for every division'));
    return server;
  }

  test('creates the tier in each division that has none of its name', async () => {
    const server = await openNewTierForm();

    await pressSave();

    await waitForElementToBeRemoved(() => screen.queryByText('New bracket'));
    expect(server.findRequests(CREATE_ROUTE).map(({route}) => route)).toEqual([
      'POST /divisions/division-1/tiers',
      'POST /divisions/division-2/tiers',
    ]);
  });

  test('names the division of a refused copy', async () => {
    const server = await openNewTierForm();
    server.setRefusal('POST /divisions/division-2/tiers', 409, {
      code: 'duplicate_name',
      field: 'name',
      name: 'Gold',
    });

    await pressSave();

    expect(
      await screen.findByText(/^Not added to 14U\. .*Gold/),
    ).toBeOnTheScreen();
  });

  test('is not offered for seeding by the director', async () => {
    await openNewTierForm();

    fireEvent.press(screen.getByText('Pool finish'));
    fireEvent.press(await screen.findByText('Your own seeding'));

    await screen.findByLabelText('Move Owls up');
    expect(screen.queryByLabelText('Use for every division')).toBeNull();
  });
});
