import { idSchema, type Page, type User, USER_STATUSES } from '@trivet/domain';
import { sql } from 'kysely';
import { z } from 'zod';
import type { UserContext } from '../context';
import { USER_COLUMNS } from '../database/columns';
import { selectInScope } from '../database/scope';
import { createNotFoundError } from '../http/errors';
import { buildPage, paginateByName } from '../http/pagination';
import { matchSearch, searchQuerySchema } from '../http/search';
import { getSite } from '../sites/queries';

export const userQuerySchema = searchQuerySchema.extend({
  status: z.enum(USER_STATUSES).optional(),
  siteId: idSchema.optional(),
});

const STATUS_CONDITIONS = {
  invited: sql<boolean>`active and accepted_at is null`,
  active: sql<boolean>`active and accepted_at is not null`,
  deactivated: sql<boolean>`not active`,
};

/** A condition on the rows of `users` in the site's organisation. */
export function hasSiteAccess(siteId: string) {
  return sql<boolean>`(role = 'admin' or ${siteId} = any(site_ids))`;
}

export function selectUsers({ database, user }: UserContext) {
  return selectInScope(database, user, 'users').select(USER_COLUMNS);
}

export async function listUsers(
  context: UserContext,
  { search, status, siteId, cursor }: z.output<typeof userQuerySchema>,
): Promise<Page<User>> {
  let query = selectUsers(context);
  if (status) {
    query = query.where(STATUS_CONDITIONS[status]);
  }
  if (siteId) {
    await getSite(context, siteId);
    query = query.where(hasSiteAccess(siteId));
  }
  const users = await paginateByName(query, 'displayName', cursor)
    .where(matchSearch(['displayName', 'email'], search))
    .execute();
  return buildPage(users, user => [user.displayName, user.id]);
}

/** Inside a transaction it locks the row, because a first sign-in writes to it without the organisation's lock. */
export function getUser(context: UserContext, id: string): Promise<User> {
  return selectUsers(context)
    .where('id', '=', id)
    .$if(context.database.isTransaction, query => query.forNoKeyUpdate())
    .executeTakeFirstOrThrow(() => createNotFoundError('User', id));
}
