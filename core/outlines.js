// The edits that a user can make to outlines. Polygons and points are in photo pixels, and results are whole pixels.
import { area, clipToSide, convexHull, distance, vector } from "./geometry.js";
import { LIMITS } from "./limits.js";
import { projectAll } from "./plane.js";
import { fromSection, sectionOf, toSection } from "./section.js";
import { clamp, mean, sum } from "./statistics.js";

const MIN_SIDE_MM = LIMITS.widthMm.min;
// A drag that slopes less than this (about 8°) was meant to follow the layer.
const SNAP_SLOPE = 0.14;
// Parts of one board fill most of the outline around them, even with a strap between them.
const MIN_MERGED_FILL = 0.75;
const STACKED_THICKNESSES = 1.6;

const toWholePixels = (points) => points.map((point) => point.map((value) => Math.round(value) + 0));

/** Null when whole pixels leave the outline no area. */
function outlineInPhoto(section, plane, points) {
  const polygon = toWholePixels(fromSection(section, plane, points));
  return area(polygon) > 0 ? polygon : null;
}

/**
 * A new board, one thickness high, whose width was dragged from one point to
 * another; null if the drag is too short.
 */
export function outlineFromDrag(from, to, { plane, thicknessMm }) {
  const dragged = projectAll(plane, [from, to]);
  const length = distance(...dragged);
  if (!(length >= MIN_SIDE_MM)) return null;

  const [x, y] = vector(...dragged);
  const frame = { axis: Math.abs(y) < Math.abs(x) * SNAP_SLOPE ? [1, 0] : [x / length, y / length] };
  const ends = [from, to].map((point) => toSection(frame, plane, point));
  const [start, end] = ends.map(([along]) => along).sort((a, b) => a - b);
  const top = mean(ends.map(([, across]) => across)) - thicknessMm / 2;
  const bottom = top + thicknessMm;
  return outlineInPhoto(frame, plane, [
    [start, top],
    [end, top],
    [end, bottom],
    [start, bottom],
  ]);
}

/**
 * Cuts an outline in two at a point: "across" for boards that lie side by side, "along" for two that lie one on the
 * other. Gives [left, right] or [upper, lower], or null if a part would be too small to be a board.
 */
export function splitOutline(polygon, point, calibration, direction = "across") {
  const section = sectionOf(polygon, calibration);
  const cut = toSection(section, calibration.plane, point);
  const [position, low, high] =
    direction === "across"
      ? [cut[0], section.start, section.end]
      : [cut[1], ...section.faces.map((face) => face.level)];
  if (!(position - low >= MIN_SIDE_MM && high - position >= MIN_SIDE_MM)) return null;

  const parts = [-1, 1].map((side) => {
    const normal = direction === "across" ? [side, 0] : [0, side];
    return outlineInPhoto(section, calibration.plane, clipToSide(section.outline, cut, normal));
  });
  return parts.includes(null) ? null : parts;
}

/** One outline around the parts of a board that was found in pieces. */
export const mergeOutlines = (polygons) => convexHull(polygons.flat());

/** Whether outlines lie so that they could be the parts of one board. */
export const canMergeOutlines = (polygons) =>
  polygons.length > 1 && sum(polygons.map(area)) >= MIN_MERGED_FILL * area(mergeOutlines(polygons));

/** Whether an outline is so high that it holds two layers of this thickness. */
export const spansLayers = (polygon, calibration, layerMm) =>
  sectionOf(polygon, calibration).thickness > STACKED_THICKNESSES * layerMm;

function endsOf({ faces }) {
  const middle = (key) => mean(faces.map((face) => face[key]));
  return ["start", "end"].map((key) => [middle(key), middle("level")]);
}

/** The middle of each end of a board, where its handles go: [start, end]. */
export function outlineEnds(polygon, calibration) {
  const section = sectionOf(polygon, calibration);
  return fromSection(section, calibration.plane, endsOf(section));
}

/** Slides end 0 or 1 of `outlineEnds` along the board's axis to a point. Both ends keep their shape. */
export function moveOutlineEnd(polygon, endIndex, point, calibration) {
  const section = sectionOf(polygon, calibration);
  const [fixedAt, movingAt] = endIndex === 0 ? stretchableSpan(section).reverse() : stretchableSpan(section);
  const outwards = endIndex === 0 ? -1 : 1;
  const dragged = toSection(section, calibration.plane, point)[0] - endsOf(section)[endIndex][0];
  const room = Math.max(0, Math.abs(movingAt - fixedAt) - MIN_SIDE_MM);
  const shift = outwards * Math.max(outwards * dragged, -room);

  const moved = section.outline.map(([along, across]) => {
    const share = clamp((along - fixedAt) / (movingAt - fixedAt), 0, 1);
    return [along + shift * share, across];
  });
  return outlineInPhoto(section, calibration.plane, moved) ?? polygon;
}

/** The stretch between the two ends' wane, or the whole board when its faces don't overlap. */
function stretchableSpan({ faces: [top, bottom], start, end }) {
  const shared = [Math.max(top.start, bottom.start), Math.min(top.end, bottom.end)];
  return shared[1] > shared[0] ? shared : [start, end];
}
