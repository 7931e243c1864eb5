import type { Migration } from 'kysely';
import * as syncStamps from './2027-01-09-01-sync-stamps';
import * as organisations from './2027-01-09-02-organisations';
import * as auth from './2027-01-09-03-auth';
import * as sites from './2027-01-09-04-sites';
import * as templates from './2027-01-09-05-templates';
import * as schedules from './2027-01-09-06-schedules';
import * as records from './2027-01-09-07-records';
import * as alerts from './2027-01-09-08-alerts';
import * as reportSubscriptions from './2027-01-09-09-report-subscriptions';
import * as auditEntries from './2027-01-09-10-audit-entries';
import * as evidenceGuards from './2027-01-09-11-evidence-guards';

/** Imported statically, so that the server bundles into one file. They run in name order. */
export const MIGRATIONS: Record<string, Migration> = {
  '2027-01-09-01-sync-stamps': syncStamps,
  '2027-01-09-02-organisations': organisations,
  '2027-01-09-03-auth': auth,
  '2027-01-09-04-sites': sites,
  '2027-01-09-05-templates': templates,
  '2027-01-09-06-schedules': schedules,
  '2027-01-09-07-records': records,
  '2027-01-09-08-alerts': alerts,
  '2027-01-09-09-report-subscriptions': reportSubscriptions,
  '2027-01-09-10-audit-entries': auditEntries,
  '2027-01-09-11-evidence-guards': evidenceGuards,
};
