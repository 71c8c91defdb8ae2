// The edits that make new outlines: adding, splitting and merging.
import { centroid, containsPoint, distanceToOutline } from "../../../core/geometry.js";
import { LIMITS } from "../../../core/limits.js";
import { canMergeOutlines, mergeOutlines, spansLayers, splitOutline } from "../../../core/outlines.js";
import { clamp, minBy, sum } from "../../../core/statistics.js";
import { measureOutline } from "../../../core/widths.js";
import { newId } from "../utils/newId";

const layerMmOf = ({ measuredThicknessMm, form }) => measuredThicknessMm ?? form.thicknessMm;
const widthOf = ({ calibration, form }, polygon) => measureOutline(polygon, calibration, form.lumberType).exactWidthMm;
const asTypedWidth = (mm) => clamp(Math.round(mm), LIMITS.widthMm.min, LIMITS.widthMm.max);

/** A new board joins the stack of the board nearest to it, and is left out with that. */
export function additionOf(tally, polygon) {
  const middle = centroid(polygon);
  const stack = minBy(tally.live, (board) => distanceToOutline(board.polygon, middle))?.stack ?? null;
  return { type: "add", id: newId(), polygon, stack };
}

/** Whether these could be the parts of one board: they fill one outline, in one layer, that holds no other board. */
export function canMerge(tally, boards) {
  const polygons = boards.map((board) => board.polygon);
  if (!canMergeOutlines(polygons)) return false;
  const merged = mergeOutlines(polygons);
  return (
    !spansLayers(merged, tally.calibration, layerMmOf(tally)) &&
    !tally.live.some((other) => !boards.includes(other) && containsPoint(merged, centroid(other.polygon)))
  );
}

/** The boards that could be the other part of this one. */
export const mergeCandidates = (tally, board) =>
  tally.live.filter((other) => other !== board && canMerge(tally, [board, other]));

/** What was typed for a part is not lost: the whole differs from its outline by as much as its parts did. */
export function mergeOf(tally, boards) {
  const part = { id: newId(), polygon: mergeOutlines(boards.map((board) => board.polygon)) };
  const typed = boards.filter((board) => board.widthTyped);
  const correction = sum(typed.map((board) => board.widthMm - widthOf(tally, board.polygon)));
  if (typed.length > 0) part.widthMm = asTypedWidth(widthOf(tally, part.polygon) + correction);
  return { type: "replace", ids: boards.map((board) => board.id), parts: [part] };
}

/** {cut, direction} where a board is likeliest to be two. */
export const likelyCut = (tally, { polygon, joint }) => ({
  cut: joint && containsPoint(polygon, joint) ? joint : centroid(polygon),
  direction: spansLayers(polygon, tally.calibration, layerMmOf(tally)) ? "along" : "across",
});

/** Null if a part would be too small. Parts side by side add up to a typed width, and stacked ones each keep it. */
export function splitOf(tally, board, { cut, direction }) {
  const polygons = splitOutline(board.polygon, cut, tally.calibration, direction);
  if (!polygons) return null;
  const [first, second] = polygons.map((polygon) => widthOf(tally, polygon));
  const firstMm = asTypedWidth((board.widthMm * first) / (first + second));
  const typedMm = direction === "across" ? [firstMm, board.widthMm - firstMm] : [board.widthMm, board.widthMm];
  const parts = polygons.map((polygon, i) => ({
    id: newId(),
    polygon,
    ...(board.widthTyped && { widthMm: asTypedWidth(typedMm[i]) }),
  }));
  return { type: "replace", ids: [board.id], parts };
}
