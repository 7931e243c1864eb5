import {
  type CheckInstance,
  type CheckRecord,
  type DateRange,
  findNewerVersion,
  findTemplateVersion,
  getCheckName,
  getInstanceCategory,
  getRecheckInstanceId,
  groupBy,
  type InstanceCategory,
  isOutsideLimits,
  splitIntoBatches,
  type TemplateVersion,
} from '@trivet/domain';
import { INSTANCE_COLUMNS } from '../database/columns';
import type { Database } from '../database/connection';
import { matchAny } from '../database/expressions';
import { listInstanceRecords } from '../records/queries';
import { listInstanceTemplateVersions } from '../templates/queries';

/** Decoding a result blocks other requests, so each one is kept small. */
const INSTANCES_PER_QUERY = 500;

export type ReportRecord = CheckRecord & {
  checkName: string;
  /** The version that the user saw; undefined for a custom check. */
  template: TemplateVersion | undefined;
  /** The version that was in force instead, if the device held an older one. */
  newerTemplate: TemplateVersion | undefined;
  /** The linked re-check that a corrective action asked for. */
  recheck?: ReportCheck;
};

export type ReportCheck = {
  instance: CheckInstance;
  name: string;
  template: TemplateVersion | undefined;
  category: InstanceCategory | null;
  records: ReportRecord[];
};

type ChecksContext = { database: Database; timezone: string; now: string };

/** In due order. The caller limits the query to sites that it has authorised. */
export function selectInstances(database: Database) {
  return database
    .selectFrom('instances')
    .select(INSTANCE_COLUMNS)
    .orderBy('localDate')
    .orderBy('dueAt')
    .orderBy('unitLabel')
    .orderBy('id');
}

export function listInstances(
  database: Database,
  siteIds: string[],
  { from, to }: DateRange,
): Promise<CheckInstance[]> {
  return selectInstances(database)
    .where('siteId', '=', matchAny(siteIds))
    .where('localDate', '>=', from)
    .where('localDate', '<=', to)
    .execute();
}

async function loadRecords(database: Database, instances: CheckInstance[]) {
  const records: CheckRecord[] = [];
  for (const batch of splitIntoBatches(instances, INSTANCES_PER_QUERY)) {
    const instanceIds = batch.map(({ id }) => id);
    records.push(...(await listInstanceRecords(database, instanceIds)));
  }
  return groupBy(records, ({ instanceId }) => instanceId);
}

async function attachRecords(
  { database, timezone, now }: ChecksContext,
  instances: CheckInstance[],
): Promise<ReportCheck[]> {
  const versions = await listInstanceTemplateVersions(database, instances);
  const recordsByInstanceId = await loadRecords(database, instances);

  return instances.map(instance => {
    const template = findTemplateVersion(versions, instance);
    const name = getCheckName(instance, template);
    const records = (recordsByInstanceId.get(instance.id) ?? []).map(record => {
      const seenVersion = findTemplateVersion(versions, record);
      return Object.assign(record, {
        checkName: name,
        template: seenVersion,
        newerTemplate: record.flags.includes('limits_changed')
          ? findNewerVersion(versions, seenVersion, instance, timezone)
          : undefined,
      });
    });
    const category = getInstanceCategory(instance, now);
    return { instance, name, template, category, records };
  });
}

/** Omits an instance that no total counts, unless it has a (voided) record. */
export async function loadChecks(
  context: ChecksContext,
  instances: CheckInstance[],
): Promise<ReportCheck[]> {
  const checks = await attachRecords(context, instances);

  // Loaded by id, because a re-check can fall after the last date of the range.
  const recheckedRecords = listRecords(checks).filter(({ correctiveActions }) =>
    correctiveActions.some(({ recheckDueAt }) => recheckDueAt !== null),
  );
  const recheckIds = recheckedRecords.map(({ id }) => getRecheckInstanceId(id));
  const rechecks = await attachRecords(
    context,
    await selectInstances(context.database)
      .where('id', '=', matchAny(recheckIds))
      .execute(),
  );
  for (const record of recheckedRecords) {
    record.recheck = rechecks.find(
      ({ instance }) =>
        instance.recheckOfRecordId === record.id &&
        instance.siteId === record.siteId,
    );
  }

  return checks.filter(
    ({ category, records }) => category !== null || records.length > 0,
  );
}

export function listRecords(checks: ReportCheck[]): ReportRecord[] {
  return checks.flatMap(({ records }) => records);
}

/** Returns the version whose limits apply to the record's re-checks and trend. */
export function getEffectiveTemplate({
  template,
  newerTemplate,
}: ReportRecord): TemplateVersion | undefined {
  return newerTemplate ?? template;
}

/** True for a reading that passed on the device but is outside the limits that were in force. */
export function failsOnlyNewerLimits({
  outcome,
  valueC,
  newerTemplate,
}: ReportRecord): boolean {
  return outcome === 'pass' && isOutsideLimits(valueC, newerTemplate);
}

/** Includes voided fails, which stay visible. */
export function isFail(record: ReportRecord): boolean {
  return record.outcome === 'fail' || failsOnlyNewerLimits(record);
}

export function isVoided({ voidedAt }: ReportRecord): boolean {
  return voidedAt !== null;
}
