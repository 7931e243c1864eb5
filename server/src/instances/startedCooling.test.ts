import {
  createTestClosure,
  publishTestTemplate,
} from '../../../__tests__/support/factories';
import { createRecordingKitchen } from '../../../__tests__/support/recordingKitchen';
import { setUpTestServer } from '../../../__tests__/support/startTestServer';

const server = setUpTestServer();
let kitchen;

beforeEach(async () => {
  kitchen = await createRecordingKitchen(server, {
    template: { type: 'cooling' },
  });
});

function startCooling() {
  const { id, dueAt } = kitchen.instance;
  return kitchen.admin.post(`/instances/${id}/start`, { startedAt: dueAt });
}

function editSchedule(patch) {
  return kitchen.admin.patch(`/schedules/${kitchen.schedule.id}`, patch);
}

function publishTemplate(changes) {
  return publishTestTemplate(kitchen.admin, kitchen.template.id, changes);
}

function closeSite() {
  return createTestClosure(kitchen.admin, { siteId: kitchen.site.id });
}

it.each([
  ['a publication', () => publishTemplate({ coolingMaxMins: 120 })],
  ['a shorter grace period', () => editSchedule({ graceMins: 5 })],
  ['the removal of its time', () => editSchedule({ times: ['11:00'] })],
  ['a closure', closeSite],
])('keeps a started instance unchanged by %s', async (_change, applyChange) => {
  const { body: startedInstance } = await startCooling();

  await applyChange();

  expect(await kitchen.findInstance()).toEqual(startedInstance);
});

it('reinstates an instance that was cancelled before its start arrived', async () => {
  await closeSite();

  await startCooling();

  expect((await kitchen.findInstance()).cancelledAt).toBeNull();
});
