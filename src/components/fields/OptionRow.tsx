import TickCircle from 'iconsax-react-native/dist/esm/TickCircle';
import TickSquare from 'iconsax-react-native/dist/esm/TickSquare';
import type {ReactElement, ReactNode} from 'react';
import {View} from 'react-native';
import {joinClasses} from '../../utils/joinClasses';
import Icon from '../ui/Icon';
import Subtitle from '../ui/Subtitle';
import Text from '../ui/Text';
import Touchable from '../ui/Touchable';

export interface Option<Value> {
  value: Value;
  label: string;
  description?: string;
  leading?: ReactNode;
  isDisabled?: boolean;
}

interface Props extends Omit<Option<unknown>, 'value'> {
  role?: 'radio' | 'checkbox';
  isSelected: boolean;
  onPress: () => void;
}

export default function OptionRow({
  label,
  description,
  leading,
  isDisabled,
  role = 'radio',
  isSelected,
  onPress,
}: Props): ReactElement {
  const isRadio = role === 'radio';
  return (
    <Touchable
      role={role}
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={() => onPress()}
      className="min-h-[52px] flex-row items-center gap-3 py-2">
      {leading}
      <View className="flex-1">
        <Text variant="headline">{label}</Text>
        <Subtitle text={description} />
      </View>
      {isSelected ? (
        <Icon
          icon={isRadio ? TickCircle : TickSquare}
          size={26}
          color="accent-text"
          isFilled
        />
      ) : (
        <View
          className={joinClasses(
            'm-0.5 h-[22px] w-[22px] border border-outline-strong',
            isRadio ? 'rounded-full' : 'rounded-[7px]',
          )}
        />
      )}
    </Touchable>
  );
}
