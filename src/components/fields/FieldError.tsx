import type {ReactElement} from 'react';
import Text from '../ui/Text';

export default function FieldError({
  message,
}: {
  message: string | undefined;
}): ReactElement | null {
  return message ? (
    <Text role="alert" aria-live="polite" variant="caption" color="danger-text">
      {message}
    </Text>
  ) : null;
}
