import {
  type ImportResult,
  type Site,
  splitIntoBatches,
  type User,
} from '@trivet/domain';
import { loadUserContext, requirePermission } from '../auth/authentication';
import type { UserContext } from '../context';
import { MAX_ROWS_PER_WRITE } from '../database/connection';
import { writeAndReconcile } from '../instances/reconciliation';
import { selectSites, toSiteRow } from '../sites/queries';
import {
  auditChanges,
  changeConfiguration,
  type WriteContext,
} from '../transactions';
import { enqueueInvitations } from '../users/invitations';
import { selectUsers } from '../users/queries';
import { type EntityWrite, listWrites, summarisePlans } from './importPlan';
import { planSites, SITE_IMPORT_COLUMNS } from './planSites';
import { planUsers, USER_IMPORT_COLUMNS } from './planUsers';
import { readCsv } from './readCsv';

type ImportOptions = { dryRun: boolean };

async function saveSites(
  context: WriteContext,
  writes: EntityWrite<Site>[],
): Promise<void> {
  const siteIds = writes.flatMap(({ before }) => before?.id ?? []);
  await writeAndReconcile(context, { siteIds }, async () => {
    for (const batch of splitIntoBatches(writes, MAX_ROWS_PER_WRITE)) {
      await context.database
        .insertInto('sites')
        .values(batch.map(({ after }) => toSiteRow(after)))
        .onConflict(conflict =>
          conflict.column('id').doUpdateSet(({ ref }) => ({
            name: ref('excluded.name'),
            externalId: ref('excluded.externalId'),
            timezone: ref('excluded.timezone'),
          })),
        )
        .execute();
    }
  });
  await auditChanges(context, 'site', writes);
}

async function saveUsers(
  context: WriteContext,
  writes: EntityWrite<User>[],
): Promise<void> {
  for (const batch of splitIntoBatches(writes, MAX_ROWS_PER_WRITE)) {
    await context.database
      .insertInto('users')
      .values(batch.map(({ after }) => after))
      .onConflict(conflict =>
        conflict.column('id').doUpdateSet(({ ref }) => ({
          displayName: ref('excluded.displayName'),
          role: ref('excluded.role'),
          siteIds: ref('excluded.siteIds'),
        })),
      )
      .execute();
  }
  await auditChanges(context, 'user', writes);
  await enqueueInvitations(
    context,
    writes.filter(({ before }) => !before).map(({ after }) => after),
  );
}

export function importSites(
  userContext: UserContext,
  file: Buffer,
  { dryRun }: ImportOptions,
): Promise<ImportResult> {
  const rows = readCsv(file, SITE_IMPORT_COLUMNS);
  return changeConfiguration(userContext, async context => {
    const plans = planSites(
      rows,
      await selectSites(context).execute(),
      context.user.orgId,
    );
    const result = summarisePlans(plans);
    if (!dryRun) {
      await saveSites(context, listWrites(plans));
    }
    return result;
  });
}

export function importUsers(
  userContext: UserContext,
  file: Buffer,
  { dryRun }: ImportOptions,
): Promise<ImportResult> {
  const rows = readCsv(file, USER_IMPORT_COLUMNS);
  return changeConfiguration(userContext, async context => {
    // Read again under the lock, or two admins' imports could each demote the other.
    const { user: importer } = await loadUserContext(context, context.user.id);
    requirePermission(importer, 'manageUsers');
    const plans = planUsers(rows, {
      importer,
      users: await selectUsers(context).execute(),
      sites: await selectSites(context).execute(),
    });
    const result = summarisePlans(plans);
    if (!dryRun) {
      await saveUsers(context, listWrites(plans));
    }
    return result;
  });
}
