import type {ReactElement, Ref} from 'react';
import {ScrollView, type ScrollViewProps} from 'react-native';
import {useContentPadding} from '../../hooks/ui/useContentPadding';
import {useRefreshControl} from '../../hooks/ui/useRefreshControl';
import {useRevealFocusedInput} from './useRevealFocusedInput';

interface Props extends ScrollViewProps {
  /** Enables pull to refresh. */
  onRefresh?: () => Promise<unknown>;
  ref?: Ref<ScrollView>;
}

/** The scrolling body of a screen: a centered column with 12 points between children. */
export default function ScreenScrollView({
  onRefresh,
  ...scrollViewProps
}: Props): ReactElement {
  const padding = useContentPadding();
  const revealProps = useRevealFocusedInput();
  return (
    <ScrollView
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
