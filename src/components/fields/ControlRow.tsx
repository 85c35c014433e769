import type {PropsWithChildren, ReactElement, ReactNode} from 'react';
import {View} from 'react-native';
import {useFontScale} from '../../theme/useFontScale';

/** Fits one long word at 100% text size. */
const MIN_CONTENT_WIDTH = 104;

interface Props extends PropsWithChildren {
  control: ReactNode;
}

/** A row whose control moves to its own line when the content would become too narrow. */
export default function ControlRow({control, children}: Props): ReactElement {
  const fontScale = useFontScale();
  return (
    <View className="flex-row flex-wrap items-center justify-end gap-x-2">
      <View
        style={{flexBasis: MIN_CONTENT_WIDTH * fontScale}}
        className="shrink grow">
        {children}
      </View>
      {control}
    </View>
  );
}
