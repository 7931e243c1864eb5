import { z } from 'zod';
import type { CheckInstance } from '../instances/instance';
import {
  noteSchema,
  optionalNameSchema,
  optionalNoteSchema,
} from '../validation/fields';
import type { AuditEntry } from './auditEntry';
import type { CheckRecord } from './record';

/** The fields that a manager can edit. Readings, times and outcomes never change. */
export const recordEditSchema = z.object({
  note: optionalNoteSchema,
  probe: optionalNameSchema,
  dishOrSupplier: optionalNameSchema,
});
export type RecordEdit = z.output<typeof recordEditSchema>;

const EDITABLE_RECORD_FIELDS = recordEditSchema.keyof().options;

/** Returns the editable fields that an audit entry changed. An empty value is null. */
export function listFieldChanges({ before, after }: AuditEntry) {
  const toText = (value: unknown) => (typeof value === 'string' ? value : null);
  return EDITABLE_RECORD_FIELDS.map(field => ({
    field,
    before: toText(before?.[field]),
    after: toText(after?.[field]),
  })).filter(change => change.before !== change.after);
}

export const voidRequestSchema = z.object({ reason: noteSchema });

export type RecordLinks = {
  instance: CheckInstance;
  /** The instance's other records: conflicting ones, voided ones and their replacements. */
  otherRecords: CheckRecord[];
  /** The linked re-check that a corrective action asked for. */
  recheck: { instance: CheckInstance; records: CheckRecord[] } | null;
};

/** The response of `GET /records/{id}`. */
export type RecordDetail = CheckRecord &
  RecordLinks & {
    /** Oldest first, including those of the record's corrective actions and alerts. */
    auditEntries: AuditEntry[];
  };
