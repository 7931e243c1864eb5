export type Throttle<Item> = {
  addItems(items: Item[]): void;
  cancel(): void;
};

/** Handles the first items at once, and later ones together, at most once every `intervalMs`. */
export function createThrottle<Item>(
  intervalMs: number,
  handleItems: (items: Item[]) => void,
): Throttle<Item> {
  const pendingItems: Item[] = [];
  let timer: ReturnType<typeof setTimeout> | undefined;

  function flushItems(): void {
    timer = undefined;
    if (pendingItems.length > 0) {
      timer = setTimeout(flushItems, intervalMs);
      handleItems(pendingItems.splice(0));
    }
  }

  return {
    addItems(items) {
      pendingItems.push(...items);
      if (timer === undefined) {
        flushItems();
      }
    },
    cancel: () => clearTimeout(timer),
  };
}
