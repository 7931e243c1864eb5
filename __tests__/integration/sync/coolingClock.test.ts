import { addMinutes, MS_PER_MINUTE } from '@trivet/domain';
import { createFakeClock } from '../../../dev/fakes/createFakeClock';
import { createFakeServices } from '../../../dev/fakes/createFakeServices';
import { sampleDeviceClock } from '../../../src/cooling/clock/batchClockThunks';
import { getDraftProgress } from '../../../src/cooling/coolingDraft';
import { selectOpenDrafts } from '../../../src/cooling/coolingSelectors';
import {
  startBatch,
  storeCoolingDraft,
} from '../../../src/cooling/coolingThunks';
import { getAppTime } from '../../../src/sync/correctedTime';
import { buildCoolingDraft } from '../../support/cooling';
import { type HeadlessApp, setUpSyncTest } from '../../support/setUpSyncTest';

const { server, kitchen, openApp, createSignedInDevice } = setUpSyncTest();
const BATCH_START = '2027-01-11T09:55:00.000Z';
let app: HeadlessApp;

/** Moves to `elapsedMins` after the start, with the device's clock `errorMins` ahead. */
async function setClocks(elapsedMins: number, errorMins: number) {
  await server.setTime(addMinutes(BATCH_START, elapsedMins));
  app.device.clock.setTime(addMinutes(BATCH_START, elapsedMins + errorMins));
  app.device.getUptimeMs = () => elapsedMins * MS_PER_MINUTE;
}

async function attemptSync(connection: string) {
  app.network.setOnline(connection === 'online');
  await app.runSync();
}

async function startBatchWithClockError(errorMins: number, connection: string) {
  await setClocks(0, errorMins);
  await attemptSync(connection);
  const batch = buildCoolingDraft();
  batch.instance.siteId = kitchen.site.id;
  const at = app.store.dispatch(getAppTime());
  await app.store.dispatch(
    startBatch(batch, { at, valueC: 75, enteredAt: at }),
  );
  await app.runSync();
}

/** The first stage lasts 90 minutes. */
function getElapsedMins(): number {
  const [draft] = selectOpenDrafts(app.getState());
  return (
    90 - getDraftProgress(draft, app.store.dispatch(getAppTime())).remainingMins
  );
}

beforeEach(async () => {
  const device = createFakeServices({
    apiUrl: server.url,
    clock: createFakeClock(BATCH_START),
  });
  app = await openApp(await createSignedInDevice(kitchen.cook, device));
});

it.each([
  [0, 'online', -30, 'online'],
  [0, 'online', -30, 'offline'],
  [0, 'offline', -30, 'online'],
  [0, 'online', -3, 'online'],
  [0, 'online', 30, 'online'],
  [30, 'offline', 30, 'online'],
  [30, 'offline', 0, 'online'],
  [30, 'online', 0, 'offline'],
  [30, 'online', 0, 'online'],
  [-30, 'online', 0, 'online'],
])(
  'keeps the elapsed time when a clock error of %i minutes %s becomes %i %s',
  async (startErrorMins, startConnection, errorMins, connection) => {
    await startBatchWithClockError(startErrorMins, startConnection);

    await setClocks(100, errorMins);
    app.store.dispatch(sampleDeviceClock());
    await attemptSync(connection);

    expect(getElapsedMins()).toBe(100);
  },
);

it('keeps the elapsed time when the clock is set back while the app is closed', async () => {
  await startBatchWithClockError(0, 'offline');

  await setClocks(100, -30);
  await app.restartStore();

  expect(getElapsedMins()).toBe(100);
});

it('corrects a draft once when it is stored again', async () => {
  await startBatchWithClockError(30, 'offline');
  await setClocks(100, 30);
  await attemptSync('online');

  await app.store.dispatch(
    storeCoolingDraft(selectOpenDrafts(app.getState())[0]),
  );
  await app.restartStore();

  expect(getElapsedMins()).toBe(100);
});
