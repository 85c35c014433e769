import type {ReactElement} from 'react';
import {View} from 'react-native';
import {TONES} from '../../theme/tones';
import {joinClasses} from '../../utils/joinClasses';
import Icon, {type IconComponent} from './Icon';
import Text from './Text';

const TAG_TONES = {
  ...TONES,
  live: {backgroundClass: 'bg-danger', color: 'on-danger'},
} as const;

export type TagTone = keyof typeof TAG_TONES;

interface Props {
  label: string;
  tone?: TagTone;
  icon?: IconComponent;
  trailingIcon?: IconComponent;
  className?: string;
}

export default function Tag({
  label,
  tone = 'neutral',
  icon,
  trailingIcon,
  className,
}: Props): ReactElement {
  const {backgroundClass, color} = TAG_TONES[tone];
  return (
    <View
      className={joinClasses(
        'max-w-full flex-row items-center gap-1 rounded-full px-2.5 py-[3px]',
        backgroundClass,
        className,
      )}>
      {tone === 'live' && (
        <View className="h-1.5 w-1.5 rounded-full bg-on-danger" />
      )}
      {icon && <Icon icon={icon} size={14} color={color} isFilled />}
      <Text variant="captionStrong" color={color} className="shrink">
        {label}
      </Text>
      {trailingIcon && <Icon icon={trailingIcon} size={12} color={color} />}
    </View>
  );
}
