import { addMinutes } from '@trivet/domain';
import { errors, jwtVerify, SignJWT } from 'jose';
import { subtle, type webcrypto } from 'node:crypto';
import type { Dependencies } from '../context';

const LIFETIME_MINS = 15;
const ALGORITHM = 'HS256';
/** Keeps any other token signed with TOKEN_SECRET from passing as an access token. */
const AUDIENCE = 'trivet-api';

const keysBySecret = new Map<string, webcrypto.CryptoKey>();

/** Cached, because jose would import a raw secret again for each request. */
async function getSigningKey(secret: string): Promise<webcrypto.CryptoKey> {
  const key =
    keysBySecret.get(secret) ??
    (await subtle.importKey(
      'raw',
      Buffer.from(secret),
      { name: 'HMAC', hash: 'SHA-256' },
      false,
      ['sign', 'verify'],
    ));
  keysBySecret.set(secret, key);
  return key;
}

export async function signAccessToken(
  { clock, settings }: Dependencies,
  userId: string,
): Promise<string> {
  const now = clock.getCurrentTime();
  return new SignJWT()
    .setProtectedHeader({ alg: ALGORITHM })
    .setSubject(userId)
    .setAudience(AUDIENCE)
    .setIssuedAt(now)
    .setExpirationTime(new Date(addMinutes(now, LIFETIME_MINS)))
    .sign(await getSigningKey(settings.tokenSecret));
}

/** Returns the user's id, or undefined for an invalid or expired token. */
export async function verifyAccessToken(
  { clock, settings }: Dependencies,
  accessToken: string,
): Promise<string | undefined> {
  const key = await getSigningKey(settings.tokenSecret);
  try {
    const { payload } = await jwtVerify(accessToken, key, {
      algorithms: [ALGORITHM],
      audience: AUDIENCE,
      currentDate: clock.getCurrentTime(),
    });
    return payload.sub;
  } catch (error) {
    if (error instanceof errors.JOSEError) {
      return undefined;
    }
    throw error;
  }
}
