import {
  type BulkClosureInput,
  type BulkClosureResult,
  removeDuplicates,
  type SiteClosure,
  type SiteClosureInput,
  siteClosureInputSchema,
} from '@trivet/domain';
import { randomUUID } from 'node:crypto';
import type { UserContext } from '../context';
import { splitIntoBatches } from '../database/batches';
import { matchAny } from '../database/expressions';
import { createValidationError } from '../http/errors';
import { applyPatch, type Patch, requireUnchanged } from '../http/input';
import { writeAndReconcile } from '../instances/reconciliation';
import { getSite, getSites } from '../sites/queries';
import {
  auditChanges,
  changeConfiguration,
  type WriteContext,
} from '../transactions';
import { getSiteClosure, selectSiteClosures } from './queries';

function getClosureKey(closure: SiteClosureInput): string {
  const { siteId, startDate, endDate, name } = closure;
  return [siteId, startDate, endDate, name.toLowerCase()].join('|');
}

function getAffectedSchedules(closures: SiteClosureInput[]) {
  return {
    siteIds: removeDuplicates(closures.map(({ siteId }) => siteId)),
    fromDate: closures.map(({ startDate }) => startDate).sort()[0],
  };
}

/** Stores and returns those of `inputs` that their site does not already have. */
async function insertNewClosures(
  context: WriteContext,
  inputs: SiteClosureInput[],
): Promise<SiteClosure[]> {
  const { database, user, now } = context;
  const inputsByKey = new Map(
    inputs.map(input => [getClosureKey(input), input]),
  );
  const storedClosures = await selectSiteClosures(context)
    .where('siteId', '=', matchAny(getAffectedSchedules(inputs).siteIds))
    .execute();
  for (const closure of storedClosures) {
    inputsByKey.delete(getClosureKey(closure));
  }

  const closures = [...inputsByKey.values()].map(input => ({
    ...input,
    id: randomUUID(),
    createdAt: now,
    createdBy: user.id,
    deletedAt: null,
  }));
  await writeAndReconcile(context, getAffectedSchedules(closures), async () => {
    for (const batch of splitIntoBatches(closures)) {
      await database.insertInto('siteClosures').values(batch).execute();
    }
  });
  await auditChanges(
    context,
    'site_closure',
    closures.map(after => ({ after })),
  );
  return closures;
}

async function saveClosure(
  context: WriteContext,
  before: SiteClosure,
  after: SiteClosure,
): Promise<void> {
  await writeAndReconcile(context, getAffectedSchedules([before, after]), () =>
    context.database
      .updateTable('siteClosures')
      .set(after)
      .where('id', '=', before.id)
      .execute(),
  );
  const action = after.deletedAt === null ? 'edit' : 'delete';
  await auditChanges(context, 'site_closure', [{ before, after, action }]);
}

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
    if (after.startDate < before.startDate || after.endDate > before.endDate) {
      // Otherwise a report would show the added dates as closed in advance.
      after.createdAt = context.now;
      after.createdBy = context.user.id;
    }
    await saveClosure(context, before, after);
    return after;
  });
}

export function deleteSiteClosure(
  userContext: UserContext,
  id: string,
): Promise<void> {
  return changeConfiguration(userContext, async context => {
    const closure = await getSiteClosure(context, id);
    await saveClosure(context, closure, { ...closure, deletedAt: context.now });
  });
}
