/** A 32-bit linear congruential generator, so that a seed replays its schedule. */
export function createRandom(seed: number) {
  let state = seed * 7919;

  function nextFloat() {
    state = (state * 1664525 + 1013904223) % 2 ** 32;
    return state / 2 ** 32;
  }

  function pickItem(items) {
    return items[Math.floor(nextFloat() * items.length)];
  }

  /** `entries` is a list of `[weight, value]`, with whole-number weights. */
  function pickWeighted(entries) {
    return pickItem(entries.flatMap(([weight, value]) => Array(weight).fill(value)));
  }

  return { nextFloat, pickItem, pickWeighted };
}
