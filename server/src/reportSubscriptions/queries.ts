import {
  canAccessSite,
  type ListedReportSubscription,
  type Page,
  removeDuplicates,
  type ReportSubscription,
  type Site,
} from '@trivet/domain';
import { sql } from 'kysely';
import type { UserContext } from '../context';
import { USER_COLUMNS } from '../database/columns';
import type { Database } from '../database/connection';
import { matchAny } from '../database/expressions';
import { selectInScope } from '../database/scope';
import { createNotFoundError } from '../http/errors';
import { buildPage, type NameCursor, paginateByName } from '../http/pagination';
import { getSite, selectSitesById } from '../sites/queries';

export function selectSubscriptions({ database, user }: UserContext) {
  return selectInScope(database, user, 'reportSubscriptions').selectAll();
}

export function getSubscription(
  context: UserContext,
  id: string,
): Promise<ReportSubscription> {
  return selectSubscriptions(context)
    .where('id', '=', id)
    .executeTakeFirstOrThrow(() =>
      createNotFoundError('Report subscription', id),
    );
}

/**
 * Maps each subscription's id to the sites that its emails cover: the active
 * ones and, if its address is a user's, only those that the user can access now.
 */
export async function loadDeliverableSites(
  database: Database,
  subscriptions: ReportSubscription[],
): Promise<Map<string, Site[]>> {
  const siteIds = removeDuplicates(
    subscriptions.flatMap(subscription => subscription.siteIds),
  );
  const sites = await selectSitesById(database, siteIds)
    .where('active', '=', true)
    .execute();
  const sitesById = new Map(sites.map(site => [site.id, site]));
  const users = await database
    .selectFrom('users')
    .select(USER_COLUMNS)
    .where('email', '=', matchAny(subscriptions.map(({ email }) => email)))
    .execute();

  return new Map(
    subscriptions.map(subscription => {
      const user = users.find(
        ({ orgId, email }) =>
          orgId === subscription.orgId && email === subscription.email,
      );
      const deliverableSites = subscription.siteIds
        .flatMap(siteId => sitesById.get(siteId) ?? [])
        .filter(site => !user || (user.active && canAccessSite(user, site)));
      return [subscription.id, deliverableSites];
    }),
  );
}

export async function listSubscriptions(
  context: UserContext,
  { siteId, cursor }: { siteId?: string; cursor?: NameCursor },
): Promise<Page<ListedReportSubscription>> {
  let query = paginateByName(selectSubscriptions(context), 'email', cursor);
  if (siteId) {
    await getSite(context, siteId);
    query = query.where(sql<boolean>`${siteId} = any(site_ids)`);
  }
  const subscriptions = await query.execute();
  const deliverableSites = await loadDeliverableSites(
    context.database,
    subscriptions,
  );

  const items = subscriptions.map(subscription => {
    const deliverableIds = new Set(
      deliverableSites.get(subscription.id)?.map(({ id }) => id),
    );
    const omittedSiteIds = subscription.siteIds.filter(
      id => !deliverableIds.has(id),
    );
    return { ...subscription, omittedSiteIds };
  });
  return buildPage(items, ({ email, id }) => [email, id]);
}
