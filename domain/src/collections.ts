/** `Map.groupBy`, which Node 20 and Hermes lack. */
export function groupBy<Item, Key>(
  items: readonly Item[],
  getKey: (item: Item) => Key,
): Map<Key, Item[]> {
  const groups = new Map<Key, Item[]>();
  for (const item of items) {
    const key = getKey(item);
    const group = groups.get(key) ?? [];
    group.push(item);
    groups.set(key, group);
  }
  return groups;
}

/** Removes `item` if `items` has it, and appends it otherwise. */
export function toggleItem<Item>(items: readonly Item[], item: Item): Item[] {
  return items.includes(item)
    ? items.filter(other => other !== item)
    : [...items, item];
}

export function removeDuplicates<Value>(values: Value[]): Value[] {
  return [...new Set(values)];
}

/** Returns the fields of `input` that differ from `original`. As a PATCH body, it keeps concurrent changes to other fields. */
export function pickChangedFields<Input extends object>(
  original: NoInfer<Input>,
  input: Input,
): Partial<Input> {
  const changedFields: Partial<Input> = {};
  for (const field in input) {
    if (JSON.stringify(input[field]) !== JSON.stringify(original[field])) {
      changedFields[field] = input[field];
    }
  }
  return changedFields;
}

/** Returns no batch for an empty list. */
export function splitIntoBatches<Item>(
  items: Item[],
  batchSize: number,
): Item[][] {
  return Array.from(
    { length: Math.ceil(items.length / batchSize) },
    (_, index) => items.slice(index * batchSize, (index + 1) * batchSize),
  );
}
