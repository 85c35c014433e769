import type {Control, FieldPath, FieldValues} from 'react-hook-form';

/** `Props` with its value, change handler and error supplied by react-hook-form. */
export type FormFieldProps<Props, Values extends FieldValues, Output> = Omit<
  Props,
  'value' | 'onChange' | 'onChangeText' | 'error'
> & {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
};
