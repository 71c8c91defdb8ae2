// The options of `lumber measure` that say how a bundle is counted.
import { InvalidArgumentError, Option } from "commander";
import { isFootageRule, TALLY_RULES, UNEDGED_WIDTHS } from "../core/tally-rules.js";
import { parseWidths } from "../core/units.js";
import { firstProblem, isCompleteRule, ruleFields } from "../core/validation.js";

function nominalWidths(text) {
  const { data, error } = ruleFields.nominalWidthsMm.safeParse(parseWidths(text, "metric"));
  if (error) throw new InvalidArgumentError(firstProblem(error).message);
  return data;
}

export const RULE_OPTIONS = [
  new Option("--rule <name>", "the tally rule").choices(TALLY_RULES).default("measured"),
  new Option("--nominal-widths <sizes>", 'for the rule nominal: 100,150 or "3.5 in; 5.5 in"').argParser(nominalWidths),
  new Option("--unedged-width <face>", "with --unedged: the mean of both faces, or the narrow one")
    .choices(UNEDGED_WIDTHS)
    .default("mean"),
];

/** The form's fields for these options. A rule that counts in inches and feet is shown in them. */
export function ruleOfOptions({ rule, nominalWidths = [], unedgedWidth }) {
  const fields = { tallyRule: rule, nominalWidthsMm: nominalWidths, unedgedWidth };
  if (!isCompleteRule(fields)) throw new Error("The rule nominal needs --nominal-widths.");
  return { ...fields, units: isFootageRule(rule) ? "imperial" : "metric" };
}
