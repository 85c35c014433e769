import {useState, type ReactElement, type Ref} from 'react';
import {TextInput, View, type TextInputProps} from 'react-native';
import {useThemeColors} from '../../theme/colors';
import {useIsLargeText} from '../../theme/useIsLargeText';
import {joinClasses} from '../../utils/joinClasses';
import Text from '../ui/Text';
import FieldFrame, {getFieldBoxClass, type FieldProps} from './FieldFrame';

export interface TextFieldProps extends FieldProps, TextInputProps {
  /** A unit before the value, such as "$". */
  prefix?: string;
  /** A unit after the value, such as "minutes". */
  suffix?: string;
  ref?: Ref<TextInput>;
}

export default function TextField({
  label,
  labelAccessory,
  hint,
  error,
  className,
  prefix,
  suffix,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const colors = useThemeColors();
  const multilineClass = useIsLargeText() ? 'h-64' : 'h-32';
  const [isFocused, setIsFocused] = useState(false);
  return (
    <FieldFrame
      label={label}
      labelAccessory={labelAccessory}
      hint={hint}
      error={error}
      className={className}>
      <View className={getFieldBoxClass(error, isFocused)}>
        {prefix ? <Text color="foreground-subtle">{prefix}</Text> : null}
        <TextInput
          aria-label={label}
          aria-invalid={Boolean(error)}
          accessibilityHint={error ?? hint}
          placeholderTextColor={colors['foreground-subtle']}
          textAlignVertical={inputProps.multiline ? 'top' : 'center'}
          onFocus={event => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={event => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          className={joinClasses(
            'min-w-0 flex-1 px-0 py-3 font-medium text-input text-foreground web:text-ellipsis',
            inputProps.multiline && multilineClass,
          )}
          {...inputProps}
        />
        {suffix ? <Text color="foreground-subtle">{suffix}</Text> : null}
      </View>
    </FieldFrame>
  );
}
