import {
  buildMissingCopies,
  groupBy,
  MAX_SCHEDULES_PER_REQUEST,
  type MealService,
  type ScheduleCopy,
  type ScheduleCopyResult,
  type Site,
} from '@trivet/domain';
import type { UserContext } from '../context';
import { matchAny } from '../database/expressions';
import { createValidationError } from '../http/errors';
import { writeAndReconcile } from '../instances/reconciliation';
import { getSite, getSites } from '../sites/queries';
import {
  auditChanges,
  changeConfiguration,
  type WriteContext,
} from '../transactions';
import { insertSchedules } from './insertSchedules';
import { listRunningSchedules, listSiteSchedules } from './queries';

async function setMealServices(
  context: WriteContext,
  sites: Site[],
  mealServices: MealService[],
): Promise<void> {
  const siteIds = sites.map(({ id }) => id);
  await writeAndReconcile(context, { siteIds }, () =>
    context.database
      .updateTable('sites')
      .set({ mealServices: JSON.stringify(mealServices) })
      .where('id', '=', matchAny(siteIds))
      .execute(),
  );
  await auditChanges(
    context,
    'site',
    sites.map(before => ({ before, after: { ...before, mealServices } })),
  );
}

export function copySchedules(
  userContext: UserContext,
  { sourceSiteId, targetSiteIds }: ScheduleCopy,
): Promise<ScheduleCopyResult> {
  return changeConfiguration(userContext, async context => {
    const sourceSite = await getSite(context, sourceSiteId, 'sourceSiteId');
    const targetSites = await getSites(context, targetSiteIds, 'targetSiteIds');
    const sourceSchedules = await listRunningSchedules(context, sourceSiteId);
    const requestedCount = sourceSchedules.length * targetSites.length;
    if (requestedCount > MAX_SCHEDULES_PER_REQUEST) {
      throw createValidationError(
        { targetSiteIds: 'too_many' },
        `targetSiteIds multiplied by the source's schedules must be at most ${MAX_SCHEDULES_PER_REQUEST}, received ${requestedCount}`,
      );
    }

    const schedulesBySiteId = groupBy(
      await listSiteSchedules(context, targetSiteIds),
      ({ siteId }) => siteId,
    );
    const copies = targetSiteIds.flatMap(siteId =>
      buildMissingCopies(
        sourceSchedules,
        siteId,
        schedulesBySiteId.get(siteId) ?? [],
      ).map(copy => ({ ...copy, effectiveFrom: context.now })),
    );

    // A per-service schedule would generate nothing at a site without service times.
    const perServiceSiteIds = new Set(
      copies
        .filter(({ frequency }) => frequency === 'per_service')
        .map(({ siteId }) => siteId),
    );
    const sitesWithoutServices = targetSites.filter(
      site => site.mealServices.length === 0 && perServiceSiteIds.has(site.id),
    );
    await setMealServices(
      context,
      sitesWithoutServices,
      sourceSite.mealServices,
    );
    await insertSchedules(context, copies);

    return {
      createdCount: copies.length,
      unchangedCount: requestedCount - copies.length,
      updatedSiteCount: sitesWithoutServices.length,
    };
  });
}
