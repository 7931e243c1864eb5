import type { Page, Site } from '@trivet/domain';
import type { UserContext } from '../context';
import { SITE_COLUMNS } from '../database/columns';
import type { Database } from '../database/connection';
import { matchAny } from '../database/expressions';
import { selectInScope } from '../database/scope';
import { createNotFoundError } from '../http/errors';
import { buildPage, paginateByName } from '../http/pagination';
import { matchSearch, type SearchQuery } from '../http/search';

export function toSiteRow(site: Site) {
  return { ...site, mealServices: JSON.stringify(site.mealServices) };
}

export function selectSites({ database, user }: UserContext) {
  return selectInScope(database, user, 'sites').select(SITE_COLUMNS);
}

/** Has no scope, so `ids` must come from a job or from a scoped query. */
export function selectSitesById(database: Database, ids: string[]) {
  return database
    .selectFrom('sites')
    .select(SITE_COLUMNS)
    .where('id', '=', matchAny(ids));
}

export async function listSites(
  context: UserContext,
  { search, cursor }: SearchQuery,
): Promise<Page<Site>> {
  const sites = await paginateByName(selectSites(context), 'name', cursor)
    .where(matchSearch(['name', 'externalId'], search))
    .execute();
  return buildPage(sites, site => [site.name, site.id]);
}

/** Throws a 404, which names the body `field` if given, for a site outside the user's scope. */
export function getSite(
  context: UserContext,
  id: string,
  field?: string,
): Promise<Site> {
  return selectSites(context)
    .where('id', '=', id)
    .executeTakeFirstOrThrow(() => createNotFoundError('Site', id, field));
}

/** Throws a 404 that names the body `field` unless all of `ids` are in the user's scope. */
export async function getSites(
  context: UserContext,
  ids: string[],
  field: string,
): Promise<Site[]> {
  const sites = await selectSites(context)
    .where('id', '=', matchAny(ids))
    .execute();
  const foundIds = new Set(sites.map(site => site.id));
  const missingId = ids.find(id => !foundIds.has(id));
  if (missingId) {
    throw createNotFoundError('Site', missingId, field);
  }
  return sites;
}

/** Resolves a list's optional `siteId` filter: that site, or all of the user's sites. */
export async function resolveSiteIds(
  context: UserContext,
  siteId: string | undefined,
): Promise<string[]> {
  const sites = siteId
    ? [await getSite(context, siteId)]
    : await selectSites(context).execute();
  return sites.map(site => site.id);
}
