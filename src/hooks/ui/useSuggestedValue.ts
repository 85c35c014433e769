import {useEffect, useRef} from 'react';
import type {
  FieldPath,
  FieldPathValue,
  FieldValues,
  UseFormReturn,
} from 'react-hook-form';

/** Writes each new `suggestion` to a field that is blank or still holds the previous suggestion. */
export function useSuggestedValue<
  Values extends FieldValues,
  Name extends FieldPath<Values>,
>(
  {
    getValues,
    setValue,
    clearErrors,
  }: Pick<UseFormReturn<Values>, 'getValues' | 'setValue' | 'clearErrors'>,
  name: Name,
  suggestion: FieldPathValue<Values, Name> | undefined,
): void {
  const previousSuggestion = useRef(suggestion);
  useEffect(() => {
    const value = getValues(name);
    if (
      suggestion !== undefined &&
      (!value || value === previousSuggestion.current)
    ) {
      setValue(name, suggestion);
      clearErrors(name);
      previousSuggestion.current = suggestion;
    }
  }, [name, suggestion, getValues, setValue, clearErrors]);
}
