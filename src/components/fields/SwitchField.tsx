import type {ReactElement} from 'react';
import {View} from 'react-native';
import {joinClasses} from '../../utils/joinClasses';
import Subtitle from '../ui/Subtitle';
import Text from '../ui/Text';
import Touchable from '../ui/Touchable';

export interface SwitchFieldProps {
  label: string;
  hint?: string;
  value: boolean;
  onChange: (value: boolean) => void;
  isDisabled?: boolean;
}

/** A switch whose whole row is the touch target. */
export default function SwitchField({
  label,
  hint,
  value,
  onChange,
  isDisabled,
}: SwitchFieldProps): ReactElement {
  return (
    <Touchable
      role="switch"
      aria-label={label}
      accessibilityHint={hint}
      aria-checked={value}
      disabled={isDisabled}
      onPress={() => onChange(!value)}
      className="min-h-[52px] flex-row items-center gap-3 py-2">
      <View className="flex-1">
        <Text variant="headline">{label}</Text>
        <Subtitle text={hint} />
      </View>
      <View
        className={joinClasses(
          'w-[52px] rounded-full p-1',
          value ? 'items-end bg-accent' : 'items-start bg-outline-strong',
        )}>
        <View
          className={joinClasses(
            'h-6 w-6 rounded-full',
            value ? 'bg-on-accent' : 'bg-surface',
          )}
        />
      </View>
    </Touchable>
  );
}
