import {t} from 'i18next';
import {Linking, Platform} from 'react-native';
import notifee, {
  AndroidImportance,
  AuthorizationStatus,
  EventType,
  type Event,
  type Notification,
} from 'react-native-notify-kit';

import type {LocalDatabase} from '../../database/LocalDatabase';
import {readStoredValue, writeStoredValue} from '../../database/storedValues';
import {ListenerSet} from '../../utils/ListenerSet';
import type {AlertPermission, Alerts, LocalAlert} from '../PlatformServices';

const CHANNEL_ID = 'game-changes';
const HAS_REQUESTED_KEY = 'hasRequestedAlertPermission';

export function createNativeAlerts(database: LocalDatabase): Alerts {
  async function getPermission(): Promise<AlertPermission> {
    const {authorizationStatus} = await notifee.getNotificationSettings();
    switch (authorizationStatus) {
      case AuthorizationStatus.NOT_DETERMINED:
        return 'undetermined';
      case AuthorizationStatus.DENIED:
        // Android reports DENIED before the first request too.
        return Platform.OS === 'android' &&
          !(await readStoredValue(database, HAS_REQUESTED_KEY))
          ? 'undetermined'
          : 'denied';
      default:
        return (await notifee.isChannelBlocked(CHANNEL_ID))
          ? 'denied'
          : 'granted';
    }
  }

  return {
    getPermission,
    async requestPermission() {
      await notifee.requestPermission();
      await writeStoredValue(database, HAS_REQUESTED_KEY, true);
      return getPermission();
    },
    openSettings: () =>
      Platform.OS === 'android'
        ? notifee.openNotificationSettings()
        : Linking.openSettings(),
    showAlert,
    onAlertPress: listenForPresses(),
  };
}

async function showAlert({id, title, body, path}: LocalAlert): Promise<void> {
  await notifee.createChannel({
    id: CHANNEL_ID,
    name: t('settings:alertChannelName'),
    importance: AndroidImportance.HIGH,
    sound: 'default',
  });
  await notifee.displayNotification({
    id,
    title: escapeAlertText(title),
    body: escapeAlertText(body),
    data: {path},
    android: {
      channelId: CHANNEL_ID,
      smallIcon: 'ic_notification',
      pressAction: {id: 'default'},
    },
    ios: {sound: 'default'},
  });
}

/** The library parses titles and bodies as HTML on Android. */
function escapeAlertText(text: string): string {
  return Platform.OS === 'android'
    ? text.replaceAll('&', '&amp;').replaceAll('<', '&lt;')
    : text;
}

/** Starts listening at once, and holds a press until the navigator subscribes. */
function listenForPresses(): Alerts['onAlertPress'] {
  const listeners = new ListenerSet<string>();
  let undeliveredPath: string | undefined;
  let hasHandledPress = false;

  function handlePress(notification: Notification | undefined): void {
    const path = notification?.data?.path;
    if (typeof path !== 'string') {
      return;
    }
    hasHandledPress = true;
    undeliveredPath = listeners.size === 0 ? path : undefined;
    listeners.emit(path);
  }

  async function handleEvent({type, detail}: Event): Promise<void> {
    if (type === EventType.PRESS) {
      handlePress(detail.notification);
    }
  }

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(handleEvent);

  return listener => {
    if (undeliveredPath) {
      listener(undeliveredPath);
      undeliveredPath = undefined;
    }
    notifee.getInitialNotification().then(initialPress => {
      // The press that launches the app can also arrive as an event.
      if (!hasHandledPress) {
        handlePress(initialPress?.notification);
      }
    });
    return listeners.subscribe(listener);
  };
}
