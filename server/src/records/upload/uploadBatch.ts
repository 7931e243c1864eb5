import type { Alert, CheckRecord, RecordUpload, User } from '@trivet/domain';
import type { AuditChange } from '../../audit/auditEntries';
import type { Database } from '../../database/connection';
import { indexInstances, type ReadInstances } from '../instanceQueries';
import type { Photo } from '../photos';
import type { RecordRow } from '../queries';
import { getReferencesInScope, type References } from '../references';
import { loadRelatedRows } from '../relatedRows';

export type UploadEnvelope = {
  uploader: User;
  deviceId: string;
  sentAt: string;
  serverTime: string;
};

/** What `saveBatch` writes. */
export type PendingWrites = {
  newRecords: CheckRecord[];
  editedRecords: Set<RecordRow>;
  /** The instances of new and edited records, and new re-checks. */
  instanceIds: Set<string>;
  photos: Photo[];
  alerts: Map<string, Alert>;
  auditChanges: AuditChange[];
};

/**
 * One request's unit of work. `instancesById` and `recordsById` start as the
 * stored rows and follow each applied upload, so a later upload sees earlier ones.
 */
export type UploadBatch = UploadEnvelope &
  ReadInstances & {
    references: References;
    recordsById: Map<string, RecordRow>;
    writes: PendingWrites;
  };

export async function loadBatch(
  database: Database,
  envelope: UploadEnvelope,
  uploads: RecordUpload[],
): Promise<UploadBatch> {
  const rows = await loadRelatedRows(database, uploads);
  const records = [...rows.records, ...rows.instanceRecords];

  return {
    references: getReferencesInScope(rows, envelope.uploader),
    recordsById: new Map(records.map(record => [record.id, record])),
    writes: {
      newRecords: [],
      editedRecords: new Set(),
      instanceIds: new Set(),
      photos: [],
      alerts: new Map(),
      auditChanges: [],
    },
    ...indexInstances(rows.instances),
    ...envelope,
  };
}
