import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';

import {FakePushGateway} from '../../dev/FakePushGateway';
import {createServer, EVENT_CODE, EVENT_ID} from '../support/fixtures';
import {renderApp} from '../support/renderApp';
import {createTestServices} from '../support/createTestServices';
import {createAnnouncementsView, createMoveNotification} from './fixtures';

async function followHawks(permission = 'granted') {
  const gateway = new FakePushGateway();
  const server = createServer({}, {announcements: createAnnouncementsView()});
  const alerts = {
    ...createTestServices(server).alerts,
    getPermission: async () => permission,
  };
  const app = await renderApp(`/e/${EVENT_CODE}`, {
    server,
    services: {alerts, createPushGateway: () => gateway},
  });
  fireEvent.press(await screen.findByRole('button', {name: 'Follow Hawks'}));
  await waitFor(() => expect(gateway.registrations).toHaveLength(1));

  const emitNotification = (notification = createMoveNotification()) =>
    act(() =>
      gateway.emitMessage({
        eventId: EVENT_ID,
        eventCode: EVENT_CODE,
        timeZone: 'America/Chicago',
        notification,
      }),
    );
  return {...app, alerts, gateway, emitNotification};
}

test('acceptance check 4: a move shows an alert and adds an Inbox item', async () => {
  const {alerts, emitNotification, restartApp} = await followHawks();

  await emitNotification();
  await restartApp(`/e/${EVENT_CODE}/inbox`);

  expect(alerts.showAlert).toHaveBeenCalledWith({
    id: 'game-1',
    title: 'Hawks game moved',
    body: 'Sat 8:00 AM · Field 2\nvs Owls\nWas Sat 8:00 AM · Field 1',
    path: `/e/${EVENT_CODE}/games/game-1`,
  });
  expect(await screen.findByText('Hawks game moved')).toBeOnTheScreen();
});

test('a message delivered twice alerts once', async () => {
  const {alerts, emitNotification} = await followHawks();

  await emitNotification();
  await emitNotification();

  expect(alerts.showAlert).toHaveBeenCalledTimes(1);
});

test('an Inbox-only notification shows no alert', async () => {
  const {alerts, emitNotification} = await followHawks();

  await emitNotification(createMoveNotification({isAlert: false}));

  expect(alerts.showAlert).not.toHaveBeenCalled();
});

test('the first follow gives the reason before it requests permission', async () => {
  const {alerts} = await followHawks('undetermined');
  await screen.findByText(/when Hawks games change field or time/);
  expect(alerts.requestPermission).not.toHaveBeenCalled();

  fireEvent.press(screen.getByRole('button', {name: 'Turn on alerts'}));

  await waitFor(() => expect(alerts.requestPermission).toHaveBeenCalled());
});

test('the Inbox explains a refused permission', async () => {
  const {restartApp} = await followHawks('denied');

  await restartApp(`/e/${EVENT_CODE}/inbox`);

  expect(await screen.findByText('Alerts appear here only')).toBeOnTheScreen();
});

test('unfollowing unregisters the team', async () => {
  const {gateway} = await followHawks();

  fireEvent.press(screen.getByRole('button', {name: 'Stop following Hawks'}));

  await waitFor(() => expect(gateway.registrations).toEqual([]));
});

test('a followed team is on the first screen after a restart', async () => {
  const {restartApp} = await followHawks();

  await restartApp('/');

  expect(await screen.findByText(/^Hawks/)).toBeOnTheScreen();
});
