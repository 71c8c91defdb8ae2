// Which found outlines are which labelled boards.
import { area, between, bounds, clipToSide, containsPoint, convexHull, edgesOf, vector } from "../../core/geometry.js";
import { mean } from "../../core/statistics.js";

const LEAST_OVERLAP = 0.55;

const areApart = (a, b) => a.right < b.left || b.right < a.left || a.bottom < b.top || b.bottom < a.top;

/** (two polygons) -> the area that their convex hulls share, over the area that they cover together. */
export function overlapOf(first, second) {
  if (areApart(bounds(first), bounds(second))) return 0;
  const [own, other] = [first, second].map(convexHull);
  const shared = edgesOf(other).reduce((rest, [from, to]) => {
    const [dx, dy] = vector(from, to);
    return clipToSide(rest, from, [-dy, dx]);
  }, own);
  return area(shared) / (area(own) + area(other) - area(shared));
}

const middleOf = (polygon) => [0, 1].map((k) => mean(polygon.map((point) => point[k])));

/** (a board, boards) -> whether they cover its middle part. A wrong joint leaves it covered, and wrong wood does not. */
export function isCoveredBy({ polygon }, boards) {
  const middle = middleOf(polygon);
  const probes = [middle, ...polygon.map((corner) => between(middle, corner, 1 / 3))];
  const covered = probes.filter((probe) => boards.some((board) => containsPoint(board.polygon, probe)));
  return 2 * covered.length >= probes.length;
}

/**
 * ({boards, ignore}, found boards) -> {pairs: [{label, board, overlap}], missed, extra}. The best overlaps are paired
 * first. A board that is left over in an `ignore` zone is neither paired nor extra.
 */
export function matchBoards({ boards: labels, ignore = [] }, found) {
  const candidates = labels
    .flatMap((label) => found.map((board) => ({ label, board, overlap: overlapOf(label.polygon, board.polygon) })))
    .filter(({ overlap }) => overlap > LEAST_OVERLAP)
    .sort((a, b) => b.overlap - a.overlap);
  const [missed, spare, pairs] = [new Set(labels), new Set(found), []];
  for (const pair of candidates) {
    if (!missed.has(pair.label) || !spare.has(pair.board)) continue;
    missed.delete(pair.label);
    spare.delete(pair.board);
    pairs.push(pair);
  }
  const extra = [...spare].filter(({ polygon }) => !ignore.some((zone) => containsPoint(zone, middleOf(polygon))));
  return { pairs, missed: [...missed], extra };
}
