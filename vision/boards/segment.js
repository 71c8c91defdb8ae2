import { CHANNEL, OUTPUT_CHANNELS, probabilityOf } from "../model/output.js";
import { fitOutline } from "./outline.js";
import { findPieces, joinWhile } from "./pieces.js";
import { createSizeJudge } from "./regularity.js";
import { mapShape, sizeOf } from "./shape.js";

const T = globalThis.TUNE ?? {};
// Training weighs a joint more than a core, so the network's odds lean toward joints by about this much.
const JOINT_LEANING = T.lean0 ?? 0.2;
// Log-odds beyond which the network needs no second opinion.
const SURELY_ONE = T.one ?? 2.5;
const SURELY_TWO = T.two ?? -4;
// The network has seen the neighbours too, so their sizes count for less than in full.
const SIZE_WEIGHT = T.size ?? 0.6;
const MIN_CELLS = 12;

// The mean of the surest cells: the rest lie along the board's edges, where there is no core.
function presenceOf(cells, core) {
  const levels = Float32Array.from(cells, (cell) => core[cell]).sort();
  const surest = levels.subarray(Math.floor(0.6 * levels.length));
  return surest.reduce((sum, level) => sum + level) / surest.length;
}

// The lit wall or floor of a gap can cling to the board beside it, and shows as cells that are much less board-like.
function solidCells(cells, { values }) {
  const likelihood = (cell) => probabilityOf(values[cell * OUTPUT_CHANNELS + CHANNEL.board]);
  const usual = Float32Array.from(cells, likelihood).sort()[Math.floor(0.6 * cells.length)];
  return cells.filter((cell) => likelihood(cell) > usual - (T.solid ?? 0.25));
}

function oddsByNetwork(piece, other) {
  const { wholeness } = piece.borders.get(other);
  return Math.log(wholeness / (1.0001 - wholeness)) + JOINT_LEANING;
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
  const oddsBySize = createSizeJudge(
    [...pieces].filter((piece) => piece.cells.length >= MIN_CELLS && presenceOf(piece.cells, core) > 0.85),
  );
  const oddsOfOne = (piece, other) => {
    const odds = oddsByNetwork(piece, other);
    return odds < SURELY_TWO ? odds : odds + SIZE_WEIGHT * oddsBySize(piece, other);
  };
  joinWhile(pieces, oddsOfOne, 0);
  return [...pieces].flatMap((piece) => boardOf(piece, core, oddsOfOne, view));
}
