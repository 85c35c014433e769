import {useColorScheme} from 'react-native';
import colors from './colors.json';

export type ColorToken = keyof typeof colors;
type ThemeColors = Record<ColorToken, string>;

function selectColors(scheme: 'light' | 'dark'): ThemeColors {
  return Object.fromEntries(
    Object.entries(colors).map(([token, values]) => [token, values[scheme]]),
  ) as ThemeColors;
}

export const LIGHT_COLORS = selectColors('light');
const DARK_COLORS = selectColors('dark');

/** Returns token values for props that accept no class name, such as SVG fills. */
export function useThemeColors(): ThemeColors {
  return useColorScheme() === 'dark' ? DARK_COLORS : LIGHT_COLORS;
}
