import { createHmac } from 'node:crypto';
import type { Settings } from '../settings';

/** Keyed with TOKEN_SECRET, so that a copy of the database is not enough to enumerate six-digit codes. */
export function computeHash(
  { tokenSecret }: Settings,
  ...parts: string[]
): string {
  return createHmac('sha256', tokenSecret)
    .update(JSON.stringify(parts))
    .digest('base64url');
}
