import { startSession } from '../../src/auth/sessionThunks';
import '../../src/i18n';
import { selectIsSiteCached } from '../../src/sync/cache/cacheSelectors';
import { createRandom, type Random } from '../random';
import { compareResults } from './compareResults';
import { createSimulatedCaterer } from './createSimulatedCaterer';
import { createSimulatedServer } from './createSimulatedServer';
import { createUnreliableNetwork } from './createUnreliableNetwork';
import { type EventName, EVENTS, saveRecords, type Simulation } from './events';
import {
  type SimulatedDevice,
  startSimulatedDevice,
} from './startSimulatedDevice';

const DEVICES_PER_SITE = 2;
const MAX_FINAL_SYNC_COUNT = 1000;
const MINUTES_PER_DAY = 1440;

export type SimulationOptions = {
  /** Fixes the plan of events. The interleaving of requests still depends on timing. */
  seed: string;
  siteCount: number;
  recordCount: number;
  /** The most records that a device saves in a row. */
  maxRecordsPerStep: number;
  /** At most 27, so that devices evict nothing and can be compared with the whole database. */
  dayCount: number;
  eventCounts: Partial<Record<EventName, number>>;
};

/** Gives each event the number of saved records after which it occurs. */
function planEvents(
  { eventCounts, recordCount }: SimulationOptions,
  random: Random,
) {
  return (Object.keys(EVENTS) as EventName[])
    .flatMap(name =>
      Array.from({ length: eventCounts[name] ?? 0 }, () => ({
        name,
        recordIndex: random.drawInteger(0, recordCount - 1),
      })),
    )
    .sort((first, second) => first.recordIndex - second.recordIndex);
}

async function runSteps(
  simulation: Simulation,
  options: SimulationOptions,
): Promise<void> {
  const { server, devices, random, savedRecords, recordCount } = simulation;
  const events = planEvents(options, random);
  const minutesPerRecord = (options.dayCount * MINUTES_PER_DAY) / recordCount;

  while (savedRecords.length < recordCount || events.length > 0) {
    const device = random.drawItem(devices);
    if (!device) {
      throw new RangeError('siteCount must be at least 1');
    }
    const previousCount = savedRecords.length;
    const [event] = events;
    if (event && event.recordIndex <= previousCount) {
      events.shift();
      await EVENTS[event.name](simulation, device);
      continue;
    }
    await saveRecords(simulation, device, options.maxRecordsPerStep);
    if (savedRecords.length === previousCount) {
      // A new user cannot record before the first pull.
      device.services.network.setOnline(true);
    }
    server.advanceMinutes(
      (savedRecords.length - previousCount) * minutesPerRecord,
    );
    // The other half of the syncs overlap the next steps.
    if (random.drawFraction() < 0.5) {
      await device.runSync();
    }
  }
}

async function drainQueue(device: SimulatedDevice): Promise<void> {
  device.services.network.setOnline(true);
  for (let syncCount = 0; syncCount < MAX_FINAL_SYNC_COUNT; syncCount++) {
    await device.runSync();
    const state = device.getStore().getState();
    const isQueueEmpty = state.queue.orderedEntries.length === 0;
    if (
      isQueueEmpty &&
      !state.sync.failure &&
      selectIsSiteCached(state, device.site.id)
    ) {
      return;
    }
  }
  throw new Error(
    `A device is unsynced after ${MAX_FINAL_SYNC_COUNT} syncs without faults`,
  );
}

/** Saves records on several devices under random faults, syncs them without faults, and compares the results. */
export async function runSimulation(options: SimulationOptions) {
  const { seed, siteCount, recordCount } = options;
  const server = await createSimulatedServer();
  const network = createUnreliableNetwork(
    server,
    createRandom(`${seed}/network`),
  );
  const devices: SimulatedDevice[] = [];

  try {
    await server.startProcess();
    const caterer = await createSimulatedCaterer(server, siteCount);
    for (const site of caterer.sites) {
      for (let index = 0; index < DEVICES_PER_SITE; index++) {
        const device = await startSimulatedDevice(
          site,
          server,
          network.httpAdapter,
        );
        devices.push(device);
        await device
          .getStore()
          .dispatch(startSession(await caterer.createCook(site)));
      }
    }
    const simulation: Simulation = {
      server,
      network,
      caterer,
      devices,
      recordCount,
      random: createRandom(seed),
      savedRecords: [],
      interruptedUploadCount: 0,
    };

    await runSteps(simulation, options);
    await network.stopFaults();
    await Promise.all(devices.map(drainQueue));
    await Promise.all(devices.map(device => device.runSync()));

    const { requestCount, faultCount } = network.counts;
    const { interruptedUploadCount } = simulation;
    return {
      ...(await compareResults(simulation)),
      serverErrors: server.errorCounts,
      traffic: { requestCount, faultCount, interruptedUploadCount },
    };
  } finally {
    await Promise.all(devices.map(device => device.stopApp()));
    await server.stop();
  }
}
