import {fireEvent, screen} from '@testing-library/react-native';

import {GOLD_TIER} from '../brackets/bracketFixtures';
import {createRulesView} from '../rules/rulesFixtures';
import {
  createDivision,
  createGameView,
  createServer,
  createTeam,
  EVENT_ID,
} from '../support/fixtures';
import {pressButton} from '../support/pressButton';
import {renderApp} from '../support/renderApp';

function renderDashboard(eventOverrides, games?) {
  const server = createServer(eventOverrides, {
    rules: createRulesView(),
    ...(games && {schedule: {revision: 1, games}}),
  });
  return renderApp(`/manage/${EVENT_ID}`, {server, isSignedIn: true});
}

test.each([
  ['Add your teams', {teams: []}],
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

test('leaves Brackets incomplete and counts the divisions without a tier', async () => {
  const divisions = [1, 2, 3, 4].map(number =>
    createDivision({id: `division-${number}`}),
  );
  await renderDashboard({state: 'draft', divisions, tiers: [GOLD_TIER]}, []);

  expect(
    await screen.findByText('3 divisions have no bracket'),
  ).toBeOnTheScreen();
  expect(screen.queryByLabelText(/^Brackets, done/)).toBeNull();
});

test('the completed Teams step opens the teams, not the import', async () => {
  await renderDashboard({state: 'draft'}, []);

  await pressButton(/^Teams, done/);

  expect(await screen.findByText('Hawks')).toBeOnTheScreen();
});

test.each(['draft', 'published'])(
  'the Rules row of a %s event names its preset',
  async state => {
    await renderDashboard({
      state,
      presetId: 'example_softball',
      customRuleCount: 2,
    });

    expect(
      await screen.findByText('Example Softball · 2 values are yours'),
    ).toBeOnTheScreen();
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

test.each(['/manage/unknown', '/manage/unknown/games'])(
  '%s leads back to My Events',
  async path => {
    await renderApp(path, {
      server: createServer(),
      isSignedIn: true,
    });

    await pressButton('Open my events');

    expect(await screen.findByText('Coming up')).toBeOnTheScreen();
  },
);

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

test('says that nothing is waiting when every game is scheduled', async () => {
  await renderDashboard({state: 'in_progress'});

  expect(
    await screen.findByText('Nothing is waiting on you'),
  ).toBeOnTheScreen();
});

test('does not say that nothing is waiting beside a schedule gap', async () => {
  await renderDashboard({state: 'in_progress'}, [createGameView()]);

  await screen.findByText('2 teams have no games');
  expect(screen.queryByText(/^Nothing/)).toBeNull();
});

describe('after a withdrawal', () => {
  /** Each team plays one game. Owls withdrew, which cancelled the game of Hawks. */
  function renderWithdrawal(otherGameStatus) {
    const teams = ['Hawks', 'Owls', 'Foxes', 'Bears'].map(name =>
      createTeam(name, {isWithdrawn: name === 'Owls'}),
    );
    return renderDashboard(
      {teams, divisions: [createDivision({poolGameCount: 1})]},
      [
        createGameView({status: 'cancelled'}),
        createGameView({
          id: 'game-2',
          homeTeamId: 'foxes',
          awayTeamId: 'bears',
          status: otherGameStatus,
        }),
      ],
    );
  }

  test('reports the opponent that needs a make-up game', async () => {
    await renderWithdrawal('scheduled');

    expect(
      await screen.findByText('1 team is short of games'),
    ).toBeOnTheScreen();
  });

  test('reports no make-up game once pool play has ended', async () => {
    await renderWithdrawal('final');

    await screen.findByText('1 of 1 game final');
    expect(screen.queryByText(/short of games/)).toBeNull();
  });

  test('leaves the withdrawn team out of the team count', async () => {
    await renderWithdrawal('scheduled');

    expect(await screen.findByText('3 teams')).toBeOnTheScreen();
  });
});
