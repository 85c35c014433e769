import {useMutation} from '@tanstack/react-query';
import type {ReactElement, ReactNode} from 'react';
import type {FieldValues, UseFormReturn} from 'react-hook-form';
import FormSheet from '../../../components/sheets/FormSheet';
import {describeError} from '../../../refusals/describeError';

interface Props<Values extends FieldValues, Output> {
  title: string;
  subtitle?: string;
  form: UseFormReturn<Values, unknown, Output>;
  onSave: (values: Output) => Promise<unknown>;
  onClose: () => void;
  children: ReactNode;
}

/** A form sheet that closes when `onSave` resolves and shows the refusal when it rejects. */
export default function ConstraintFormSheet<
  Values extends FieldValues,
  Output,
>({form, onSave, ...sheetProps}: Props<Values, Output>): ReactElement {
  const {mutate, isPending, error} = useMutation({
    mutationFn: onSave,
    onSuccess: sheetProps.onClose,
  });
  return (
    <FormSheet
      control={form.control}
      isSaving={isPending}
      error={error ? describeError(error) : undefined}
      onSave={form.handleSubmit(values => mutate(values))}
      {...sheetProps}
    />
  );
}
