import {Linking, Platform} from 'react-native';
import notifee, {AuthorizationStatus, EventType} from 'react-native-notify-kit';

import {createNativeAlerts} from '../../src/platform/native/createNativeAlerts';
import {createTestDatabase} from '../support/createTestServices';

jest.mock('react-native-notify-kit', () =>
  require('react-native-notify-kit/jest-mock'),
);

const ALERT = {
  id: 'move-1',
  title: 'Game moved',
  body: 'Hawks now play on Field 2',
  path: '/e/K7M4QX/games/game-1',
};
const NOTIFICATION = {id: ALERT.id, data: {path: ALERT.path}};

function createAlerts(authorizationStatus = AuthorizationStatus.AUTHORIZED) {
  jest.clearAllMocks();
  notifee.getNotificationSettings.mockResolvedValue({authorizationStatus});
  notifee.getInitialNotification.mockResolvedValue(null);
  notifee.isChannelBlocked.mockResolvedValue(false);
  return createNativeAlerts(createTestDatabase());
}

function emitEvent(registration, type) {
  const [handleEvent] = registration.mock.lastCall;
  return handleEvent({type, detail: {notification: NOTIFICATION}});
}

describe('permission', () => {
  test('is undetermined before the first request', async () => {
    const alerts = createAlerts(
      Platform.select({
        ios: AuthorizationStatus.NOT_DETERMINED,
        android: AuthorizationStatus.DENIED,
      }),
    );

    expect(await alerts.getPermission()).toBe('undetermined');
  });

  test('is denied after a declined request', async () => {
    const alerts = createAlerts(AuthorizationStatus.DENIED);

    expect(await alerts.requestPermission()).toBe('denied');
  });

  test('is granted after an accepted request', async () => {
    expect(await createAlerts().requestPermission()).toBe('granted');
  });

  test('is denied while the channel is blocked', async () => {
    const alerts = createAlerts();
    notifee.isChannelBlocked.mockResolvedValue(true);

    expect(await alerts.getPermission()).toBe('denied');
  });

  test('can be changed in the system settings', async () => {
    await createAlerts().openSettings();

    expect(
      Platform.select({
        ios: Linking.openSettings,
        android: notifee.openNotificationSettings,
      }),
    ).toHaveBeenCalled();
  });
});

describe('showAlert', () => {
  test('displays on a channel that it has created', async () => {
    await createAlerts().showAlert(ALERT);

    const [channel] = notifee.createChannel.mock.lastCall;
    expect(channel.name).toBe('Game changes');
    expect(notifee.displayNotification.mock.lastCall[0]).toMatchObject({
      ...NOTIFICATION,
      title: ALERT.title,
      body: ALERT.body,
      android: {channelId: channel.id},
    });
  });

  test('keeps markup in a team name as text', async () => {
    await createAlerts().showAlert({...ALERT, body: '<b>A&M'});

    expect(notifee.displayNotification.mock.lastCall[0].body).toBe(
      Platform.select({ios: '<b>A&M', android: '&lt;b>A&amp;M'}),
    );
  });
});

describe('onAlertPress', () => {
  const listener = jest.fn();

  test('reports the path of a pressed alert', async () => {
    createAlerts().onAlertPress(listener);

    await emitEvent(notifee.onForegroundEvent, EventType.PRESS);

    expect(listener.mock.calls).toEqual([[ALERT.path]]);
  });

  test('reports a press on a second alert with the same id', async () => {
    createAlerts().onAlertPress(listener);

    await emitEvent(notifee.onForegroundEvent, EventType.PRESS);
    await emitEvent(notifee.onForegroundEvent, EventType.PRESS);

    expect(listener).toHaveBeenCalledTimes(2);
  });

  test('ignores a dismissed alert', async () => {
    createAlerts().onAlertPress(listener);

    await emitEvent(notifee.onForegroundEvent, EventType.DISMISSED);

    expect(listener).not.toHaveBeenCalled();
  });

  test('reports a press that preceded the subscription', async () => {
    const alerts = createAlerts();
    await emitEvent(notifee.onBackgroundEvent, EventType.PRESS);

    alerts.onAlertPress(listener);

    expect(listener.mock.calls).toEqual([[ALERT.path]]);
  });

  test('reports the press that launched the app', async () => {
    const alerts = createAlerts();
    notifee.getInitialNotification.mockResolvedValue({
      notification: NOTIFICATION,
    });

    expect(await new Promise(alerts.onAlertPress)).toBe(ALERT.path);
  });

  test('reports a launching press once when it also arrives as an event', async () => {
    const alerts = createAlerts();
    notifee.getInitialNotification.mockResolvedValue({
      notification: NOTIFICATION,
    });

    alerts.onAlertPress(listener);
    await emitEvent(notifee.onBackgroundEvent, EventType.PRESS);

    expect(listener.mock.calls).toEqual([[ALERT.path]]);
  });
});
