import {getApps} from '@react-native-firebase/app';
import {getCrashlytics, recordError} from '@react-native-firebase/crashlytics';

import {createCrashReporter} from '../../src/platform/native/createCrashReporter';

jest.mock('@react-native-firebase/app', () => ({getApps: jest.fn()}));
jest.mock('@react-native-firebase/crashlytics', () => ({
  getCrashlytics: jest.fn(),
  recordError: jest.fn(),
}));

beforeEach(() => jest.clearAllMocks());

function reportError(error) {
  getApps.mockReturnValue([{name: '[DEFAULT]'}]);
  createCrashReporter().recordError(error);
  return recordError.mock.lastCall[1];
}

test('a build without a Firebase configuration never starts Crashlytics', () => {
  getApps.mockReturnValue([]);

  createCrashReporter();

  expect(getCrashlytics).not.toHaveBeenCalled();
});

test('a report keeps the error type and the stack frames', () => {
  const report = reportError(new TypeError('render failure'));

  expect(report.message).toBe('TypeError');
  expect(report.stack).toContain('crashReporter.test.ts');
});

test.each([
  new Error('Hawks, director@example.com'),
  'Hawks, director@example.com',
])('a report omits the user data in %p', thrownValue => {
  const report = reportError(thrownValue);

  expect(report.message + report.stack).not.toMatch(/Hawks|example\.com/);
});
