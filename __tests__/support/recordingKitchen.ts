import {
  type CheckInstance,
  type CheckRecord,
  isAlertOpen,
  type RecordUpload,
  type SyncResponse,
} from '@trivet/domain';
import { type ApiClient, requireStatus } from './apiClient';
import {
  buildCorrectiveActionInput,
  buildRecordUpload,
  DEFAULT_DATE,
} from './builders';
import { createTestKitchen } from './factories';
import type { TestServer } from './startTestServer';
import { listStoredAlerts, listStoredInstances } from './storedRows';

export const FAILED_READING = {
  valueC: 7.2,
  correctiveAction: buildCorrectiveActionInput(),
};

export async function pullChanges(
  client: ApiClient,
  query: Record<string, string> = {},
): Promise<SyncResponse> {
  return requireStatus(
    await client.get(`/sync?${new URLSearchParams(query)}`),
    200,
  );
}

/** Creates a test kitchen and moves the clock to when its first instance is due. */
export async function createRecordingKitchen(
  server: TestServer,
  overrides?: Parameters<typeof createTestKitchen>[1],
) {
  const kitchen = await createTestKitchen(server, overrides);
  const { admin, site } = kitchen;
  const [instance] = await listStoredInstances(server, site.id);
  await server.setTime(instance.dueAt);

  function buildUpload(fields: Partial<RecordUpload> = {}): RecordUpload {
    return buildRecordUpload({ instance, userId: admin.user.id, ...fields });
  }

  function uploadRecords(records: unknown[], client: ApiClient = admin) {
    const sentAt = server.dependencies.clock.getCurrentTime();
    return client.post('/records', { deviceId: 'tablet', sentAt, records });
  }

  return {
    ...kitchen,
    instance,
    buildUpload,
    uploadRecords,
    /** Uploads one record and returns its `UploadResult`. */
    async uploadRecord(fields?: Partial<RecordUpload>, client?: ApiClient) {
      const response = await uploadRecords([buildUpload(fields)], client);
      return response.body.results[0];
    },
    async findRecord(id: string): Promise<CheckRecord | undefined> {
      const { records } = await pullChanges(admin);
      return records.find(record => record.id === id);
    },
    async findInstance(id = instance.id): Promise<CheckInstance | undefined> {
      const { instances } = await pullChanges(admin);
      return instances.find(candidate => candidate.id === id);
    },
    async listOpenAlertKinds() {
      const alerts = await listStoredAlerts(server, site.id);
      return alerts.filter(isAlertOpen).map(({ kind }) => kind);
    },
  };
}

/** `localTime` is on the date of `START_TIME`. */
export function toTestInstant(localTime: string): string {
  return `${DEFAULT_DATE}T${localTime}:00.000Z`;
}

export async function raiseAlertsAt(server: TestServer, localTime: string) {
  await server.setTime(toTestInstant(localTime));
  await server.runJob('raiseAlerts');
}
