import {fireEvent, screen} from '@testing-library/react-native';
import {Linking} from 'react-native';

import {createGameView, createServer, EVENT_CODE} from '../support/fixtures';
import {renderApp} from '../support/renderApp';

const EVENT_PATH = `/e/${EVENT_CODE}`;

test('lists only the games of the team', async () => {
  await renderApp(`${EVENT_PATH}/teams/hawks`, {server: createServer()});

  expect(await screen.findByTestId('game-card')).toHaveTextContent(
    /Owls.*Hawks/,
  );
});

test('subscribes to the calendar feed of the team', async () => {
  await renderApp(`${EVENT_PATH}/teams/hawks`, {server: createServer()});

  fireEvent.press(await screen.findByText('Calendar'));
  fireEvent.press(await screen.findByText('Apple Calendar or Outlook'));

  expect(Linking.openURL).toHaveBeenLastCalledWith(
    'webcal://homestand.example/api/v1/teams/hawks/calendar.ics',
  );
});

test.each(['', '/teams/hawks', '/games/game-1'])(
  'shares the URL of /e/:code%s',
  async subpath => {
    const {services} = await renderApp(EVENT_PATH + subpath, {
      server: createServer(),
    });

    fireEvent.press(await screen.findByLabelText('Share'));

    expect(services.shareLink).toHaveBeenCalledWith(
      expect.objectContaining({
        url: `https://homestand.example${EVENT_PATH}${subpath}`,
      }),
    );
  },
);

test('names the previous field of a moved game', async () => {
  const game = createGameView();
  const games = [
    {...game, previousFieldId: 'field-2', previousStart: game.start},
  ];
  await renderApp(`${EVENT_PATH}/games/game-1`, {
    server: createServer({}, {schedule: {revision: 1, games}}),
  });

  expect(await screen.findByText('Was Field 2')).toBeOnTheScreen();
});

test.each(['teams', 'games'])(
  'leads from an unknown id under %s to the schedule',
  async resource => {
    await renderApp(`${EVENT_PATH}/${resource}/unknown`, {
      server: createServer(),
    });

    fireEvent.press(await screen.findByText('See the schedule'));

    expect(await screen.findByText('8:00 AM · Field 1')).toBeOnTheScreen();
  },
);
