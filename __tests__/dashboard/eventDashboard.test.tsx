import {fireEvent, screen} from '@testing-library/react-native';

import {
  createGameView,
  createServer,
  createTeam,
  EVENT_ID,
} from '../support/fixtures';
import {renderApp} from '../support/renderApp';

function renderDashboard(eventOverrides, games?) {
  const server = createServer(
    eventOverrides,
    games && {schedule: {revision: 1, games}},
  );
  return renderApp(`/manage/${EVENT_ID}`, {server, isSignedIn: true});
}

test.each([
  ['Pick your rules', {teams: []}],
  ['Add your teams', {teams: [], presetId: 'usssa_fastpitch'}],
  [
    'Make the pools',
    {teams: [createTeam('Hawks'), createTeam('Owls', {poolId: null})]},
  ],
  ['Plan the brackets', {}],
])(
  'names "%s" as the next step of a draft',
  async (expectedStep, overrides) => {
    await renderDashboard({state: 'draft', ...overrides}, []);

    expect(await screen.findByText(expectedStep)).toBeOnTheScreen();
  },
);

test('publishes a scheduled draft after confirmation', async () => {
  await renderDashboard({state: 'draft'});

  fireEvent.press(await screen.findByText('Publish'));
  fireEvent.press(await screen.findByText('Publish event'));

  expect(await screen.findByText('Give families this code')).toBeOnTheScreen();
});

test('warns before publishing an event without games', async () => {
  await renderDashboard({state: 'draft'}, []);

  fireEvent.press(await screen.findByText('Go public early'));

  expect(await screen.findByText('There are no games yet')).toBeOnTheScreen();
});

test('says that Publish needs a connection', async () => {
  const {setOnline} = await renderDashboard({state: 'draft'});
  fireEvent.press(await screen.findByText('Publish'));
  await setOnline(false);

  fireEvent.press(await screen.findByText('Publish event'));

  expect(await screen.findByText(/needs a connection/)).toBeOnTheScreen();
});

test('counts unconfirmed scores', async () => {
  const game = createGameView({
    status: 'final_unconfirmed',
    homeRuns: 2,
    awayRuns: 1,
  });
  await renderDashboard({state: 'in_progress'}, [game]);

  expect(await screen.findByText('1 score')).toBeOnTheScreen();
});

test('leaves cancelled games out of the progress', async () => {
  const games = ['final', 'live', 'cancelled'].map(status =>
    createGameView({id: status, status}),
  );
  await renderDashboard({state: 'in_progress'}, games);

  expect(
    await screen.findByText('1 of 2 games final · 1 live'),
  ).toBeOnTheScreen();
});

test('reports teams that have no games', async () => {
  await renderDashboard({}, [createGameView()]);

  expect(await screen.findByText('2 teams have no games')).toBeOnTheScreen();
});
