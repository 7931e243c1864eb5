export type Outcome = 'pass' | 'fail' | 'skipped';

/**
 * One occasion on which a check is to be recorded. It holds no status, which
 * depends on the time: call `getInstanceStatus`.
 */
export type CheckInstance = {
  id: string;
  siteId: string;
  /** Null for a custom pass/fail check, which has `name` instead. */
  templateId: string | null;
  templateVersion: number | null;
  scheduleId: string | null;
  recheckOfRecordId: string | null;
  adhocReason: string | null;
  name: string | null;
  unitLabel: string | null;
  location: string | null;
  localDate: string;
  localTime: string;
  dueAt: string;
  graceMins: number;
  /** An unrecorded instance is missed after this: `dueAt + graceMins`, or later once cooling has started. */
  missedAfter: string;
  startedAt: string | null;
  cancelledAt: string | null;
} & InstanceResult;

/** The fields that `deriveInstanceResult` computes from an instance's records. */
export type InstanceResult = {
  completedRecordId: string | null;
  outcome: Outcome | null;
  isLate: boolean;
};

/** A linked re-check counts as scheduled: it reminds, alerts and can be missed. */
export function isScheduled(
  instance: Pick<CheckInstance, 'scheduleId' | 'recheckOfRecordId'>,
): boolean {
  return instance.scheduleId !== null || instance.recheckOfRecordId !== null;
}

/** Returns the name that a kitchen knows the check by, such as "Dairy fridge". */
export function getCheckName(
  instance: Pick<CheckInstance, 'unitLabel' | 'name'>,
  template: { name: string } | null | undefined,
): string {
  return instance.unitLabel ?? instance.name ?? template?.name ?? '';
}
