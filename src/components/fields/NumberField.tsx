import {useState, type ReactElement} from 'react';
import {parseNumber} from '../../utils/parseNumber';
import TextField, {type TextFieldProps} from './TextField';

export interface NumberFieldProps extends Omit<
  TextFieldProps,
  'value' | 'onChange' | 'onChangeText'
> {
  /** Null while the field is blank, and NaN while its text is not a number. */
  value: number | null;
  onChange: (value: number | null) => void;
  allowsDecimals?: boolean;
}

export default function NumberField({
  value,
  onChange,
  allowsDecimals = false,
  ...fieldProps
}: NumberFieldProps): ReactElement {
  const [typedText, setTypedText] = useState('');
  // Incomplete input such as "7." stays as typed until `value` changes externally.
  const text = Object.is(parseNumber(typedText), value)
    ? typedText
    : String(value ?? '');
  return (
    <TextField
      inputMode={allowsDecimals ? 'decimal' : 'numeric'}
      value={text}
      onChangeText={nextText => {
        setTypedText(nextText);
        onChange(parseNumber(nextText));
      }}
      {...fieldProps}
    />
  );
}
