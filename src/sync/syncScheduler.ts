import { getRetryDelayMs } from './backoff';

const SYNC_INTERVAL_MS = 60_000;

export type SyncSignals = {
  /** Aborted by `stop`. */
  signal: AbortSignal;
  /** For a long transfer. Aborted by `stop` and by `abortTransfer`. */
  transferSignal: AbortSignal;
};

export type SyncScheduler = {
  /** Syncs now, then every minute, or with backoff after a failure. */
  start(): void;
  /** Aborts the running sync, and resolves once it has finished writing. */
  stop(): Promise<void>;
  /** Resolves after a sync that began no earlier than this call. */
  requestSync(): Promise<void>;
  /** Cancels the running sync's long transfer, so that the next sync can begin. */
  abortTransfer(): void;
};

/** Runs one sync at a time. `runSync` resolves true on success. */
export function createSyncScheduler(
  runSync: (signals: SyncSignals) => Promise<boolean>,
): SyncScheduler {
  /** Null while stopped. */
  let abortController: AbortController | null = null;
  let transferController = new AbortController();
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
    transferController = new AbortController();
    const hasSucceeded = await runSync({
      signal,
      transferSignal: transferController.signal,
    }).catch(() => false);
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
    abortTransfer: () => transferController.abort(),
    start() {
      failureCount = 0;
      abortController ??= new AbortController();
      requestSync();
    },
    stop() {
      clearTimeout(timer);
      abortController?.abort();
      transferController.abort();
      abortController = null;
      return latestSync;
    },
  };
}
