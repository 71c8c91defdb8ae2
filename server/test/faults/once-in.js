import fc from "fast-check";

/** Returns a function that is true once in `n` calls on average, in an order that `seed` fixes. */
export function onceIn(n, seed) {
  const rolls = fc.sample(fc.noBias(fc.nat(n - 1)), { seed, numRuns: 1000 });
  let turn = 0;
  return () => rolls[turn++ % rolls.length] === 0;
}
