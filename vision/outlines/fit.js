// Each cell of a board says how far away its four edges are. The cells near an edge thus place it to a fraction of a pixel.
import { CELL_PX, decodeReach } from "../looks/maps.js";
import { robustFit } from "./robust-fit.js";

// Cells further from an edge than this are not asked about it, unless none is nearer.
const VOTING_REACH_PX = 6;
const MAX_VOTING_LINES = 8;
const VOTE_TOLERANCE_PX = 0.8;
// A side that bulges by less than this share of the thickness is straight.
const MIN_BULGE = 0.05;

// (cells, the row or column of each) -> [the first cell of each such line, the last], in order.
function endsOfLines(cells, lines) {
  const from = lines.reduce((least, line) => (line < least ? line : least));
  const to = lines.reduce((most, line) => (line > most ? line : most));
  const [first, last] = [0, 1].map(() => Array(to - from + 1).fill(-1));
  for (let i = 0; i < cells.length; i++) {
    const line = lines[i] - from;
    if (first[line] < 0 || cells[i] < first[line]) first[line] = cells[i];
    if (cells[i] > last[line]) last[line] = cells[i];
  }
  return [first, last].map((ends) => ends.filter((cell) => cell >= 0));
}

function outermostOf(cells, columns) {
  const rows = cells.map((cell) => (cell / columns) | 0);
  const [left, right] = endsOfLines(cells, rows);
  const [top, bottom] = endsOfLines(
    cells,
    cells.map((cell, i) => cell - rows[i] * columns),
  );
  return { left, right, top, bottom };
}

// The points at which the cells nearest to an edge place it.
function votesFor(side, { [side]: outermost }, maps) {
  const { columns, [side]: reaches } = maps;
  const sideways = side === "left" || side === "right";
  const outward = side === "left" || side === "top" ? -1 : 1;
  const votes = [];
  const stride = Math.ceil(outermost.length / MAX_VOTING_LINES);
  for (const first of outermost.filter((_, i) => i % stride === 0)) {
    for (let depth = 0; depth * CELL_PX < VOTING_REACH_PX; depth++) {
      const cell = first - outward * depth * (sideways ? 1 : columns);
      if (cell < 0 || cell >= reaches.length) break;
      const reach = decodeReach(reaches[cell]);
      const x = ((cell % columns) + 0.5) * CELL_PX;
      const y = (Math.floor(cell / columns) + 0.5) * CELL_PX;
      // A cell that sees no edge nearby lies at a cut through a board, or at the frame: the edge is where the piece stops.
      const seesEdge = reach < VOTING_REACH_PX + 4;
      const step = outward * (seesEdge ? reach : (depth + 0.5) * CELL_PX);
      votes.push({
        x: sideways ? x + step : x,
        y: sideways ? y : y + step,
        weight: seesEdge ? (depth ? 1 : 0.3) : 0.03,
      });
    }
  }
  return votes;
}

function fitFace(votes, middleX) {
  const [level, slope] = robustFit(
    votes.map(({ x, y, weight }) => ({ value: y, terms: [x - middleX], weight })),
    VOTE_TOLERANCE_PX,
    1,
  );
  return (x) => level + slope * (x - middleX);
}

// A side is two straight runs that meet at half height: enough for wane, and for the curve of a log.
function fitSide(votes, top, bottom, outward) {
  const samples = votes
    .map(({ x, y, weight }) => ({ value: x, height: (y - top(x)) / (bottom(x) - top(x)) - 0.5, weight }))
    .filter(({ height }) => Math.abs(height) < 0.48);
  if (samples.length === 0) return null;
  const fitWith = (termsOf) =>
    robustFit(
      samples.map(({ value, height, weight }) => ({ value, terms: termsOf(height), weight })),
      VOTE_TOLERANCE_PX,
      1e-4,
    );
  let [middle, lean, fallBack] = fitWith((height) => [height, Math.abs(height)]);
  const isCurved = (-outward * fallBack) / 2 > MIN_BULGE * (bottom(middle) - top(middle));
  if (!isCurved) [middle, lean, fallBack = 0] = fitWith((height) => [height]);
  return (isCurved ? [-0.5, 0, 0.5] : [-0.5, 0.5]).map((height) => {
    const x = middle + lean * height + fallBack * Math.abs(height);
    return [x, top(x) + (height + 0.5) * (bottom(x) - top(x))];
  });
}

/** (cells of one board, maps) -> {left, right}: each side as 2 or 3 points from top to bottom, in the network's pixels. Null for a shape that is no board. */
export function fitOutline(cells, maps) {
  const outermost = outermostOf(cells, maps.columns);
  const [topVotes, bottomVotes] = ["top", "bottom"].map((side) => votesFor(side, outermost, maps));
  const middleX = topVotes.reduce((sum, { x }) => sum + x, 0) / topVotes.length;
  const [top, bottom] = [fitFace(topVotes, middleX), fitFace(bottomVotes, middleX)];
  const left = fitSide(votesFor("left", outermost, maps), top, bottom, -1);
  const right = fitSide(votesFor("right", outermost, maps), top, bottom, 1);
  if (!left || !right) return null;
  const isSound =
    [left, right].every((side) => side.at(-1)[1] > side[0][1]) &&
    right[0][0] + right.at(-1)[0] > left[0][0] + left.at(-1)[0];
  return isSound ? { left, right } : null;
}
