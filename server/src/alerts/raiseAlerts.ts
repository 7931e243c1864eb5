import type { Dependencies } from '../context';
import type { Database } from '../database/connection';
import { buildCategoryExpression } from '../overview/totals';
import { notifySitesChanged } from '../push/changeChannel';
import { stampInstances } from '../records/instanceQueries';
import { buildInstanceAlert } from './buildInstanceAlert';
import { createAlerts, resolveDeadlineAlerts } from './queries';

const BATCH_SIZE = 1000;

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
    .where('outcome', 'is', null)
    .where('cancelledAt', 'is', null)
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
  await resolveDeadlineAlerts(transaction, missedIds, now, ['overdue']);
  await stampInstances(
    transaction,
    instances.map(({ id }) => id),
  );
  return instances.map(({ siteId }) => siteId);
}

/** Gives each overdue or missed instance its alert. It keeps no position, so it catches up after downtime. */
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
