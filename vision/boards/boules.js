// A boule is one log, sawn through and through and stacked again in its own order.
import { cross, distance, dot, vector } from "../../core/geometry.js";
import { median } from "../../core/statistics.js";

const MIN_BOARDS = 3;
// The faces of a slab differ by more than this share of its thickness, unless it is from the middle of the log.
const MIN_TAPER = 0.2;
// As shares of the width: the two faces of one saw cut are this alike, and are laid back this exactly.
const FACE_TOLERANCE = 0.12;
const MAX_SHIFT = 0.15;
// In a bundle of unedged boards, up to a fifth match by chance.
const MIN_MATCHING_SHARE = 0.3;

const faceWidth = ({ shape: { left, right } }, corner) => distance(left.at(corner), right.at(corner));
const taperOf = (board) => Math.abs(faceWidth(board, 0) - faceWidth(board, -1)) / board.height;

function liesOnItsOtherHalf(upper, lower) {
  const offset = vector(upper.centre, lower.centre);
  const drop = cross(upper.along, offset) / upper.height;
  return (
    drop > 0.5 &&
    drop < 2.2 &&
    Math.abs(dot(upper.along, offset)) < MAX_SHIFT * upper.width &&
    Math.abs(faceWidth(upper, -1) - faceWidth(lower, 0)) < FACE_TOLERANCE * upper.width
  );
}

function isOneBoardWide(boards) {
  const places = boards.map(({ centre }) => dot(boards[0].along, centre));
  return Math.max(...places) - Math.min(...places) < 0.6 * Math.max(...boards.map((board) => board.width));
}

/** (boards) -> whether they are one or more boules. */
export function areBoules(boards) {
  if (boards.length < MIN_BOARDS) return false;
  if (isOneBoardWide(boards)) return true;
  if (median(boards.map(taperOf)) < MIN_TAPER) return false;
  const matching = boards.filter((upper) => boards.some((lower) => liesOnItsOtherHalf(upper, lower)));
  return matching.length > MIN_MATCHING_SHARE * boards.length;
}
