import {
  type ClosureGroup,
  type ClosureGroupUpdate,
  getPeriodKey,
  groupClosures,
  type Page,
  type SiteClosure,
} from '@trivet/domain';
import type { UserContext } from '../context';
import { matchAny } from '../database/expressions';
import { createNotFoundError } from '../http/errors';
import { getSites } from '../sites/queries';
import { changeConfiguration } from '../transactions';
import { selectSiteClosures } from './queries';
import { changeClosurePeriods, markClosuresDeleted } from './writes';

export async function listClosureGroups(
  context: UserContext,
): Promise<Page<ClosureGroup>> {
  return {
    items: groupClosures(await selectSiteClosures(context).execute()),
    nextCursor: null,
  };
}

async function getGroupClosures(
  context: UserContext,
  group: ClosureGroup,
): Promise<SiteClosure[]> {
  await getSites(context, group.siteIds, 'siteIds');
  const candidates = await selectSiteClosures(context)
    .where('siteId', '=', matchAny(group.siteIds))
    .where('startDate', '=', group.startDate)
    .execute();
  const closures = candidates.filter(
    closure => getPeriodKey(closure) === getPeriodKey(group),
  );
  if (closures.length === 0) {
    throw createNotFoundError('Site closure', getPeriodKey(group));
  }
  return closures;
}

export function updateClosureGroup(
  userContext: UserContext,
  { group, period }: ClosureGroupUpdate,
): Promise<void> {
  return changeConfiguration(userContext, async context =>
    changeClosurePeriods(
      context,
      await getGroupClosures(context, group),
      period,
    ),
  );
}

export function deleteClosureGroup(
  userContext: UserContext,
  group: ClosureGroup,
): Promise<void> {
  return changeConfiguration(userContext, async context =>
    markClosuresDeleted(context, await getGroupClosures(context, group)),
  );
}
