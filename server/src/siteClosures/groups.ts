import {
  type ClosureGroup,
  type ClosureGroupUpdate,
  getPeriodKey,
  groupClosures,
  type Page,
  type SiteClosure,
} from '@trivet/domain';
import type { UserContext } from '../context';
import { createNotFoundError } from '../http/errors';
import { getSites } from '../sites/queries';
import { changeConfiguration } from '../transactions';
import { listPeriodClosures, selectSiteClosures } from './queries';
import {
  changeClosurePeriods,
  listRedundantClosures,
  markClosuresDeleted,
} from './writes';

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
  const closures = await listPeriodClosures(context, group.siteIds, group);
  if (closures.length === 0) {
    throw createNotFoundError('Site closure', getPeriodKey(group));
  }
  return closures;
}

/** Merges the group into another that already has `period`. */
export function updateClosureGroup(
  userContext: UserContext,
  { group, period }: ClosureGroupUpdate,
): Promise<void> {
  return changeConfiguration(userContext, async context => {
    const closures = await getGroupClosures(context, group);
    const redundantClosures = await listRedundantClosures(
      context,
      closures,
      period,
    );
    await markClosuresDeleted(context, redundantClosures);
    await changeClosurePeriods(
      context,
      closures.filter(closure => !redundantClosures.includes(closure)),
      period,
    );
  });
}

export function deleteClosureGroup(
  userContext: UserContext,
  group: ClosureGroup,
): Promise<void> {
  return changeConfiguration(userContext, async context =>
    markClosuresDeleted(context, await getGroupClosures(context, group)),
  );
}
