import { idSchema, validateInput } from '@trivet/domain';
import { z } from 'zod';
import { createValidationError } from './errors';

export const idParamsSchema = z.object({ id: idSchema });

/** The body of a PATCH. `applyPatch` validates its fields. */
export const patchSchema = z.record(z.string(), z.unknown());
export type Patch = z.output<typeof patchSchema>;

/** Throws a 422 with `fieldErrors` when `input` is invalid. */
export function parseInput<Schema extends z.ZodType>(
  schema: Schema,
  input: unknown,
): z.output<Schema> {
  const result = validateInput(schema, input);
  if (!result.isValid) {
    throw createValidationError(result.fieldErrors, result.message);
  }
  return result.value;
}

/**
 * Merges `patch` over `entity` and validates the whole, so that omitted fields
 * keep their values. Fields outside `inputSchema` cannot be changed.
 */
export function applyPatch<Entity extends object, Input extends object>(
  inputSchema: z.ZodType<Input>,
  entity: Entity,
  patch: Patch,
): Omit<Entity, keyof Input> & Input {
  return { ...entity, ...parseInput(inputSchema, { ...entity, ...patch }) };
}

/** Throws a 422 when a patch has changed one of the immutable `fields`. */
export function requireUnchanged<Field extends string>(
  before: Record<NoInfer<Field>, unknown>,
  after: Record<NoInfer<Field>, unknown>,
  fields: Field[],
): void {
  const changedField = fields.find(field => before[field] !== after[field]);
  if (changedField) {
    throw createValidationError(
      { [changedField]: 'not_allowed' },
      `${changedField} cannot be changed`,
    );
  }
}
