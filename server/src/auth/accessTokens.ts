import jwt from 'jsonwebtoken';
import { createSecretKey, type KeyObject } from 'node:crypto';
import type { Dependencies } from '../context';

const LIFETIME_SECONDS = 15 * 60;
const ALGORITHM = 'HS256';
/** Distinguishes an access token from any other token signed with TOKEN_SECRET. */
const AUDIENCE = 'trivet-api';

const keysBySecret = new Map<string, KeyObject>();

/** Cached, because jsonwebtoken would convert a raw secret again for each request. */
function getSigningKey({ settings }: Dependencies): KeyObject {
  const secret = settings.tokenSecret;
  const key = keysBySecret.get(secret) ?? createSecretKey(secret, 'utf8');
  keysBySecret.set(secret, key);
  return key;
}

function getEpochSeconds({ clock }: Dependencies): number {
  return Math.floor(clock.getCurrentTime().getTime() / 1000);
}

export function signAccessToken(
  dependencies: Dependencies,
  userId: string,
): string {
  return jwt.sign(
    { sub: userId, aud: AUDIENCE, iat: getEpochSeconds(dependencies) },
    getSigningKey(dependencies),
    { algorithm: ALGORITHM, expiresIn: LIFETIME_SECONDS },
  );
}

/** Returns the user's id, or undefined for an invalid or expired token. */
export function verifyAccessToken(
  dependencies: Dependencies,
  accessToken: string,
): string | undefined {
  try {
    const payload = jwt.verify(accessToken, getSigningKey(dependencies), {
      algorithms: [ALGORITHM],
      audience: AUDIENCE,
      clockTimestamp: getEpochSeconds(dependencies),
    });
    return typeof payload === 'object' ? payload.sub : undefined;
  } catch {
    return undefined;
  }
}
