// A tally in words, the same on screens, sheets, tags and the command line.
import { formatNumber } from "./numbers.js";
import { roundTo } from "./statistics.js";
import { counterFor, isFootageRule, ruleOf } from "./tally-rules.js";
import { fillIn, TEXTS } from "./texts/index.js";
import { formatLength, formatThickness, formatWidth, widthEntry } from "./units.js";

/** An amount as {number, symbol}: cubic metres or board feet by `units`. A rule's total of whole feet has no decimals. */
export function amountParts({ rule, volumeM3, boardFeet }, units, language) {
  const symbols = TEXTS[language].units;
  return units === "metric"
    ? { number: formatNumber(volumeM3, language, 3), symbol: symbols.m3 }
    : { number: formatNumber(boardFeet, language, isFootageRule(rule) ? 0 : 2), symbol: symbols.boardFeet };
}

/** Such as "1.130 m³", "478.74 bf" or "715 bf". */
export function formatAmount(amount, units, language) {
  const { number, symbol } = amountParts(amount, units, language);
  return `${number} ${symbol}`;
}

export const otherUnits = (units) => (units === "metric" ? "imperial" : "metric");

/** A bundle's thickness as its form has it: "25 mm", "1 1/4 in" or "5/4 in". */
export const bundleThickness = ({ thicknessMm, thicknessInQuarters, units }, language) =>
  formatThickness(thicknessMm, units, language, { quarters: thicknessInQuarters });

/** A grid's words: {title and unit (of its columns), column(number), value(number) (in that unit), length(mm)}. */
export function gridLabels(grid, form, language) {
  const { terms, units: symbols } = TEXTS[language];
  const { tallyRule } = ruleOf(form);
  const isNominalInches = tallyRule === "nominal" && form.units === "imperial";
  const isSurface = grid.unit === "surface_ft";
  const unit = isSurface ? `${symbols.ft}²` : symbols[isNominalInches ? "in" : grid.unit];
  return {
    title: isSurface ? terms.surfaceMeasure : `${terms.width} (${unit})`,
    unit,
    column: (column) => widthEntry(column, isNominalInches ? "imperial" : "metric", language),
    value: (column) => (isNominalInches ? roundTo(column / 25.4, 4) : column),
    length: (mm) => formatLength(mm, isFootageRule(tallyRule) ? "imperial" : form.units, language),
  };
}

/** The sentences that say how a bundle's widths were taken, and how its rule counts them. */
export function ruleNotes({ thicknessMm }, form, language) {
  const { widthRules, tallyRuleNotes } = TEXTS[language];
  const { tallyRule, nominalWidthsMm } = ruleOf(form);
  const values = {
    thickness: formatThickness(thicknessMm, "imperial", language, { quarters: true }),
    widths: nominalWidthsMm.map((mm) => formatWidth(mm, form.units, language)).join("; "),
    step: formatWidth(form.units === "imperial" ? 25.4 : 10, form.units, language),
  };
  return [widthRules[widthRuleOf(form)], fillIn(tallyRuleNotes[tallyRule], values)];
}

// 6 1/4 in by 8 ft for the rules in inches. The others' widths tell them apart.
const EXAMPLE_WIDTHS_MM = { nhla: 158.75, whole_inch: 158.75, cm_down: 239, cm_nearest: 235 };
const EXAMPLE_LENGTH_MM = 2438;

/** One board's {size, counted} under a rule that rounds, such as "239 mm" and "230 mm". Null for the other rules. */
export function ruleExample(tallyRule, language) {
  const widthMm = EXAMPLE_WIDTHS_MM[tallyRule];
  if (!widthMm) return null;
  const form = { tallyRule, thicknessMm: 25.4, units: isFootageRule(tallyRule) ? "imperial" : "metric" };
  const counter = counterFor(form);
  const labels = gridLabels(counter, form, language);
  const { column } = counter.count({ widthMm, lengthMm: EXAMPLE_LENGTH_MM });
  const width = formatWidth(widthMm, form.units, language);
  return {
    size: tallyRule === "nhla" ? `${width} × ${labels.length(EXAMPLE_LENGTH_MM)}` : width,
    counted: `${labels.column(column)} ${labels.unit}`,
  };
}

/** The key in `widthRules` for how a form's widths are taken. */
export const widthRuleOf = ({ lumberType, unedgedWidth }) =>
  lumberType === "unedged" && unedgedWidth === "narrow" ? "narrow" : lumberType;
