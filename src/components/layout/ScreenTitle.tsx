import type {ReactElement} from 'react';
import {useWindowDimensions, View} from 'react-native';
import {useContentPadding} from '../../hooks/ui/useContentPadding';
import {MAX_HEADER_FONT_SCALE} from '../../theme/fontScales';
import Text from '../ui/Text';

/** The width of the header's two buttons and their gaps. */
const BUTTONS_WIDTH = 112;
/** The mean width of a character in the `title` variant. */
const CHARACTER_WIDTH = 10.3;

interface Props {
  title: string;
  subtitle?: string;
}

export default function ScreenTitle({title, subtitle}: Props): ReactElement {
  const {width} = useWindowDimensions();
  const {paddingHorizontal} = useContentPadding();
  const availableWidth = width - 2 * paddingHorizontal - BUTTONS_WIDTH;
  const fitsOneLine = title.length * CHARACTER_WIDTH <= availableWidth;
  return (
    <View className="flex-1">
      {title ? (
        <Text
          role="heading"
          variant={fitsOneLine ? 'title' : 'headlineStrong'}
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
