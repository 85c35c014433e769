import type {Unsubscribe} from '../../utils/ListenerSet';
import {createServerPushGateway} from '../../push/ServerPushGateway';
import {openWebSocket} from '../openWebSocket';
import type {Alerts, PlatformServices} from '../PlatformServices';
import {blockUnload} from './blockUnload';
import {createIndexedDatabase} from './createIndexedDatabase';
import {printHtml} from './printHtml';
import {shareLink} from './shareLink';
import {webCredentialStore} from './webCredentialStore';
import WebDateTimePicker from './WebDateTimePicker';

/** Lock-screen alerts need the phone app; a browser shows the same updates in the Inbox. */
const unsupportedAlerts: Alerts = {
  getPermission: async () => 'unsupported',
  requestPermission: async () => 'unsupported',
  openSettings: async () => {},
  showAlert: async () => {},
  onAlertPress: () => () => {},
};

export function createWebServices(): PlatformServices {
  return {
    publicUrl: location.origin,
    apiBaseUrl: `${location.origin}/api/v1`,
    openSocket: openWebSocket,
    subscribeToConnectivity,
    credentialStore: webCredentialStore,
    crashReporter: {recordError: error => console.error(error)},
    database: createIndexedDatabase(),
    alerts: unsupportedAlerts,
    backgroundFetch: {registerTask: () => () => {}},
    createPushGateway: createServerPushGateway,
    DateTimePicker: WebDateTimePicker,
    printHtml,
    shareLink,
    blockUnload,
  };
}

function subscribeToConnectivity(
  listener: (isOnline: boolean) => void,
): Unsubscribe {
  const reportConnectivity = (): void => listener(navigator.onLine);
  reportConnectivity();
  window.addEventListener('online', reportConnectivity);
  window.addEventListener('offline', reportConnectivity);

  return () => {
    window.removeEventListener('online', reportConnectivity);
    window.removeEventListener('offline', reportConnectivity);
  };
}
