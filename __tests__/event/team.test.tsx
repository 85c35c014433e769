import {screen} from '@testing-library/react-native';
import {Linking} from 'react-native';

import {createStandingsView} from '../standings/standingsFixtures';
import {
  createGameView,
  createServer,
  createTeam,
  EVENT_CODE,
} from '../support/fixtures';
import {pressButton} from '../support/pressButton';
import {pressText} from '../support/pressText';
import {renderApp} from '../support/renderApp';

function renderHawks(server = createServer()) {
  return renderApp(`/e/${EVENT_CODE}/teams/hawks`, {server});
}

test('lists only the games of the team', async () => {
  await renderHawks();

  expect(await screen.findByTestId('game-card')).toHaveTextContent(
    /Owls.*Hawks/,
  );
});

test('subscribes to the calendar feed of the team', async () => {
  await renderHawks();

  await pressText('Calendar');
  await pressText('Apple Calendar or Outlook');

  expect(Linking.openURL).toHaveBeenLastCalledWith(
    'webcal://homestand.example/api/v1/teams/hawks/calendar.ics',
  );
});

test.each([
  [3, 1, 'Leading 3–1'],
  [1, 3, 'Trailing 1–3'],
  [2, 2, 'Tied at 2'],
])(
  'a live score of %i to %i reads "%s"',
  async (homeRuns, awayRuns, expectedText) => {
    const updatedAt = new Date().toISOString();
    const games = [
      createGameView({status: 'live', homeRuns, awayRuns, updatedAt}),
    ];

    await renderHawks(createServer({}, {schedule: {revision: 1, games}}));

    expect(
      await screen.findByText(`vs Owls · ${expectedText}`),
    ).toBeOnTheScreen();
  },
);

test('shows the pool record of the team', async () => {
  await renderHawks(createServer({}, {standings: createStandingsView()}));

  expect(await screen.findByLabelText('Pool record, 2-1')).toBeOnTheScreen();
});

test.each([
  [1, 'Champions'],
  [3, '3rd place'],
])('a final placing of %i reads "%s"', async (place, expectedText) => {
  const placings = [{divisionId: 'division-1', teamId: 'hawks', place}];

  await renderHawks(
    createServer({state: 'complete'}, {placings: {revision: 1, placings}}),
  );

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test('offers no calendar for a withdrawn team', async () => {
  await renderHawks(
    createServer({teams: [createTeam('Hawks', {isWithdrawn: true})]}),
  );

  await screen.findByText(/has withdrawn/);

  expect(screen.queryByText('Calendar')).toBeNull();
});

test('opens the full schedule', async () => {
  await renderHawks();

  await pressText('Full schedule');

  expect(await screen.findByLabelText('Schedule')).toBeSelected();
});

test('Back from an opponent returns to the team', async () => {
  await renderHawks();
  await pressButton('Owls');
  await screen.findByRole('heading', {name: 'Owls'});

  await pressButton('Back');

  expect(await screen.findByRole('heading', {name: 'Hawks'})).toBeOnTheScreen();
});
