import {createContext, useContext} from 'react';

export const FontScaleContext = createContext(1);

/** Returns the user's text size as a multiple of the default. */
export function useFontScale(): number {
  return useContext(FontScaleContext);
}
