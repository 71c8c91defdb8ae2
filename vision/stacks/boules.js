// A boule is one log, sawn through and through and stacked again. Boules that lie in a row are one load, whatever their
// colours and the gaps between them.
import { distance } from "../../core/geometry.js";
import { maxBy, median } from "../../core/statistics.js";
import { alongTo, downTo, gapAlong } from "../outlines/nearby.js";

const MIN_SLABS = 3;
// In thicknesses: the faces of a typical slab differ by more than this.
const MIN_TAPER = 0.2;
// In diameters. One in the row may have been overlooked.
const ROW = { gap: 2, step: 0.6 };

const widestOf = (slabs) => maxBy(slabs, ({ width }) => width);
const taperOf = ({ shape: { left, right }, height }) =>
  Math.abs(distance(left[0], right[0]) - distance(left.at(-1), right.at(-1))) / height;

function isBoule(stack) {
  const widest = widestOf(stack);
  return (
    stack.length >= MIN_SLABS &&
    stack.every((slab) => Math.abs(alongTo(widest, slab)) < widest.width / 2) &&
    median(stack.map(taperOf)) > MIN_TAPER
  );
}

/** (stack, another) -> whether they are boules of one row. */
export function areBoulesInRow(...stacks) {
  if (!stacks.every(isBoule)) return false;
  const [first, second] = stacks.map(widestOf);
  const diameter = Math.min(first.width, second.width);
  return gapAlong(first, second) < ROW.gap * diameter && Math.abs(downTo(first, second)) < ROW.step * diameter;
}
