import type { FieldErrors } from '@trivet/domain';

/** A refusal that is sent as `{ error: { code, message, ...details } }`. */
export class HttpError extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
    readonly details: Record<string, unknown> = {},
  ) {
    super(message);
  }
}

export class ValidationError extends HttpError {
  constructor(
    readonly fieldErrors: FieldErrors,
    message: string,
  ) {
    super(422, 'validation_failed', message, { fieldErrors });
  }
}

/**
 * Also the response for an entity outside the user's scope, so that its
 * existence is not disclosed. `field` is the body field that held `id`.
 */
export function createNotFoundError(
  entityName: string,
  id: string,
  field?: string,
): HttpError {
  return new HttpError(
    404,
    'not_found',
    `${entityName} ${id} was not found`,
    field ? { fieldErrors: { [field]: 'not_found' } } : {},
  );
}

function describeFieldErrors(fieldErrors: FieldErrors): string {
  return Object.entries(fieldErrors)
    .map(([path, code]) => `${path}: ${code}`)
    .join('; ');
}

export function createValidationError(
  fieldErrors: FieldErrors,
  message = describeFieldErrors(fieldErrors),
): HttpError {
  return new ValidationError(fieldErrors, message);
}
