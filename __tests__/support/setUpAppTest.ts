import type { SessionResponse } from '@trivet/domain';
import { createFakeClock } from '../../dev/fakes/createFakeClock';
import {
  createFakeServices,
  type FakeServices,
} from '../../dev/fakes/createFakeServices';
import { startSession } from '../../src/auth/sessionThunks';
import { type AppStore, createAppStore } from '../../src/store/createAppStore';
import { restoreState } from '../../src/store/restoreState';
import { requestSync, stopSyncing } from '../../src/sync/syncTriggers';
import { signIn } from './factories';
import { type ServerControls, START_TIME } from './serverControls';
import { startServerProcess } from './startServerProcess';

/** Gives a test file a real server, and fake devices that share its clock. */
export function setUpAppTest(dumpPath?: string) {
  const server = {} as ServerControls;
  const clock = createFakeClock(START_TIME);
  const appStores: AppStore[] = [];

  async function setTime(time: string) {
    await server.setTime(time);
    clock.setTime(time);
  }

  function createDevice(
    stores?: Parameters<typeof createFakeServices>[0]['stores'],
  ): FakeServices {
    return createFakeServices({ apiUrl: server.url, clock, stores });
  }

  /** Starts the app's store and sync engine on `device`, without its screens. */
  async function startStore(device: FakeServices): Promise<AppStore> {
    const store = createAppStore(device);
    appStores.push(store);
    await store.dispatch(restoreState());
    return store;
  }

  /** Returns a device on which `user` has signed in and synced, with the app closed. */
  async function createSignedInDevice(
    { user }: Pick<SessionResponse, 'user'>,
    device = createDevice(),
  ) {
    const store = await startStore(device);
    await store.dispatch(startSession(await signIn(server, user.email)));
    // The first sync finds the user's sites, and the second pulls their data.
    await store.dispatch(requestSync());
    await store.dispatch(requestSync());
    await store.dispatch(stopSyncing());
    return device;
  }

  beforeAll(async () => {
    Object.assign(server, await startServerProcess({}, dumpPath));
  });
  beforeEach(() => setTime(START_TIME));
  afterEach(() =>
    Promise.all(
      appStores.splice(0).map(store => store.dispatch(stopSyncing())),
    ),
  );
  afterAll(() => server.stop());

  return { server, setTime, createDevice, createSignedInDevice, startStore };
}
