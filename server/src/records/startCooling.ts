import {
  type CheckInstance,
  getCoolingLimits,
  getInstanceStatus,
  type InstanceUpload,
  type InstanceWithStatus,
  isAfter,
  startInstance,
  type StartRequest,
} from '@trivet/domain';
import { resolveAlerts } from '../alerts/queries';
import type { UserContext } from '../context';
import { INSTANCE_COLUMNS } from '../database/columns';
import { retryWriteConflicts } from '../database/retryWriteConflicts';
import { selectInScope } from '../database/scope';
import { createNotFoundError, createValidationError } from '../http/errors';
import { buildSaveInstancesQuery, indexInstances } from './instanceQueries';
import { getReferencesInScope } from './references';
import { loadRelatedRows } from './relatedRows';
import { resolveInstance } from './resolveInstance';

async function loadInstance(
  { database, user }: UserContext,
  upload: InstanceUpload,
) {
  const rows = await loadRelatedRows(database, [{ instance: upload }]);
  const references = getReferencesInScope(rows, user);
  if (references.sites.length === 0) {
    throw createNotFoundError('Instance', upload.id);
  }
  const { instancesById, changeXidsById } = indexInstances(rows.instances);
  return {
    ...resolveInstance(upload, references, instancesById),
    changeXidsById,
  };
}

/** The earliest start is kept, and a recorded instance does not change. */
function canStart(instance: CheckInstance, startedAt: string): boolean {
  return (
    instance.outcome === null &&
    (instance.startedAt === null || isAfter(instance.startedAt, startedAt))
  );
}

async function saveStart(
  context: UserContext,
  upload: InstanceUpload,
  startedAt: string,
): Promise<InstanceWithStatus> {
  const { instance, template, changeXidsById } = await loadInstance(
    context,
    upload,
  );
  if (template?.type !== 'cooling') {
    throw createValidationError(
      { startedAt: 'not_allowed' },
      `Instance ${upload.id} is not a cooling check`,
    );
  }
  const now = context.clock.getCurrentTime().toISOString();
  if (!canStart(instance, startedAt)) {
    return { ...instance, status: getInstanceStatus(instance, now) };
  }

  const { coolingMaxMins } = getCoolingLimits(template);
  const startedInstance = startInstance(instance, startedAt, coolingMaxMins);
  const status = getInstanceStatus(startedInstance, now);
  await context.database.transaction().execute(async transaction => {
    await buildSaveInstancesQuery([startedInstance], changeXidsById).execute(
      transaction,
    );
    if (status !== 'missed') {
      await resolveAlerts(transaction, [instance.id], now);
    }
  });
  return { ...startedInstance, status };
}

export async function startCooling(
  context: UserContext,
  id: string,
  { startedAt, instance }: StartRequest,
): Promise<InstanceWithStatus> {
  if (instance && instance.id !== id) {
    throw createValidationError({ 'instance.id': 'invalid' });
  }
  const upload =
    instance ??
    (await selectInScope(context.database, context.user, 'instances')
      .select(INSTANCE_COLUMNS)
      .where('id', '=', id)
      .executeTakeFirstOrThrow(() => createNotFoundError('Instance', id)));
  return retryWriteConflicts(() => saveStart(context, upload, startedAt));
}
