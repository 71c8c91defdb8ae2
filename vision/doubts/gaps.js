import { between } from "../../core/geometry.js";
import { median } from "../../core/statistics.js";
import { valueAt } from "../looks/look.js";
import { middleOf } from "../outlines/shape.js";

// In thicknesses: no board is narrower.
const MIN_GAP = 1;
// In log-odds. The network is sure of a plain hole, and hesitates at a board in deep shadow.
const LEAST_BOARD = -3;
const PROBES = [0.2, 0.35, 0.5, 0.65, 0.8];

/** (contacts among a bundle's boards, their look) -> [{shape, after: the board before it}] for the gaps in a layer that may hold a board. */
export function suspectGaps(contacts, view) {
  return contacts
    .filter(({ isBelow, gap }) => !isBelow && gap > MIN_GAP)
    .map(({ first, second }) => ({ shape: { left: first.shape.right, right: second.shape.left }, after: first }))
    .filter(({ shape }) => {
      const ends = [shape.left, shape.right].map(middleOf);
      return (
        median(PROBES.map((share) => valueAt(view.maps, "board", view.toLook(between(...ends, share))))) > LEAST_BOARD
      );
    });
}
