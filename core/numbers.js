// Numbers as people type and read them.

const formats = new Map();

// Making an Intl.NumberFormat costs far more than using one, and a tally formats thousands of numbers.
function numberFormat(language, minimumFractionDigits, maximumFractionDigits, grouped) {
  const key = [language, minimumFractionDigits, maximumFractionDigits, grouped].join();
  if (!formats.has(key)) {
    const grouping = grouped ? {} : { useGrouping: false };
    formats.set(key, new Intl.NumberFormat(language, { minimumFractionDigits, maximumFractionDigits, ...grouping }));
  }
  return formats.get(key);
}

/** `value` times a power of ten, by moving the point in its shortest text, which adds no binary error. */
function shiftPoint(value, places) {
  const [digits, exponent = 0] = String(value).split("e");
  return Number(`${digits}e${Number(exponent) + places}`);
}

// Halves go away from zero. Left to Intl, they go to the even digit on iOS, and a phone would differ from its PDF.
function roundTo(value, decimals) {
  if (!Number.isFinite(value)) return value;
  return Math.sign(value) * shiftPoint(Math.round(shiftPoint(Math.abs(value), decimals)), -decimals);
}

/** A number with exactly so many decimals, and the language's separators. */
export const formatNumber = (value, language, decimals = 0) =>
  numberFormat(language, decimals, decimals, true).format(roundTo(value, decimals));

/** A number with at most so many decimals. Text that is read back, as in a field, is not grouped in thousands. */
export const formatShortNumber = (value, language, { decimals, grouped = false }) =>
  numberFormat(language, 0, decimals, grouped).format(roundTo(value, decimals));

/** The character that a language puts before the decimals. */
export const decimalSeparator = (language) => formatNumber(0.5, language, 1).charAt(1);

/** Typed text in plain form: lower case, ASCII digits and marks, single spaces, and "1¼" as "1 1/4". */
export function plainText(text) {
  return text
    .replace(/[¼-¾⅐-⅞]/g, " $&")
    .replace(/[″“”]|''|’’/g, '"')
    .replace(/[′‘’]/g, "'")
    .normalize("NFKC")
    .replace(/⁄/g, "/")
    .replace(/。/g, ".")
    .replace(/\s+/g, " ")
    .trim()
    .toLowerCase();
}

const DECIMAL = /^(\d+[.,]?\d*|[.,]\d+)$/;
const FRACTION = /^(?:(\d+)(?: | ?- ?))?(\d+) ?\/ ?(\d+)$/;
// The decimals, if any, follow a different mark from the one between the thousands.
const THOUSANDS = /^([1-9]\d?)([., '])(\d{3})(?:(?!\2)[.,](\d+))?$/;

/**
 * Reads plain text such as "25,4", "25.4", "1 1/4" or "5/4"; null if it is no number.
 * With `thousands`, "3,000", "3.000" and "3 000" are all 3000.
 */
export function parseNumber(text, { thousands = false } = {}) {
  const grouped = thousands && THOUSANDS.exec(text);
  if (grouped) return Number(`${grouped[1]}${grouped[3]}.${grouped[4] ?? 0}`);
  if (DECIMAL.test(text)) return Number(text.replace(",", "."));

  const fraction = FRACTION.exec(text);
  if (!fraction) return null;
  const [whole, numerator, denominator] = fraction.slice(1).map((part) => Number(part ?? 0));
  return denominator > 0 ? whole + numerator / denominator : null;
}
