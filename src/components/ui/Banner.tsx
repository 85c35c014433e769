import type {ReactElement, ReactNode} from 'react';
import {View} from 'react-native';
import {TONES, type Tone} from '../../theme/tones';
import {useIsLargeText} from '../../theme/useIsLargeText';
import {joinClasses} from '../../utils/joinClasses';
import Button from './Button';
import Icon, {type IconComponent} from './Icon';
import Text from './Text';

interface Props {
  message: string;
  title?: string;
  tone?: Tone;
  icon?: IconComponent;
  action?: {label: string; onPress: () => void};
  children?: ReactNode;
}

export default function Banner({
  message,
  title,
  tone = 'rule',
  icon,
  action,
  children,
}: Props): ReactElement {
  const {backgroundClass, color} = TONES[tone];
  const isLargeText = useIsLargeText();
  return (
    <View
      role={tone === 'danger' ? 'alert' : undefined}
      aria-live="polite"
      className={joinClasses(
        'flex-row gap-3 rounded-card p-4',
        backgroundClass,
      )}>
      {icon && !isLargeText && <Icon icon={icon} color={color} isFilled />}
      <View className="flex-1 justify-center gap-1">
        {title ? <Text variant="headline">{title}</Text> : null}
        <Text variant={title ? 'caption' : 'body'} color={color}>
          {message}
        </Text>
        {children}
        {action && (
          <Button {...action} size="small" className="mt-1.5 self-start" />
        )}
      </View>
    </View>
  );
}
