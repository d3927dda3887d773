export type Random = ReturnType<typeof createRandom>;

const MODULUS = 2 ** 31 - 1;
const MULTIPLIER = 48271;

/** A seeded Park–Miller generator. `seed` is a positive integer. */
export function createRandom(seed: number) {
  let state = seed;
  function drawFraction(): number {
    state = (state * MULTIPLIER) % MODULUS;
    return state / MODULUS;
  }
  return {
    drawUniform: (min: number, max: number) => min + drawFraction() * (max - min),
    /** A standard normal value, by the Box–Muller transform. */
    drawNormal: () =>
      Math.sqrt(-2 * Math.log(drawFraction())) * Math.cos(2 * Math.PI * drawFraction()),
    isDrawn: (probability: number) => drawFraction() < probability,
    pick: <Item>(items: readonly [Item, ...Item[]]) =>
      items[Math.floor(drawFraction() * items.length)] ?? items[0],
  };
}
