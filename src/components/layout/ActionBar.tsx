import type {PropsWithChildren, ReactElement} from 'react';
import {View} from 'react-native';
import {useContentPadding} from '../../hooks/ui/useContentPadding';

/** The row of buttons after a screen's body. It wraps when they do not fit on one line. */
export default function ActionBar({children}: PropsWithChildren): ReactElement {
  const {paddingHorizontal, paddingBottom} = useContentPadding();
  return (
    <View
      className="flex-row flex-wrap gap-2.5 pt-3"
      style={{paddingHorizontal, paddingBottom: paddingBottom - 8}}>
      {children}
    </View>
  );
}
