import type { User } from '@trivet/domain';
import { computeHash } from '../auth/hashing';
import type { Settings } from '../settings';

const SIGNATURE_LENGTH = 22;

export type SyncPosition = {
  /** The `pg_snapshot` whose rows the device has; null until its first snapshot is complete. */
  since: string | null;
  /** Present while more pages follow. */
  paging?: { firstPageSnapshot: string; lastInstanceId: string };
};

/** A position is valid only for the scope that it was issued in. */
export type CursorScope = {
  user: User;
  siteIds: string[];
  /** Changes whenever transaction ids may have been reset, as after a restore. */
  databaseEpoch: string;
};

function signPayload(
  payload: string,
  { user, siteIds, databaseEpoch }: CursorScope,
  settings: Settings,
): string {
  const scope = [
    user.id,
    user.role,
    user.siteIds.toSorted(),
    siteIds.toSorted(),
    databaseEpoch,
  ];
  return computeHash(
    settings,
    'sync-cursor',
    JSON.stringify(scope),
    payload,
  ).slice(0, SIGNATURE_LENGTH);
}

export function encodeCursor(
  position: SyncPosition,
  scope: CursorScope,
  settings: Settings,
): string {
  const payload = Buffer.from(JSON.stringify(position)).toString('base64url');
  return `${payload}.${signPayload(payload, scope, settings)}`;
}

/** Returns null for a cursor that is malformed or was issued in another scope. A cursor grants no access. */
export function decodeCursor(
  cursor: string,
  scope: CursorScope,
  settings: Settings,
): SyncPosition | null {
  const [payload = '', signature] = cursor.split('.');
  return signature === signPayload(payload, scope, settings)
    ? JSON.parse(Buffer.from(payload, 'base64url').toString())
    : null;
}
