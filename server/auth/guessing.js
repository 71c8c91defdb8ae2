import { RateLimiterMemory } from "rate-limiter-flexible";
import { ApiError } from "../errors.js";

const WINDOW_SECONDS = 15 * 60;

// Wrong guesses allowed in one window. A whole yard shares one address, so the tight limit is on one person there.
// A guess refused at one level does not count at the next, so one person cannot use up the allowance of the rest.
const LEVELS = [
  { points: 10, keyOf: ({ person, address }) => `${person} ${address}` },
  { points: 100, keyOf: ({ person }) => person },
  { points: 300, keyOf: ({ address }) => address },
];

/**
 * Returns `limitGuess({person, address}, check)`, which runs `check` unless too many such checks have been refused
 * lately. `person` is any text that tells one person's guesses from another's.
 */
export function createGuessLimiter() {
  const levels = LEVELS.map(({ points, keyOf }) => ({
    keyOf,
    limiter: new RateLimiterMemory({ points, duration: WINDOW_SECONDS }),
  }));

  return async function limitGuess(guesser, check) {
    // A guess is charged before it is checked and refunded afterwards; otherwise a burst would all slip through.
    for (const { limiter, keyOf } of levels) {
      await limiter.consume(keyOf(guesser)).catch(({ msBeforeNext }) => {
        throw new ApiError("too_many_attempts", { retryAfterSeconds: Math.ceil(msBeforeNext / 1000) });
      });
    }
    const refund = () => Promise.all(levels.map(({ limiter, keyOf }) => limiter.reward(keyOf(guesser))));
    try {
      const result = await check();
      await refund();
      return result;
    } catch (error) {
      const isOurFault = !(error instanceof ApiError);
      if (isOurFault) await refund();
      throw error;
    }
  };
}
