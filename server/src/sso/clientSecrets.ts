import { CompactEncrypt, compactDecrypt } from 'jose';
import { computeHash } from '../auth/hashing';
import type { Settings } from '../settings';

/** A key for each organisation, so that a ciphertext is useless in another's row. */
function deriveKey(settings: Settings, orgId: string): Buffer {
  return Buffer.from(
    computeHash(settings, 'sso-client-secret', orgId),
    'base64url',
  );
}

export function encryptClientSecret(
  settings: Settings,
  orgId: string,
  clientSecret: string,
): Promise<string> {
  return new CompactEncrypt(Buffer.from(clientSecret))
    .setProtectedHeader({ alg: 'dir', enc: 'A256GCM' })
    .encrypt(deriveKey(settings, orgId));
}

/** Throws when TOKEN_SECRET has changed since the encryption. */
export async function decryptClientSecret(
  settings: Settings,
  orgId: string,
  encryptedClientSecret: string,
): Promise<string> {
  const { plaintext } = await compactDecrypt(
    encryptedClientSecret,
    deriveKey(settings, orgId),
  );
  return Buffer.from(plaintext).toString();
}
