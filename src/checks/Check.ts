import {
  type CheckInstance,
  type CheckRecord,
  findTemplateVersion,
  getCheckName,
  type TemplateVersion,
} from '@trivet/domain';
import type { CoolingDraft } from '../cooling/coolingDraft';

/** An instance joined with what a screen shows of it. */
export type Check = {
  instance: CheckInstance;
  /** Null for a custom pass/fail check. */
  template: TemplateVersion | null;
  name: string;
  records: CheckRecord[];
  /** Set while this device holds the check's open batch. */
  coolingDraft?: CoolingDraft;
};

export function buildCheck(
  instance: CheckInstance,
  versions: TemplateVersion[],
  records: CheckRecord[] = [],
): Check {
  const template = findTemplateVersion(versions, instance) ?? null;
  return {
    instance,
    template,
    name: getCheckName(instance, template),
    records,
  };
}

export function buildBatchCheck(coolingDraft: CoolingDraft): Check {
  return {
    ...buildCheck(coolingDraft.instance, [coolingDraft.template]),
    coolingDraft,
  };
}

/** Returns the record that gave the check its outcome: in a conflict, the fail. */
export function findOutcomeRecord({
  instance,
  records,
}: Check): CheckRecord | undefined {
  const candidates = records.filter(
    record => record.voidedAt === null && record.outcome === instance.outcome,
  );
  return (
    candidates.find(record => record.id === instance.completedRecordId) ??
    candidates[0]
  );
}
