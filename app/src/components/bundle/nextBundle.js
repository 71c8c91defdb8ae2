import { LIMITS } from "../../../../core/limits.js";
import { DEFAULT_RULE, ruleOf } from "../../../../core/tally-rules.js";
import { bundleCodeKey } from "../../../../core/validation.js";

/** The code with its last number raised by one, at the same number of digits or more; null when it has none. */
function codeAfter(code) {
  const [, before, digits, after] = code.match(/^(.*?)(\d{1,15})(\D*)$/) ?? [];
  if (!digits) return null;
  const next = before + String(Number(digits) + 1).padStart(digits.length, "0") + after;
  return [...next].length <= LIMITS.bundleCode.max ? next : null;
}

function nextCode(ownCode, numbers, takenCodes) {
  const isFree = (code) => !takenCodes.has(bundleCodeKey(code));
  let code = ownCode && codeAfter(ownCode);
  while (code && !isFree(code)) code = codeAfter(code);
  return code ?? numbers.map(String).find(isFree) ?? "";
}

/** The next bundle's rule: the last one's, unless the account's is no longer the `accountRule` that it was then. */
export function nextRule({ accountRule }, last, account) {
  const isAccountNews = account && JSON.stringify(ruleOf(account)) !== JSON.stringify(accountRule ?? DEFAULT_RULE);
  return ruleOf(last.tallyRule && !isAccountNews ? last : account);
}

/**
 * The form of the next bundle: the last one again, but for its code and notes. The first has no sizes yet.
 * `corrected` is the last bundle's form as it stands by now. A code that the user typed starts a series of its own.
 */
export function nextForm({ lastForm, isOwnCode, numbers }, { units, referenceType }, takenCodes, corrected) {
  // Odd lengths that were typed on Results belong to that bundle alone.
  const last = corrected ? { ...corrected, extraLengthsMm: lastForm.extraLengthsMm } : lastForm;
  const ownCode = isOwnCode || last?.bundleCode !== lastForm?.bundleCode ? last.bundleCode : null;
  const bundleCode = nextCode(ownCode, numbers, takenCodes);
  return { lumberType: "edged", species: "", ...last, bundleCode, notes: null, units, referenceType };
}
