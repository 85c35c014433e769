import type {ReactElement} from 'react';
import {useController, type FieldValues} from 'react-hook-form';
import SelectField, {type SelectFieldProps} from '../fields/SelectField';
import type {FormFieldProps} from './formFieldProps';

export default function FormSelectField<Values extends FieldValues, Output>({
  control,
  name,
  ...fieldProps
}: FormFieldProps<SelectFieldProps<unknown>, Values, Output>): ReactElement {
  const {field, fieldState} = useController({control, name});
  return (
    <SelectField
      value={field.value}
      onChange={field.onChange}
      error={fieldState.error?.message}
      {...fieldProps}
    />
  );
}
