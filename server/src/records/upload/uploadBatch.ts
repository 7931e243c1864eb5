import type {
  Alert,
  CheckInstance,
  CheckRecord,
  RecordUpload,
  User,
} from '@trivet/domain';
import type { AuditChange } from '../../audit/auditEntries';
import type { Database } from '../../database/connection';
import { matchAny } from '../../database/expressions';
import { lockInstances } from '../instanceQueries';
import type { Photo } from '../photos';
import { RECORD_COLUMNS, type RecordRow } from '../queries';
import { loadReferences, type References } from '../references';
import { listCandidateIds } from '../resolveInstance';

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
  recordedInstances: Map<string, CheckInstance>;
  recheckInstances: CheckInstance[];
  photos: Photo[];
  alerts: Map<string, Alert>;
  auditChanges: AuditChange[];
};

/**
 * One request's unit of work. `instancesById` and `recordsById` start as the
 * stored rows and follow each applied upload, so a later upload sees earlier ones.
 */
export type UploadBatch = UploadEnvelope & {
  references: References;
  instancesById: Map<string, CheckInstance>;
  recordsById: Map<string, RecordRow>;
  writes: PendingWrites;
};

/** Unscoped, because an id that another site uses must be rejected rather than inserted. */
function listRelatedRecords(
  transaction: Database,
  uploads: RecordUpload[],
  instanceIds: string[],
): Promise<RecordRow[]> {
  const recordIds = uploads
    .flatMap(({ id, instance }) => [id, instance.recheckOfRecordId])
    .filter(id => id !== null);
  return transaction
    .selectFrom('records')
    .select(RECORD_COLUMNS)
    .where(where =>
      where('id', '=', matchAny(recordIds)).or(
        'instanceId',
        '=',
        matchAny(instanceIds),
      ),
    )
    .execute();
}

export async function loadBatch(
  transaction: Database,
  envelope: UploadEnvelope,
  uploads: RecordUpload[],
): Promise<UploadBatch> {
  const instanceIds = listCandidateIds(uploads.map(({ instance }) => instance));
  const references = await loadReferences(
    transaction,
    envelope.uploader,
    uploads,
  );
  const instancesById = await lockInstances(transaction, instanceIds);
  const records = await listRelatedRecords(transaction, uploads, instanceIds);

  return {
    ...envelope,
    references,
    instancesById,
    recordsById: new Map(records.map(record => [record.id, record])),
    writes: {
      newRecords: [],
      editedRecords: new Set(),
      recordedInstances: new Map(),
      recheckInstances: [],
      photos: [],
      alerts: new Map(),
      auditChanges: [],
    },
  };
}
