import {
  createTestClosure,
  createTestKitchen,
  createTestSchedule,
  publishTestTemplate,
} from '../../../__tests__/support/factories';
import { setUpTestServer } from '../../../__tests__/support/startTestServer';
import { listStoredInstances } from '../../../__tests__/support/storedRows';
import { waitForBlockedQuery } from '../../../__tests__/support/waitForBlockedQuery';

const server = setUpTestServer();

describe('writeAndReconcile', () => {
  it('does not cancel an instance that a concurrent transaction records', async () => {
    const { admin, site } = await createTestKitchen(server);
    const [{ id }] = await listStoredInstances(server, site.id);
    const upload = await server.dependencies.database
      .startTransaction()
      .execute();
    await upload
      .updateTable('instances')
      .set({ outcome: 'pass' })
      .where('id', '=', id)
      .execute();

    const closureRequest = createTestClosure(admin, { siteId: site.id });
    await waitForBlockedQuery(server);
    await upload.commit().execute();
    await closureRequest;

    const [instance] = await listStoredInstances(server, site.id);
    expect(instance).toMatchObject({ outcome: 'pass', cancelledAt: null });
  });

  it('gives the new version to schedules that are created during a publication', async () => {
    const { admin, site, template, schedule } = await createTestKitchen(server);

    await Promise.all([
      publishTestTemplate(admin, template.id, { maxC: 4 }),
      ...Array.from({ length: 5 }, () => createTestSchedule(admin, schedule)),
    ]);

    const versions = (await listStoredInstances(server, site.id))
      .filter(({ localDate }) => localDate === '2027-01-12')
      .map(({ templateVersion }) => templateVersion);
    expect(versions).toEqual([2, 2, 2, 2, 2, 2]);
  });
});
