import NetInfo from '@react-native-community/netinfo';
import {act, render, screen} from '@testing-library/react-native';
import axios from 'axios';
import {AppRegistry, Linking} from 'react-native';
import notifee, {EventType} from 'react-native-notify-kit';

import {createServer, EVENT_CODE} from '../support/fixtures';

jest.mock('@nozbe/watermelondb/adapters/sqlite', () =>
  jest.fn(require('../support/createTestServices').createInMemoryAdapter),
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('@react-native-firebase/app', () => ({getApps: () => []}));
jest.mock('react-native-background-fetch', () => ({
  configure: async () => {},
  registerHeadlessTask: () => {},
}));
jest.mock('react-native-encrypted-storage', () => ({
  getItem: async () => null,
}));
jest.mock('react-native-notify-kit', () =>
  require('react-native-notify-kit/jest-mock'),
);
jest.mock('../../src/platform/openWebSocket', () => ({
  openWebSocket: () => () => {},
}));

let RootComponent;

beforeAll(() => {
  axios.defaults.adapter = createServer().httpAdapter;
  const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
  require('../../index');
  const [, getRootComponent] = registerComponent.mock.lastCall;
  RootComponent = getRootComponent();
});

async function launchFromLink(path) {
  Linking.getInitialURL.mockResolvedValue(`http://localhost:8080${path}`);
  render(<RootComponent />);
  await screen.findByRole('heading', {name: 'Lakeside Summer Slam'});
}

test('an app link launches into its tab of the event', async () => {
  await launchFromLink(`/e/${EVENT_CODE}/venue`);

  expect(await screen.findByText(/100 Lake Road/)).toBeOnTheScreen();
});

test('pressing an alert opens its path', async () => {
  await launchFromLink(`/e/${EVENT_CODE}`);
  const [handleEvent] = notifee.onForegroundEvent.mock.lastCall;
  const notification = {id: 'move-1', data: {path: '/settings'}};

  await act(() => handleEvent({type: EventType.PRESS, detail: {notification}}));

  expect(await screen.findByText('Privacy')).toBeOnTheScreen();
});

test('losing the connection shows when the event was last updated', async () => {
  await launchFromLink(`/e/${EVENT_CODE}`);
  const [handleState] = NetInfo.addEventListener.mock.lastCall;

  await act(async () => handleState({isConnected: false}));

  expect(await screen.findByText(/Offline · last updated/)).toBeOnTheScreen();
});
