import type {PropsWithChildren, ReactElement} from 'react';
import {ScrollView, View} from 'react-native';
import {useContentPadding} from '../../hooks/ui/useContentPadding';

/** A horizontally scrolling row of chips between the header and the scrolling body. */
export default function ChipRow({children}: PropsWithChildren): ReactElement {
  const {paddingHorizontal} = useContentPadding();
  return (
    <View className="pb-3">
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{gap: 6, paddingHorizontal}}>
        {children}
      </ScrollView>
    </View>
  );
}
