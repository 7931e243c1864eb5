import type { Dependencies } from '../context';

const EXPIRING_TABLES = [
  'signInCodes',
  'ssoAttempts',
  'refreshTokens',
  'rateLimits',
] as const;

export async function deleteExpiredCredentials({
  database,
  clock,
}: Dependencies): Promise<void> {
  const now = clock.getCurrentTime().toISOString();
  for (const table of EXPIRING_TABLES) {
    await database.deleteFrom(table).where('expiresAt', '<=', now).execute();
  }
}
