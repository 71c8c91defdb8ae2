/** (seed) -> a repeatable source of random draws. */
export function createRandom(seed) {
  let state = Math.imul(seed ^ 0x5bd1e995, 0x27d4eb2d);
  const next = () => {
    state = (state + 0x9e3779b9) | 0;
    let bits = Math.imul(state ^ (state >>> 16), 0x21f0aaad);
    bits = Math.imul(bits ^ (bits >>> 15), 0x735a2d97);
    return ((bits ^ (bits >>> 15)) >>> 0) / 2 ** 32;
  };
  const between = (low, high) => low + (high - low) * next();
  return {
    next,
    between,
    /** Even on a log scale, for sizes and strengths that span several octaves. */
    scale: (low, high) => low * (high / low) ** next(),
    whole: (low, high) => Math.floor(between(low, high + 1)),
    chance: (share) => next() < share,
    sign: () => (next() < 0.5 ? -1 : 1),
    normal: (deviation) => deviation * 2 * (next() + next() + next() - 1.5),
    pick: (choices) => choices[Math.floor(next() * choices.length)],
    /** ({name: weight}) -> name */
    weighted(weights) {
      let rest = next() * Object.values(weights).reduce((sum, weight) => sum + weight);
      return Object.keys(weights).find((name) => (rest -= weights[name]) < 0);
    },
  };
}
