// Two analyses of one photo find much the same boards, but give them different ids.
import { area, centroid } from "../../../core/geometry.js";
import { boardAt } from "../../../core/selection.js";

// Outlines whose areas differ by more than this factor are not the same board, as when one is a half of the other.
const SAME_SIZE = 1.25;

const allBoards = ({ boards, leftOut = [] }) => [...boards, ...leftOut];

function twinAmong(boards, { polygon }) {
  const twin = boardAt(boards, centroid(polygon));
  return twin && Math.abs(Math.log(area(twin.polygon) / area(polygon))) < Math.log(SAME_SIZE) ? twin : null;
}

/**
 * Makes a function that restates an edit of the measurement `from` for `to`, which has the same photo. It gives null for
 * an edit that means nothing there, and the edit itself when both come from one analysis.
 */
export function editCarrier(from, to) {
  const theirs = allBoards(to);
  const theirIds = new Set(theirs.map(({ id }) => id));
  if (allBoards(from).some(({ id }) => theirIds.has(id))) return (edit) => edit;

  const pairs = allBoards(from)
    .map((board) => [board, twinAmong(theirs, board)])
    .filter(([, twin]) => twin);
  const twinIds = new Map(pairs.map(([board, twin]) => [board.id, twin.id]));

  function sameStack(stack) {
    const other = pairs.find(([board]) => board.stack === stack)?.[1].stack ?? null;
    return pairs.every(([board, twin]) => (board.stack === stack) === (twin.stack === other)) ? other : null;
  }

  // Gaps are known only by their place in one survey's list.
  return ({ gaps, ...edit }) => {
    const stack = sameStack(edit.stack);
    if (edit.type === "chooseStack" && stack === null) return null;
    const ids = edit.ids?.map((id) => twinIds.get(id) ?? id);
    return { ...edit, ...(ids && { ids }), ...("stack" in edit && { stack }) };
  };
}
