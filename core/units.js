// Sizes are millimetres inside the product. They become inches and feet only here, on the way in and out.
import { LIMITS } from "./limits.js";
import { formatShortNumber, parseNumber, plainText } from "./numbers.js";
import { clamp, roundTo } from "./statistics.js";
import { TEXTS } from "./texts/index.js";

const MM_PER_UNIT = { mm: 1, cm: 10, m: 1000, in: 25.4, ft: 304.8 };

const UNIT_SPELLINGS = {
  mm: ["mm", "мм", "毫米"],
  cm: ["cm", "см", "厘米"],
  m: ["m", "м", "米"],
  in: ["in", "inch", "inches", '"'],
  ft: ["ft", "foot", "feet", "'"],
};

const UNITS_BY_SPELLING = new Map([
  ...Object.entries(UNIT_SPELLINGS).flatMap(([unit, spellings]) => spellings.map((spelling) => [spelling, unit])),
  ...Object.values(TEXTS).flatMap(({ units }) => ["in", "ft"].map((unit) => [plainText(units[unit]), unit])),
]);

// `decimals` is how finely the size is stored. Four hold any sixteenth of an inch exactly.
const SIZES = {
  thickness: { imperialUnit: "in", decimals: 4, thousands: false },
  width: { imperialUnit: "in", decimals: 4, thousands: true },
  length: { imperialUnit: "ft", decimals: 0, thousands: true },
};

const LONGEST_ENTRY = 40;
// Three digits after an apostrophe are thousands, as in the Swiss "3'000".
const FEET_AND_INCHES = /^(\d+) ?(?:'|ft|feet|foot) ?-? ?(?!\d{3})(\d[\d.,/ ]*?) ?(?:"|in|inch|inches)?$/;
const AMOUNT_AND_UNIT = /^(.*[\d.,]) ?([^\d., ]+)?$/;

const unitOf = (size, units) => (units === "imperial" ? SIZES[size].imperialUnit : "mm");

function parseSize(size, text, units) {
  const typed = plainText(String(text));
  const mm = typed.length > LONGEST_ENTRY ? null : (parseFeetAndInches(typed) ?? parseAmount(size, typed, units));
  return mm === null ? null : roundTo(mm, SIZES[size].decimals);
}

function parseFeetAndInches(typed) {
  const [, feet, inchesText] = FEET_AND_INCHES.exec(typed) ?? [];
  const inches = feet ? parseNumber(inchesText) : null;
  return inches === null || inches >= 12 ? null : Number(feet) * MM_PER_UNIT.ft + inches * MM_PER_UNIT.in;
}

function parseAmount(size, typed, units) {
  const [, amountText, spelling] = AMOUNT_AND_UNIT.exec(typed.replace(/(\p{L})\.$/u, "$1")) ?? [];
  const unit = spelling ? UNITS_BY_SPELLING.get(spelling) : unitOf(size, units);
  if (!amountText || !unit) return null;
  // "5/4" is a size in inches, whatever the setting; as millimetres it could only be a mistake.
  if (unit === "mm" && amountText.includes("/")) return null;
  const amount = parseNumber(amountText, { thousands: unit === "mm" && SIZES[size].thousands });
  return amount === null ? null : amount * MM_PER_UNIT[unit];
}

/** Typed text to millimetres, or null: mm or inches by the unit system, unless the text names its unit. */
export const parseThickness = (text, units) => parseSize("thickness", text, units);

/** Typed text to millimetres, or null: mm or inches by the unit system, unless the text names its unit. */
export const parseWidth = (text, units) => parseSize("width", text, units);

/** Typed text to whole millimetres, or null: mm or feet by the unit system, unless the text names its unit. */
export const parseLength = (text, units) => parseSize("length", text, units);

/** Whether a thickness is typed the hardwood way, as "4/4" or "5/4 in". */
export const isInQuarters = (text) => /^\d+ ?\/ ?4(?!\d)/.test(plainText(String(text)));

function inchFraction(thirtySeconds) {
  const whole = Math.floor(thirtySeconds / 32);
  let [numerator, denominator] = [thirtySeconds % 32, 32];
  if (numerator === 0) return String(whole);
  while (numerator % 2 === 0) [numerator, denominator] = [numerator / 2, denominator / 2];
  return `${whole || ""} ${numerator}/${denominator}`.trim();
}

/** The ways to write a size, plainest first. Each is {text, hasUnit}. */
function spellingsOf(size, mm, unit, language) {
  const decimal = (decimals) => ({ text: formatShortNumber(mm / MM_PER_UNIT[unit], language, { decimals }) });
  const inches = mm / MM_PER_UNIT.in;
  if (unit === "mm") return [decimal(SIZES[size].decimals)];
  if (unit === "ft") {
    const wholeInches = Math.round(inches);
    const feetAndInches = { text: `${Math.floor(wholeInches / 12)}' ${wholeInches % 12}"`, hasUnit: true };
    return [decimal(0), feetAndInches, decimal(2), decimal(3)];
  }
  const fraction = { text: inchFraction(Math.round(inches * 32)) };
  if (size === "thickness") return [fraction, decimal(3), decimal(6)];
  // A width in whole millimetres was measured, and is no finer than that in inches.
  const measured = Math.round(Math.round(inches) * MM_PER_UNIT.in) === mm ? decimal(0) : decimal(2);
  return [fraction, decimal(3), Number.isInteger(mm) ? measured : decimal(2)];
}

/** The plainest text that reads back as exactly this size. With `quarters`, "5/4" is plainer than "1 1/4". */
function exactSpelling(size, mm, units, language, { quarters = false } = {}) {
  const spellings = spellingsOf(size, mm, unitOf(size, units), language);
  if (quarters && units === "imperial") spellings.unshift({ text: `${Math.round((4 * mm) / MM_PER_UNIT.in)}/4` });
  return spellings.find(({ text }) => parseSize(size, text, units) === mm) ?? spellings.at(-1);
}

/** Text for a thickness field, without the unit. It reads back as the same value. */
export const thicknessEntry = (mm, units, language, style) =>
  exactSpelling("thickness", mm, units, language, style).text;

/** Text for a width field, without the unit. A width that was typed in these units reads back as the same value. */
export const widthEntry = (mm, units, language) => exactSpelling("width", mm, units, language).text;

/** Text for a length field, without the unit. It reads back as the same value. */
export const lengthEntry = (mm, units, language) => exactSpelling("length", mm, units, language).text;

/** The symbol that goes beside a "thickness", "width" or "length" field. */
export const unitSymbol = (size, units, language) => TEXTS[language].units[unitOf(size, units)];

function formatSize(size, mm, units, language, style) {
  const unit = unitOf(size, units);
  const { text, hasUnit } = unit === "mm" ? {} : exactSpelling(size, mm, units, language, style);
  if (hasUnit) return text;
  // A metric size shown in inches or feet has no plain spelling, and two decimals are enough to read.
  const isPlain = text !== undefined && (size === "width" || !/[.,]\d{3}/.test(text));
  const amount = isPlain ? text : formatShortNumber(mm / MM_PER_UNIT[unit], language, { decimals: 2, grouped: true });
  return `${amount} ${unitSymbol(size, units, language)}`;
}

/** Such as "25.4 mm" or "1 1/4 in", or with the style {quarters: true} "5/4 in". */
export const formatThickness = (mm, units, language, style) => formatSize("thickness", mm, units, language, style);

/** Such as "152 mm" or "5 1/2 in". */
export const formatWidth = (mm, units, language) => formatSize("width", mm, units, language);

/** Such as "3,000 mm", "10 ft" or `8' 7"`. */
export const formatLength = (mm, units, language) => formatSize("length", mm, units, language);

// A comma with no space after it may be a decimal mark, and a space alone may be that of "5 1/2".
const LIST_SEPARATOR = /[;、\n]|, |,$/;

/** Typed widths such as "100; 150", "100, 150", "100 150" or "3 1/2; 5 1/2", to millimetres. Null marks an unreadable one. */
export function parseWidths(text, units) {
  const items = text.replace(/，/g, ", ").replace(/；/g, ";").split(LIST_SEPARATOR).map(plainText).filter(Boolean);
  // Nobody sells widths by the hundredth of a millimetre, or by the metre: "100,150" and "75 100" are two sizes.
  const splitFurther = (item) =>
    item.split(units === "metric" ? /,(?=\d\d)| (?=\d)(?!\d+\/)/ : / (?=[\d.,]+(?:[ "]|$))/);
  const parse = (item) => parseWidth(item, units);
  // Commas that cannot be decimal marks, as in "4,6,8" and "3.5,5.5", part sizes too.
  return items.flatMap(splitFurther).flatMap((item) => parse(item) ?? item.split(",").map(parse));
}

/** Text for a field of several widths. It reads back as the same values, so some are named in the other system. */
export function widthsEntry(widthsMm, units, language) {
  function exactEntry(mm) {
    const named = (system) => `${widthEntry(mm, system, language)} ${unitSymbol("width", system, language)}`;
    // A comma could part two sizes, and three decimals could be thousands.
    const surest = `${mm.toFixed(SIZES.width.decimals)} mm`;
    const readsBack = (text) => String(parseWidths(text, units)) === String(mm);
    return [widthEntry(mm, units, language), named("metric"), named("imperial")].find(readsBack) ?? surest;
  }
  return widthsMm.map(exactEntry).join("; ");
}

/** The nearest thickness that a person would enter: whole millimetres, or sixteenths of an inch. */
export function plainThickness(mm, units) {
  const step = units === "metric" ? 1 : MM_PER_UNIT.in / 16;
  const { min, max } = LIMITS.thicknessMm;
  return roundTo(clamp(Math.round(mm / step), Math.ceil(min / step), Math.floor(max / step)) * step, 4);
}

/** A marker's side as the sheet states it, and as a tape in inches reads it: "100 mm (3 15/16 in)". */
export function markerSideText(mm, units, language) {
  const metric = formatThickness(mm, "metric", language);
  return units === "metric" ? metric : `${metric} (${formatThickness(plainThickness(mm, units), units, language)})`;
}
