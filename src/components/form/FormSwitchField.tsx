import type {ReactElement} from 'react';
import {useController, type FieldValues} from 'react-hook-form';
import SwitchField, {type SwitchFieldProps} from '../fields/SwitchField';
import type {FormFieldProps} from './formFieldProps';

export default function FormSwitchField<Values extends FieldValues, Output>({
  control,
  name,
  ...fieldProps
}: FormFieldProps<SwitchFieldProps, Values, Output>): ReactElement {
  const {field} = useController({control, name});
  return (
    <SwitchField
      value={field.value}
      onChange={field.onChange}
      {...fieldProps}
    />
  );
}
