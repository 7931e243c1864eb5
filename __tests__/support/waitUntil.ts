import { setTimeout } from 'node:timers/promises';

const POLL_INTERVAL_MS = 20;
const TIMEOUT_MS = 30_000;

/** Polls for a state that another process or connection reaches. */
export async function waitUntil(isReached: () => unknown): Promise<void> {
  const signal = AbortSignal.timeout(TIMEOUT_MS);
  while (!(await isReached())) {
    await setTimeout(POLL_INTERVAL_MS, undefined, { signal });
  }
}
