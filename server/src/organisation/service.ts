import type { Organisation, SignUp, User } from '@trivet/domain';
import { randomUUID } from 'node:crypto';
import type { Dependencies, UserContext } from '../context';
import { auditChanges, runInTransaction } from '../transactions';

export function getOrganisation({
  database,
  user,
}: UserContext): Promise<Organisation> {
  return database
    .selectFrom('organisations')
    .select(['id', 'name', 'createdAt'])
    .where('id', '=', user.orgId)
    .executeTakeFirstOrThrow();
}

/** Creates an empty organisation and returns its first admin. */
export function createOrganisation(
  dependencies: Dependencies,
  email: string,
  { organisationName, displayName }: SignUp,
): Promise<User> {
  return runInTransaction(dependencies, async transactionContext => {
    const { database, now } = transactionContext;
    const organisation = {
      id: randomUUID(),
      name: organisationName,
      createdAt: now,
    };
    const user: User = {
      id: randomUUID(),
      orgId: organisation.id,
      email,
      displayName,
      role: 'admin',
      siteIds: [],
      active: true,
      acceptedAt: now,
    };
    await database.insertInto('organisations').values(organisation).execute();
    await database.insertInto('users').values(user).execute();

    const context = { ...transactionContext, user };
    await auditChanges(context, 'organisation', [{ after: organisation }]);
    await auditChanges(context, 'user', [{ after: user }]);
    return user;
  });
}
