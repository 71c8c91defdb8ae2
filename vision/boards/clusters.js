// Groups board ends into the stacks that they belong to.
import { bounds, cross, dot, vector } from "../../core/geometry.js";
import { maxBy } from "../../core/statistics.js";
import { areBoules } from "./boules.js";
import { frameOf, polygonOf } from "../outlines/shape.js";

// Boards of one bundle are at most this many thicknesses apart: beside each other, and across a sticker. The bearers
// between two bundles are thicker than that.
const MAX_GAP_BESIDE = 1.2;
const MAX_GAP_ABOVE = 1.45;
const MAX_THICKNESS_RATIO = 1.7;

/** (boards) -> {left, top, right, bottom} */
export const extentOf = (boards) => bounds(boards.flatMap((board) => polygonOf(board.shape)));

/** (board, board) -> whether they adjoin, and are alike enough to be of one bundle. */
export function areNeighbours(first, second) {
  const [thinner, thicker] = [Math.min(first.thickness, second.thickness), Math.max(first.thickness, second.thickness)];
  if (thicker > MAX_THICKNESS_RATIO * thinner) return false;
  const thickness = (thinner + thicker) / 2;
  const offset = vector(first.centre, second.centre);
  const beside = Math.abs(dot(first.along, offset)) - (first.width + second.width) / 2;
  const above = Math.abs(cross(first.along, offset)) - (first.height + second.height) / 2;
  return beside < MAX_GAP_BESIDE * thickness && above < MAX_GAP_ABOVE * thickness;
}

function connectedGroups(items, areLinked) {
  const unplaced = new Set(items);
  const groups = [];
  for (const first of unplaced) {
    const group = [first];
    unplaced.delete(first);
    for (const member of group) {
      for (const other of unplaced) if (areLinked(member, other) && unplaced.delete(other)) group.push(other);
    }
    groups.push(group);
  }
  return groups;
}

// The extent is in one board's frame, since the photo may lie on its side.
const stackOf = (boards, { toFrame }) => ({
  boards,
  extent: bounds(boards.flatMap((board) => polygonOf(board.shape)).map(toFrame)),
  widest: Math.max(...boards.map((board) => board.width)),
  isBoule: areBoules(boards),
});

// Round logs cannot be packed as closely as boards, and each may be sawn to its own thickness.
function areBoulesOfOneLoad(first, second) {
  if (!first.isBoule || !second.isBoule) return false;
  const gap = (start, end) =>
    Math.max(first.extent[start] - second.extent[end], second.extent[start] - first.extent[end]);
  return gap("top", "bottom") < 0 && gap("left", "right") < 0.5 * Math.min(first.widest, second.widest);
}

/** (boards) -> [[board]]: one list for each bundle, or load of boules. */
export function clustersOf(boards) {
  const groups = connectedGroups(boards, areNeighbours);
  const largest = maxBy(groups, (group) => group.length);
  const stacks = groups.map((group) => stackOf(group, frameOf(largest[0])));
  return connectedGroups(stacks, areBoulesOfOneLoad).map((load) => load.flatMap((stack) => stack.boards));
}
