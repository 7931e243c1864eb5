import { zodResolver } from '@hookform/resolvers/zod';
import { getDefaultErrorCode } from '@trivet/domain';
import { type DefaultValues, type FieldValues, useForm } from 'react-hook-form';
import type { z } from 'zod';

/** A form validated by `schema`. Each error's `message` is a field error code. */
export function useSchemaForm<Values extends FieldValues, Output>(
  schema: z.ZodType<Output, Values>,
  defaultValues: DefaultValues<NoInfer<Values>>,
) {
  return useForm<Values, unknown, Output>({
    resolver: zodResolver(schema, { error: getDefaultErrorCode }),
    defaultValues,
  });
}
