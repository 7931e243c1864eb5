import {
  addDays,
  CACHED_DAY_COUNT,
  getLocalDate,
  type Site,
} from '@trivet/domain';
import type { UserContext } from '../context';
import { loadCheckChanges } from './checkChanges';
import {
  loadOrganisationChanges,
  loadSiteChanges,
} from './configurationChanges';
import type { SyncPosition } from './cursor';

export type Changes = Awaited<ReturnType<typeof loadChanges>>;

export const NO_CHANGES: Changes = {
  sites: [],
  templates: [],
  templateVersions: [],
  schedules: [],
  siteClosures: [],
  teamMembers: [],
  instances: [],
  records: [],
  alerts: [],
  hasMore: false,
};

function getFirstCachedDate(
  sites: Pick<Site, 'timezone'>[],
  now: string,
): string {
  const [earliestToday = getLocalDate(now, 'UTC')] = sites
    .map(({ timezone }) => getLocalDate(now, timezone))
    .sort();
  return addDays(earliestToday, 1 - CACHED_DAY_COUNT);
}

/** Loads the rows of the page at `position`. `sites` come from a scoped query. */
export async function loadChanges(
  context: UserContext,
  sites: Pick<Site, 'id' | 'timezone'>[],
  position: SyncPosition,
  now: string,
) {
  const { since, paging } = position;
  const siteIds = sites.map(({ id }) => id);

  // Configuration is not paged: a later page has only what changed after the first.
  const configurationSince = paging?.firstPageSnapshot ?? since;
  const filter = {
    ...position,
    siteIds,
    fromDate: getFirstCachedDate(sites, now),
  };
  return {
    ...(await loadOrganisationChanges(context, configurationSince)),
    ...(await loadSiteChanges(context, siteIds, configurationSince)),
    ...(await loadCheckChanges(context.database, filter, now)),
  };
}
