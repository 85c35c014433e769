import {useEffect, useRef, type RefObject} from 'react';
import {
  Keyboard,
  Platform,
  TextInput,
  type ScrollView,
  type ScrollViewProps,
  type View,
} from 'react-native';

/** Leaves room for the hint or error below the input. */
const INPUT_MARGIN = 40;

type RevealProps = Pick<
  ScrollViewProps,
  'innerViewRef' | 'onLayout' | 'onScroll'
>;

/**
 * Returns ScrollView props that scroll the focused input above the keyboard on iOS. UIKit does that
 * only for a single-line input, because a multiline one is a scroll view itself:
 * https://github.com/react/react-native/issues/16826
 */
export function useRevealFocusedInput(
  scrollViewRef: RefObject<ScrollView | null>,
): RevealProps | undefined {
  const contentRef = useRef<View>(null);
  const viewportRef = useRef({offset: 0, height: 0});

  useEffect(() => {
    function revealInput(top: number, height: number): void {
      const viewport = viewportRef.current;
      const offset = Math.min(
        top,
        top + height + INPUT_MARGIN - viewport.height,
      );
      if (offset > viewport.offset) {
        scrollViewRef.current?.scrollTo({y: offset});
      }
    }

    const subscription = Keyboard.addListener('keyboardDidShow', () => {
      if (contentRef.current) {
        // The measurement fails, without effect, for an input outside this scroll view.
        TextInput.State.currentlyFocusedInput()?.measureLayout(
          contentRef.current,
          (_left, top, _width, height) => revealInput(top, height),
        );
      }
    });
    return () => subscription.remove();
  }, [scrollViewRef]);

  if (Platform.OS !== 'ios') {
    return undefined;
  }
  return {
    innerViewRef: contentRef as RefObject<View>,
    onLayout({nativeEvent}) {
      viewportRef.current.height = nativeEvent.layout.height;
    },
    onScroll({nativeEvent}) {
      viewportRef.current.offset = nativeEvent.contentOffset.y;
    },
  };
}
