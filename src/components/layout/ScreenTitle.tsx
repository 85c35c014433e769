import type {ReactElement} from 'react';
import {View} from 'react-native';
import {MAX_HEADER_FONT_SCALE} from '../../theme/fontScales';
import Text from '../ui/Text';

const MAX_SHORT_TITLE_LENGTH = 23;

interface Props {
  title: string;
  subtitle?: string;
}

export default function ScreenTitle({title, subtitle}: Props): ReactElement {
  return (
    <View className="flex-1">
      {title ? (
        <Text
          role="heading"
          variant={
            title.length > MAX_SHORT_TITLE_LENGTH ? 'headlineStrong' : 'title'
          }
          numberOfLines={4}
          maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}>
          {title}
        </Text>
      ) : null}
      {subtitle ? (
        <Text
          variant="caption"
          color="foreground-subtle"
          numberOfLines={3}
          maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}>
          {subtitle}
        </Text>
      ) : null}
    </View>
  );
}
