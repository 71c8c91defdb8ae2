import { takenBundleCodes } from "../measurements/queries.js";
import { actAs } from "./lock.js";
import { loadAccount, updateAccount } from "./queries.js";

const CANDIDATES_PER_QUERY = 500;

/**
 * Hands out `count` bundle numbers that no one else will be given, so that a phone can prefill codes while offline.
 * Numbers that someone has already typed as a code are passed over.
 */
export function reserveBundleNumbers(db, user, count) {
  return actAs(db, user, async (trx) => {
    const { nextBundleNo } = await loadAccount(trx, user.accountId);
    const free = [];
    for (let first = nextBundleNo; free.length < count; first += CANDIDATES_PER_QUERY) {
      const candidates = Array.from({ length: CANDIDATES_PER_QUERY }, (_, offset) => String(first + offset));
      const taken = await takenBundleCodes(trx, user.accountId, candidates);
      free.push(...candidates.filter((code) => !taken.includes(code)).map(Number));
    }
    const numbers = free.slice(0, count);
    await updateAccount(trx, user.accountId, { nextBundleNo: numbers.at(-1) + 1 });
    return numbers;
  });
}
