import LokiJSAdapter from '@nozbe/watermelondb/adapters/lokijs';
import {TextInput} from 'react-native';

import {FakePushGateway} from '../../dev/FakePushGateway';
import type {InMemoryServer} from '../../dev/InMemoryServer';
import {createWatermelonDatabase} from '../../src/database/watermelon/createWatermelonDatabase';
import {migrations, schema} from '../../src/database/watermelon/schema';
import type {
  DateTimePickerProps,
  PlatformServices,
} from '../../src/platform/PlatformServices';

export function createInMemoryAdapter() {
  return new LokiJSAdapter({
    schema,
    migrations,
    useWebWorker: false,
    useIncrementalIndexedDB: true,
    extraLokiOptions: {autosave: false},
  });
}

/** The phone's WatermelonDB tables, on the in-memory adapter. */
export function createTestDatabase() {
  return createWatermelonDatabase(createInMemoryAdapter());
}

function createCredentialStore() {
  let storedCredential: string | null = null;
  return {
    read: async () => storedCredential,
    write: async (credential: string) => {
      storedCredential = credential;
    },
    clear: async () => {
      storedCredential = null;
    },
  };
}

/** Tests select a value with `fireEvent.changeText(screen.getByLabelText(label), value)`. */
function TextDateTimePicker({
  label,
  value,
  onChange,
  children,
}: DateTimePickerProps) {
  return (
    <>
      {children}
      <TextInput aria-label={label} value={value} onChangeText={onChange} />
    </>
  );
}

export function createTestServices(server: InMemoryServer): PlatformServices {
  return {
    publicUrl: 'https://homestand.example',
    apiBaseUrl: 'https://homestand.example/api/v1',
    httpAdapter: server.httpAdapter,
    openSocket: server.openSocket,
    subscribeToConnectivity: () => () => {},
    credentialStore: createCredentialStore(),
    crashReporter: {recordError: jest.fn()},
    database: createTestDatabase(),
    alerts: {
      getPermission: jest.fn(async () => 'granted'),
      requestPermission: jest.fn(async () => 'granted'),
      openSettings: jest.fn(async () => {}),
      showAlert: jest.fn(async () => {}),
      onAlertPress: jest.fn(() => () => {}),
    },
    backgroundFetch: {registerTask: jest.fn(() => () => {})},
    createPushGateway: () => new FakePushGateway(),
    DateTimePicker: TextDateTimePicker,
    printHtml: jest.fn(async () => {}),
    shareLink: jest.fn(async () => 'shared'),
    blockUnload: jest.fn(() => () => {}),
  };
}
