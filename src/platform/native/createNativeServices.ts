import SQLiteAdapter from '@nozbe/watermelondb/adapters/sqlite';
import NetInfo from '@react-native-community/netinfo';

import appManifest from '../../../app.json';
import {createWatermelonDatabase} from '../../database/watermelon/createWatermelonDatabase';
import {migrations, schema} from '../../database/watermelon/schema';
import {createServerPushGateway} from '../../push/ServerPushGateway';
import {openWebSocket} from '../openWebSocket';
import type {PlatformServices} from '../PlatformServices';
import {createCrashReporter} from './createCrashReporter';
import {createNativeAlerts} from './createNativeAlerts';
import {createBackgroundFetch} from './nativeBackgroundFetch';
import {nativeCredentialStore} from './nativeCredentialStore';
import NativeDateTimePicker from './NativeDateTimePicker';
import {printHtml} from './printHtml';
import {resolvePublicUrl} from './resolvePublicUrl';
import {shareLink} from './shareLink';

export function createNativeServices(): PlatformServices {
  const crashReporter = createCrashReporter();
  const publicUrl = resolvePublicUrl(appManifest.publicUrl, __DEV__);
  const database = createWatermelonDatabase(
    new SQLiteAdapter({
      schema,
      migrations,
      // The JSI mode depends on the bridge, which the New Architecture does not have.
      jsi: false,
      onSetUpError: crashReporter.recordError,
    }),
  );

  // NetInfo's reachability test would send requests to a third party.
  NetInfo.configure({reachabilityShouldRun: () => false});

  return {
    publicUrl,
    apiBaseUrl: `${publicUrl}/api/v1`,
    openSocket: openWebSocket,
    subscribeToConnectivity: listener =>
      NetInfo.addEventListener(state => listener(state.isConnected !== false)),
    credentialStore: nativeCredentialStore,
    crashReporter,
    database,
    alerts: createNativeAlerts(database),
    backgroundFetch: createBackgroundFetch(),
    createPushGateway: createServerPushGateway,
    DateTimePicker: NativeDateTimePicker,
    printHtml,
    shareLink,
    // A phone app has no page to unload.
    blockUnload: () => () => {},
  };
}
