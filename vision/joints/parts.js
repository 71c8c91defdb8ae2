// Cuts an outline wherever its strip shows a possible joint. A part is {board, left, right, stretches}: the outline
// that it came from, its two ends as {odds, points}, and the stretches between them.
import { between } from "../../core/geometry.js";
import { clamp, maxBy, sum } from "../../core/statistics.js";
import { frameOf } from "../outlines/shape.js";
import { NO_END } from "./reading.js";

// In thicknesses.
const MIN_PART = 0.35;
const MAX_OVERLAP = 0.2;
// What it costs, in log-odds, to move an outline's end by one thickness.
const MOVE_COST = 3;
// Neighbouring stretches say much the same, so each counts for little.
const STRETCH_WEIGHT = 0.3;
const SUREST_STRETCH = 5;
// A sure end is no likelier than this to be the outline's own.
const SUREST_END = 3;

const middleOf = (side) => (side.length === 3 ? side[1] : between(side[0], side[1], 0.5));

// Places are in thicknesses from the board's centre. `woodOdds` tells whether the stretches between two are on a board.
function rulerAlong(board, stretches) {
  const { toFrame } = frameOf(board);
  const placeOf = (point) => toFrame(point)[0] / board.height;
  const places = stretches.map(({ top }) => placeOf(top));
  const within = (from, to) => stretches.filter((_, i) => places[i] > from && places[i] < to);
  return {
    within,
    at: (end) => placeOf(end.points[1]),
    woodOdds: (from, to) =>
      STRETCH_WEIGHT * sum(within(from, to).map(({ odds }) => clamp(odds, -SUREST_STRETCH, SUREST_STRETCH))),
  };
}

// The outline's own end, or where the strip places it. Wood that is cut off speaks against a move, and so does a gap
// that is taken in.
function outerEnd(board, side, candidates, { at, woodOdds }) {
  const own = board.shape[side];
  const outward = side === "left" ? -1 : 1;
  const kept = { odds: NO_END, points: [own[0], middleOf(own), own.at(-1)] };
  const scoreOf = (end) => {
    const [from, to] = [at(kept), at(end)].sort((a, b) => a - b);
    const wood = woodOdds(from, to);
    const isLonger = outward * (at(end) - at(kept)) > 0;
    return Math.min(end.odds, SUREST_END) - MOVE_COST * Math.min(to - from, 1) + (isLonger ? Math.min(0, wood) : -wood);
  };
  const leavesAPart = (end) => outward * at(end) > MIN_PART - board.width / board.height / 2;
  return maxBy([kept, ...candidates.filter(leavesAPart)], scoreOf);
}

// -> [{right, left}] in order: the end of one board and the start of the next, with no wood between them.
function jointsBetween(first, last, ends, { at, woodOdds }) {
  const isJoint = ({ right, left }) =>
    at(right) > at(first) + MIN_PART &&
    at(left) < at(last) - MIN_PART &&
    at(left) > at(right) - MAX_OVERLAP &&
    woodOdds(at(right) + MAX_OVERLAP, at(left) - MAX_OVERLAP) <= 0;
  const pairs = ends.right.flatMap((right) => ends.left.map((left) => ({ right, left, odds: right.odds + left.odds })));
  // The surest come first, so that a faint one close by cannot take their place.
  const joints = [];
  for (const pair of pairs.filter(isJoint).sort((a, b) => b.odds - a.odds)) {
    const isClearOf = ({ right, left }) => at(pair.right) > at(left) + MIN_PART || at(pair.left) < at(right) - MIN_PART;
    if (joints.every(isClearOf)) joints.push(pair);
  }
  return joints.sort((a, b) => at(a.left) - at(b.left));
}

/** (board, its strip's reading) -> its parts, from left to right; none when the reading makes no sense of it. */
export function partsOf(board, { ends, stretches }) {
  const ruler = rulerAlong(board, stretches);
  const [first, last] = ["left", "right"].map((side) => outerEnd(board, side, ends[side], ruler));
  if (ruler.at(last) - ruler.at(first) < MIN_PART) return [];
  const joints = jointsBetween(first, last, ends, ruler);
  return [first, ...joints.map((joint) => joint.left)]
    .map((left, i) => {
      const right = joints[i]?.right ?? last;
      return { board, left, right, stretches: ruler.within(ruler.at(left), ruler.at(right)) };
    })
    .filter((part) => part.stretches.length > 0);
}
