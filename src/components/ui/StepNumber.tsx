import type {ReactElement} from 'react';
import {View} from 'react-native';
import {joinClasses} from '../../utils/joinClasses';
import Text from './Text';

interface Props {
  value: number;
  isActive?: boolean;
}

export default function StepNumber({
  value,
  isActive = false,
}: Props): ReactElement {
  return (
    <View
      className={joinClasses(
        'min-h-7 min-w-7 items-center justify-center rounded-full px-1',
        isActive ? 'bg-accent' : 'bg-surface-variant',
      )}>
      <Text
        variant="captionStrong"
        color={isActive ? 'on-accent' : 'foreground-subtle'}>
        {value}
      </Text>
    </View>
  );
}
