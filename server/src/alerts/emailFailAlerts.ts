import { type Alert, type Site } from '@trivet/domain';
import { sql } from 'kysely';
import type { Dependencies } from '../context';
import { ALERT_COLUMNS, USER_COLUMNS } from '../database/columns';
import type { Database } from '../database/connection';
import { matchAny } from '../database/expressions';
import { enqueueJobs } from '../jobs/enqueueJobs';
import { enqueueEmails } from '../mail/enqueueEmails';
import {
  listRecords,
  loadChecks,
  selectInstances,
} from '../reports/loadChecks';
import { selectSitesById } from '../sites/queries';
import { hasSiteAccess } from '../users/queries';
import { renderFailAlertEmail } from './failAlertEmail';

const BATCH_SIZE = 100;

/** Repeats the predicate of the index `alerts_awaiting_email`. */
function selectAwaitingEmail(database: Database) {
  return database
    .selectFrom('alerts')
    .where(sql<boolean>`kind = 'fail' and not is_emailed and ack_at is null`);
}

/** Returns the site's managers, or the admins when it has none. */
async function listRecipients(transaction: Database, site: Site) {
  const users = await transaction
    .selectFrom('users')
    .select(USER_COLUMNS)
    .where('orgId', '=', site.orgId)
    .where(hasSiteAccess(site.id))
    .where('active', '=', true)
    .execute();
  const managers = users.filter(({ role }) => role === 'manager');
  return managers.length > 0
    ? managers
    : users.filter(({ role }) => role === 'admin');
}

async function emailSiteAlerts(
  transaction: Database,
  site: Site,
  alerts: Alert[],
  now: string,
): Promise<void> {
  const checks = await loadChecks(
    { database: transaction, timezone: site.timezone, now },
    await selectInstances(transaction)
      .where('id', '=', matchAny(alerts.map(({ instanceId }) => instanceId)))
      .execute(),
  );
  const records = listRecords(checks).filter(({ id }) =>
    alerts.some(({ refId }) => refId === id),
  );
  const recipients = await listRecipients(transaction, site);
  await enqueueEmails(
    transaction,
    recipients.map(({ email }) => renderFailAlertEmail(email, site, records)),
  );
}

async function emailAlertBatch(
  transaction: Database,
  now: string,
): Promise<number> {
  const alerts = await selectAwaitingEmail(transaction)
    .select(ALERT_COLUMNS)
    .orderBy('createdAt')
    .limit(BATCH_SIZE)
    .forNoKeyUpdate()
    .skipLocked()
    .execute();
  const siteIds = alerts.map(({ siteId }) => siteId);
  const sites = await selectSitesById(transaction, siteIds).execute();

  for (const site of sites) {
    const siteAlerts = alerts.filter(({ siteId }) => siteId === site.id);
    await emailSiteAlerts(transaction, site, siteAlerts, now);
  }
  await transaction
    .updateTable('alerts')
    .set({ isEmailed: true })
    .where('id', '=', matchAny(alerts.map(({ id }) => id)))
    .execute();
  return alerts.length;
}

/** Emails each unacknowledged fail alert once. Fails that arrive together for a site share one email. */
export async function emailFailAlerts({
  database,
  clock,
}: Dependencies): Promise<void> {
  const now = clock.getCurrentTime().toISOString();
  let alertCount: number;
  do {
    alertCount = await database
      .transaction()
      .execute(transaction => emailAlertBatch(transaction, now));
  } while (alertCount === BATCH_SIZE);
}

/** Runs `emailFailAlerts` ahead of its next periodic run, if it has work. */
export async function enqueueFailAlertJob(database: Database): Promise<void> {
  const alert = await selectAwaitingEmail(database)
    .select('id')
    .limit(1)
    .executeTakeFirst();
  if (alert) {
    await enqueueJobs(database, 'emailFailAlerts', [undefined]);
  }
}
