import { setImmediate } from 'node:timers/promises';

/** Another request waits this long for each of its database round trips. */
const TIME_SLICE_MS = 2;

/** Iterates over `items`, returning to the event loop whenever producing and consuming them has used a time slice. */
export async function* iterateInTimeSlices<Item>(
  items: Iterable<Item>,
): AsyncGenerator<Item> {
  // The caller may already have used a slice.
  await setImmediate();
  let sliceStartMs = performance.now();
  for (const item of items) {
    yield item;
    if (performance.now() - sliceStartMs > TIME_SLICE_MS) {
      await setImmediate();
      sliceStartMs = performance.now();
    }
  }
}
