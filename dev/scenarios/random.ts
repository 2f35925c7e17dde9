const MODULUS = 2 ** 32;

/** A linear congruential generator: equal seeds give equal sequences on every engine. */
export function createRandom(seed: number) {
  let state = seed >>> 0;

  /** From 0, inclusive, to 1, exclusive. */
  function getFraction(): number {
    state = (Math.imul(state, 1_664_525) + 1_013_904_223) >>> 0;
    return state / MODULUS;
  }

  /** From `min` to `max`, both inclusive. */
  function getInteger(min: number, max: number): number {
    return min + Math.floor(getFraction() * (max - min + 1));
  }

  /** `count` distinct items. */
  function sampleItems<Item>(items: readonly Item[], count: number): Item[] {
    const remaining = [...items];
    return Array.from({ length: count }).flatMap(() =>
      remaining.splice(getInteger(0, remaining.length - 1), 1),
    );
  }

  return { getFraction, getInteger, sampleItems };
}

export type Random = ReturnType<typeof createRandom>;
