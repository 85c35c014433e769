import type {ReactElement} from 'react';
import {View} from 'react-native';
import {joinClasses} from '../../utils/joinClasses';
import Text from '../ui/Text';
import Touchable from '../ui/Touchable';
import type {Option} from './OptionRow';

export interface SegmentedControlProps<Value> {
  /** The accessible name of the group. */
  label: string;
  options: readonly Option<Value>[];
  value: Value | undefined;
  onChange: (value: Value) => void;
}

export default function SegmentedControl<Value>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  // Without a selection, plain labels would not look pressable.
  const unselectedClass =
    value === undefined ? 'bg-surface-variant' : 'bg-surface';
  return (
    <View
      role="radiogroup"
      aria-label={label}
      className="flex-row flex-wrap gap-[3px] rounded-[26px] border border-outline-strong/50 bg-surface p-[3px]">
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={String(option.value)}
            role="radio"
            aria-checked={isSelected}
            disabled={option.isDisabled}
            onPress={() => onChange(option.value)}
            className={joinClasses(
              'min-h-11 max-w-full grow items-center justify-center rounded-full px-3',
              isSelected ? 'bg-foreground' : unselectedClass,
            )}>
            <Text
              variant="bodyStrong"
              color={isSelected ? 'background' : 'foreground'}
              className="text-center">
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}
