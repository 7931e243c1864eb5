import { z } from 'zod';
import type { CheckInstance } from '../instances/instance';
import type { CheckRecord } from '../records/record';
import { idSchema } from '../validation/fields';
import type { Alert, AlertKind } from './alert';

const MAX_DEADLINE_LIMIT = 100;

export const alertFilterSchema = z.object({
  siteId: idSchema.optional(),
  status: z.enum(['open', 'closed']).default('open'),
  /** Keeps each site's newest open alerts of each deadline kind, up to this count. */
  deadlineLimit: z.coerce
    .number()
    .int()
    .min(0)
    .max(MAX_DEADLINE_LIMIT)
    .optional(),
});
export type AlertFilter = z.output<typeof alertFilterSchema>;

export const siteAcknowledgementSchema = z.object({ siteId: idSchema });
export type SiteAcknowledgementResult = { acknowledgedCount: number };

/** An item of `GET /alerts/counts`. */
export type OpenAlertCount = {
  siteId: string;
  kind: AlertKind;
  alertCount: number;
};

/** An item of `GET /alerts`. */
export type AlertDetail = Alert & {
  instance: CheckInstance;
  /** The failed record, or the one that completed the instance. Null while it is unrecorded. */
  record: CheckRecord | null;
};

export function buildAlertDetail(
  alert: Alert,
  instance: CheckInstance,
  instanceRecords: CheckRecord[] = [],
): AlertDetail {
  const recordId =
    alert.kind === 'fail' ? alert.refId : instance.completedRecordId;
  const record = instanceRecords.find(({ id }) => id === recordId) ?? null;
  return { ...alert, instance, record };
}
