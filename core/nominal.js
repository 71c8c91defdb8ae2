// Nominal widths: the sizes that a product is sold as, whatever each board measures.
import { LIMITS } from "./limits.js";
import { clamp, median, minBy, roundTo } from "./statistics.js";

/** The doubt of a board that is none of the bundle's nominal widths. */
export const OFF_NOMINAL = "off_nominal";

// The share of a nominal width by which a board may differ from it.
const TOLERANCE = 0.06;
// A width is suggested when this share of the boards has it.
const MIN_SHARE = 0.08;
// Sizes are sold in these steps, in mm, roundest first. A step is taken if it lies within this share of the boards.
const STEPS = { metric: [25, 5, 1], imperial: [12.7, 6.35, 3.175] };
const STEP_REACH = 0.02;

const distance = (a, b) => roundTo(Math.abs(a - b), 4);
const isNear = (widthMm, nominalMm) => distance(widthMm, nominalMm) <= roundTo(TOLERANCE * nominalMm, 6);
const ascending = (values) => [...values].sort((a, b) => a - b);

/** The nearest of the nominal widths. Midway between two, the narrower. */
export const nearestNominal = (widthMm, nominalWidthsMm) =>
  minBy(ascending(nominalWidthsMm), (nominalMm) => distance(widthMm, nominalMm));

/**
 * The fields that raise a board's OFF_NOMINAL doubt, or drop it once it has no cause. A board that has this `doubt` but
 * is not `doubtful` was confirmed. An open doubt of the model's comes first.
 */
export function nominalDoubtOf({ doubtful, doubt }, widthMm, { tallyRule, nominalWidthsMm }) {
  const isOff = tallyRule === "nominal" && !nominalWidthsMm.some((nominalMm) => isNear(widthMm, nominalMm));
  if (doubt === OFF_NOMINAL) return isOff ? {} : { doubtful: false, doubt: null };
  return isOff && !doubtful ? { doubtful: true, doubt: OFF_NOMINAL } : {};
}

function roundSize(widthMm, units) {
  const sizes = STEPS[units].map((step) => roundTo(Math.round(widthMm / step) * step, 4));
  const size = sizes.find((sizeMm) => distance(sizeMm, widthMm) <= STEP_REACH * widthMm) ?? sizes.at(-1);
  return clamp(size, LIMITS.widthMm.min, LIMITS.widthMm.max);
}

/** The nominal width to add for a board that has none: the round size of those like it among `widthsMm`. */
export function nominalWidthFor(widthMm, widthsMm, units) {
  const sharedMm = roundSize(median(widthsMm.filter((otherMm) => isNear(otherMm, widthMm))), units);
  return isNear(widthMm, sharedMm) ? sharedMm : clamp(widthMm, LIMITS.widthMm.min, LIMITS.widthMm.max);
}

/** The round sizes around which measured widths gather, narrowest first. */
export function suggestNominalWidths(widthsMm, units) {
  const suggested = new Set();
  let rest = ascending(widthsMm);
  while (rest.length > 0) {
    const around = (centreMm) => rest.filter((widthMm) => isNear(widthMm, centreMm));
    const centreMm = minBy([...new Set(rest)], (widthMm) => -around(widthMm).length);
    const group = around(centreMm);
    if (group.length < MIN_SHARE * widthsMm.length) break;
    suggested.add(roundSize(median(group), units));
    rest = rest.filter((widthMm) => !isNear(widthMm, centreMm));
  }
  return ascending(suggested);
}
