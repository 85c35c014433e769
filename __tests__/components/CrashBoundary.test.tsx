import {fireEvent, render, screen} from '@testing-library/react-native';
import {Text} from 'react-native';

import CrashBoundary from '../../src/components/states/CrashBoundary';
import {createLazyComponent} from '../../src/utils/createLazyComponent';

test('retries a failed code download', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const LazyComponent = createLazyComponent(
    jest
      .fn()
      .mockRejectedValueOnce(new Error('Loading chunk failed'))
      .mockResolvedValue({default: () => <Text>Loaded</Text>}),
  );
  render(
    <CrashBoundary onError={jest.fn()}>
      <LazyComponent />
    </CrashBoundary>,
  );

  fireEvent.press(await screen.findByText('Try again'));

  expect(await screen.findByText('Loaded')).toBeOnTheScreen();
});
