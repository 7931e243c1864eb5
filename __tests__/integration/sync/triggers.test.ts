import { AppState } from 'react-native';
import { sitesApi } from '../../../src/api/sitesApi';
import {
  connectivityChanged,
  selectIsOffline,
} from '../../../src/sync/syncSlice';
import { watchSyncTriggers } from '../../../src/sync/syncTriggers';
import { type HeadlessApp, setUpSyncTest } from '../../support/setUpSyncTest';
import { waitUntil } from '../../support/waitUntil';

const { kitchen, openApp, createSignedInDevice, listServerRecordIds } =
  setUpSyncTest();
let app: HeadlessApp;

beforeEach(async () => {
  app = await openApp(await createSignedInDevice(kitchen.admin));
  app.store.dispatch(watchSyncTriggers());
  app.network.requestLog.length = 0;
});

afterEach(() => app.runSync());

function reconnectDevice() {
  app.network.setOnline(false);
  app.network.setOnline(true);
}

function enterForeground() {
  const [, listener] = jest.mocked(AppState.addEventListener).mock.lastCall!;
  listener('active');
}

function renameSite() {
  return app.store.dispatch(
    sitesApi.endpoints.updateSite.initiate({
      id: kitchen.site.id,
      name: 'Renamed',
    }),
  );
}

it.each([
  ['reconnecting', reconnectDevice],
  ['entering the foreground', enterForeground],
  ['a mutation', renameSite],
  ['a save', () => app.saveReading()],
])('syncs after %s', async (_trigger, triggerSync) => {
  await triggerSync();

  await expect(
    waitUntil(() => app.network.requestLog.includes('GET /sync')),
  ).resolves.toBeUndefined();
});

it('uploads while the connectivity status wrongly reports offline', async () => {
  app.store.dispatch(connectivityChanged(false));

  const recordId = await app.saveReading();
  await app.runSync();

  expect(await listServerRecordIds()).toEqual([recordId]);
});

it('stops reporting offline as soon as the device reconnects', async () => {
  app.network.setOnline(false);
  await app.runSync();

  app.network.setOnline(true);

  expect(selectIsOffline(app.getState())).toBe(false);
});
