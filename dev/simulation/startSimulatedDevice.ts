import type { Site } from '@trivet/domain';
import type { AxiosAdapter } from 'axios';
import type { Services } from '../../src/services/Services';
import { createAppStore } from '../../src/store/createAppStore';
import { restoreState } from '../../src/store/restoreState';
import { requestSync, stopSyncing } from '../../src/sync/syncTriggers';
import { createFakeServices } from '../fakes/createFakeServices';
import { dropRequest } from '../fakes/networkFaults';
import type { SimulatedServer } from './createSimulatedServer';

export class AppCrashError extends Error {}

export type SimulatedDevice = Awaited<ReturnType<typeof startSimulatedDevice>>;

/** Starts one run of the app. Once it has crashed, none of its writes or requests takes effect. */
async function launchApp(services: Services) {
  const { storage, secureStorage, photos, httpAdapter } = services;
  let remainingWriteCount = Infinity;

  function guardWrite<Parameters extends unknown[]>(
    write: (...parameters: Parameters) => Promise<void>,
  ) {
    return async (...parameters: Parameters) => {
      if (remainingWriteCount === 0) {
        throw new AppCrashError();
      }
      remainingWriteCount -= 1;
      await write(...parameters);
    };
  }

  const store = createAppStore({
    ...services,
    storage: {
      ...storage,
      setMany: guardWrite(storage.setMany),
      removeMany: guardWrite(storage.removeMany),
    },
    secureStorage: {
      ...secureStorage,
      setItem: guardWrite(secureStorage.setItem),
    },
    photos: { ...photos, deletePhoto: guardWrite(photos.deletePhoto) },
    httpAdapter: config =>
      remainingWriteCount === 0
        ? dropRequest(config, httpAdapter)
        : httpAdapter(config),
  });
  await store.dispatch(restoreState());

  return {
    store,
    crashAfterWrites(writeCount: number) {
      remainingWriteCount = writeCount;
    },
  };
}

/** Runs the app's real store and sync engine on a fake device in `site`'s kitchen. */
export async function startSimulatedDevice(
  site: Site,
  { url, clock }: SimulatedServer,
  httpAdapter: AxiosAdapter,
) {
  const services = createFakeServices({ apiUrl: url, clock, httpAdapter });
  let app = await launchApp(services);

  return {
    site,
    services,
    getStore: () => app.store,
    runSync: () => app.store.dispatch(requestSync()),
    stopApp: () => app.store.dispatch(stopSyncing()),
    crashAfterWrites: (writeCount: number) => app.crashAfterWrites(writeCount),

    async restartApp() {
      app.crashAfterWrites(0);
      await app.store.dispatch(stopSyncing());
      app = await launchApp(services);
    },
  };
}
