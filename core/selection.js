import { area, centroid, containsPoint, distanceToOutline } from "./geometry.js";
import { minBy } from "./statistics.js";
import { liveBoards } from "./tally.js";

/** The live board under a photo point (the smallest, where outlines overlap), else the nearest in reach, else null. */
export function boardAt(boards, point, reachPx = 0) {
  const live = liveBoards(boards);
  const underPoint = live.filter((board) => containsPoint(board.polygon, point));
  if (underPoint.length > 0) return minBy(underPoint, (board) => area(board.polygon));

  const gapTo = (board) => distanceToOutline(board.polygon, point);
  const nearest = minBy(live, gapTo);
  return nearest && gapTo(nearest) <= reachPx ? nearest : null;
}

/** The live boards whose centres a lasso circles. The lasso is a list of photo points, and closes itself. */
export const boardsInLasso = (boards, lasso) =>
  liveBoards(boards).filter((board) => containsPoint(lasso, centroid(board.polygon)));
