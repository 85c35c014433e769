import Add from 'iconsax-react-native/dist/esm/Add';
import Minus from 'iconsax-react-native/dist/esm/Minus';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import IconButton from '../ui/IconButton';
import Text from '../ui/Text';

interface Props {
  /** Names the value in the buttons' accessible labels. */
  label: string;
  value: number;
  minimum: number;
  maximum: number;
  onChange: (value: number) => void;
}

/** Changes a small integer by one. */
export default function Stepper({
  label,
  value,
  minimum,
  maximum,
  onChange,
}: Props): ReactElement {
  const {t} = useTranslation();
  return (
    <View
      role="group"
      aria-label={label}
      className="flex-row items-center gap-1">
      <IconButton
        icon={Minus}
        label={t('fields.decrease', {label})}
        variant="tonal"
        isDisabled={value <= minimum}
        onPress={() => onChange(value - 1)}
      />
      <Text aria-live="polite" variant="title" className="min-w-9 text-center">
        {value}
      </Text>
      <IconButton
        icon={Add}
        label={t('fields.increase', {label})}
        variant="solid"
        isDisabled={value >= maximum}
        onPress={() => onChange(value + 1)}
      />
    </View>
  );
}
