import {Children, type PropsWithChildren, type ReactElement} from 'react';
import {View} from 'react-native';
import {useIsLargeText} from '../../theme/useIsLargeText';

interface Props extends PropsWithChildren {
  /** In points. */
  minColumnWidth?: number;
}

/** Lays out fields in two columns, or in one on a narrow screen and at a large text size. */
export default function FieldGrid({
  minColumnWidth,
  children,
}: Props): ReactElement {
  const isLargeText = useIsLargeText();
  return (
    <View className="flex-row flex-wrap gap-3">
      {Children.map(children, child => (
        <View
          className="grow"
          style={{
            flexBasis: isLargeText ? '100%' : '40%',
            minWidth: minColumnWidth,
          }}>
          {child}
        </View>
      ))}
    </View>
  );
}
