import type {ReactElement} from 'react';
import Text from './Text';

interface Props {
  text: string | undefined;
}

/** The caption below a row's title. It renders nothing when `text` is empty. */
export default function Subtitle({text}: Props): ReactElement | null {
  return text ? (
    <Text variant="caption" color="foreground-subtle" className="max-w-full">
      {text}
    </Text>
  ) : null;
}
