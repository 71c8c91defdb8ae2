// The one place where it is decided where one board ends and the next begins. There are three witnesses: the look that
// found the outlines, a second network that reads each one's strip in finer detail, and the sizes of the bundle's boards.
import { containsPoint, distance } from "../../core/geometry.js";
import { maxBy, median, sum } from "../../core/statistics.js";
import { oddsFrom } from "../fitted.js";
import { polygonOf, sizeOf } from "../outlines/shape.js";
import { weakestCoreOf } from "./cores.js";
import { shapeOfParts } from "./outline.js";
import { partsOf } from "./parts.js";
import { interpretStrip } from "./reading.js";
import { createSizeJudge } from "./regularity.js";
import { rowsOf } from "./rows.js";
import { habitsOf, signsBetween } from "./signs.js";
import { readStrips } from "./strips.js";

// To keep it quick, boards and strips together stay within the first. The surest boards of a large bundle are not read.
const MOST_BOARDS_AND_STRIPS = 440;
const LEAST_STRIPS = 80;

const NO_JOINT = { odds: -Infinity };
const UNREAD = { before: Infinity, after: Infinity, within: NO_JOINT, shift: 0 };

// A strip suits a board that lies flat, and is neither half hidden nor two boards high.
const isReadable = (board, usualHeight) =>
  board.width > 0.4 * board.height && Math.abs(Math.log(board.height / usualHeight)) < Math.log(1.5);

// A run is the parts that are taken for one board.
function boardOf({ parts, weakest }, [before, after]) {
  const shape = shapeOfParts(parts);
  const { board } = maxBy(parts, (part) => part.stretches.length);
  const shift = Math.abs(
    Math.log(sizeOf(shape).width / sum([...new Set(parts.map((part) => part.board))].map(({ width }) => width))),
  );
  return { ...board, shape, ...sizeOf(shape), joints: { before, after, within: weakest, shift } };
}

const runsOf = (parts, view, picture) =>
  parts.map((part, i) => ({
    parts: [part],
    weakest: NO_JOINT,
    signs: i > 0 && signsBetween(parts[i - 1], part, view, picture),
  }));

// Takes out the row's joints, the least likely first, until only likely ones are left.
function settleRow(runs, oddsBetween) {
  const oddsBefore = (i) => (i === 0 || i === runs.length ? Infinity : oddsBetween(runs[i - 1], runs[i]));
  const odds = [...runs.keys(), runs.length].map(oddsBefore);
  for (;;) {
    const weakest = odds.indexOf(Math.min(...odds));
    if (odds[weakest] > 0) return runs.map((run, i) => boardOf(run, odds.slice(i, i + 2)));
    const [kept, [joined]] = [runs[weakest - 1], runs.splice(weakest, 1)];
    kept.parts.push(...joined.parts);
    kept.weakest = maxBy(
      [kept.weakest, joined.weakest, { odds: odds[weakest], point: joined.parts[0].left.points[1] }],
      (joint) => joint.odds,
    );
    odds.splice(weakest - 1, 3, oddsBefore(weakest - 1), oddsBefore(weakest));
  }
}

// An end that was moved outward can take in a piece that has an outline of its own, and no wood may count twice.
const hasGrownOver = (board, piece) =>
  piece.width < board.width &&
  distance(board.centre, piece.centre) < board.width / 2 &&
  containsPoint(polygonOf(board.shape), piece.centre);

/**
 * (the outlines of one bundle, their look, picture, {resample, runNetwork}) -> Promise of its boards, joined, cut and fitted
 * anew. Each has `joints`: {before, after: the log-odds of the joints at its ends, within: {odds, point} of the likeliest
 * that was not made, shift: by what share its width moved}. The fitting passes its own `oddsOfJoint(features, part, next part)`.
 */
export async function decideJoints(boards, view, picture, tools, oddsOfJoint = (signs) => oddsFrom("joint", signs)) {
  const usualHeight = median(boards.map((board) => board.height));
  const usualWidth = median(boards.map((board) => board.width));
  const readable = boards
    .filter((board) => isReadable(board, usualHeight))
    .map((board) => ({ board, sureness: Math.min(weakestCoreOf(board, view).odds, (3 * board.width) / usualWidth) }))
    .sort((a, b) => a.sureness - b.sureness)
    .slice(0, Math.max(LEAST_STRIPS, MOST_BOARDS_AND_STRIPS - boards.length))
    .map(({ board }) => board);
  const strips = await readStrips(picture, readable, tools);
  const parts = new Map(readable.map((board, i) => [board, partsOf(board, interpretStrip(strips[i], picture))]));
  const wasRead = (board) => parts.get(board)?.length > 0;
  const partsIn = (row) => row.flatMap((board) => parts.get(board));
  const rows = rowsOf(boards.filter(wasRead)).map((row) => runsOf(partsIn(row), view, picture));
  const habits = habitsOf(
    rows.flat().flatMap(({ signs }) => signs || []),
    boards,
  );
  const sizeSigns = createSizeJudge(boards);
  const oddsBetween = (first, second) =>
    oddsOfJoint(
      { ...second.signs, ...habits, ...sizeSigns(first.parts, second.parts) },
      first.parts.at(-1),
      second.parts[0],
    );
  const settled = rows.flatMap((runs) => settleRow(runs, oddsBetween));
  const all = [...settled, ...boards.filter((board) => !wasRead(board)).map((board) => ({ ...board, joints: UNREAD }))];
  return all.filter((board) => board.thickness > 0 && !settled.some((other) => hasGrownOver(other, board)));
}
