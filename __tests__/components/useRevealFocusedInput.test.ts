import {renderHook} from '@testing-library/react-native';
import {DeviceEventEmitter, Platform, TextInput} from 'react-native';

import {useRevealFocusedInput} from '../../src/components/layout/useRevealFocusedInput';

const VIEWPORT_HEIGHT = 300;

afterEach(() => jest.restoreAllMocks());

/** Opens the iOS keyboard over an input of the given layout, and returns the `scrollTo` mock. */
function openKeyboard(input: {top: number; height: number}) {
  jest.replaceProperty(Platform, 'OS', 'ios');
  jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValue({
    measureLayout: (_ancestor, onSuccess) =>
      onSuccess(0, input.top, 280, input.height),
  });
  const scrollTo = jest.fn();
  const scrollViewRef = {current: {scrollTo}};
  const props = renderHook(() => useRevealFocusedInput(scrollViewRef)).result
    .current;
  props.innerViewRef.current = {};
  props.onLayout({nativeEvent: {layout: {height: VIEWPORT_HEIGHT}}});

  DeviceEventEmitter.emit('keyboardDidShow', {});
  return scrollTo;
}

test('scrolls a covered input and its hint above the keyboard', () => {
  expect(openKeyboard({top: 400, height: 144})).toHaveBeenCalledWith({y: 284});
});

test('keeps the top of an input that is taller than the viewport in view', () => {
  expect(openKeyboard({top: 50, height: 400})).toHaveBeenCalledWith({y: 50});
});

test('does not scroll for a visible input', () => {
  expect(openKeyboard({top: 20, height: 144})).not.toHaveBeenCalled();
});
