import {
  addDays,
  generateStoredInstances,
  getLocalDate,
  groupBy,
  splitIntoBatches,
} from '@trivet/domain';
import type { Dependencies } from '../context';
import { matchAny } from '../database/expressions';
import { type InTransaction, runWithOrganisationLock } from '../transactions';
import { loadSources, type StoredSource } from './sources';
import { insertInstances } from './writes';

/** Bounds memory, and how long one transaction holds the organisation's lock. */
const SITES_PER_TRANSACTION = 25;

function getTomorrow(now: Date | string, timezone: string): string {
  return addDays(getLocalDate(now, timezone), 1);
}

/** Stores the instances that `sources` lack after `generatedThrough`, up to tomorrow at their site. */
export async function generateMissingInstances(
  { database, now }: InTransaction<Dependencies>,
  sources: StoredSource[],
): Promise<void> {
  const sourcesByTimezone = groupBy(sources, ({ site }) => site.timezone);
  for (const [timezone, group] of sourcesByTimezone) {
    const to = getTomorrow(now, timezone);
    const staleSources = group.filter(source => source.generatedThrough !== to);
    const instances = staleSources.flatMap(source => {
      const from = source.generatedThrough
        ? addDays(source.generatedThrough, 1)
        : getLocalDate(source.schedule.effectiveFrom, timezone);
      return generateStoredInstances(source, { from, to });
    });
    await insertInstances(database, instances);
    await database
      .updateTable('schedules')
      .set({ generatedThrough: to })
      .where(
        'id',
        '=',
        matchAny(staleSources.map(({ schedule }) => schedule.id)),
      )
      .execute();
  }
}

async function listStaleSites({ database, clock }: Dependencies) {
  const now = clock.getCurrentTime();
  const sites = await database
    .selectFrom('sites')
    .innerJoin('schedules', 'siteId', 'sites.id')
    .distinctOn('siteId')
    .select(['siteId', 'orgId', 'timezone', 'generatedThrough'])
    .orderBy('siteId')
    .orderBy('generatedThrough', order => order.asc().nullsFirst())
    .execute();
  return sites.filter(
    site => site.generatedThrough !== getTomorrow(now, site.timezone),
  );
}

/** Generates each site's instances up to its next local date, including the dates that passed during downtime. */
export async function generateAllInstances(
  dependencies: Dependencies,
): Promise<void> {
  const staleSites = await listStaleSites(dependencies);
  for (const [orgId, sites] of groupBy(staleSites, site => site.orgId)) {
    for (const batch of splitIntoBatches(sites, SITES_PER_TRANSACTION)) {
      const siteIds = batch.map(({ siteId }) => siteId);
      await runWithOrganisationLock(dependencies, orgId, async context => {
        const sources = await loadSources(context.database, { siteIds });
        await generateMissingInstances(context, sources);
      });
    }
  }
}
