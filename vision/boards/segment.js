import { CHANNEL, logOddsOf, OUTPUT_CHANNELS, probabilityOf } from "../model/output.js";
import { fitOutline } from "./outline.js";
import { findPieces, joinWhile } from "./pieces.js";
import { createSizeJudge } from "./regularity.js";
import { mapShape, sizeOf } from "./shape.js";

// Training weighs a joint more than a core, so the network's odds lean toward joints by about this much.
const JOINT_LEANING = 0.35;
// Log-odds beyond which the network needs no second opinion.
const SURELY_ONE = 2.5;
const SURELY_TWO = -4;
// The network has seen the neighbours too, so their sizes count for less than in full.
const SIZE_WEIGHT = 0.6;

const MIN_CELLS = 12;
const MAX_BOARD_DROP = 0.25;

function sortedLevels(cells, levelOf) {
  const levels = new Float32Array(cells.length);
  for (let i = 0; i < cells.length; i++) levels[i] = levelOf(cells[i]);
  return levels.sort();
}

// The mean of the surest cells: the rest lie along the board's edges, where there is no core.
function presenceOf(cells, core) {
  const surest = sortedLevels(cells, (cell) => core[cell]).subarray(Math.floor(0.6 * cells.length));
  return surest.reduce((sum, level) => sum + level) / surest.length;
}

// The lit wall or floor of a gap can cling to the board beside it, and shows as cells that are much less board-like.
function solidCells(cells, { values }) {
  const boardOdds = (cell) => values[cell * OUTPUT_CHANNELS + CHANNEL.board];
  const usual = probabilityOf(sortedLevels(cells, boardOdds)[Math.floor(0.6 * cells.length)]);
  const least = logOddsOf(Math.max(0, usual - MAX_BOARD_DROP));
  return cells.filter((cell) => boardOdds(cell) > least);
}

function oddsByNetwork(piece, other) {
  const { wholeness } = piece.borders.get(other);
  return logOddsOf(Math.min(0.9999, wholeness)) + JOINT_LEANING;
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
  const oddsBySize = createSizeJudge(likelyBoards);

  const oddsOfOne = (piece, other) => {
    const odds = oddsByNetwork(piece, other);
    return odds < SURELY_TWO ? odds : odds + SIZE_WEIGHT * oddsBySize(piece, other);
  };
  joinWhile(pieces, oddsOfOne, 0);
  return [...pieces].flatMap((piece) => boardOf(piece, core, oddsOfOne, view));
}

/** (a board from `segmentBoards`) -> how likely its outline is to be exactly one board. */
export const confidenceOf = ({ presence, wholeness, separateness }) => Math.min(presence, wholeness, separateness);
