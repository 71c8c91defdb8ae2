// What markers say of stacks: what lies between two at opposite corners, or under two on top, is the bundle.
import { between, cross, distance, distanceToOutline, dot, vector } from "../../core/geometry.js";
import { mean, median, minBy } from "../../core/statistics.js";
import { polygonOf } from "../outlines/shape.js";

// All in marker sides. A marker stands by a stack when its centre is within the first from a board. Two that are within
// the second along an axis are level, and set no bounds on it. The bundle ends within the third of a marker's centre, either way.
const REACH = 3.5;
const LEVEL = 1.2;
const OVERREACH = 0.9;

/** (marker) -> its centre. */
export const centreOf = ({ corners }) => between(corners[0], corners[2], 0.5);

/** (marker) -> the length of its side. */
export const sideOf = ({ corners }) => distance(corners[0], corners[1]);

/** (marker, outlines) -> how far its centre is from the nearest, in its own sides. */
export function reachOf(marker, outlines) {
  const centre = centreOf(marker);
  const nearest = minBy(outlines, (outline) => distance(outline.centre, centre) - outline.width / 2);
  return nearest ? distanceToOutline(polygonOf(nearest.shape), centre) / sideOf(marker) : Infinity;
}

/** (markers, outlines) -> the nearest marker of each id that stands by these outlines. */
export function markersBy(markers, outlines) {
  const near = markers
    .map((marker) => ({ marker, reach: reachOf(marker, outlines) }))
    .filter(({ reach }) => reach < REACH)
    .sort((a, b) => a.reach - b.reach);
  return near.map(({ marker }) => marker).filter((marker, i, all) => all.findIndex(({ id }) => id === marker.id) === i);
}

// Along the outline's own layer and across it, which perspective does not bend.
const offsetsFrom = (outline, pair) =>
  [dot, cross].map((onAxis) =>
    pair.map((marker) => onAxis(outline.along, vector(centreOf(marker), outline.centre)) / sideOf(marker)),
  );

/**
 * (two markers, outlines that are taken to be of their bundle) -> {boundsBoth: whether they stand at opposite corners,
 * isAbove: whether the bundle would lie above them, depthOf(outline): how far within their bounds it lies, in marker sides,
 * sharesOf(outlines): {inside, outside}, the shares of these that lie plainly within the markers' bounds and plainly beyond them}
 */
export function markedRegion(pair, sureOutlines) {
  const sure = sureOutlines.map((outline) => offsetsFrom(outline, pair));
  const axes = [0, 1].map((axis) => ({
    isLevel: median(sure.map((offsets) => Math.abs(offsets[axis][0] - offsets[axis][1]))) < LEVEL,
    bundleSide: Math.sign(median(sure.map((offsets) => mean(offsets[axis])))),
  }));
  const depthOf = (outline) =>
    Math.min(
      ...offsetsFrom(outline, pair).map((offsets, axis) =>
        axes[axis].isLevel
          ? axes[axis].bundleSide * mean(offsets)
          : Math.min(-Math.min(...offsets), Math.max(...offsets)),
      ),
    );
  function sharesOf(outlines) {
    const depths = outlines.map(depthOf);
    const [inside, outside] = [1, -1].map((way) => mean(depths.map((depth) => Number(way * depth > OVERREACH))));
    return { inside, outside };
  }
  return {
    boundsBoth: axes.every(({ isLevel }) => !isLevel),
    isAbove: axes[1].isLevel && axes[1].bundleSide < 0,
    depthOf,
    sharesOf,
  };
}
