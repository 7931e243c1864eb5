import { sql } from 'kysely';
import type { Dependencies } from '../context';
import type { Database } from '../database/connection';
import { matchAny } from '../database/expressions';
import { buildCategoryExpression } from '../overview/totals';
import { notifySitesChanged } from '../push/changeChannel';
import { buildInstanceAlert } from './buildInstanceAlert';
import { createAlerts, resolveAlerts } from './queries';

const BATCH_SIZE = 1000;

/** Repeats the predicate of the index `instances_awaiting_alert`. */
const IS_AWAITING_ALERT = sql<boolean>`
  outcome is null and cancelled_at is null
  and missed_alert_xid is distinct from change_xid
`;

/** Skips an instance that another transaction has locked; the next run sees that transaction's result. */
function lockUnalertedInstances(transaction: Database, now: string) {
  const category = buildCategoryExpression(now);
  return transaction
    .selectFrom('instances')
    .select([
      'id',
      'siteId',
      category.$castTo<'overdue' | 'missed'>().as('kind'),
    ])
    .where(IS_AWAITING_ALERT)
    .where('dueAt', '<', now)
    .where(category, 'in', ['overdue', 'missed'])
    .where(({ not, exists, selectFrom }) =>
      not(
        exists(
          selectFrom('alerts')
            .select('alerts.id')
            .whereRef('alerts.instanceId', '=', 'instances.id')
            .whereRef('alerts.kind', '=', category)
            .where('alerts.resolvedAt', 'is', null),
        ),
      ),
    )
    .limit(BATCH_SIZE)
    .forNoKeyUpdate()
    .skipLocked()
    .execute();
}

/** Returns the site id of each instance that it alerted. */
async function raiseAlertBatch(
  transaction: Database,
  now: string,
): Promise<string[]> {
  const instances = await lockUnalertedInstances(transaction, now);
  const missedIds = instances
    .filter(({ kind }) => kind === 'missed')
    .map(({ id }) => id);

  await createAlerts(
    transaction,
    instances.map(instance => buildInstanceAlert(instance.kind, instance, now)),
  );
  await resolveAlerts(transaction, missedIds, now, ['overdue']);
  // Writes the overdue instances too, so that a concurrent upload retries and resolves their alerts.
  await sql`
    update instances
    set missed_alert_xid = case when id = ${matchAny(missedIds)} then pg_current_xact_id() end
    where id = ${matchAny(instances.map(({ id }) => id))}
  `.execute(transaction);
  return instances.map(({ siteId }) => siteId);
}

/** Creates the alert of each overdue or missed instance. It stores no cursor, so a run also covers earlier downtime. */
export async function raiseAlerts({
  database,
  clock,
}: Pick<Dependencies, 'database' | 'clock'>): Promise<void> {
  const now = clock.getCurrentTime().toISOString();
  let siteIds: string[];
  do {
    siteIds = await database
      .transaction()
      .execute(transaction => raiseAlertBatch(transaction, now));
    await notifySitesChanged(database, siteIds);
  } while (siteIds.length === BATCH_SIZE);
}
