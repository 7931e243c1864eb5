import type { z } from 'zod';
import {
  type FieldErrorCode,
  type FieldErrors,
  isFieldErrorCode,
} from './fieldErrors';

const MAX_REPORTED_ISSUES = 50;

export type ValidationResult<Value> =
  | { isValid: true; value: Value }
  | { isValid: false; fieldErrors: FieldErrors; message: string };

/** zod error map that supplies the code where a schema names none. */
export function getDefaultErrorCode(
  issue: z.core.$ZodRawIssue,
): FieldErrorCode {
  if (issue.input === undefined || issue.input === null || issue.input === '') {
    return 'required';
  }
  switch (issue.code) {
    case 'too_small':
      return issue.origin === 'array' ? 'required' : 'out_of_range';
    case 'too_big':
      return issue.origin === 'array' ? 'too_many' : 'out_of_range';
    default:
      return 'invalid';
  }
}

function describeIssue(issue: z.core.$ZodIssue): string {
  const limit = issue.code === 'too_big' ? ` (maximum ${issue.maximum})` : '';
  return `${issue.path.join('.') || 'input'}: ${issue.message}${limit}`;
}

export function validateInput<Schema extends z.ZodType>(
  schema: Schema,
  input: unknown,
): ValidationResult<z.output<Schema>> {
  const result = schema.safeParse(input, { error: getDefaultErrorCode });
  if (result.success) {
    return { isValid: true, value: result.data };
  }
  const issues = result.error.issues.slice(0, MAX_REPORTED_ISSUES);
  const fieldErrors: FieldErrors = {};
  for (const { path, message } of issues) {
    fieldErrors[path.join('.')] ??= isFieldErrorCode(message)
      ? message
      : 'invalid';
  }
  return {
    isValid: false,
    fieldErrors,
    message: issues.map(describeIssue).join('; '),
  };
}
