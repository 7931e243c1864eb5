import {
  type CheckInstance,
  getCoolingLimits,
  getInstanceStatus,
  type InstanceWithStatus,
  isAfter,
  startInstance,
  type StartRequest,
  type User,
} from '@trivet/domain';
import { resolveDeadlineAlerts } from '../alerts/queries';
import type { UserContext } from '../context';
import type { Database } from '../database/connection';
import { createNotFoundError, createValidationError } from '../http/errors';
import { buildSaveInstancesQuery, lockInstances } from './instanceQueries';
import { loadReferences } from './references';
import {
  listCandidateIds,
  type ResolvedInstance,
  resolveInstance,
} from './resolveInstance';

async function lockInstance(
  transaction: Database,
  user: User,
  id: string,
  upload: StartRequest['instance'],
): Promise<ResolvedInstance> {
  if (upload && upload.id !== id) {
    throw createValidationError({ 'instance.id': 'invalid' });
  }
  const instancesById = await lockInstances(
    transaction,
    upload ? listCandidateIds([upload]) : [id],
  );
  const instance = upload ?? instancesById.get(id);
  const references =
    instance && (await loadReferences(transaction, user, [{ instance }]));
  if (!references || references.sites.length === 0) {
    throw createNotFoundError('Instance', id);
  }
  return resolveInstance(instance, references, instancesById);
}

/** The earliest start stands, and a recorded instance does not change. */
function canStart(instance: CheckInstance, startedAt: string): boolean {
  return (
    instance.outcome === null &&
    (instance.startedAt === null || isAfter(instance.startedAt, startedAt))
  );
}

export function startCooling(
  { database, clock, user }: UserContext,
  id: string,
  { startedAt, instance: upload }: StartRequest,
): Promise<InstanceWithStatus> {
  return database.transaction().execute(async transaction => {
    const { instance, template } = await lockInstance(
      transaction,
      user,
      id,
      upload,
    );
    if (template?.type !== 'cooling') {
      throw createValidationError(
        { startedAt: 'not_allowed' },
        `Instance ${id} is not a cooling check`,
      );
    }
    const now = clock.getCurrentTime().toISOString();
    if (!canStart(instance, startedAt)) {
      return { ...instance, status: getInstanceStatus(instance, now) };
    }

    const { coolingMaxMins } = getCoolingLimits(template);
    const startedInstance = startInstance(instance, startedAt, coolingMaxMins);
    const status = getInstanceStatus(startedInstance, now);
    await buildSaveInstancesQuery([startedInstance]).execute(transaction);
    if (status !== 'missed') {
      await resolveDeadlineAlerts(transaction, [instance.id], now);
    }
    return { ...startedInstance, status };
  });
}
