import {useSyncExternalStore} from 'react';

const DEFAULT_ROOT_FONT_SIZE = 16;

function measureFontScale(): number {
  const {fontSize} = getComputedStyle(document.documentElement);
  return parseFloat(fontSize) / DEFAULT_ROOT_FONT_SIZE;
}

// Cached, because `getComputedStyle` forces a style recalculation.
let fontScale = measureFontScale();
window.addEventListener('resize', () => {
  fontScale = measureFontScale();
});

function subscribeToResize(onResize: () => void): () => void {
  window.addEventListener('resize', onResize);
  return () => window.removeEventListener('resize', onResize);
}

/** react-native-web always reports a `fontScale` of 1, so this reads the root font size. */
export function useFontScale(): number {
  return useSyncExternalStore(subscribeToResize, () => fontScale);
}
