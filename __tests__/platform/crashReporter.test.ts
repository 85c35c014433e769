import {getApps} from '@react-native-firebase/app';
import {getCrashlytics, recordError} from '@react-native-firebase/crashlytics';

import {createCrashReporter} from '../../src/platform/native/createCrashReporter';

jest.mock('@react-native-firebase/app', () => ({getApps: jest.fn()}));
jest.mock('@react-native-firebase/crashlytics', () => ({
  getCrashlytics: jest.fn(),
  recordError: jest.fn(),
}));

const crashlyticsHandler = jest.fn();

beforeEach(() => {
  jest.clearAllMocks();
  getApps.mockReturnValue([{name: '[DEFAULT]'}]);
  getCrashlytics.mockReturnValue({isCrashlyticsCollectionEnabled: true});
  ErrorUtils.setGlobalHandler(crashlyticsHandler);
});

function reportError(error) {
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

test('an uncaught error reaches Crashlytics without its message', () => {
  createCrashReporter();

  ErrorUtils.reportFatalError(new RangeError('Mia Lopez, age 9'));

  const [report] = crashlyticsHandler.mock.lastCall;
  expect(report.message + report.stack).not.toContain('Mia Lopez');
});

test('a build that collects no reports keeps the message of an uncaught error', () => {
  getCrashlytics.mockReturnValue({isCrashlyticsCollectionEnabled: false});
  createCrashReporter();
  const error = new RangeError('index 3 is out of range');

  ErrorUtils.reportFatalError(error);

  expect(crashlyticsHandler).toHaveBeenCalledWith(error, true);
});
