import { createSyncScheduler, type SyncSignals } from './syncScheduler';

type RunningSync = SyncSignals & {
  resolve(hasSucceeded: boolean): void;
  reject(error: Error): void;
};

async function startScheduler() {
  const syncs: RunningSync[] = [];
  const scheduler = createSyncScheduler(
    signals =>
      new Promise((resolve, reject) =>
        syncs.push({ ...signals, resolve, reject }),
      ),
  );
  async function finishSync(hasSucceeded: boolean, elapsedMs = 0) {
    syncs.at(-1)!.resolve(hasSucceeded);
    await jest.advanceTimersByTimeAsync(elapsedMs);
  }
  scheduler.start();
  await jest.advanceTimersByTimeAsync(0);
  return { scheduler, syncs, finishSync };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('runs one sync at a time', async () => {
  const { scheduler, syncs } = await startScheduler();

  scheduler.requestSync();
  await jest.advanceTimersByTimeAsync(120_000);

  expect(syncs).toHaveLength(1);
});

it('merges the requests made during a sync into one more sync', async () => {
  const { scheduler, syncs, finishSync } = await startScheduler();
  scheduler.requestSync();
  scheduler.requestSync();

  await finishSync(true);
  await finishSync(true);

  expect(syncs).toHaveLength(2);
});

it.each([
  [true, 59_999, 1],
  [true, 60_000, 2],
  [false, 999, 1],
  [false, 2000, 2],
])(
  'with hasSucceeded %p, after %d ms has started %d syncs',
  async (hasSucceeded, elapsedMs, expectedCount) => {
    const { syncs, finishSync } = await startScheduler();

    await finishSync(hasSucceeded, elapsedMs);

    expect(syncs).toHaveLength(expectedCount);
  },
);

it('lengthens the retry delay with each failure', async () => {
  const { scheduler, syncs, finishSync } = await startScheduler();
  for (const hasSucceeded of [false, false]) {
    scheduler.requestSync();
    await finishSync(hasSucceeded);
  }

  await finishSync(false, 3999);

  expect(syncs).toHaveLength(3);
});

it('resets the retry delay after a success', async () => {
  const { scheduler, syncs, finishSync } = await startScheduler();
  for (const hasSucceeded of [false, false, true]) {
    scheduler.requestSync();
    await finishSync(hasSucceeded);
  }

  await finishSync(false, 2000);

  expect(syncs).toHaveLength(5);
});

it('retries after a sync that rejects', async () => {
  const { syncs } = await startScheduler();

  syncs[0].reject(new Error('Injected failure'));
  await jest.advanceTimersByTimeAsync(2000);

  expect(syncs).toHaveLength(2);
});

it('aborts both signals on stop', async () => {
  const { scheduler, syncs } = await startScheduler();

  scheduler.stop();

  expect([syncs[0].signal.aborted, syncs[0].transferSignal.aborted]).toEqual([
    true,
    true,
  ]);
});

it('starts no sync after stop', async () => {
  const { scheduler, syncs, finishSync } = await startScheduler();

  scheduler.stop();
  scheduler.requestSync();
  await finishSync(true, 120_000);

  expect(syncs).toHaveLength(1);
});

it("aborts only the running sync's transfer on abortTransfer", async () => {
  const { scheduler, syncs, finishSync } = await startScheduler();

  scheduler.abortTransfer();
  await finishSync(true, 60_000);

  expect(syncs[0].signal.aborted).toBe(false);
  expect(syncs.map(({ transferSignal }) => transferSignal.aborted)).toEqual([
    true,
    false,
  ]);
});
