/** The sum of a list of numbers; 0 for an empty list. */
export const sum = (values) => values.reduce((total, value) => total + value, 0);

/** The mean of a list of numbers; NaN for an empty list. */
export const mean = (values) => sum(values) / values.length;

/** The median of a list of numbers; NaN for an empty list. */
export function median(values) {
  const sorted = [...values].sort((a, b) => a - b);
  const middle = (sorted.length - 1) / 2;
  return (sorted[Math.floor(middle)] + sorted[Math.ceil(middle)]) / 2;
}

/** The first item with the lowest score; undefined for an empty list. */
export function minBy(items, scoreOf) {
  const scores = items.map(scoreOf);
  return items[scores.reduce((best, score, i) => (score < scores[best] ? i : best), 0)];
}

/** The first item with the highest score; undefined for an empty list. */
export const maxBy = (items, scoreOf) => minBy(items, (item) => -scoreOf(item));

/** The value, held between two bounds. */
export const clamp = (value, min, max) => Math.min(Math.max(value, min), max);

/** The value rounded to a number of decimals. */
export const roundTo = (value, decimals) => Math.round(value * 10 ** decimals) / 10 ** decimals;

/** A Map from each key to the items that have it, in their order. */
export function groupBy(items, keyOf) {
  const groups = new Map();
  for (const item of items) {
    const key = keyOf(item);
    if (!groups.has(key)) groups.set(key, []);
    groups.get(key).push(item);
  }
  return groups;
}
