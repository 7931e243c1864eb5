import {
  addMinutes,
  compareInstants,
  type SessionResponse,
  type SsoExchangeRequest,
} from '@trivet/domain';
import { randomBytes } from 'node:crypto';
import { calculatePKCECodeChallenge } from 'openid-client';
import { computeHash } from '../auth/hashing';
import { createSession } from '../auth/sessions';
import type { Dependencies } from '../context';
import { HttpError } from '../http/errors';
import { runInTransaction } from '../transactions';
import { decryptClientSecret } from './clientSecrets';
import { resolveSsoUser } from './identities';
import { fetchProviderAccount } from './openIdClient';
import { ATTEMPT_LIFETIME_MINS } from './startAttempt';

const CODE_BYTES = 32;
const CODE_LIFETIME_MINS = 2;

/** Stores the provider's account on the attempt, and returns the single-use code for the app. */
async function issueCode(
  { database, clock, settings }: Dependencies,
  callback: { queryString: string; state: string },
): Promise<string> {
  const stateHash = computeHash(settings, callback.state);
  const { orgId, sso, encryptedClientSecret, email, expiresAt } = await database
    .selectFrom('ssoAttempts')
    .innerJoin('ssoConnections', 'ssoConnections.orgId', 'ssoAttempts.orgId')
    .selectAll('ssoConnections')
    .select(['email', 'expiresAt'])
    .where('stateHash', '=', stateHash)
    .where('codeHash', 'is', null)
    .where('expiresAt', '>', clock.getCurrentTime().toISOString())
    .executeTakeFirstOrThrow(
      () => new Error('state matches no attempt in progress'),
    );

  const clientSecret = await decryptClientSecret(
    settings,
    orgId,
    encryptedClientSecret,
  );
  const startedAt = addMinutes(expiresAt, -ATTEMPT_LIFETIME_MINS);
  const attemptAgeSeconds =
    Math.max(compareInstants(clock.getCurrentTime(), startedAt), 0) / 1000;
  const account = await fetchProviderAccount(settings, sso, clientSecret, {
    ...callback,
    attemptAgeSeconds,
  });
  const code = randomBytes(CODE_BYTES).toString('base64url');
  await database
    .updateTable('ssoAttempts')
    .set({
      codeHash: computeHash(settings, code),
      subject: account?.subject ?? null,
      isEmailVerified: account?.verifiedEmails.includes(email) ?? false,
      expiresAt: addMinutes(clock.getCurrentTime(), CODE_LIFETIME_MINS),
    })
    .where('stateHash', '=', stateHash)
    .execute();
  return code;
}

/** Returns the URL that takes the browser back to the app, with `code` or `error`. */
export async function handleCallback(
  dependencies: Dependencies,
  queryString: string,
): Promise<string> {
  const { logger, settings } = dependencies;
  const state = new URLSearchParams(queryString).get('state') ?? '';
  const query = new URLSearchParams({ state });
  try {
    query.set('code', await issueCode(dependencies, { queryString, state }));
  } catch (error) {
    logger.warn({ error }, 'Single sign-on callback failed');
    query.set('error', 'sso_failed');
  }
  return `${settings.appRedirectUrl}?${query}`;
}

/** The first request consumes the code, even when its verifier is wrong. */
export async function exchangeCode(
  dependencies: Dependencies,
  { code, codeVerifier }: SsoExchangeRequest,
): Promise<SessionResponse> {
  const { database, clock, settings } = dependencies;
  const attempt = await database
    .deleteFrom('ssoAttempts')
    .where('codeHash', '=', computeHash(settings, code))
    .where('expiresAt', '>', clock.getCurrentTime().toISOString())
    .returningAll()
    .executeTakeFirst();
  if (
    attempt?.codeChallenge !== (await calculatePKCECodeChallenge(codeVerifier))
  ) {
    throw new HttpError(
      422,
      'sso_failed',
      'code is unknown, expired or used, or codeVerifier does not match it',
    );
  }
  return runInTransaction(dependencies, async context =>
    createSession(context, await resolveSsoUser(context, attempt)),
  );
}
