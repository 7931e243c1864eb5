import { createTestKitchen } from '../../../__tests__/support/factories';
import { setUpTestServer } from '../../../__tests__/support/startTestServer';

const server = setUpTestServer();
const PER_SERVICE = { frequency: 'per_service' as const, weekdays: [1] };

it('rejects a new per_service schedule at a site without mealServices', async () => {
  const { admin, schedule } = await createTestKitchen(server);

  const response = await admin.post('/schedules', {
    ...schedule,
    ...PER_SERVICE,
  });

  expect(response.body.error.fieldErrors).toEqual({
    frequency: 'service_times_required',
  });
});

it('rejects a change to per_service at a site without mealServices', async () => {
  const { admin, schedule } = await createTestKitchen(server);

  const response = await admin.patch(`/schedules/${schedule.id}`, PER_SERVICE);

  expect(response.body.error.fieldErrors).toEqual({
    frequency: 'service_times_required',
  });
});

it('rejects removing the last service of a site with a per_service schedule', async () => {
  const { admin, site } = await createTestKitchen(server, {
    site: { mealServices: [{ name: 'Lunch', time: '12:00' }] },
    schedule: PER_SERVICE,
  });

  const response = await admin.patch(`/sites/${site.id}`, { mealServices: [] });

  expect(response.body.error.fieldErrors).toEqual({
    mealServices: 'service_times_in_use',
  });
});
