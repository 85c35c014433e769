import {Platform, type TextStyle} from 'react-native';
import {DEFAULT_ROOT_FONT_SIZE} from './fontScales';
import typography from './typography.json';

/** Returns the CSS equivalent of `maxFontSizeMultiplier`, which react-native-web ignores. */
export function createWebScaleLimit(
  size: keyof typeof typography,
  maxScale: number | undefined,
): TextStyle | undefined {
  if (Platform.OS !== 'web' || maxScale === undefined) {
    return undefined;
  }
  return Object.fromEntries(
    Object.entries(typography[size]).map(([property, points]) => [
      property,
      `min(${points / DEFAULT_ROOT_FONT_SIZE}rem, ${points * maxScale}px)`,
    ]),
  );
}
