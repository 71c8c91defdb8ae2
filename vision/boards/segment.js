import { between } from "../../core/geometry.js";
import { clamp, sum } from "../../core/statistics.js";
import { CELL_PX, CHANNEL, logOddsOf, OUTPUT_CHANNELS, probabilityOf } from "../model/output.js";
import { sampleOf } from "../sampling.js";
import { fitOutline } from "./outline.js";
import { findPieces, joinWhile } from "./pieces.js";
import { createSizeJudge } from "./regularity.js";
import { mapShape, sizeOf } from "../outlines/shape.js";

// Training weighs a joint more than a core, so the network's odds lean toward joints by about this much.
const JOINT_LEANING = 0.35;
// Log-odds beyond which the network needs no second opinion.
const SURELY_ONE = 2.5;
const SURELY_TWO = -4;
// The network has seen the neighbours too, so their sizes count for less than in full.
const SIZE_WEIGHT = 0.6;

const MIN_CELLS = 12;
const MAX_BOARD_DROP = 0.25;

// This many of a piece's cells tell its levels well enough.
const SAMPLED_CELLS = 60;

function sortedLevels(cells, levelOf) {
  const levels = new Float32Array(Math.min(SAMPLED_CELLS, cells.length));
  for (let i = 0; i < levels.length; i++) levels[i] = levelOf(sampleOf(cells, i));
  return levels.sort();
}

const upperPart = (levels) => levels.subarray(Math.floor(0.6 * levels.length));

// The mean of the surest cells: the rest lie along the board's edges, where there is no core.
function presenceOf(cells, core) {
  const surest = upperPart(sortedLevels(cells, (cell) => core[cell]));
  return surest.reduce((sum, level) => sum + level) / surest.length;
}

// The lit wall or floor of a gap can cling to the board beside it, and shows as cells that are much less board-like.
function solidCells(cells, { values }) {
  const boardOdds = (cell) => values[cell * OUTPUT_CHANNELS + CHANNEL.board];
  const usual = probabilityOf(upperPart(sortedLevels(cells, boardOdds))[0]);
  const least = logOddsOf(Math.max(0, usual - MAX_BOARD_DROP));
  return cells.filter((cell) => boardOdds(cell) > least);
}

function oddsByNetwork(piece, other) {
  const { wholeness } = piece.borders.get(other);
  return logOddsOf(Math.min(0.9999, wholeness)) + JOINT_LEANING;
}

// In cells, of the board that the pieces would make together.
function sizeOfPieces(...sources) {
  const width =
    Math.max(...sources.map((piece) => piece.lastColumn)) - Math.min(...sources.map((piece) => piece.firstColumn)) + 1;
  return { width, height: sum(sources.map((piece) => piece.cells.length)) / width, sources };
}

function boardOf(piece, core, oddsOfOne, { maps, toPicture }) {
  const outline = piece.cells.length >= MIN_CELLS && fitOutline(solidCells(piece.cells, maps), maps);
  if (!outline) return [];
  const shape = mapShape(outline, toPicture);
  const recessed =
    piece.cells.reduce((sum, cell) => sum + maps.values[cell * OUTPUT_CHANNELS + CHANNEL.recessed], 0) /
    piece.cells.length;
  return {
    shape,
    ...sizeOf(shape),
    presence: presenceOf(piece.cells, core),
    wholeness: piece.wholeness,
    separateness: probabilityOf(-Math.max(...[...piece.borders.keys()].map((other) => oddsOfOne(piece, other)))),
    recessed: probabilityOf(recessed),
  };
}

/**
 * (a look) -> [{shape, ...its size, presence, wholeness, separateness, recessed}] in the picture's pixels. The last four
 * are how likely it is to be a board at all, to be no more than one, to be no less than one, and to lie behind the face.
 */
export function segmentBoards(view) {
  const { core, pieces } = findPieces(view.maps);
  joinWhile(pieces, oddsByNetwork, SURELY_ONE);
  const likelyBoards = [...pieces].filter((piece) => piece.cells.length >= MIN_CELLS && piece.peak > 0.95);
  const oddsBySize = createSizeJudge(likelyBoards.map((piece) => sizeOfPieces(piece)));

  const oddsOfOne = (piece, other) => {
    const odds = oddsByNetwork(piece, other);
    if (odds < SURELY_TWO) return odds;
    return odds + SIZE_WEIGHT * oddsBySize(sizeOfPieces(piece), sizeOfPieces(other), sizeOfPieces(piece, other));
  };
  joinWhile(pieces, oddsOfOne, 0);
  return [...pieces].flatMap((piece) => boardOf(piece, core, oddsOfOne, view));
}

/** (a board from `segmentBoards`) -> how likely its outline is to be exactly one board. */
export const confidenceOf = ({ presence, wholeness, separateness }) => Math.min(presence, wholeness, separateness);

/** (a look, the facing ends of two outlines, each as [top, middle, bottom]) -> the look's log-odds that a joint lies between them. */
export function jointOddsIn({ maps: { values, columns, rows }, toLook }, first, second) {
  const lowestCoreAt = (points) => {
    const [[fromX, y], [toX]] = points.map((point) => toLook(point).map((px) => Math.floor(px / CELL_PX)));
    let lowest = Infinity;
    for (let x = Math.min(fromX, toX) - 1; x <= Math.max(fromX, toX) + 1; x++)
      lowest = Math.min(
        lowest,
        values[(clamp(y, 0, rows - 1) * columns + clamp(x, 0, columns - 1)) * OUTPUT_CHANNELS + CHANNEL.core],
      );
    return lowest;
  };
  const levels = [0, 1, 2].map((corner) =>
    lowestCoreAt([first, second].map((end) => between(end[1], end[corner], 0.3))),
  );
  return -sum(levels) / levels.length;
}
