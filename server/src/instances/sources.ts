import { type GenerationSource, groupBy } from '@trivet/domain';
import { SCHEDULE_COLUMNS, SITE_CLOSURE_COLUMNS } from '../database/columns';
import type { Database } from '../database/connection';
import { matchAny } from '../database/expressions';
import { selectSitesById } from '../sites/queries';

export type ScheduleFilter =
  { scheduleIds: string[] } | { siteIds: string[] } | { templateId: string };

export type StoredSource = GenerationSource & {
  /** The last local date whose instances are stored. */
  generatedThrough: string | null;
};

function selectSchedules(database: Database, filter: ScheduleFilter) {
  const query = database
    .selectFrom('schedules')
    .innerJoin('templates', 'templates.id', 'templateId')
    .select(SCHEDULE_COLUMNS.map(column => `schedules.${column}` as const))
    .select(['generatedThrough', 'status', 'version']);
  if ('scheduleIds' in filter) {
    return query.where('schedules.id', '=', matchAny(filter.scheduleIds));
  }
  return 'siteIds' in filter
    ? query.where('siteId', '=', matchAny(filter.siteIds))
    : query.where('templateId', '=', filter.templateId);
}

/** Loads everything that decides the instances of the matching schedules, grouped by site. */
export async function loadSources(
  database: Database,
  filter: ScheduleFilter,
): Promise<StoredSource[]> {
  const rows = await selectSchedules(database, filter).execute();
  const rowsBySiteId = groupBy(rows, row => row.siteId);
  const siteIds = [...rowsBySiteId.keys()];
  const sites = await selectSitesById(database, siteIds).execute();
  const closures = await database
    .selectFrom('siteClosures')
    .select(SITE_CLOSURE_COLUMNS)
    .where('siteId', '=', matchAny(siteIds))
    .where('deletedAt', 'is', null)
    .execute();
  const closuresBySiteId = groupBy(closures, closure => closure.siteId);

  return sites.flatMap(site =>
    (rowsBySiteId.get(site.id) ?? []).map(
      ({ generatedThrough, status, version, ...schedule }) => ({
        schedule,
        site,
        template: { status, version },
        closures: closuresBySiteId.get(site.id) ?? [],
        generatedThrough,
      }),
    ),
  );
}
