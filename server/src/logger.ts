import { type DestinationStream, type Logger, pino } from 'pino';

export type { Logger };

const EMAIL_ADDRESS = /[\w.%+'-]{1,64}@[\w.-]+/g;
const SIGN_IN_CODE = /\b\d{6}\b/g;

/** SMTP servers quote the recipient, and spam filters the subject, in their error messages. */
export function redactText(text: string): string {
  return text.replace(EMAIL_ADDRESS, '[email]').replace(SIGN_IN_CODE, '[code]');
}

/** Omits the error's other properties, because PostgreSQL's `detail` holds row values. */
function serialiseError(error: NodeJS.ErrnoException) {
  return {
    code: error.code,
    stack: redactText(error.stack ?? String(error)),
  };
}

/** Log a failure as `logger.error({ error }, message)`. Log ids, never bodies, headers or URLs. */
export function createLogger(
  level: 'info' | 'warn',
  destination?: DestinationStream,
): Logger {
  return pino({ level, serializers: { error: serialiseError } }, destination);
}

/** A connection refused on both IPv4 and IPv6 is an AggregateError, whose own message is empty. */
export function describeError(error: unknown): string {
  const { message, code } = error as NodeJS.ErrnoException;
  return message || code || String(error);
}
