import {
  type ClosurePeriod,
  getPeriodKey,
  type Page,
  type SiteClosure,
} from '@trivet/domain';
import type { UserContext } from '../context';
import { SITE_CLOSURE_COLUMNS } from '../database/columns';
import { matchAny } from '../database/expressions';
import { selectInScope } from '../database/scope';
import { createNotFoundError } from '../http/errors';
import { buildPage, PAGE_SIZE } from '../http/pagination';
import { resolveSiteIds } from '../sites/queries';

/** Omits deleted closures. */
export function selectSiteClosures({ database, user }: UserContext) {
  return selectInScope(database, user, 'siteClosures')
    .select(SITE_CLOSURE_COLUMNS)
    .where('deletedAt', 'is', null);
}

export async function listSiteClosures(
  context: UserContext,
  { siteId, cursor }: { siteId?: string; cursor?: [string, string] },
): Promise<Page<SiteClosure>> {
  let query = selectSiteClosures(context)
    .where('siteId', '=', matchAny(await resolveSiteIds(context, siteId)))
    .orderBy('startDate')
    .orderBy('id')
    .limit(PAGE_SIZE + 1);
  if (cursor) {
    query = query.where(({ eb, refTuple, tuple }) =>
      eb(refTuple('startDate', 'id'), '>', tuple(...cursor)),
    );
  }
  return buildPage(await query.execute(), ({ startDate, id }) => [
    startDate,
    id,
  ]);
}

export function getSiteClosure(
  context: UserContext,
  id: string,
): Promise<SiteClosure> {
  return selectSiteClosures(context)
    .where('id', '=', id)
    .executeTakeFirstOrThrow(() => createNotFoundError('Site closure', id));
}

/** Lists the closures at `siteIds` that have the name and dates of `period`. */
export async function listPeriodClosures(
  context: UserContext,
  siteIds: string[],
  period: ClosurePeriod,
): Promise<SiteClosure[]> {
  const candidates = await selectSiteClosures(context)
    .where('siteId', '=', matchAny(siteIds))
    .where('startDate', '=', period.startDate)
    .execute();
  return candidates.filter(
    closure => getPeriodKey(closure) === getPeriodKey(period),
  );
}
