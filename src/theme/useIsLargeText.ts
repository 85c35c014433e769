import {useFontScale} from './useFontScale';

const MIN_LARGE_FONT_SCALE = 1.5;

/** True at text sizes at which a row omits its decoration, so that whole words fit. */
export function useIsLargeText(): boolean {
  return useFontScale() >= MIN_LARGE_FONT_SCALE;
}
