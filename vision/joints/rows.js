import { cross, dot, vector } from "../../core/geometry.js";
import { minBy } from "../../core/statistics.js";
import { alongTo } from "../outlines/nearby.js";

// In thicknesses: a strap may lie between two parts of one board, but their faces are in line.
const MAX_GAP = 0.8;
const MAX_OVERLAP = 0.6;
const MAX_STEP = 0.25;

function gapBetween(first, second) {
  const ahead = alongTo(first, second);
  if (ahead <= 0 || ahead > first.width + second.width + first.height) return Infinity;
  const [top, bottom] = [0, -1].map((corner) => vector(first.shape.right.at(corner), second.shape.left.at(corner)));
  const gap = (dot(first.along, top) + dot(first.along, bottom)) / 2 / first.height;
  const isInLine = [top, bottom].every((step) => Math.abs(cross(first.along, step)) < MAX_STEP * first.height);
  return isInLine && gap > -MAX_OVERLAP && gap < MAX_GAP ? gap : Infinity;
}

/** (boards) -> [[board]]: runs of outlines that follow each other so closely that two of them might be one board. */
export function rowsOf(boards) {
  const nextOf = new Map();
  const followers = new Set();
  for (const board of boards) {
    const near = boards.filter((other) => gapBetween(board, other) < Infinity && !followers.has(other));
    if (near.length === 0) continue;
    nextOf.set(
      board,
      minBy(near, (other) => gapBetween(board, other)),
    );
    followers.add(nextOf.get(board));
  }
  return boards
    .filter((board) => !followers.has(board))
    .map((first) => {
      const row = [first];
      while (nextOf.has(row.at(-1))) row.push(nextOf.get(row.at(-1)));
      return row;
    });
}
