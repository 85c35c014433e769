import {getApps} from '@react-native-firebase/app';
import {getCrashlytics, recordError} from '@react-native-firebase/crashlytics';

import type {CrashReporter} from '../PlatformServices';

/** Reports to Crashlytics, or to the console in a build without a Firebase configuration file. */
export function createCrashReporter(): CrashReporter {
  if (getApps().length === 0) {
    return {recordError: error => console.error(error)};
  }

  // Creating the instance installs a global handler, which reports an uncaught error unchanged.
  const crashlytics = getCrashlytics();
  // A debug build reports nothing, and its error screen needs the message.
  if (crashlytics.isCrashlyticsCollectionEnabled) {
    const reportUncaughtError = ErrorUtils.getGlobalHandler();
    ErrorUtils.setGlobalHandler((error, isFatal) =>
      reportUncaughtError(redactError(error), isFatal),
    );
  }
  return {recordError: error => recordError(crashlytics, redactError(error))};
}

/** Keeps the type and the stack frames. The message is dropped because it can quote user data. */
function redactError(error: unknown): Error {
  if (!(error instanceof Error)) {
    return new Error(`thrown value of type ${typeof error}`);
  }

  const redactedError = new Error(error.name);
  redactedError.stack = error.stack?.replace(error.message, '');
  return redactedError;
}
