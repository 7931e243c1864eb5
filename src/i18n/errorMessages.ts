import { isFieldErrorCode } from '@trivet/domain';
import { t } from 'i18next';
import { toApiFailure } from '../api/apiFailure';
import { errors } from './en/errors';

function isKnownErrorCode(code: string): code is keyof typeof errors {
  return code in errors;
}

export function describeFailure(error: unknown): string {
  const { code } = toApiFailure(error);
  return t(`errors.${isKnownErrorCode(code) ? code : 'unexpected'}`);
}

export function describeFieldError(
  code: string | undefined,
): string | undefined {
  return code && t(`fieldErrors.${isFieldErrorCode(code) ? code : 'invalid'}`);
}
