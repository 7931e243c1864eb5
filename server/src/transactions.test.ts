import { sql } from 'kysely';
import { createTestKitchen } from '../../__tests__/support/factories';
import { setUpTestServer } from '../../__tests__/support/startTestServer';
import { listStoredInstances } from '../../__tests__/support/storedRows';
import { waitForBlockedQuery } from '../../__tests__/support/waitForBlockedQuery';

const server = setUpTestServer();

function lockInstance(transaction, id: string) {
  return sql`select from instances where id = ${id} for update`.execute(
    transaction,
  );
}

it('repeats a configuration change that PostgreSQL aborts as a deadlock', async () => {
  const { admin, site, schedule } = await createTestKitchen(server);
  const instances = await listStoredInstances(server, site.id);
  const [firstId, secondId] = instances.map(({ id }) => id).sort();
  const transaction = await server.dependencies.database
    .startTransaction()
    .execute();
  await lockInstance(transaction, secondId);

  const response = admin.patch(`/schedules/${schedule.id}`, { graceMins: 45 });
  await waitForBlockedQuery(server);
  // PostgreSQL aborts the request, which has waited longer, unless this line is over a second late.
  await Promise.allSettled([lockInstance(transaction, firstId)]);
  await transaction.rollback().execute();

  expect(await response).toMatchObject({
    status: 200,
    body: { graceMins: 45 },
  });
});
