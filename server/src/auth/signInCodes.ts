import { addMinutes, SIGN_IN_CODE_LENGTH } from '@trivet/domain';
import { sql } from 'kysely';
import { randomInt } from 'node:crypto';
import type { Dependencies } from '../context';
import { HttpError } from '../http/errors';
import { computeHash } from './hashing';
import { enforceRateLimit } from './rateLimits';
import { renderSignInCodeEmail } from './signInCodeEmail';

const LIFETIME_MINS = 10;
const MAX_ATTEMPT_COUNT = 5;

function createInvalidCodeError(): HttpError {
  return new HttpError(
    422,
    'invalid_code',
    'The code is incorrect, expired or already used',
    { fieldErrors: { code: 'invalid_code' } },
  );
}

/** Replaces any earlier code. The email bypasses the job queue, which would store the code unhashed. */
export async function sendSignInCode(
  dependencies: Dependencies,
  email: string,
): Promise<void> {
  const { database, clock, mailer, logger, settings } = dependencies;
  await enforceRateLimit(dependencies, 'codeRequestsPerEmail', email);

  const code = randomInt(10 ** SIGN_IN_CODE_LENGTH)
    .toString()
    .padStart(SIGN_IN_CODE_LENGTH, '0');
  const row = {
    email,
    codeHash: computeHash(settings, email, code),
    attemptCount: 0,
    expiresAt: addMinutes(clock.getCurrentTime(), LIFETIME_MINS),
  };
  await database
    .insertInto('signInCodes')
    .values(row)
    .onConflict(conflict => conflict.column('email').doUpdateSet(row))
    .execute();

  try {
    await mailer.sendEmail(
      renderSignInCodeEmail(email, { code, lifetimeMins: LIFETIME_MINS }),
    );
  } catch (error) {
    logger.error({ error }, 'Sending a sign-in code failed');
    throw new HttpError(
      503,
      'email_unavailable',
      'The SMTP server did not accept the email',
    );
  }
}

/** Counts an incorrect `code` as an attempt in the same statement, so that parallel requests get no extra attempts. */
export async function verifySignInCode(
  { database, clock, settings }: Dependencies,
  email: string,
  code: string,
): Promise<void> {
  const isCorrect = sql<boolean>`code_hash = ${computeHash(settings, email, code)}`;
  const result = await database
    .updateTable('signInCodes')
    .set({ attemptCount: sql`attempt_count + (not ${isCorrect})::integer` })
    .where('email', '=', email)
    .where('expiresAt', '>', clock.getCurrentTime().toISOString())
    .where('attemptCount', '<', MAX_ATTEMPT_COUNT)
    .returning(isCorrect.as('isCorrect'))
    .executeTakeFirst();
  if (!result?.isCorrect) {
    throw createInvalidCodeError();
  }
}

/** Throws if a concurrent request has consumed `code` since it was verified. */
export async function consumeSignInCode(
  { database, settings }: Dependencies,
  email: string,
  code: string,
): Promise<void> {
  const { numDeletedRows } = await database
    .deleteFrom('signInCodes')
    .where('email', '=', email)
    .where('codeHash', '=', computeHash(settings, email, code))
    .executeTakeFirst();
  if (numDeletedRows === 0n) {
    throw createInvalidCodeError();
  }
}
