import type {ReactElement} from 'react';

import Text from '../ui/Text';
import Touchable from '../ui/Touchable';

interface Props {
  caption: string;
  linkText: string;
  role: 'button' | 'link';
  'aria-label': string;
  onPress: () => void;
}

/** A caption that ends in a link. Its touch target overlaps the adjacent text, not the layout. */
export default function CaptionLink({
  caption,
  linkText,
  onPress,
  ...accessibilityProps
}: Props): ReactElement {
  return (
    <Touchable
      {...accessibilityProps}
      onPress={() => onPress()}
      className="-my-3.5 max-w-full self-start py-3.5">
      <Text variant="caption" color="foreground-subtle">
        {caption}
        {'\u00a0· '}
        <Text variant="caption" color="foreground-subtle" className="underline">
          {linkText}
        </Text>
      </Text>
    </Touchable>
  );
}
