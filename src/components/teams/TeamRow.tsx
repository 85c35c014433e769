import type {ReactElement, ReactNode} from 'react';
import {View} from 'react-native';
import {useIsLargeText} from '../../theme/useIsLargeText';
import Subtitle from '../ui/Subtitle';
import Text from '../ui/Text';
import Touchable from '../ui/Touchable';
import TeamMonogram from './TeamMonogram';

const NAME_CLASS = 'min-h-11 shrink flex-row items-center gap-2.5';

interface Props {
  /** The team's name, or the source label when `isPlaceholder` is true. */
  name: string;
  subtitle?: string;
  isPlaceholder?: boolean;
  isMuted?: boolean;
  leading?: ReactNode;
  /** An element directly after the name, such as the Follow button. */
  accessory?: ReactNode;
  /** An element at the right edge. */
  trailing?: ReactNode;
  onPress?: () => void;
}

export default function TeamRow({
  name,
  subtitle,
  isPlaceholder = false,
  isMuted = false,
  leading,
  accessory,
  trailing,
  onPress,
}: Props): ReactElement {
  const isLargeText = useIsLargeText();
  const content = (
    <>
      {!isLargeText && (
        <TeamMonogram teamName={isPlaceholder ? undefined : name} />
      )}
      <View className="shrink py-1">
        <Text
          variant={isPlaceholder ? 'body' : 'headline'}
          color={isPlaceholder || isMuted ? 'foreground-subtle' : 'foreground'}>
          {name}
        </Text>
        <Subtitle text={subtitle} />
      </View>
    </>
  );
  return (
    <View className="flex-row items-center gap-2">
      {leading}
      <View className="flex-1 flex-row items-center">
        {onPress ? (
          <Touchable
            aria-label={name}
            onPress={() => onPress()}
            className={NAME_CLASS}>
            {content}
          </Touchable>
        ) : (
          <View className={NAME_CLASS}>{content}</View>
        )}
        {accessory}
      </View>
      {trailing}
    </View>
  );
}
