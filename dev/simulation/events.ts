import { setTimeout } from 'node:timers/promises';
import { signOutUser, startSession } from '../../src/auth/sessionThunks';
import type { Random } from '../random';
import type { SimulatedCaterer } from './createSimulatedCaterer';
import type { SimulatedServer } from './createSimulatedServer';
import type { UnreliableNetwork } from './createUnreliableNetwork';
import { type SavedRecord, saveRandomRecords } from './saveRandomRecords';
import { AppCrashError, type SimulatedDevice } from './startSimulatedDevice';

const MAX_WRITES_BEFORE_CRASH = 8;
const MAX_INTERRUPTION_DELAY_MS = 20;

export type Simulation = {
  server: SimulatedServer;
  network: UnreliableNetwork;
  caterer: SimulatedCaterer;
  devices: SimulatedDevice[];
  random: Random;
  recordCount: number;
  savedRecords: SavedRecord[];
  /** The uploads that were in flight when the server or its connections were ended. */
  interruptedUploadCount: number;
};

export async function saveRecords(
  { savedRecords, recordCount, random }: Simulation,
  device: SimulatedDevice,
  maxCount: number,
): Promise<void> {
  const count = Math.min(
    random.drawInteger(1, maxCount),
    recordCount - savedRecords.length,
  );
  savedRecords.push(...(await saveRandomRecords(device, count, random)));
}

/** Makes every device upload, and resolves while those requests are likely to be in flight. */
async function startUploads(simulation: Simulation): Promise<void> {
  const { devices, network, random } = simulation;
  await Promise.all(devices.map(device => device.runSync()));
  for (const device of devices) {
    await saveRecords(simulation, device, 3);
  }
  await setTimeout(random.drawInteger(0, MAX_INTERRUPTION_DELAY_MS));
  simulation.interruptedUploadCount += network.counts.activeUploadCount;
}

export const EVENTS = {
  async changeConnectivity({ random }, { services }) {
    services.network.setOnline(random.drawFraction() < 0.7);
  },

  /** Crashes between any two storage writes of a save and its sync. */
  async crashApp(simulation, device) {
    device.crashAfterWrites(
      simulation.random.drawInteger(0, MAX_WRITES_BEFORE_CRASH),
    );
    await saveRecords(simulation, device, 1).catch(error => {
      if (!(error instanceof AppCrashError)) {
        throw error;
      }
    });
    await device.runSync();
    await device.restartApp();
  },

  async changeUser({ caterer, random }, device) {
    const store = device.getStore();
    const { user } = store.getState().session;
    if (user && random.drawFraction() < 0.5) {
      await caterer.deactivateUser(user.id);
      await device.runSync();
    }
    await store.dispatch(signOutUser());
    await store.dispatch(startSession(await caterer.createCook(device.site)));
  },

  async publishTemplate({ caterer, random }) {
    await caterer.publishLimit(random.drawInteger(45, 55) / 10);
  },

  async killServer(simulation, device) {
    await startUploads(simulation);
    await simulation.server.killProcess();
    await saveRecords(simulation, device, 3);
    await simulation.server.startProcess();
  },

  async terminateConnections(simulation) {
    await startUploads(simulation);
    await simulation.server.terminateConnections();
  },
} satisfies Record<
  string,
  (simulation: Simulation, device: SimulatedDevice) => Promise<void>
>;

export type EventName = keyof typeof EVENTS;
