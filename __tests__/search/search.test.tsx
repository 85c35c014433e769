import {fireEvent, screen} from '@testing-library/react-native';

import {createGameView, createServer, EVENT_CODE} from '../support/fixtures';
import {pressButton} from '../support/pressButton';
import {renderApp} from '../support/renderApp';

async function typeQuery(text) {
  fireEvent.changeText(
    await screen.findByLabelText('Team, club, city or event code'),
    text,
  );
}

test('opens a matching event', async () => {
  await renderApp('/', {server: createServer()});
  await typeQuery('lakeside');
  await screen.findByText('1 tournament');

  fireEvent.press(screen.getByText('Lakeside Summer Slam'));

  expect(await screen.findByText('8:00 AM · Field 1')).toBeOnTheScreen();
});

test('acceptance check 1: the code of a draft gives no result', async () => {
  await renderApp('/', {server: createServer({state: 'draft'})});

  await typeQuery(EVENT_CODE);

  expect(await screen.findByText('No tournaments match.')).toBeOnTheScreen();
});

test('retries a failed search', async () => {
  const server = createServer();
  server.setRefusal('GET /events', 400, {code: 'malformed_request'});
  await renderApp('/', {server});
  const retryButton = await screen.findByText('Try again');
  server.setResponse('GET /events', {events: [], hasMore: false});

  fireEvent.press(retryButton);

  expect(
    await screen.findByText('Every game, in your pocket'),
  ).toBeOnTheScreen();
});

test('lists an opened event as recent', async () => {
  await renderApp(`/e/${EVENT_CODE}`, {server: createServer()});
  await screen.findByText('8:00 AM · Field 1');

  fireEvent.press(screen.getByLabelText('Back'));

  expect(await screen.findByText('Recent')).toBeOnTheScreen();
  expect(screen.getByText('Lakeside Summer Slam')).toBeOnTheScreen();
});

test('says when the next game of a followed team was last updated while offline', async () => {
  const games = [createGameView({start: new Date().toISOString()})];
  const {setOnline} = await renderApp(`/e/${EVENT_CODE}`, {
    server: createServer({}, {schedule: {revision: 1, games}}),
  });
  await pressButton('Follow Hawks');
  await pressButton('Back');
  await screen.findByText('vs Owls');

  await setOnline(false);

  expect(await screen.findByText(/Offline · last updated/)).toBeOnTheScreen();
});
