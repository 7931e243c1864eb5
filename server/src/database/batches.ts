/** Keeps an insert of up to 65 columns within PostgreSQL's 65,535 parameters. */
const BATCH_SIZE = 1000;

/** Returns no batch for an empty list, which an insert would reject. */
export function splitIntoBatches<Row>(
  rows: Row[],
  batchSize = BATCH_SIZE,
): Row[][] {
  return Array.from(
    { length: Math.ceil(rows.length / batchSize) },
    (_, index) => rows.slice(index * batchSize, (index + 1) * batchSize),
  );
}
