import type {FieldPath, FieldValues, UseFormReturn} from 'react-hook-form';

import {showErrorToast, type ErrorHandler} from './showErrorToast';

/**
 * Returns an `onError` that shows a refusal beside the form field with the name of its `field`, or
 * in a toast when there is none. `fieldNames` maps request paths to differently named form fields.
 */
export function createFormErrorHandler<Values extends FieldValues>(
  form: Pick<UseFormReturn<Values>, 'getValues' | 'setError'>,
  fieldNames: Record<string, FieldPath<Values>> = {},
): ErrorHandler {
  return (error, message) => {
    const name =
      error.field &&
      (fieldNames[error.field] ?? (error.field as FieldPath<Values>));

    if (name && form.getValues(name) !== undefined) {
      form.setError(name, {message}, {shouldFocus: true});
    } else {
      showErrorToast(error, message);
    }
  };
}
