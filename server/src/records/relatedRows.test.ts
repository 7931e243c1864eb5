import { createRecordingKitchen } from '../../../__tests__/support/recordingKitchen';
import { setUpTestServer } from '../../../__tests__/support/startTestServer';
import { loadRelatedRows } from './relatedRows';

const server = setUpTestServer();

it.each(['instances', 'records', 'schedules', 'templateVersions'])(
  'reads the same values from %s as a plain select',
  async table => {
    const { database } = server.dependencies;
    const kitchen = await createRecordingKitchen(server);
    const upload = kitchen.buildUpload({ valueC: 3 });
    await kitchen.uploadRecords([upload]);
    await kitchen.admin.post(`/records/${upload.id}/void`, {
      reason: 'Wrong fridge',
    });

    const rows = await loadRelatedRows(database, [upload]);

    expect(rows[table]).toHaveLength(1);
    expect(
      await database.selectFrom(table).selectAll().execute(),
    ).toContainEqual(expect.objectContaining(rows[table][0]));
  },
);
