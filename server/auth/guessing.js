import { ApiError } from "../errors.js";
import { networkOf } from "./network.js";

const WINDOW_MS = 15 * 60 * 1000;
const WRONG_GUESSES = new Set(["wrong_credentials", "wrong_password", "invite_invalid", "reset_code_invalid"]);

// Wrong guesses allowed in one window. A whole yard shares one address, so the tight limit is on one person there.
// A refused guess does not count, so one person cannot use up the allowance of the rest.
const LEVELS = [
  { allowed: 10, keyOf: (person, network) => `both ${person} ${network}` },
  { allowed: 100, keyOf: (person) => `person ${person}` },
  { allowed: 300, keyOf: (person, network) => `network ${network}` },
];

/**
 * Returns `limitGuess({person, address}, check)`, which runs `check` unless too many such checks have found a wrong
 * guess lately. `person` is any text that tells one person's guesses from another's.
 */
export function createGuessLimiter() {
  const counts = new Map();

  function countFor(key) {
    if (!counts.has(key)) {
      counts.set(key, { wrong: 0, underWay: new Set(), endsAt: Date.now() + WINDOW_MS });
      setTimeout(() => counts.delete(key), WINDOW_MS).unref();
    }
    return counts.get(key);
  }

  function run(check, affected) {
    const outcome = check();
    const settled = outcome
      .then(
        () => false,
        (error) => WRONG_GUESSES.has(error.code),
      )
      .then((wasWrong) => {
        for (const count of affected) {
          count.underWay.delete(settled);
          if (wasWrong) count.wrong++;
        }
      });
    for (const { underWay } of affected) underWay.add(settled);
    return outcome;
  }

  return async function limitGuess({ person, address }, check) {
    const levels = LEVELS.map(({ allowed, keyOf }) => ({ allowed, key: keyOf(person, networkOf(address)) }));
    for (;;) {
      const known = levels.filter(({ key }) => counts.has(key)).map((level) => ({ ...level, ...countFor(level.key) }));
      const spent = known.find(({ wrong, allowed }) => wrong >= allowed);
      if (spent) {
        throw new ApiError("too_many_attempts", { retryAfterSeconds: Math.ceil((spent.endsAt - Date.now()) / 1000) });
      }
      // Guesses under way may all be wrong, so no more run at once than are left. A burst waits for their outcome.
      const crowded = known.find(({ wrong, underWay, allowed }) => wrong + underWay.size >= allowed);
      if (!crowded) break;
      await Promise.race(crowded.underWay);
    }
    return run(
      check,
      levels.map(({ key }) => countFor(key)),
    );
  };
}
