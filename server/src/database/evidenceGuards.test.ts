import {
  createRecordingKitchen,
  FAILED_READING,
} from '../../../__tests__/support/recordingKitchen';
import { setUpTestServer } from '../../../__tests__/support/startTestServer';

const server = setUpTestServer();

beforeAll(async () => {
  const kitchen = await createRecordingKitchen(server);
  await kitchen.uploadRecord(FAILED_READING);
});

describe('PostgreSQL', () => {
  it.each([
    'delete from records',
    'truncate records cascade',
    'update records set value_c = 3',
    "update records set outcome = 'pass'",
    'update records set device_time = now()',
    'delete from corrective_actions',
    "update photos set content = ''",
    "update template_versions set content = '{}'",
    'update audit_entries set at = now()',
    'delete from audit_entries',
  ])('refuses "%s"', async statement => {
    await expect(server.queryRows(statement)).rejects.toThrow('append-only');
  });

  it('allows editing a record’s note', async () => {
    const rows = await server.queryRows(
      "update records set note = 'Edited' returning note",
    );

    expect(rows).toEqual([{ note: 'Edited' }]);
  });
});
