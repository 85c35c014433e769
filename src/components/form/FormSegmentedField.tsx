import type {ReactElement} from 'react';
import {useController, type FieldValues} from 'react-hook-form';
import SegmentedField, {
  type SegmentedFieldProps,
} from '../fields/SegmentedField';
import type {FormFieldProps} from './formFieldProps';

export default function FormSegmentedField<Values extends FieldValues, Output>({
  control,
  name,
  ...fieldProps
}: FormFieldProps<SegmentedFieldProps<unknown>, Values, Output>): ReactElement {
  const {field, fieldState} = useController({control, name});
  return (
    <SegmentedField
      value={field.value}
      onChange={field.onChange}
      error={fieldState.error?.message}
      {...fieldProps}
    />
  );
}
