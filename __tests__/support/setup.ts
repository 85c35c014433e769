import watermelonLogger from '@nozbe/watermelondb/utils/common/logger';
import {timeoutManager} from '@tanstack/react-query';
import {cleanupAsync, configure} from '@testing-library/react-native';

import {useFilterStore} from '../../src/store/filterStore';
import '../../translations/directorNamespaces';

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native/Libraries/Modal/Modal', () => require('./ModalMock'));
jest.mock('@gorhom/bottom-sheet', () => ({
  __esModule: true,
  ...require('@gorhom/bottom-sheet/mock'),
}));

watermelonLogger.silence();

// React Query's garbage collection timers would keep the process alive for five minutes.
timeoutManager.setTimeoutProvider({
  setTimeout(callback, delayMs) {
    const timer = setTimeout(callback, delayMs);
    timer.unref?.();
    return timer;
  },
  clearTimeout: timer => clearTimeout(timer),
  setInterval: (callback, delayMs) => setInterval(callback, delayMs),
  clearInterval: timer => clearInterval(timer),
});

beforeEach(() => useFilterStore.setState(useFilterStore.getInitialState()));

// The automatic cleanup yields to the event loop first, which lets the app's timers fire outside `act`.
afterEach(cleanupAsync);

// A lazily imported screen is transformed while a query waits for it.
configure({asyncUtilTimeout: 30_000});
