import type {ReactElement} from 'react';
import Text, {type TextColor} from './Text';
import Touchable from './Touchable';

interface Props {
  label: string;
  onPress: () => void;
  role?: 'button' | 'link';
  color?: TextColor;
  accessibilityLabel?: string;
}

/** Underlined caption text with a 44-point touch target. */
export default function TextLink({
  label,
  onPress,
  role = 'button',
  color = 'foreground-subtle',
  accessibilityLabel,
}: Props): ReactElement {
  return (
    <Touchable
      role={role}
      aria-label={accessibilityLabel}
      onPress={() => onPress()}
      className="min-h-11 min-w-11 max-w-full justify-center self-start">
      <Text variant="caption" color={color} className="underline">
        {label}
      </Text>
    </Touchable>
  );
}
