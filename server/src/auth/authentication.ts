import { hasPermission, type Permission, type User } from '@trivet/domain';
import { sql } from 'kysely';
import type { IncomingMessage } from 'node:http';
import type { Dependencies, UserContext } from '../context';
import { USER_COLUMNS } from '../database/columns';
import { defineStatement } from '../database/defineStatement';
import { HttpError } from '../http/errors';
import { verifyAccessToken } from './accessTokens';

const BEARER_TOKEN = /^Bearer (\S+)$/i;

const selectUser = defineStatement<{ userId: string }, User>(
  bindValue => sql`
    select ${sql.join(USER_COLUMNS.map(column => sql.ref(column)))}
    from users where id = ${bindValue('userId')}
  `,
);

function createAccessTokenError(): HttpError {
  return new HttpError(
    401,
    'invalid_access_token',
    'The access token is missing, invalid or expired',
  );
}

/** Builds the context in which service functions act for the active user `userId`. */
export async function loadUserContext(
  dependencies: Dependencies,
  userId: string,
): Promise<UserContext> {
  const [user] = await selectUser(dependencies.database, { userId });
  if (!user) {
    throw createAccessTokenError();
  }
  if (!user.active) {
    throw new HttpError(
      403,
      'account_deactivated',
      `User ${userId} is deactivated`,
    );
  }
  return { ...dependencies, user };
}

/** Returns the user's id, or undefined when the request has no valid access token. */
export function verifyBearerToken(
  dependencies: Dependencies,
  { headers }: IncomingMessage,
): string | undefined {
  const accessToken = headers.authorization?.match(BEARER_TOKEN)?.[1];
  return accessToken && verifyAccessToken(dependencies, accessToken);
}

export async function authenticateRequest(
  dependencies: Dependencies,
  request: IncomingMessage,
): Promise<UserContext> {
  const userId = verifyBearerToken(dependencies, request);
  if (!userId) {
    throw createAccessTokenError();
  }
  return loadUserContext(dependencies, userId);
}

export function requirePermission(user: User, permission: Permission): void {
  if (!hasPermission(user, permission)) {
    throw new HttpError(
      403,
      'forbidden',
      `Role ${user.role} lacks the permission ${permission}`,
    );
  }
}
