import watermelonLogger from '@nozbe/watermelondb/utils/common/logger';
import {configure} from '@testing-library/react-native';

import '../../translations/i18n';

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@gorhom/bottom-sheet', () => ({
  __esModule: true,
  ...require('@gorhom/bottom-sheet/mock'),
}));

watermelonLogger.silence();

// A lazily imported screen is transformed while a query waits for it.
configure({asyncUtilTimeout: 30_000});
