import { createHash } from 'node:crypto';

export type Random = ReturnType<typeof createRandom>;

/** Equal values of `seed` give equal sequences. */
export function createRandom(seed: string) {
  let drawCount = 0;

  /** From 0 (inclusive) to 1 (exclusive). */
  function drawFraction() {
    const digest = createHash('sha256').update(`${seed}:${drawCount++}`).digest();
    return digest.readUInt32BE() / 2 ** 32;
  }

  /** Both bounds are inclusive. */
  function drawInteger(min: number, max: number) {
    return min + Math.floor(drawFraction() * (max - min + 1));
  }

  function drawItem<const Item>(items: readonly [Item, ...Item[]]): Item {
    return items[drawInteger(0, items.length - 1)] ?? items[0];
  }

  return {
    drawInteger,
    drawItem,
    drawBoolean: (probability: number) => drawFraction() < probability,
  };
}
