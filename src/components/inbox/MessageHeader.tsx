import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import type {Tone} from '../../theme/tones';
import {useIsLargeText} from '../../theme/useIsLargeText';
import {joinDetails} from '../../utils/joinDetails';
import type {IconComponent} from '../ui/Icon';
import IconBadge from '../ui/IconBadge';
import Text from '../ui/Text';

interface Props {
  icon: IconComponent;
  tone: Tone;
  title: string;
  subtitle: string;
  time?: string;
  isNew?: boolean;
  trailing?: ReactNode;
}

export default function MessageHeader({
  icon,
  tone,
  title,
  subtitle,
  time,
  isNew = false,
  trailing,
}: Props): ReactElement {
  const {t} = useTranslation('inbox');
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
            <Text
              variant={isNew ? 'captionStrong' : 'caption'}
              color={isNew ? 'danger-text' : 'foreground-subtle'}>
              {joinDetails(isNew && t('new'), time)}
            </Text>
          ) : null}
        </View>
      </View>
      {trailing}
    </View>
  );
}
