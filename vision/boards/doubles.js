// A joint can be so tight that it does not show at all. Then only its size tells that an outline holds two boards.
import { between, distance } from "../../core/geometry.js";
import { median } from "../../core/statistics.js";
import { sizeOf } from "../outlines/shape.js";

// Sizes are compared with this many nearest boards, since perspective changes them across the photo.
const NEIGHBOURS = 10;
const NEIGHBOUR_REACH = 2;
// A bundle has one width when this share of its boards is within the tolerance of its neighbours.
const MIN_ALIKE_SHARE = 0.8;
const WIDTH_TOLERANCE = 0.08;
const HEIGHT_TOLERANCE = 0.13;
const MAX_PARTS = 3;

function partsIn(ratio, tolerance) {
  const parts = Math.round(ratio);
  return parts <= MAX_PARTS && Math.abs(ratio / parts - 1) < tolerance ? parts : 0;
}

// A cut is made on size alone, so the user is asked to check it.
const partOf = (board, shape) => ({ ...board, shape, ...sizeOf(shape), separateness: 0.5 });

function cutAcross(board, parts) {
  const { left, right } = board.shape;
  const cutAt = (i) => [0, -1].map((corner) => between(left.at(corner), right.at(corner), i / parts));
  return Array.from({ length: parts }, (_, i) =>
    partOf(board, { left: i === 0 ? left : cutAt(i), right: i === parts - 1 ? right : cutAt(i + 1) }),
  );
}

function cutAlong(board, parts) {
  const stretch = (side, i) => [i, i + 1].map((level) => between(side[0], side.at(-1), level / parts));
  return Array.from({ length: parts }, (_, i) =>
    partOf(board, { left: stretch(board.shape.left, i), right: stretch(board.shape.right, i) }),
  );
}

/** (the boards of one bundle) -> the same, with those cut up that are two or three times their neighbours' size. */
export function splitDoubles(boards) {
  if (boards.length <= 2 * NEIGHBOURS) return boards;
  const multiples = boards.map((board) => {
    const reach = NEIGHBOUR_REACH * Math.max(board.width, board.height);
    const nearest = boards
      .filter(
        ({ centre }) => Math.abs(centre[0] - board.centre[0]) < reach && Math.abs(centre[1] - board.centre[1]) < reach,
      )
      .map((other) => ({ other, away: distance(board.centre, other.centre) }))
      .sort((a, b) => a.away - b.away)
      .slice(1, NEIGHBOURS + 1);
    const ratioOf = (side) => board[side] / median(nearest.map(({ other }) => other[side]));
    return { wide: partsIn(ratioOf("width"), WIDTH_TOLERANCE), high: partsIn(ratioOf("height"), HEIGHT_TOLERANCE) };
  });
  const hasOneWidth = multiples.filter(({ wide }) => wide === 1).length > MIN_ALIKE_SHARE * boards.length;
  return boards.flatMap((board, i) => {
    const { wide, high } = multiples[i];
    // A board that is higher than it is wide stands on edge.
    if (high > 1 && board.width > board.height) return cutAlong(board, high);
    return hasOneWidth && wide > 1 && high === 1 ? cutAcross(board, wide) : board;
  });
}
