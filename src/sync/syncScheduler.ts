import { getRetryDelayMs } from './backoff';

const SYNC_INTERVAL_MS = 60_000;

export type SyncScheduler = {
  /** Syncs now, then every minute, or with backoff after a failure. */
  start(): void;
  /** Aborts the running sync, and resolves once it has finished writing. */
  stop(): Promise<void>;
  /** Resolves after a sync that began no earlier than this call. */
  requestSync(): Promise<void>;
};

/** Runs one sync at a time. `runSync` resolves true on success and never rejects. */
export function createSyncScheduler(
  runSync: (signal: AbortSignal) => Promise<boolean>,
): SyncScheduler {
  /** Null while stopped. */
  let abortController: AbortController | null = null;
  let latestSync = Promise.resolve();
  let isSyncQueued = false;
  let failureCount = 0;
  let timer: ReturnType<typeof setTimeout> | undefined;

  async function runQueuedSync(): Promise<void> {
    isSyncQueued = false;
    if (!abortController) {
      return;
    }
    const { signal } = abortController;
    clearTimeout(timer);
    const hasSucceeded = await runSync(signal);
    if (!signal.aborted) {
      failureCount = hasSucceeded ? 0 : failureCount + 1;
      timer = setTimeout(
        requestSync,
        hasSucceeded ? SYNC_INTERVAL_MS : getRetryDelayMs(failureCount),
      );
    }
  }

  function requestSync(): Promise<void> {
    if (!isSyncQueued) {
      isSyncQueued = true;
      latestSync = latestSync.then(runQueuedSync);
    }
    return latestSync;
  }

  return {
    requestSync,
    start() {
      abortController ??= new AbortController();
      requestSync();
    },
    stop() {
      clearTimeout(timer);
      abortController?.abort();
      abortController = null;
      return latestSync;
    },
  };
}
