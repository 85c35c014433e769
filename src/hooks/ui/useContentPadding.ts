import {createContext, useContext, useMemo} from 'react';
import {useWindowDimensions} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

export const COLUMN_WIDTH = 560;
const EDGE_PADDING = 20;

/** Height of a floating bar that covers the bottom of the screen's content. */
export const BottomOverlayHeightContext = createContext(0);

interface ContentPadding {
  paddingHorizontal: number;
  paddingBottom: number;
}

/** Returns the padding that centers content in the column and clears the safe area and tab bar. */
export function useContentPadding(): ContentPadding {
  const {width} = useWindowDimensions();
  const {left, right, bottom} = useSafeAreaInsets();
  const overlayHeight = useContext(BottomOverlayHeightContext);
  return useMemo(
    () => ({
      paddingHorizontal: Math.max(
        EDGE_PADDING + Math.max(left, right),
        (width - COLUMN_WIDTH) / 2,
      ),
      paddingBottom: EDGE_PADDING + bottom + overlayHeight,
    }),
    [width, left, right, bottom, overlayHeight],
  );
}
