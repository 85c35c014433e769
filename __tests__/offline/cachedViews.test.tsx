import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';
import {AppState} from 'react-native';

import {
  createEventView,
  createServer,
  EVENT_CODE,
  EVENT_ID,
} from '../support/fixtures';
import {renderApp} from '../support/renderApp';

const EVENT_PATH = `/e/${EVENT_CODE}`;

async function openEvent(options = {}) {
  const app = await renderApp(EVENT_PATH, {server: createServer(), ...options});
  await screen.findByText('Hawks');
  return app;
}

async function readCachedText({database}) {
  return JSON.stringify(await database.cachedQueries.list());
}

function emitAppState(state) {
  return act(async () =>
    AppState.addEventListener.mock.calls
      .filter(([type]) => type === 'change')
      .forEach(([, listener]) => listener(state)),
  );
}

test('an opened event is readable after an offline cold start', async () => {
  const {setOnline, restartApp} = await openEvent();
  await setOnline(false);

  await restartApp();

  expect(await screen.findByText('Hawks')).toBeOnTheScreen();
  expect(screen.getByText(/Offline · last updated/)).toBeOnTheScreen();
});

test('a cold start shows the cache while the server has not answered', async () => {
  const {server, restartApp} = await openEvent();
  server.setResponse('GET /*', () => new Promise(() => {}));

  await restartApp();

  expect(await screen.findByText('Hawks')).toBeOnTheScreen();
});

test('a server failure keeps the cache on screen with its age', async () => {
  const {server, restartApp} = await openEvent();
  server.setRefusal('GET /*', 503, {code: 'service_unavailable'});

  await restartApp();

  expect(await screen.findByText(/last updated/)).toBeOnTheScreen();
  expect(screen.getByText('Hawks')).toBeOnTheScreen();
});

test('an event that was never opened loads when the device reconnects', async () => {
  const server = createServer();
  server.isReachable = false;
  const {setOnline} = await renderApp(EVENT_PATH, {server});
  await screen.findByText('You’re offline');

  await setOnline(true);

  expect(await screen.findByText('Hawks')).toBeOnTheScreen();
});

test('an error stays on screen during an automatic retry', async () => {
  const server = createServer();
  server.isReachable = false;
  const {setOnline} = await renderApp(EVENT_PATH, {server});
  await screen.findByText(/can’t reach Homestand/);
  server.setResponse('GET /*', () => new Promise(() => {}));

  await setOnline(true);

  await waitFor(() => expect(server.findRequests('GET /*')).toHaveLength(1));
  expect(screen.getByText(/can’t reach Homestand/)).toBeOnTheScreen();
});

test('a change on the server appears without a refresh', async () => {
  const {server} = await openEvent();

  server.setEventView(EVENT_ID, 'event', createEventView({name: 'Fall Cup'}));

  expect(await screen.findByText('Fall Cup')).toBeOnTheScreen();
});

test('a change made while the app was suspended appears on return', async () => {
  const {server} = await openEvent();
  await emitAppState('background');
  server.isReachable = false;
  server.setEventView(EVENT_ID, 'event', createEventView({name: 'Fall Cup'}));
  server.isReachable = true;

  await emitAppState('active');

  expect(await screen.findByText('Fall Cup')).toBeOnTheScreen();
});

test('an event that no longer exists is not shown from the cache', async () => {
  const {server, restartApp} = await openEvent();
  server.setRefusal('GET /*', 404, {code: 'not_found'});

  await restartApp();

  expect(await screen.findByText(/couldn’t find/)).toBeOnTheScreen();
});

test('signing out deletes a cached draft', async () => {
  const {services, restartApp} = await openEvent({
    server: createServer({state: 'draft'}),
    isSignedIn: true,
  });
  expect(await readCachedText(services)).toContain('Hawks');
  await restartApp('/settings');

  fireEvent.press(await screen.findByRole('button', {name: 'Sign out'}));

  await waitFor(async () => expect(await readCachedText(services)).toBe('[]'));
});

test('a cached draft is not shown without its session', async () => {
  const {services, setOnline, restartApp} = await openEvent({
    server: createServer({state: 'draft'}),
    isSignedIn: true,
  });
  await services.credentialStore.clear();
  await setOnline(false);

  await restartApp();

  expect(await screen.findByText('You’re offline')).toBeOnTheScreen();
  expect(screen.queryByText('Lakeside Summer Slam')).toBeNull();
});
