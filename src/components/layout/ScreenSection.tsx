import type {PropsWithChildren, ReactElement} from 'react';
import {View} from 'react-native';
import {useContentPadding} from '../../hooks/ui/useContentPadding';

/** Content that stays fixed between the header and the scrolling body. */
export default function ScreenSection({
  children,
}: PropsWithChildren): ReactElement {
  const {paddingHorizontal} = useContentPadding();
  return (
    <View className="gap-3 pb-3" style={{paddingHorizontal}}>
      {children}
    </View>
  );
}
