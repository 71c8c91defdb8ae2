// The first network finds the boards in a shrunken copy. The second reads each one's strip in finer detail, and the two
// together settle where one board ends and the next begins.
import { containsPoint, distance } from "../../core/geometry.js";
import { maxBy, median } from "../../core/statistics.js";
import { createSizeJudge } from "../boards/regularity.js";
import { confidenceOf, jointOddsIn } from "../boards/segment.js";
import { polygonOf, sizeOf } from "../outlines/shape.js";
import { probabilityOf } from "../model/output.js";
import { shapeOfParts } from "./outline.js";
import { partsOf } from "./parts.js";
import { interpretStrip } from "./reading.js";
import { rowsOf } from "./rows.js";
import { readStrips } from "./strips.js";

// How much each witness to a joint counts.
const WEIGHTS = { strip: 0.5, look: 0.85, size: 0.6 };
// In log-odds. Both networks overlook a hairline joint more often than they invent one.
const JOINT_LEANING = 0.8;

// Log-odds beyond which the sizes need not be asked.
const SURE_JOINT = 5;

// In a larger bundle the surest boards are left as they are, to keep it quick.
const MAX_STRIPS = 200;

// A strip suits a board that lies flat, and is no two boards high.
const isReadable = (board, usualHeight) => board.width > 0.4 * board.height && board.height < 1.5 * usualHeight;

// A run is the parts that are taken for one board.
function sizeOfRun(parts) {
  const width = distance(parts[0].left.points[1], parts.at(-1).right.points[1]);
  return { width, height: parts[0].board.height, sources: parts.map((part) => part.board) };
}

function boardOf({ parts, wholeness }, jointOdds) {
  const shape = shapeOfParts(parts);
  const { board } = maxBy(parts, (part) => part.stretches.length);
  return { ...board, shape, ...sizeOf(shape), wholeness, separateness: probabilityOf(Math.min(...jointOdds)) };
}

function oddsByNetworks(end, start, view) {
  const byStrips = (end.odds + start.odds) / 2;
  return WEIGHTS.strip * byStrips + WEIGHTS.look * jointOddsIn(view, end.points, start.points) + JOINT_LEANING;
}

// Takes out the row's joints, the least likely first, until only likely ones are left.
function settleRow(parts, view, oddsBySize) {
  const runs = parts.map((part, i) => ({
    parts: [part],
    wholeness: 1,
    seen: i > 0 && oddsByNetworks(parts[i - 1].right, part.left, view),
  }));
  function oddsBefore(i) {
    if (i === 0 || i === runs.length) return Infinity;
    const [first, second] = [runs[i - 1].parts, runs[i].parts];
    if (runs[i].seen > SURE_JOINT) return runs[i].seen;
    return runs[i].seen - WEIGHTS.size * oddsBySize(...[first, second, [...first, ...second]].map(sizeOfRun));
  }
  for (;;) {
    const odds = [...runs.keys(), runs.length].map(oddsBefore);
    const weakest = odds.indexOf(Math.min(...odds));
    if (odds[weakest] > 0) return runs.map((run, i) => boardOf(run, odds.slice(i, i + 2)));
    const [kept, [joined]] = [runs[weakest - 1], runs.splice(weakest, 1)];
    kept.parts.push(...joined.parts);
    kept.wholeness = Math.min(kept.wholeness, joined.wholeness, probabilityOf(-odds[weakest]));
  }
}

// An end that was moved outward can take in a piece that has an outline of its own, and no wood may count twice.
const hasGrownOver = (board, piece) =>
  piece.width < board.width &&
  distance(board.centre, piece.centre) < board.width / 2 &&
  containsPoint(polygonOf(board.shape), piece.centre);

/** (picture, boards as from `segmentBoards`, the look that found them) -> Promise of the boards, joined, cut and fitted anew. */
export async function settleEnds(picture, boards, view) {
  const usualHeight = median(boards.map((board) => board.height));
  const readable = boards
    .filter((board) => isReadable(board, usualHeight))
    .sort((a, b) => confidenceOf(a) - confidenceOf(b))
    .slice(0, MAX_STRIPS);
  const strips = await readStrips(picture, readable);
  const parts = new Map(readable.map((board, i) => [board, partsOf(board, interpretStrip(strips[i], picture))]));
  const wasRead = (board) => parts.get(board)?.length > 0;
  const oddsBySize = createSizeJudge(boards.map((board) => ({ ...board, sources: [board] })));
  const partsIn = (row) => row.flatMap((board) => parts.get(board));
  const settled = rowsOf(boards.filter(wasRead)).flatMap((row) => settleRow(partsIn(row), view, oddsBySize));
  const all = [...settled, ...boards.filter((board) => !wasRead(board))];
  return all.filter((board) => !settled.some((other) => hasGrownOver(other, board)));
}
