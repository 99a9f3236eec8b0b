import { useEffect } from 'react';
import { type FieldValues, type UseFormReturn, useWatch } from 'react-hook-form';

/**
 * After a submit, validates the whole form whenever a value or `schemaKey` changes. By default only the edited
 * field is validated, which leaves a stale error on a field that is compared with it.
 */
export function useRevalidation<Values extends FieldValues, Output>(
  { control, trigger, formState: { isSubmitted } }: UseFormReturn<Values, unknown, Output>,
  schemaKey?: string,
): void {
  const values = useWatch({ control });
  useEffect(() => {
    if (isSubmitted) void trigger();
  }, [values, schemaKey, isSubmitted, trigger]);
}
