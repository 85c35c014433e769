import type {ReactElement} from 'react';
import {Text, View} from 'react-native';
import {joinClasses} from '../../utils/joinClasses';

/** The header does not scroll, so its text scales less than the body's. The `web:` classes match it. */
const MAX_FONT_SCALE = 1.33;
const MAX_SINGLE_LINE_LENGTH = 23;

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
          numberOfLines={2}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          className={joinClasses(
            'font-bold tracking-[-0.2px] text-foreground web:leading-[1.33]',
            title.length > MAX_SINGLE_LINE_LENGTH
              ? 'text-headline web:text-[length:min(0.9375rem,20px)]'
              : 'text-title web:text-[length:min(1.125rem,24px)]',
          )}>
          {title}
        </Text>
      ) : null}
      {subtitle ? (
        <Text
          numberOfLines={2}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          className="font-medium text-caption text-foreground-subtle web:text-[length:min(0.75rem,16px)] web:leading-[1.42]">
          {subtitle}
        </Text>
      ) : null}
    </View>
  );
}
