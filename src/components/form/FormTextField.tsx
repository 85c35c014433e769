import type {ReactElement} from 'react';
import {useController, type FieldValues} from 'react-hook-form';
import TextField, {type TextFieldProps} from '../fields/TextField';
import type {FormFieldProps} from './formFieldProps';

export default function FormTextField<Values extends FieldValues, Output>({
  control,
  name,
  ...fieldProps
}: FormFieldProps<TextFieldProps, Values, Output>): ReactElement {
  const {field, fieldState} = useController({control, name});
  return (
    <TextField
      ref={field.ref}
      value={field.value ?? ''}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      error={fieldState.error?.message}
      {...fieldProps}
    />
  );
}
