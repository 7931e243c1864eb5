import { useEffect } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';

/** After a submit, validates every field on each change, because fixing one field can clear another's error. */
export function useRevalidation<Values extends FieldValues, Output>(
  form: UseFormReturn<Values, unknown, Output>,
): void {
  const { watch, trigger } = form;
  const { isSubmitted } = form.formState;

  useEffect(
    () => (isSubmitted ? watch(() => trigger()).unsubscribe : undefined),
    [isSubmitted, watch, trigger],
  );
}
