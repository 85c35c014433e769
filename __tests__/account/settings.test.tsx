import {screen, waitFor} from '@testing-library/react-native';

import {createServer} from '../support/fixtures';
import {pressButton} from '../support/pressButton';
import {
  createDatabaseWithWrites,
  createTeamWrite,
} from '../support/queuedWrites';
import {renderApp} from '../support/renderApp';

async function expectSignedOut({credentialStore}) {
  await screen.findByText('Only directors need an account.');
  expect(await credentialStore.read()).toBeNull();
}

async function renderWithUnsentWrite() {
  const server = createServer();
  server.isReachable = false;
  const database = await createDatabaseWithWrites([createTeamWrite('Lynx')]);
  return renderApp('/settings', {
    server,
    isSignedIn: true,
    services: {database},
  });
}

test('shows the privacy statement without an account', async () => {
  await renderApp('/settings');

  expect(await screen.findByText('Nothing about children')).toBeOnTheScreen();
});

test('leads to Search while no team is followed', async () => {
  await renderApp('/settings');

  await pressButton(/Follow a team/);

  expect(await screen.findByText('Run an event')).toBeOnTheScreen();
});

test('signing out revokes the session on the server', async () => {
  const {server} = await renderApp('/settings', {isSignedIn: true});

  await pressButton('Sign out');

  await waitFor(() =>
    expect(server.findRequests('DELETE /auth/sessions/current')).toMatchObject([
      {directorEmail: 'director@example.com'},
    ]),
  );
});

test('signing out works offline', async () => {
  const {services, setOnline} = await renderApp('/settings', {
    isSignedIn: true,
  });
  await setOnline(false);

  await pressButton('Sign out');

  await expectSignedOut(services);
});

test('signing out with an unsent write asks first', async () => {
  const {services} = await renderWithUnsentWrite();

  await pressButton('Sign out');

  await screen.findByText('Sign out with 1 unsent change?');
  expect(await services.credentialStore.read()).not.toBeNull();
});

test('a confirmed sign-out deletes the unsent write', async () => {
  const {services} = await renderWithUnsentWrite();

  await pressButton('Sign out');
  await pressButton('Discard and sign out');

  await expectSignedOut(services);
  expect(await services.database.queuedWrites.list()).toEqual([]);
});

test('deleting the account signs out after confirmation', async () => {
  const {server, services} = await renderApp('/settings', {isSignedIn: true});

  await pressButton('Delete account');
  await pressButton('Delete account and events');

  await expectSignedOut(services);
  expect(server.findRequests('DELETE /me')).toHaveLength(1);
});

test('deleting the account offline explains why and keeps the session', async () => {
  const {services, setOnline} = await renderApp('/settings', {
    isSignedIn: true,
  });
  await setOnline(false);

  await pressButton('Delete account');
  await pressButton('Delete account and events');

  await screen.findByText(/needs a connection/);
  expect(await services.credentialStore.read()).not.toBeNull();
});
