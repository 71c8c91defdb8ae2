// What a look's core map says of joints.
import { between, distance } from "../../core/geometry.js";
import { mean, minBy } from "../../core/statistics.js";
import { valueAt } from "../looks/look.js";
import { CELL_PX } from "../looks/maps.js";
import { middleOf } from "../outlines/shape.js";

// -> {odds, point} of the lowest core from one point of the picture to another, and `beyond` cells past each.
function lowestCore(view, from, to, beyond = 0) {
  const ends = [from, to].map(view.toLook);
  const cells = distance(...ends) / CELL_PX;
  const [stepX, stepY] = cells > 0.5 ? [0, 1].map((k) => (ends[1][k] - ends[0][k]) / cells) : [CELL_PX, 0];
  const places = Array.from({ length: Math.round(cells) + 1 + 2 * beyond }, (_, i) => [
    ends[0][0] + (i - beyond) * stepX,
    ends[0][1] + (i - beyond) * stepY,
  ]);
  const lowest = minBy(places, (place) => valueAt(view.maps, "core", place));
  return { odds: valueAt(view.maps, "core", lowest), point: view.toPicture(lowest) };
}

/** (a look, the facing ends of two outlines, each as [top, middle, bottom]) -> the look's log-odds that a joint lies between them. */
export const jointOddsIn = (view, first, second) =>
  -mean(
    [0, 1, 2].map(
      (corner) => lowestCore(view, ...[first, second].map((end) => between(end[1], end[corner], 0.3)), 1).odds,
    ),
  );

/** (outline, its look) -> {odds, point} of the weakest core along its middle: where a joint would be, if it holds one. */
export function weakestCoreOf({ shape: { left, right }, width, height }, view) {
  const ends = [left, right].map(middleOf);
  const clear = Math.min(0.5, (0.45 * height) / width);
  return lowestCore(view, between(...ends, clear), between(...ends, 1 - clear));
}
