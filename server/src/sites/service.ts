import {
  lacksServiceTimes,
  type Site,
  type SiteInput,
  siteInputSchema,
} from '@trivet/domain';
import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import { requirePermission } from '../auth/authentication';
import type { UserContext } from '../context';
import { createValidationError } from '../http/errors';
import { applyPatch, type Patch } from '../http/input';
import { writeAndReconcile } from '../instances/reconciliation';
import { listSiteSchedules } from '../schedules/queries';
import { auditChanges, changeConfiguration } from '../transactions';
import { getSite, selectSites, toSiteRow } from './queries';

async function requireUniqueExternalId(
  context: UserContext,
  { id, externalId }: Site,
): Promise<void> {
  if (externalId === null) {
    return;
  }
  const duplicate = await selectSites(context)
    .where('externalId', '=', externalId)
    .where('id', '!=', id)
    .executeTakeFirst();
  if (duplicate) {
    throw createValidationError({ externalId: 'duplicate' });
  }
}

async function requireScheduledServices(
  context: UserContext,
  site: Site,
): Promise<void> {
  const schedules = await listSiteSchedules(context, [site.id]);
  if (schedules.some(schedule => lacksServiceTimes(schedule, site))) {
    throw createValidationError(
      { mealServices: 'service_times_in_use' },
      `mealServices must not be empty while site ${site.id} has an active per_service schedule`,
    );
  }
}

export function createSite(
  userContext: UserContext,
  input: SiteInput,
): Promise<Site> {
  return changeConfiguration(userContext, async context => {
    const { database, user } = context;
    const site = { ...input, id: randomUUID(), orgId: user.orgId };
    await requireUniqueExternalId(context, site);
    await database.insertInto('sites').values(toSiteRow(site)).execute();
    await auditChanges(context, 'site', [{ after: site }]);
    return site;
  });
}

/** A change to any field other than `mealServices` needs the `manageSites` permission. */
export function updateSite(
  userContext: UserContext,
  id: string,
  patch: Patch,
): Promise<Site> {
  return changeConfiguration(userContext, async context => {
    const before = await getSite(context, id);
    const after = applyPatch(siteInputSchema, before, patch);
    const { mealServices } = after;
    if (!isDeepStrictEqual({ ...before, mealServices }, after)) {
      requirePermission(context.user, 'manageSites');
    }
    await requireUniqueExternalId(context, after);
    await requireScheduledServices(context, after);

    await writeAndReconcile(context, { siteIds: [id] }, () =>
      context.database
        .updateTable('sites')
        .set(toSiteRow(after))
        .where('id', '=', id)
        .execute(),
    );
    await auditChanges(context, 'site', [{ before, after }]);
    return after;
  });
}
