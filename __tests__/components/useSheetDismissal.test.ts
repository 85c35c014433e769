import {act, renderHook} from '@testing-library/react-native';
import {Platform} from 'react-native';

import {useSheetDismissal} from '../../src/hooks/ui/useSheetDismissal';

afterEach(() => jest.restoreAllMocks());

function startDismissal(platform) {
  jest.replaceProperty(Platform, 'OS', platform);
  const callback = jest.fn();
  const {result} = renderHook(useSheetDismissal);
  act(() => result.current.runAfterDismissal(callback));
  return {result, callback};
}

test('iOS hides the modal before it runs the callback', () => {
  const {result, callback} = startDismissal('ios');

  expect(result.current.modalProps.visible).toBe(false);
  expect(callback).not.toHaveBeenCalled();
});

test('iOS runs the callback when the modal reports its dismissal', () => {
  const {result, callback} = startDismissal('ios');

  act(() => result.current.modalProps.onDismiss?.());

  expect(callback).toHaveBeenCalledTimes(1);
});

test('a dismissed sheet can open again', () => {
  const {result} = startDismissal('ios');

  act(() => result.current.modalProps.onDismiss?.());

  expect(result.current.modalProps.visible).toBe(true);
});

test('Android, which reports no dismissal, runs the callback at once', () => {
  expect(startDismissal('android').callback).toHaveBeenCalledTimes(1);
});
