import { z } from 'zod';
import { FIELD_ERROR_CODES } from './validation/fieldErrors';

/** A code from a newer server reads as `invalid`. */
export const fieldErrorsSchema = z.record(
  z.string(),
  z.enum(FIELD_ERROR_CODES).catch('invalid'),
);

export const errorResponseSchema = z.object({
  error: z.looseObject({
    code: z.string(),
    message: z.string(),
    fieldErrors: fieldErrorsSchema.optional(),
  }),
});

export type Page<Item> = { items: Item[]; nextCursor: string | null };
