import { ruleOf } from "../../core/tally-rules.js";
import { isCompleteRule, problemText } from "../../core/validation.js";
import { ApiError } from "../errors.js";

/** Throws unless the rule of a form or an account, as it would be stored, can count a board. */
export function requireCompleteRule(fields) {
  if (isCompleteRule(fields)) return;
  const code = "nominal_widths_count";
  throw new ApiError("value_invalid", { code, field: "nominalWidthsMm", message: problemText(code) });
}

/** The rule to store with a new bundle: its form's, or else its account's as that is now. */
export function ruleOfUpload(form, account) {
  const inherited = form.tallyRule ? { unedgedWidth: account.unedgedWidth } : account;
  const rule = ruleOf({ ...inherited, ...form });
  requireCompleteRule(rule);
  return rule;
}
