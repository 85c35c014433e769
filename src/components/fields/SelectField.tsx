import ArrowDown2 from 'iconsax-react-native/dist/esm/ArrowDown2';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import OptionSheet from '../sheets/OptionSheet';
import Touchable from '../ui/Touchable';
import FieldFrame, {type FieldProps} from './FieldFrame';
import FieldValue from './FieldValue';
import type {Option} from './OptionRow';

export interface SelectFieldProps<Value> extends FieldProps {
  options: readonly Option<Value>[];
  value: Value | undefined;
  onChange: (value: Value) => void;
  placeholder?: string;
  isDisabled?: boolean;
}

export default function SelectField<Value>({
  options,
  value,
  onChange,
  placeholder,
  isDisabled,
  ...frameProps
}: SelectFieldProps<Value>): ReactElement {
  const {t} = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const selectedLabel = options.find(option => option.value === value)?.label;
  const emptyLabel = placeholder ?? t('fields.choose');
  return (
    <FieldFrame {...frameProps}>
      <Touchable
        aria-label={`${frameProps.label}, ${selectedLabel ?? emptyLabel}`}
        disabled={isDisabled}
        onPress={() => setIsOpen(true)}>
        <FieldValue
          text={selectedLabel}
          placeholder={emptyLabel}
          icon={ArrowDown2}
          error={frameProps.error}
        />
      </Touchable>
      <OptionSheet
        isOpen={isOpen}
        title={frameProps.label}
        options={options}
        value={value}
        onSelect={onChange}
        onClose={() => setIsOpen(false)}
      />
    </FieldFrame>
  );
}
