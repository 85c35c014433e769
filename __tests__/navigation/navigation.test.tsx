import {fireEvent, screen} from '@testing-library/react-native';

import {createServer, EVENT_CODE} from '../support/fixtures';
import {renderApp} from '../support/renderApp';

test('Back from a deep link to a game opens its event', async () => {
  await renderApp(`/e/${EVENT_CODE}/games/game-1`, {server: createServer()});
  await screen.findByText('Hawks');

  fireEvent.press(screen.getByLabelText('Back'));

  expect(await screen.findByLabelText('Schedule')).toBeSelected();
});

test.each(['/unknown', '/e/ZZZZZZ'])('%s leads to Search', async path => {
  await renderApp(path, {server: createServer()});

  fireEvent.press(await screen.findByText('Find a tournament'));

  expect(await screen.findByText('Run an event')).toBeOnTheScreen();
});
