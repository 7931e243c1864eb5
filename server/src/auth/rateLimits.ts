import { addMinutes, compareInstants } from '@trivet/domain';
import { sql } from 'kysely';
import type { Dependencies } from '../context';
import { HttpError } from '../http/errors';
import { computeHash } from './hashing';

const WINDOW_MINS = 15;

/** The per-IP limits allow for a whole council behind one address. */
const MAX_REQUEST_COUNTS = {
  codeRequestsPerEmail: 5,
  codeRequestsPerIp: 300,
  verificationsPerIp: 300,
  ssoStartsPerIp: 300,
  invitationsPerUser: 5,
  reportEmailsPerAddress: 5,
};

/** Counts one request by `subject` in a fixed window that all processes share, and throws a 429 past the limit. */
export async function enforceRateLimit(
  { database, clock, settings }: Dependencies,
  limitName: keyof typeof MAX_REQUEST_COUNTS,
  subject = '',
): Promise<void> {
  const now = clock.getCurrentTime();
  const isWindowOpen = sql`rate_limits.expires_at > ${now}`;
  const { requestCount, expiresAt } = await database
    .insertInto('rateLimits')
    .values({
      key: computeHash(settings, limitName, subject),
      requestCount: 1,
      expiresAt: addMinutes(now, WINDOW_MINS),
    })
    .onConflict(conflict =>
      conflict.column('key').doUpdateSet({
        requestCount: sql`case when ${isWindowOpen} then rate_limits.request_count + 1 else 1 end`,
        expiresAt: sql`case when ${isWindowOpen} then rate_limits.expires_at else excluded.expires_at end`,
      }),
    )
    .returning(['requestCount', 'expiresAt'])
    .executeTakeFirstOrThrow();

  const maxRequestCount = MAX_REQUEST_COUNTS[limitName];
  if (requestCount > maxRequestCount) {
    throw new HttpError(
      429,
      'rate_limited',
      `${limitName} exceeds ${maxRequestCount} in ${WINDOW_MINS} minutes`,
      { retryAfterSeconds: Math.ceil(compareInstants(expiresAt, now) / 1000) },
    );
  }
}
