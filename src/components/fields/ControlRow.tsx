import type {PropsWithChildren, ReactElement, ReactNode} from 'react';
import {View} from 'react-native';
import {useIsLargeText} from '../../theme/useIsLargeText';
import {joinClasses} from '../../utils/joinClasses';

/** Fits one long word at 100% text size. */
const MIN_CONTENT_WIDTH = 104;

interface Props extends PropsWithChildren {
  control: ReactNode;
}

/** A row whose control moves to its own line when the content would become too narrow. */
export default function ControlRow({control, children}: Props): ReactElement {
  const isLargeText = useIsLargeText();
  return (
    <View
      className={joinClasses(
        'flex-row flex-wrap items-center justify-end gap-x-2',
        isLargeText && 'pb-2',
      )}>
      <View
        style={{flexBasis: isLargeText ? '100%' : MIN_CONTENT_WIDTH}}
        className="shrink grow">
        {children}
      </View>
      {control}
    </View>
  );
}
