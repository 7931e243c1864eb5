import {
  type BulkClosureInput,
  type BulkClosureResult,
  type SiteClosure,
  type SiteClosureInput,
  siteClosureInputSchema,
} from '@trivet/domain';
import type { UserContext } from '../context';
import { createValidationError } from '../http/errors';
import { applyPatch, type Patch, requireUnchanged } from '../http/input';
import { getSite, getSites } from '../sites/queries';
import { changeConfiguration } from '../transactions';
import { getSiteClosure } from './queries';
import {
  changeClosurePeriods,
  insertNewClosures,
  listRedundantClosures,
  markClosuresDeleted,
} from './writes';

export function createSiteClosure(
  userContext: UserContext,
  input: SiteClosureInput,
): Promise<SiteClosure> {
  return changeConfiguration(userContext, async context => {
    await getSite(context, input.siteId, 'siteId');
    const [closure] = await insertNewClosures(context, [input]);
    if (!closure) {
      throw createValidationError({ name: 'duplicate' });
    }
    return closure;
  });
}

export function createSiteClosures(
  userContext: UserContext,
  { siteIds, siteClosures }: BulkClosureInput,
): Promise<BulkClosureResult> {
  return changeConfiguration(userContext, async context => {
    await getSites(context, siteIds, 'siteIds');
    const inputs = siteIds.flatMap(siteId =>
      siteClosures.map(period => ({ ...period, siteId })),
    );
    const createdCount = (await insertNewClosures(context, inputs)).length;
    return { createdCount, unchangedCount: inputs.length - createdCount };
  });
}

export function updateSiteClosure(
  userContext: UserContext,
  id: string,
  patch: Patch,
): Promise<SiteClosure> {
  return changeConfiguration(userContext, async context => {
    const before = await getSiteClosure(context, id);
    const after = applyPatch(siteClosureInputSchema, before, patch);
    requireUnchanged(before, after, ['siteId']);
    if ((await listRedundantClosures(context, [before], after)).length > 0) {
      throw createValidationError({ name: 'duplicate' });
    }
    await changeClosurePeriods(context, [before], after);
    return getSiteClosure(context, id);
  });
}

export function deleteSiteClosure(
  userContext: UserContext,
  id: string,
): Promise<void> {
  return changeConfiguration(userContext, async context => {
    await markClosuresDeleted(context, [await getSiteClosure(context, id)]);
  });
}
