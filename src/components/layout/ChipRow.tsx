import type {PropsWithChildren, ReactElement} from 'react';
import {ScrollView, View} from 'react-native';
import {useContentPadding} from '../../hooks/ui/useContentPadding';

/** A horizontally scrolling row of chips between the header and the scrolling body. */
export default function ChipRow({children}: PropsWithChildren): ReactElement {
  const {paddingHorizontal} = useContentPadding();
  return (
    <View className="-mt-1 pb-2">
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        // The vertical padding keeps a chip's focus ring from being clipped.
        contentContainerStyle={{gap: 6, paddingHorizontal, paddingVertical: 4}}>
        {children}
      </ScrollView>
    </View>
  );
}
