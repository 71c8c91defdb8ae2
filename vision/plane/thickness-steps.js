import { maxBy, mean, median } from "../../core/statistics.js";

// About two layers on each side of a step.
const WINDOW = 10;
// A step in log thickness counts from this size, and from this many times the usual scatter on either side of it.
const LEAST_STEP = 0.08;
const LEAST_CLEARNESS = 4;

function stepAt(values, at) {
  const sides = [values.slice(Math.max(0, at - WINDOW), at), values.slice(at, at + WINDOW)];
  const levels = sides.map(median);
  const misses = sides.flatMap((side, i) => side.map((value) => Math.abs(value - levels[i])));
  const size = Math.abs(levels[0] - levels[1]);
  const isClear = size > LEAST_STEP && size > LEAST_CLEARNESS * median(misses);
  return { at, clearness: isClear ? size / (mean(misses) + LEAST_STEP) : 0 };
}

/**
 * Splits a bundle where its layers change thickness, which would otherwise be taken for perspective.
 * (log thicknesses from the top layer down) -> the lengths of the runs of one thickness.
 */
export function runsOfOneThickness(values) {
  const steps = values.map((_, at) => at).slice(WINDOW / 2, -WINDOW / 2);
  const best = maxBy(
    steps.map((at) => stepAt(values, at)),
    (step) => step.clearness,
  );
  if (!best?.clearness) return [values.length];
  return [values.slice(0, best.at), values.slice(best.at)].flatMap(runsOfOneThickness);
}
