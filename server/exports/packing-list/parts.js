// What the formats of a packing list share. Its bundles are summaries with their amounts and `tally.grid`.
import { groupBy } from "../../../core/statistics.js";
import { byProduct, inCodeOrder } from "../../../core/stock.js";
import { TALLY_RULES } from "../../../core/tally-rules.js";
import { gridLabels, ruleNotes } from "../../../core/tally-text.js";
import { TEXTS } from "../../../core/texts/index.js";
import { LOAD_TEXTS } from "../../../core/validation.js";
import { WARNINGS, warningText } from "../../../core/warnings.js";
import { formatMoment } from "../wording.js";

export const titleOf = (load, language) => `${TEXTS[language].shipping.packingList} ${load.number}`;

/** The account's lists of names play no part, since a shipped list must not change with them. */
export const productsOf = (bundles) => byProduct(inCodeOrder(bundles));

/** [[label, value]] of what is known of the load. */
export function loadFacts(load, locale) {
  const { shipping } = TEXTS[locale.language];
  const facts = LOAD_TEXTS.map((name) => [shipping[name], load[name]]);
  if (load.shippedAt) facts.push([shipping.shipped, formatMoment(load.shippedAt, locale)]);
  return facts.filter(([, value]) => value);
}

/** Such as "4,000 mm" or "8 ft – 12 ft", as the bundle's rule counts them. */
export function lengthRange(bundle, language) {
  const { grid } = bundle.tally;
  const { length } = gridLabels(grid, bundle, language);
  const ends = grid.rows.filter((_, i) => i === 0 || i === grid.rows.length - 1);
  return ends.map(({ lengthMm }) => length(lengthMm)).join(" – ");
}

/** [{title, notes}] for each rule that counts one of the bundles. */
export function rulesUsed(bundles, language) {
  const { terms, tallyRules } = TEXTS[language];
  const byRule = groupBy(bundles, ({ tally }) => tally.rule);
  return TALLY_RULES.filter((rule) => byRule.has(rule)).map((rule) => ({
    title: `${terms.tallyRule}: ${tallyRules[rule]}`,
    notes: [...new Set(byRule.get(rule).flatMap((bundle) => ruleNotes(bundle.tally.grid, bundle, language)))],
  }));
}

/** Each warning that a bundle's own sheet would carry, with the codes of those that have it. */
export function warningLines(bundles, language) {
  return WARNINGS.flatMap((warning) => {
    const codes = bundles.filter(({ warnings }) => warnings.includes(warning)).map(({ bundleCode }) => bundleCode);
    return codes.length > 0 ? `${warningText(warning, language)}: ${codes.join(", ")}` : [];
  });
}
