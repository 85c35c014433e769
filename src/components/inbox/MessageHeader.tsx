import type {ReactElement, ReactNode} from 'react';
import {View} from 'react-native';

import type {Tone} from '../../theme/tones';
import {useIsLargeText} from '../../theme/useIsLargeText';
import type {IconComponent} from '../ui/Icon';
import IconBadge from '../ui/IconBadge';
import Text from '../ui/Text';

interface Props {
  icon: IconComponent;
  tone: Tone;
  title: string;
  subtitle: string;
  time?: string;
  trailing?: ReactNode;
}

export default function MessageHeader({
  icon,
  tone,
  title,
  subtitle,
  time,
  trailing,
}: Props): ReactElement {
  const isLargeText = useIsLargeText();
  return (
    <View className="flex-row items-start gap-3">
      {!isLargeText && <IconBadge icon={icon} tone={tone} />}
      <View className="flex-1">
        <Text variant="headline">{title}</Text>
        <View className="flex-row flex-wrap justify-between gap-x-3">
          <Text
            variant="caption"
            color="foreground-subtle"
            className="max-w-full">
            {subtitle}
          </Text>
          {time ? (
            <Text variant="caption" color="foreground-subtle">
              {time}
            </Text>
          ) : null}
        </View>
      </View>
      {trailing}
    </View>
  );
}
