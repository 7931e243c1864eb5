import {
  addMinutes,
  calculateTotals,
  type EmailPeriod,
  getInstanceCategory,
  groupBy,
  type InstanceCategory,
  isDeviceSilent,
  type Site,
  type Totals,
} from '@trivet/domain';
import type { Database } from '../database/connection';
import { matchAny } from '../database/expressions';
import {
  isFail,
  isVoided,
  listInstances,
  listRecords,
  loadChecks,
  type ReportCheck,
  type ReportRecord,
  selectInstances,
} from '../reports/loadChecks';
import type { ReportPeriod } from '../reports/loadReport';

/** An upload that was still committing when the previous email was built has an earlier `serverTime`. */
const UPLOAD_OVERLAP_MINS = 1;

const PAST_DUE_CATEGORIES: (InstanceCategory | null)[] = [
  'missed',
  'late',
  'overdue',
];

export type SiteSummary = {
  site: Site;
  totals: Totals;
  fails: ReportRecord[];
  /** Fails from before the period that arrived since the previous email. */
  earlierFails: ReportRecord[];
  pastDueChecks: ReportCheck[];
  isDeviceSilent: boolean;
};

/** Every fail has an alert, including a reading that fails only newer limits. */
function selectFailedInstanceIds(database: Database, siteIds: string[]) {
  return database
    .selectFrom('alerts')
    .innerJoin('records', 'records.id', 'alerts.refId')
    .select('alerts.instanceId')
    .where('alerts.siteId', '=', matchAny(siteIds))
    .where('alerts.kind', '=', 'fail');
}

/** Selects the instances before `firstDate` that have a fail uploaded after `since`. */
function selectEarlierFails(
  database: Database,
  siteIds: string[],
  firstDate: string,
  since: string,
) {
  const uploadedAfter = addMinutes(since, -UPLOAD_OVERLAP_MINS);
  const failedIds = selectFailedInstanceIds(database, siteIds);
  return selectInstances(database)
    .where('localDate', '<', firstDate)
    .where('id', 'in', failedIds.where('serverTime', '>', uploadedAfter));
}

async function loadLastContactTimes(database: Database, siteIds: string[]) {
  const rows = await database
    .selectFrom('deviceContacts')
    .select(({ fn }) => ['siteId', fn.max('lastContactAt').as('lastContactAt')])
    .where('siteId', '=', matchAny(siteIds))
    .groupBy('siteId')
    .execute();
  return new Map(rows.map(row => [row.siteId, row.lastContactAt]));
}

function countFails({ fails, earlierFails }: SiteSummary): number {
  return [...fails, ...earlierFails].filter(record => !isVoided(record)).length;
}

function compareWorstFirst(first: SiteSummary, second: SiteSummary): number {
  return (
    countFails(second) - countFails(first) ||
    (first.totals.completionPercent ?? 100) -
      (second.totals.completionPercent ?? 100) ||
    second.pastDueChecks.length - first.pastDueChecks.length ||
    first.site.name.localeCompare(second.site.name, 'en-GB')
  );
}

/** Returns a summary for each of `sites`, worst first. */
export async function loadSiteSummaries(
  database: Database,
  sites: Site[],
  period: EmailPeriod & ReportPeriod,
  earlierFailsSince: string | null,
): Promise<SiteSummary[]> {
  const { from, to, timezone, dueAt: now } = period;
  const context = { database, timezone, now };
  const siteIds = sites.map(({ id }) => id);
  const loadFails = async (query: ReturnType<typeof selectInstances>) =>
    listRecords(await loadChecks(context, await query.execute())).filter(
      isFail,
    );

  const instances = await listInstances(database, siteIds, period);
  const pastDueChecks = await loadChecks(
    context,
    instances.filter(instance =>
      PAST_DUE_CATEGORIES.includes(getInstanceCategory(instance, now)),
    ),
  );
  const fails = await loadFails(
    selectInstances(database)
      .where('localDate', '>=', from)
      .where('localDate', '<=', to)
      .where('id', 'in', selectFailedInstanceIds(database, siteIds)),
  );
  const earlierFails = earlierFailsSince
    ? await loadFails(
        selectEarlierFails(database, siteIds, from, earlierFailsSince),
      )
    : [];

  const instancesBySiteId = groupBy(instances, ({ siteId }) => siteId);
  const lastContactTimes = await loadLastContactTimes(database, siteIds);

  const summaries = sites.map(site => {
    const siteChecks = pastDueChecks.filter(
      ({ instance }) => instance.siteId === site.id,
    );
    const lastContactAt = lastContactTimes.get(site.id) ?? null;
    return {
      site,
      totals: calculateTotals(instancesBySiteId.get(site.id) ?? [], now),
      fails: fails.filter(({ siteId }) => siteId === site.id),
      earlierFails: earlierFails.filter(({ siteId }) => siteId === site.id),
      pastDueChecks: siteChecks,
      isDeviceSilent: siteChecks.some(
        ({ category, instance }) =>
          category === 'missed' &&
          isDeviceSilent(lastContactAt, instance.missedAfter, now),
      ),
    };
  });
  return summaries.sort(compareWorstFirst);
}
