import ArrowRight2 from 'iconsax-react-native/dist/esm/ArrowRight2';
import type {ReactElement, ReactNode} from 'react';
import {View} from 'react-native';
import type {Tone} from '../../theme/tones';
import {useIsLargeText} from '../../theme/useIsLargeText';
import Icon, {type IconComponent} from './Icon';
import IconBadge from './IconBadge';
import Subtitle from './Subtitle';
import Text, {type TextColor} from './Text';
import Touchable from './Touchable';

const CONTENT_CLASS = 'min-h-[52px] flex-1 flex-row items-center gap-3 py-2.5';

interface Props {
  title: string;
  titleColor?: TextColor;
  subtitle?: string;
  /** Short text at the right edge, such as "32 teams". */
  value?: string;
  /** A Tag at the right edge. */
  tag?: ReactNode;
  icon?: IconComponent;
  tone?: Tone;
  leading?: ReactNode;
  /** Replaces the chevron. It is outside the pressable area, so it may be a control. */
  trailing?: ReactNode;
  onPress?: () => void;
  accessibilityLabel?: string;
}

export default function ListRow({
  title,
  titleColor,
  subtitle,
  value,
  tag,
  icon,
  tone,
  leading,
  trailing,
  onPress,
  accessibilityLabel,
}: Props): ReactElement {
  const isLargeText = useIsLargeText();
  const content = (
    <>
      {icon && !isLargeText && <IconBadge icon={icon} tone={tone} />}
      {leading}
      <View className="flex-1">
        <View className="flex-row flex-wrap items-center justify-between gap-x-3">
          <Text variant="headline" color={titleColor} className="max-w-full">
            {title}
          </Text>
          {value ? (
            <Text
              variant="caption"
              color="foreground-subtle"
              className="max-w-full">
              {value}
            </Text>
          ) : null}
          {tag}
        </View>
        <Subtitle text={subtitle} />
      </View>
    </>
  );
  return (
    <View className="flex-row items-center gap-2">
      {onPress ? (
        <Touchable
          aria-label={accessibilityLabel}
          onPress={() => onPress()}
          className={CONTENT_CLASS}>
          {content}
          {trailing === undefined && <Icon icon={ArrowRight2} size={16} />}
        </Touchable>
      ) : (
        <View className={CONTENT_CLASS}>{content}</View>
      )}
      {trailing}
    </View>
  );
}
