import type {ReactElement} from 'react';
import {useController, type FieldValues} from 'react-hook-form';
import NumberField, {type NumberFieldProps} from '../fields/NumberField';
import type {FormFieldProps} from './formFieldProps';

export default function FormNumberField<Values extends FieldValues, Output>({
  control,
  name,
  ...fieldProps
}: FormFieldProps<NumberFieldProps, Values, Output>): ReactElement {
  const {field, fieldState} = useController({control, name});
  return (
    <NumberField
      ref={field.ref}
      value={field.value ?? null}
      onChange={field.onChange}
      onBlur={field.onBlur}
      error={fieldState.error?.message}
      {...fieldProps}
    />
  );
}
