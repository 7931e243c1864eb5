import { createFakeClock } from '../../../dev/fakes/createFakeClock';
import { createFakeServices } from '../../../dev/fakes/createFakeServices';
import { type HeadlessApp, setUpSyncTest } from '../../support/setUpSyncTest';

const { server, kitchen, openApp, createSignedInDevice, listServerRecords } =
  setUpSyncTest();
const SERVER_TIME = '2027-01-11T09:55:00.000Z';
const WRONG_TIMES = [
  '1970-01-01T00:00:00.000Z',
  '2027-01-11T09:40:00.000Z',
  '2028-01-11T09:55:00.000Z',
];
let app: HeadlessApp;

beforeEach(async () => {
  const device = createFakeServices({
    apiUrl: server.url,
    clock: createFakeClock(SERVER_TIME),
  });
  app = await openApp(await createSignedInDevice(kitchen.cook, device));
});

async function syncWithDeviceTime(time: string) {
  app.device.clock.setTime(time);
  await app.runSync();
}

it.each(WRONG_TIMES)(
  "records the server's time offline after a sync at device time %s",
  async time => {
    await syncWithDeviceTime(time);
    app.network.setOnline(false);
    await app.restartStore();

    await app.saveReading();
    app.network.setOnline(true);
    await app.runSync();

    expect(await listServerRecords()).toMatchObject([
      { deviceTime: SERVER_TIME, flags: [] },
    ]);
  },
);

it('stores and flags a record whose clock was changed offline', async () => {
  app.device.clock.setTime('2027-01-11T09:30:00.000Z');

  await app.saveReading();
  await app.runSync();

  expect(await listServerRecords()).toMatchObject([
    { flags: ['clock_mismatch'] },
  ]);
});

it('stops correcting once the clock is fixed', async () => {
  await syncWithDeviceTime(WRONG_TIMES[0]);

  await syncWithDeviceTime(SERVER_TIME);

  expect(app.getState().preferences.clockOffsetMs).toBe(0);
});

it('evicts nothing when the clock is a year ahead', async () => {
  await app.saveReading();
  await app.runSync();

  await syncWithDeviceTime('2028-01-11T09:55:00.000Z');

  expect(app.findCheck().instance.outcome).toBe('pass');
});
