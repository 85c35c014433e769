import {fireEvent, screen} from '@testing-library/react-native';

import {createGameView, createServer, EVENT_CODE} from '../support/fixtures';
import {renderApp} from '../support/renderApp';

const EVENT_PATH = `/e/${EVENT_CODE}`;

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

test('opens the venue from a game', async () => {
  await renderApp(`${EVENT_PATH}/games/game-1`, {server: createServer()});

  fireEvent.press(await screen.findByText('Lakeside Park'));

  expect(await screen.findByLabelText('Venue')).toBeSelected();
});

test('labels the game with one sentence', async () => {
  await renderApp(`${EVENT_PATH}/games/game-1`, {server: createServer()});

  expect(
    await screen.findByLabelText(
      'Owls versus Hawks, Sat 8:00 AM, Field 1, 12U Pool A',
    ),
  ).toBeOnTheScreen();
});
