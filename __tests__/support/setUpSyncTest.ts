import { getLocalDate, type SessionResponse } from '@trivet/domain';
import { setImmediate } from 'node:timers/promises';
import type { FakeServices } from '../../dev/fakes/createFakeServices';
import { startSession } from '../../src/auth/sessionThunks';
import '../../src/i18n';
import { type NewRecord, saveRecord } from '../../src/recording/saveRecord';
import { getAppTime } from '../../src/sync/correctedTime';
import { requestSync, stopSyncing } from '../../src/sync/syncTriggers';
import { selectTodayChecks } from '../../src/today/todaySelectors';
import type { SessionClient } from './apiClient';
import { createId } from './builders';
import {
  createFridgeRound,
  createTestUser,
  signIn,
  type TestKitchen,
} from './factories';
import { setUpAppTest } from './setUpAppTest';
import { waitUntil } from './waitUntil';

export type HeadlessApp = Awaited<
  ReturnType<ReturnType<typeof setUpSyncTest>['openApp']>
>;

/** Gives each test a kitchen with two fridge checks due now, and a cook. */
export function setUpSyncTest() {
  const appTest = setUpAppTest();
  const { server, setTime, startStore, createSignedInDevice } = appTest;
  const kitchen = {} as TestKitchen & { cook: SessionClient };

  /** Runs the store and sync engine on `device`, by default a new one of the cook's. */
  async function openApp(existingDevice?: FakeServices) {
    const device = existingDevice ?? (await createSignedInDevice(kitchen.cook));
    const app = {
      device,
      network: device.network,
      store: await startStore(device),
      getState: () => app.store.getState(),
      listStatuses: () =>
        app.getState().queue.orderedEntries.map(({ status }) => status),

      /** Also waits for the syncs that this one requests. */
      async runSync() {
        await app.store.dispatch(requestSync());
        // A queued sync starts in a later microtask.
        await setImmediate();
        await waitUntil(() => !app.getState().sync.isSyncing);
      },
      async restartStore() {
        await app.store.dispatch(stopSyncing());
        app.store = await startStore(device);
        await app.runSync();
      },
      async signInAs({ user }: Pick<SessionResponse, 'user'>) {
        await app.store.dispatch(
          startSession(await signIn(server, user.email)),
        );
        await app.runSync();
      },
      findCheck(name = 'Dairy fridge') {
        const { id, timezone } = kitchen.site;
        const today = getLocalDate(app.store.dispatch(getAppTime()), timezone);
        return selectTodayChecks(app.getState(), id, today).find(
          check => check.name === name,
        )!;
      },
      /** Resolves the record's id without waiting for its sync. */
      async saveReading(name?: string, fields: Partial<NewRecord> = {}) {
        const { instance, template } = app.findCheck(name);
        const { timezone } = kitchen.site;
        const record = {
          id: createId(),
          instance,
          template,
          timezone,
          valueC: 3,
          ...fields,
        };
        await app.store.dispatch(saveRecord(record));
        return record.id;
      },
      async takePhoto() {
        const { photoName } = (await device.camera.takePhoto()) as {
          photoName: string;
        };
        return photoName;
      },
    };
    await app.runSync();
    return app;
  }

  function listServerRecords() {
    return server.queryRows(
      'select * from records where site_id = $1 order by id',
      [kitchen.site.id],
    );
  }

  async function listServerRecordIds(): Promise<string[]> {
    return (await listServerRecords()).map(({ id }) => id);
  }

  beforeEach(async () => {
    const round = await createFridgeRound(server, [
      'Dairy fridge',
      'Meat fridge',
    ]);
    const cook = await createTestUser(server, round.admin, {
      siteIds: [round.site.id],
    });
    Object.assign(kitchen, round, { cook });
    await setTime('2027-01-11T09:55:00.000Z');
  });

  return {
    ...appTest,
    kitchen,
    openApp,
    listServerRecords,
    listServerRecordIds,
  };
}
