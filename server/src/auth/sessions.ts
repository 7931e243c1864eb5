import { addMinutes, type SessionResponse, type User } from '@trivet/domain';
import { randomBytes } from 'node:crypto';
import type { Dependencies } from '../context';
import { HttpError } from '../http/errors';
import { signAccessToken } from './accessTokens';
import { loadUserContext } from './authentication';
import { computeHash } from './hashing';

const REFRESH_TOKEN_BYTES = 32;
const REFRESH_TOKEN_LIFETIME_MINS = 90 * 24 * 60;

function buildTokenColumns(
  { clock, settings }: Dependencies,
  refreshToken: string,
) {
  return {
    tokenHash: computeHash(settings, refreshToken),
    expiresAt: addMinutes(clock.getCurrentTime(), REFRESH_TOKEN_LIFETIME_MINS),
  };
}

export async function createSession(
  dependencies: Dependencies,
  user: User,
): Promise<SessionResponse> {
  const refreshToken = randomBytes(REFRESH_TOKEN_BYTES).toString('base64url');
  await dependencies.database
    .insertInto('refreshTokens')
    .values({
      userId: user.id,
      ...buildTokenColumns(dependencies, refreshToken),
    })
    .execute();
  const accessToken = signAccessToken(dependencies, user.id);
  return { accessToken, refreshToken, user };
}

/**
 * Rotates the refresh token. `usedToken` stays valid until its successor is
 * used, and always yields the same successor, so that neither a lost response
 * nor a duplicated request signs the device out.
 */
export async function refreshSession(
  dependencies: Dependencies,
  usedToken: string,
): Promise<SessionResponse> {
  const { database, clock, settings } = dependencies;
  const usedHash = computeHash(settings, usedToken);
  const refreshToken = computeHash(settings, 'successor', usedToken);
  const session = await database
    .updateTable('refreshTokens')
    .set({
      ...buildTokenColumns(dependencies, refreshToken),
      previousTokenHash: usedHash,
    })
    .where(({ or }) => or({ tokenHash: usedHash, previousTokenHash: usedHash }))
    .where('expiresAt', '>', clock.getCurrentTime().toISOString())
    .returning('userId')
    .executeTakeFirst();
  if (!session) {
    throw new HttpError(
      401,
      'invalid_refresh_token',
      'The refresh token is invalid, expired or revoked',
    );
  }
  const { user } = await loadUserContext(dependencies, session.userId);
  const accessToken = signAccessToken(dependencies, user.id);
  return { accessToken, refreshToken, user };
}

export async function revokeSession(
  { database, settings }: Dependencies,
  refreshToken: string,
): Promise<void> {
  const tokenHash = computeHash(settings, refreshToken);
  await database
    .deleteFrom('refreshTokens')
    .where(({ or }) => or({ tokenHash, previousTokenHash: tokenHash }))
    .execute();
}

export async function revokeUserSessions(
  { database }: Dependencies,
  userId: string,
): Promise<void> {
  await database
    .deleteFrom('refreshTokens')
    .where('userId', '=', userId)
    .execute();
}
