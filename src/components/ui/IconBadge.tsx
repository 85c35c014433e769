import type {ReactElement} from 'react';
import {View} from 'react-native';
import {TONES, type Tone} from '../../theme/tones';
import {joinClasses} from '../../utils/joinClasses';
import Icon, {type IconComponent} from './Icon';

interface Props {
  icon: IconComponent;
  tone?: Tone;
}

export default function IconBadge({
  icon,
  tone = 'accent',
}: Props): ReactElement {
  const {backgroundClass, color} = TONES[tone];
  return (
    <View
      className={joinClasses(
        'h-10 w-10 items-center justify-center rounded-full',
        backgroundClass,
      )}>
      <Icon icon={icon} color={color} isFilled />
    </View>
  );
}
