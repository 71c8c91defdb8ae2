import { RateLimiterMemory } from "rate-limiter-flexible";
import { ApiError } from "../errors.js";

const WINDOW_SECONDS = 15 * 60;

// Wrong guesses allowed in one window. A whole yard shares one address, so the tight limit is on one person there.
// A guess refused at one level does not count at the next, so one person cannot use up the allowance of the rest.
const LEVELS = [
  { points: 10, keyOf: ({ email, address }) => `${email} ${address}` },
  { points: 100, keyOf: ({ email }) => email },
  { points: 300, keyOf: ({ address }) => address },
];

/** Returns `limitGuess({email, address}, check)`, which runs `check` unless too many such checks have thrown lately. */
export function createGuessLimiter() {
  const levels = LEVELS.map(({ points, keyOf }) => ({
    keyOf,
    limiter: new RateLimiterMemory({ points, duration: WINDOW_SECONDS }),
  }));

  return async function limitGuess(guesser, check) {
    // A guess is charged before it is checked and refunded if right; otherwise a burst would all slip through.
    for (const { limiter, keyOf } of levels) {
      await limiter.consume(keyOf(guesser)).catch(({ msBeforeNext }) => {
        throw new ApiError("too_many_attempts", { retryAfterSeconds: Math.ceil(msBeforeNext / 1000) });
      });
    }
    const result = await check();
    await Promise.all(levels.map(({ limiter, keyOf }) => limiter.reward(keyOf(guesser))));
    return result;
  };
}
