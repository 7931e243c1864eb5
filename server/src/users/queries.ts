import type { Page, User } from '@trivet/domain';
import type { UserContext } from '../context';
import { USER_COLUMNS } from '../database/columns';
import { selectInScope } from '../database/scope';
import { createNotFoundError } from '../http/errors';
import { buildPage, paginateByName } from '../http/pagination';
import { matchSearch, type SearchQuery } from '../http/search';

export function selectUsers({ database, user }: UserContext) {
  return selectInScope(database, user, 'users').select(USER_COLUMNS);
}

export async function listUsers(
  context: UserContext,
  { search, cursor }: SearchQuery,
): Promise<Page<User>> {
  const users = await paginateByName(
    selectUsers(context),
    'displayName',
    cursor,
  )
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
