import {
  addMinutes,
  type SsoStartRequest,
  type SsoStartResponse,
} from '@trivet/domain';
import { sql } from 'kysely';
import { randomState } from 'openid-client';
import { computeHash } from '../auth/hashing';
import type { Dependencies } from '../context';
import { HttpError } from '../http/errors';
import { findConnection } from './connections';
import { findSsoUser } from './identities';
import { buildAuthorizationUrl } from './openIdClient';
import { canForceLogin, getIssuer } from './providerRules';

export const ATTEMPT_LIFETIME_MINS = 15;

/** An unknown address gets the connection of others at its domain, so that the response does not disclose who has an account. */
async function findConnectionForEmail(
  dependencies: Dependencies,
  email: string,
) {
  const user = await findSsoUser(dependencies, email);
  const ownConnection =
    user && (await findConnection(dependencies, user.orgId));
  return (
    ownConnection ??
    dependencies.database
      .selectFrom('ssoConnections')
      .innerJoin('users', 'users.orgId', 'ssoConnections.orgId')
      .selectAll('ssoConnections')
      .where('users.acceptedAt', 'is not', null)
      .where(
        sql<boolean>`split_part(users.email, '@', 2) = split_part(${email}, '@', 2)`,
      )
      .orderBy('ssoConnections.orgId')
      .limit(1)
      .executeTakeFirst()
  );
}

export async function startAttempt(
  dependencies: Dependencies,
  { email, codeChallenge, isBrowserEphemeral }: SsoStartRequest,
): Promise<SsoStartResponse> {
  const { database, clock, logger, settings } = dependencies;
  const connection = await findConnectionForEmail(dependencies, email);
  if (!connection) {
    throw new HttpError(
      404,
      'sso_not_configured',
      'No single sign-on provider is configured for the address',
    );
  }

  const { orgId, sso } = connection;
  if (!isBrowserEphemeral && !canForceLogin(sso)) {
    throw new HttpError(
      422,
      'sso_needs_ephemeral_browser',
      `Provider ${sso.provider} requires isBrowserEphemeral to be true`,
    );
  }

  const state = randomState();
  const authorizationUrl = await buildAuthorizationUrl(settings, sso, {
    email,
    state,
  }).catch(error => {
    logger.warn({ error, orgId }, 'OpenID discovery failed');
    throw new HttpError(
      503,
      'sso_provider_unavailable',
      "The provider's discovery document is unavailable",
    );
  });
  await database
    .insertInto('ssoAttempts')
    .values({
      stateHash: computeHash(settings, state),
      orgId,
      issuer: getIssuer(sso),
      email,
      codeChallenge,
      expiresAt: addMinutes(clock.getCurrentTime(), ATTEMPT_LIFETIME_MINS),
    })
    .execute();
  return { authorizationUrl, state };
}
