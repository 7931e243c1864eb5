import type { RecordUpload } from '@trivet/domain';
import { buildRecordUpload } from './builders';
import type { TestKitchen } from './factories';
import { pullChanges } from './recordingKitchen';
import type { ServerControls } from './serverControls';
import { listStoredInstances } from './storedRows';

/** Uploads a record from another device, by default for the kitchen's first instance, and returns its id. */
export async function uploadTestRecord(
  server: ServerControls,
  { admin, site }: TestKitchen,
  fields: Partial<RecordUpload> = {},
): Promise<string> {
  const [instance] = await listStoredInstances(server, site.id);
  const record = buildRecordUpload({
    instance,
    userId: admin.user.id,
    ...fields,
  });
  const { serverTime } = await pullChanges(admin);
  const { body } = await admin.post('/records', {
    deviceId: 'other-tablet',
    sentAt: serverTime,
    records: [record],
  });
  if (body.results[0].status === 'rejected') {
    throw new Error(
      `Record ${record.id} was rejected: ${body.results[0].message}`,
    );
  }
  return record.id;
}
