import {useRef, type ReactElement, type RefObject} from 'react';
import {ScrollView, type ScrollViewProps} from 'react-native';
import {useContentPadding} from '../../hooks/ui/useContentPadding';
import {useRefreshControl} from '../../hooks/ui/useRefreshControl';
import {useRevealFocusedInput} from './useRevealFocusedInput';

interface Props extends ScrollViewProps {
  /** Enables pull to refresh. */
  onRefresh?: () => Promise<unknown>;
  ref?: RefObject<ScrollView | null>;
}

/** The scrolling body of a screen: a centered column with 12 points between children. */
export default function ScreenScrollView({
  onRefresh,
  ref,
  ...scrollViewProps
}: Props): ReactElement {
  const padding = useContentPadding();
  const defaultRef = useRef<ScrollView>(null);
  const scrollViewRef = ref ?? defaultRef;
  const revealProps = useRevealFocusedInput(scrollViewRef);
  return (
    <ScrollView
      ref={scrollViewRef}
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      refreshControl={useRefreshControl(onRefresh)}
      style={{flex: 1}}
      contentContainerStyle={{flexGrow: 1, gap: 12, ...padding}}
      {...revealProps}
      {...scrollViewProps}
    />
  );
}
