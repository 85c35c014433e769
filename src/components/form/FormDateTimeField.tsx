import type {ReactElement} from 'react';
import {useController, type FieldValues} from 'react-hook-form';
import DateTimeField, {type DateTimeFieldProps} from '../fields/DateTimeField';
import type {FormFieldProps} from './formFieldProps';

export default function FormDateTimeField<Values extends FieldValues, Output>({
  control,
  name,
  ...fieldProps
}: FormFieldProps<DateTimeFieldProps, Values, Output>): ReactElement {
  const {field, fieldState} = useController({control, name});
  return (
    <DateTimeField
      value={field.value ?? ''}
      onChange={field.onChange}
      error={fieldState.error?.message}
      {...fieldProps}
    />
  );
}
