import {
  type AuditAction,
  type ClosurePeriod,
  getPeriodKey,
  groupBy,
  removeDuplicates,
  type SiteClosure,
  type SiteClosureInput,
  splitIntoBatches,
} from '@trivet/domain';
import { randomUUID } from 'node:crypto';
import { MAX_ROWS_PER_WRITE } from '../database/connection';
import { matchAny } from '../database/expressions';
import { writeAndReconcile } from '../instances/reconciliation';
import { auditChanges, type WriteContext } from '../transactions';
import { listPeriodClosures, selectSiteClosures } from './queries';

type ClosureChange = {
  before?: SiteClosure;
  after: SiteClosure;
  action?: AuditAction;
};

function getClosureKey(closure: SiteClosureInput): string {
  return `${closure.siteId}|${getPeriodKey(closure)}`;
}

function listSiteIds(closures: SiteClosureInput[]): string[] {
  return removeDuplicates(closures.map(({ siteId }) => siteId));
}

async function saveClosures(
  context: WriteContext,
  changes: ClosureChange[],
): Promise<void> {
  const closures = changes.flatMap(({ before, after }) =>
    before ? [before, after] : [after],
  );
  const affectedSchedules = {
    siteIds: listSiteIds(closures),
    fromDate: closures.map(({ startDate }) => startDate).sort()[0],
  };
  await writeAndReconcile(context, affectedSchedules, async () => {
    for (const batch of splitIntoBatches(changes, MAX_ROWS_PER_WRITE)) {
      await context.database
        .insertInto('siteClosures')
        .values(batch.map(({ after }) => after))
        .onConflict(conflict =>
          conflict.column('id').doUpdateSet(({ ref }) => ({
            name: ref('excluded.name'),
            startDate: ref('excluded.startDate'),
            endDate: ref('excluded.endDate'),
            createdAt: ref('excluded.createdAt'),
            createdBy: ref('excluded.createdBy'),
            deletedAt: ref('excluded.deletedAt'),
          })),
        )
        .execute();
    }
  });
  await auditChanges(context, 'site_closure', changes);
}

/** Returns those of `closures` whose site has another closure with the name and dates of `period`. */
export async function listRedundantClosures(
  context: WriteContext,
  closures: SiteClosure[],
  period: ClosurePeriod,
): Promise<SiteClosure[]> {
  const matches = await listPeriodClosures(
    context,
    listSiteIds(closures),
    period,
  );
  const matchesBySiteId = groupBy(matches, ({ siteId }) => siteId);
  return closures.filter(({ id, siteId }) =>
    matchesBySiteId.get(siteId)?.some(match => match.id !== id),
  );
}

/** Stores and returns those of `inputs` that their site does not already have. */
export async function insertNewClosures(
  context: WriteContext,
  inputs: SiteClosureInput[],
): Promise<SiteClosure[]> {
  const inputsByKey = new Map(
    inputs.map(input => [getClosureKey(input), input]),
  );
  const storedClosures = await selectSiteClosures(context)
    .where('siteId', '=', matchAny(listSiteIds(inputs)))
    .execute();
  for (const closure of storedClosures) {
    inputsByKey.delete(getClosureKey(closure));
  }

  const closures = [...inputsByKey.values()].map(input => ({
    ...input,
    id: randomUUID(),
    createdAt: context.now,
    createdBy: context.user.id,
    deletedAt: null,
  }));
  await saveClosures(
    context,
    closures.map(after => ({ after })),
  );
  return closures;
}

export function changeClosurePeriods(
  context: WriteContext,
  closures: SiteClosure[],
  { name, startDate, endDate }: ClosurePeriod,
): Promise<void> {
  const changes = closures.map(before => {
    const after = { ...before, name, startDate, endDate };
    if (startDate < before.startDate || endDate > before.endDate) {
      // Otherwise a report would show the added dates as closed in advance.
      after.createdAt = context.now;
      after.createdBy = context.user.id;
    }
    return { before, after };
  });
  return saveClosures(context, changes);
}

export function markClosuresDeleted(
  context: WriteContext,
  closures: SiteClosure[],
): Promise<void> {
  return saveClosures(
    context,
    closures.map(before => ({
      before,
      after: { ...before, deletedAt: context.now },
      action: 'delete',
    })),
  );
}
