import type {FieldPath, FieldValues, UseFormReturn} from 'react-hook-form';

import type {ErrorHandler} from './showErrorToast';

/**
 * Returns an `onError` for a form in a sheet, which would cover a toast. A refusal that names no
 * form field becomes the form's root error.
 */
export function createSheetErrorHandler<Values extends FieldValues>(
  form: Pick<UseFormReturn<Values>, 'getValues' | 'setError'>,
): ErrorHandler {
  return ({field}, message) => {
    const isFormField = field !== undefined && field in form.getValues();
    form.setError(isFormField ? (field as FieldPath<Values>) : 'root', {
      message,
    });
  };
}
