import {useSyncExternalStore} from 'react';
import {Dimensions, Platform} from 'react-native';
import {DEFAULT_ROOT_FONT_SIZE} from './fontScales';

function measureFontScale(): number {
  if (Platform.OS !== 'web') {
    return Dimensions.get('window').fontScale;
  }
  // react-native-web always reports a `fontScale` of 1.
  const {fontSize} = getComputedStyle(document.documentElement);
  return parseFloat(fontSize) / DEFAULT_ROOT_FONT_SIZE;
}

// Cached, because `getComputedStyle` forces a style recalculation.
let fontScale = measureFontScale();
Dimensions.addEventListener('change', () => {
  fontScale = measureFontScale();
});

function subscribeToDimensions(onChange: () => void): () => void {
  const subscription = Dimensions.addEventListener('change', onChange);
  return () => subscription.remove();
}

/** Returns the user's text size as a multiple of the default. */
export function useFontScale(): number {
  return useSyncExternalStore(subscribeToDimensions, () => fontScale);
}
