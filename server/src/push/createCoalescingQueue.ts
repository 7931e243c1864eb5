import { setTimeout } from 'node:timers/promises';

const COALESCING_DELAY_MS = 200;
const RETRY_DELAY_MS = 1000;

export type CoalescingQueue = {
  addKey(key: string): void;
  /** Processes the queued keys once more, and ignores later ones. */
  stop(): Promise<void>;
};

/** Processes one key at a time, once however often it was added meanwhile. A key that fails is retried. */
export function createCoalescingQueue(
  processKey: (key: string) => Promise<void>,
  onError: (error: unknown) => void,
): CoalescingQueue {
  const queuedKeys = new Set<string>();
  let completion: Promise<void> | null = null;
  let isStopped = false;

  async function processKeys(keys: string[]): Promise<string[]> {
    const failedKeys: string[] = [];
    for (const key of keys) {
      try {
        await processKey(key);
      } catch (error) {
        onError(error);
        failedKeys.push(key);
      }
    }
    return failedKeys;
  }

  async function drainQueue(): Promise<void> {
    while (queuedKeys.size > 0) {
      await setTimeout(COALESCING_DELAY_MS);
      const keys = [...queuedKeys];
      queuedKeys.clear();
      const failedKeys = await processKeys(keys);
      if (failedKeys.length > 0) {
        await setTimeout(RETRY_DELAY_MS);
        failedKeys.forEach(addKey);
      }
    }
    completion = null;
  }

  function addKey(key: string): void {
    if (!isStopped) {
      queuedKeys.add(key);
      completion ??= drainQueue();
    }
  }

  return {
    addKey,
    async stop() {
      isStopped = true;
      await completion;
    },
  };
}
