import type { AuditAction, AuditEntity } from '@trivet/domain';
import { isDeepStrictEqual } from 'node:util';
import { addAuditEntries } from './audit/auditEntries';
import type { Dependencies, UserContext } from './context';
import type { Database } from './database/connection';
import { retryDeadlocks } from './database/retryWriteConflicts';

/** `database` is an open transaction, and `now` is the time of all its writes. */
export type InTransaction<Context> = Context & { now: string };
export type WriteContext = InTransaction<UserContext>;

type Callback<Context, Result> = (
  context: InTransaction<Context>,
) => Promise<Result>;

/**
 * Joins the caller's transaction if there is one, so that service functions
 * compose atomically. `callback` runs again after a deadlock, so it must have
 * no effect outside the database.
 */
export function runInTransaction<Context extends Dependencies, Result>(
  context: Context,
  callback: Callback<Context, Result>,
): Promise<Result> {
  const runCallback = (database: Database) =>
    callback({
      ...context,
      database,
      now: context.clock.getCurrentTime().toISOString(),
    });
  return context.database.isTransaction
    ? runCallback(context.database)
    : retryDeadlocks(() => context.database.transaction().execute(runCallback));
}

/** Runs `callback` in a transaction that holds the organisation's lock. Reads and uploads never take that lock. */
export function runWithOrganisationLock<Context extends Dependencies, Result>(
  context: Context,
  orgId: string,
  callback: Callback<Context, Result>,
): Promise<Result> {
  return runInTransaction(context, async transactionContext => {
    await transactionContext.database
      .selectFrom('organisations')
      .select('id')
      .where('id', '=', orgId)
      .forNoKeyUpdate()
      .execute();
    // Read after waiting for the lock, so that times follow commit order.
    const now = context.clock.getCurrentTime().toISOString();
    return callback({ ...transactionContext, now });
  });
}

/**
 * Wraps every write to an organisation's sites, users, templates, schedules
 * and closures. They run one at a time, so what `callback` reads of them stays
 * true until it commits.
 */
export function changeConfiguration<Result>(
  context: UserContext,
  callback: Callback<UserContext, Result>,
): Promise<Result> {
  return runWithOrganisationLock(context, context.user.orgId, callback);
}

type EntityChange = {
  before?: object;
  after: { id: string };
  /** By default `edit`, or `create` when there is no `before`. */
  action?: AuditAction;
};

/** Adds an audit entry for each of `changes` whose values differ. */
export function auditChanges(
  { database, user, now }: WriteContext,
  entity: AuditEntity,
  changes: EntityChange[],
): Promise<void> {
  const entries = changes
    .filter(({ before, after }) => !isDeepStrictEqual(before, after))
    .map(({ before, after, action = before ? 'edit' : 'create' }) => ({
      entity,
      entityId: after.id,
      action,
      before,
      after,
    }));
  return addAuditEntries(database, user, now, entries);
}
