import {
  type AuditEntry,
  type DateRange,
  groupBy,
  type ReportQuery,
  type Site,
  type SiteClosure,
} from '@trivet/domain';
import { sql } from 'kysely';
import type { UserContext } from '../context';
import { matchAny } from '../database/expressions';
import { selectInScope } from '../database/scope';
import { getOrganisation } from '../organisation/service';
import { selectSiteClosures } from '../siteClosures/queries';
import { getSite } from '../sites/queries';
import {
  listInstances,
  listRecords,
  loadChecks,
  type ReportCheck,
} from './loadChecks';

/** The range and timezone against which dates and times are formatted. */
export type ReportPeriod = DateRange & { timezone: string };

export type Report = {
  organisationName: string;
  site: Site;
  period: ReportPeriod;
  createdAt: string;
  createdByName: string;
  checks: ReportCheck[];
  closures: (SiteClosure & { createdByName: string | null })[];
  /** Edits and voids, oldest first. */
  auditEntriesByRecordId: Map<string, AuditEntry[]>;
};

function listClosures(context: UserContext, { siteId, from, to }: ReportQuery) {
  return selectSiteClosures(context)
    .select(({ selectFrom }) =>
      selectFrom('users')
        .select('displayName')
        .whereRef('users.id', '=', 'siteClosures.createdBy')
        .as('createdByName'),
    )
    .where('siteId', '=', siteId)
    .where('startDate', '<=', to)
    .where('endDate', '>=', from)
    .orderBy('startDate')
    .execute();
}

/** Repeats the predicate of the index `audit_entries_changes`. */
function listAuditEntries(
  { database, user }: UserContext,
  checks: ReportCheck[],
) {
  return selectInScope(database, user, 'auditEntries')
    .selectAll()
    .where('entityId', '=', matchAny(listRecords(checks).map(({ id }) => id)))
    .where('entity', '=', 'record')
    .where(sql<boolean>`action in ('edit', 'void')`)
    .orderBy('sequenceNumber')
    .execute();
}

async function readReport(
  context: UserContext,
  query: ReportQuery,
): Promise<Report> {
  const { database, clock, user } = context;
  const now = clock.getCurrentTime().toISOString();
  const site = await getSite(context, query.siteId);
  const { timezone } = site;
  const organisation = await getOrganisation(context);
  const checks = await loadChecks(
    { database, timezone, now },
    await listInstances(database, [site.id], query),
  );

  return {
    organisationName: organisation.name,
    site,
    period: { from: query.from, to: query.to, timezone },
    createdAt: now,
    createdByName: user.displayName,
    checks,
    closures: await listClosures(context, query),
    auditEntriesByRecordId: groupBy(
      await listAuditEntries(context, checks),
      ({ entityId }) => entityId,
    ),
  };
}

/**
 * Reads everything but photos from one snapshot, so that the totals and the
 * logs agree. The connection is released before a slow client downloads anything.
 */
export function loadReport(
  context: UserContext,
  query: ReportQuery,
): Promise<Report> {
  return context.database
    .transaction()
    .setIsolationLevel('repeatable read')
    .setAccessMode('read only')
    .execute(database => readReport({ ...context, database }, query));
}
