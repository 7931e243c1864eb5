import type { Page, Schedule } from '@trivet/domain';
import type { UserContext } from '../context';
import { SCHEDULE_COLUMNS } from '../database/columns';
import { matchAny } from '../database/expressions';
import { selectInScope } from '../database/scope';
import { createNotFoundError } from '../http/errors';
import { buildPage, PAGE_SIZE } from '../http/pagination';
import { resolveSiteIds } from '../sites/queries';

function selectSchedules({ database, user }: UserContext) {
  return selectInScope(database, user, 'schedules').select(SCHEDULE_COLUMNS);
}

export async function listSchedules(
  context: UserContext,
  { siteId, cursor }: { siteId?: string; cursor?: string },
): Promise<Page<Schedule>> {
  let query = selectSchedules(context)
    .where('siteId', '=', matchAny(await resolveSiteIds(context, siteId)))
    .orderBy('id')
    .limit(PAGE_SIZE + 1);
  if (cursor) {
    query = query.where('id', '>', cursor);
  }
  return buildPage(await query.execute(), schedule => schedule.id);
}

export function getSchedule(
  context: UserContext,
  id: string,
): Promise<Schedule> {
  return selectSchedules(context)
    .where('id', '=', id)
    .executeTakeFirstOrThrow(() => createNotFoundError('Schedule', id));
}

export function listSiteSchedules(
  context: UserContext,
  siteIds: string[],
): Promise<Schedule[]> {
  return selectSchedules(context)
    .where('siteId', '=', matchAny(siteIds))
    .execute();
}

/** Lists the site's active schedules whose template is published. */
export function listRunningSchedules(
  context: UserContext,
  siteId: string,
): Promise<Schedule[]> {
  const publishedIds = selectInScope(
    context.database,
    context.user,
    'templates',
  )
    .select('id')
    .where('status', '=', 'published');
  return selectSchedules(context)
    .where('siteId', '=', siteId)
    .where('active', '=', true)
    .where('templateId', 'in', publishedIds)
    .orderBy('id')
    .execute();
}
