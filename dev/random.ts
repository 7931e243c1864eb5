import { createHash } from 'node:crypto';

export type Random = ReturnType<typeof createRandom>;

/** Returns the same sequence for the same `seed`. */
export function createRandom(seed: string) {
  let drawCount = 0;

  function drawFraction(): number {
    drawCount += 1;
    const hash = createHash('sha256').update(`${seed}|${drawCount}`).digest();
    return hash.readUInt32BE() / 2 ** 32;
  }

  /** Both ends are inclusive. */
  function drawInteger(min: number, max: number): number {
    return min + Math.floor(drawFraction() * (max - min + 1));
  }

  function drawItem<Item>(items: readonly Item[]): Item | undefined {
    return items[drawInteger(0, items.length - 1)];
  }

  return { drawFraction, drawInteger, drawItem };
}
