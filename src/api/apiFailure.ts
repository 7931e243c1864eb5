import { errorResponseSchema, type FieldErrors } from '@trivet/domain';
import { isAxiosError } from 'axios';

/** A failed request as serialisable data. */
export type ApiFailure = {
  isApiFailure: true;
  /** Null unless the response was the API's own JSON. A proxy's or captive portal's status means nothing. */
  status: number | null;
  /** The API's error code, `unreachable`, or `unexpected` for an error that did not come from a request. */
  code: string;
  fieldErrors: FieldErrors;
  /** Any further members of the API's error object. */
  details: Record<string, unknown>;
};

function isApiFailure(error: unknown): error is ApiFailure {
  return typeof error === 'object' && error !== null && 'isApiFailure' in error;
}

export function buildLocalFailure(
  code: 'unreachable' | 'unexpected' | 'sso_failed',
): ApiFailure {
  return {
    isApiFailure: true,
    status: null,
    code,
    fieldErrors: {},
    details: {},
  };
}

export function toApiFailure(error: unknown): ApiFailure {
  if (isApiFailure(error)) {
    return error;
  }
  if (!isAxiosError(error)) {
    return buildLocalFailure('unexpected');
  }
  const body = errorResponseSchema.safeParse(error.response?.data);
  if (!error.response || !body.success) {
    return buildLocalFailure('unreachable');
  }
  const { code, fieldErrors = {}, ...details } = body.data.error;
  return {
    isApiFailure: true,
    status: error.response.status,
    code,
    fieldErrors,
    details,
  };
}
