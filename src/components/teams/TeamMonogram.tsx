import type {ReactElement} from 'react';
import {Text, View} from 'react-native';
import {getInitials, getMonogramClass} from '../../theme/monogram';
import {joinClasses} from '../../utils/joinClasses';

const SIZES = {
  small: {boxClass: 'h-[22px] w-[22px] rounded-[8px]', textClass: 'text-[9px]'},
  medium: {boxClass: 'h-7 w-7 rounded-[10px]', textClass: 'text-[11px]'},
  large: {boxClass: 'h-14 w-14 rounded-[20px]', textClass: 'text-[20px]'},
};

interface Props {
  /** Undefined draws the dashed outline of an unfilled bracket slot. */
  teamName: string | undefined;
  size?: keyof typeof SIZES;
}

export default function TeamMonogram({
  teamName,
  size = 'medium',
}: Props): ReactElement {
  const {boxClass, textClass} = SIZES[size];
  if (teamName === undefined) {
    return (
      <View
        className={joinClasses(
          'border border-dashed border-outline-strong',
          boxClass,
        )}
      />
    );
  }
  return (
    <View
      aria-hidden
      className={joinClasses(
        'items-center justify-center',
        boxClass,
        getMonogramClass(teamName),
      )}>
      <Text
        allowFontScaling={false}
        className={joinClasses('font-bold text-on-accent', textClass)}>
        {getInitials(teamName)}
      </Text>
    </View>
  );
}
