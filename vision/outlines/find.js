// An outline is {shape, ...its size, place, isCut, colour, presence, core, lumber, recessed, fill, misfit}, in the picture's
// pixels. `place` is its centre, from -1 to 1 over the picture. `presence` to `recessed` are the network's log-odds over it,
// `fill` is the share of it that its cells cover, and `misfit` is how far its height is from what they say, on a log scale.
import { decodeReach, logOddsOf, probabilityOf } from "../looks/maps.js";
import { sampleOf } from "../sampling.js";
import { colourAt } from "./colour.js";
import { fitOutline } from "./fit.js";
import { fillOf, isOneLayer, layersOf } from "./layers.js";
import { searchAmong } from "./nearby.js";
import { findPieces } from "./pieces.js";
import { frameOf, isCutBy, longSideOf, mapShape, sizeOf } from "./shape.js";

const MIN_CELLS = 12;
const MAX_BOARD_DROP = 0.25;
// Anything longer than this many times its thickness is a batten, or siding.
const MAX_ASPECT = 30;
// This many of a piece's cells tell its levels well enough.
const SAMPLED_CELLS = 24;
const levels = new Float32Array(SAMPLED_CELLS);

function levelAtShare(levelOf, cells, share) {
  for (let i = 0; i < levels.length; i++) levels[i] = levelOf(sampleOf(cells, i));
  return levels.sort()[Math.floor(share * levels.length)];
}

const pointsAlong = (size) =>
  [-0.3, -0.2, -0.1, 0, 0.1, 0.2, 0.3]
    .map((share) => [share * size.width, (share * size.height) / 2])
    .map(frameOf(size).fromFrame);

// In the look's pixels. None for a piece with no outline that a board could have.
function outlinesOf(cells, maps) {
  if (cells.length < MIN_CELLS) return [];
  const presence = levelAtShare((cell) => maps.board[cell], cells, 0.6);
  // The lit wall or floor of a gap can cling to the board beside it, and shows as cells that are much less board-like.
  const leastSolid = logOddsOf(probabilityOf(presence) * (1 - MAX_BOARD_DROP));
  const shape = fitOutline(
    cells.filter((cell) => maps.board[cell] > leastSolid),
    maps,
  );
  const size = shape && sizeOf(shape);
  if (!shape || !(longSideOf(size) < MAX_ASPECT * size.thickness)) return [];
  const saidHeight = levelAtShare((cell) => decodeReach(maps.top[cell]) + decodeReach(maps.bottom[cell]), cells, 0.5);
  return [
    { cells, shape, ...size, presence, saidHeight, misfit: Math.abs(Math.log(Math.max(1, saidHeight) / size.height)) },
  ];
}

function inPicture(inLook, { maps, toPicture }, picture) {
  const { cells, presence, misfit } = inLook;
  const shape = mapShape(inLook.shape, toPicture);
  const size = sizeOf(shape);
  const levelOf = (name, share) => levelAtShare((cell) => maps[name][cell], cells, share);
  return {
    shape,
    ...size,
    place: [picture.width, picture.height].map((side, k) => (2 * size.centre[k]) / side - 1),
    isCut: isCutBy({ shape, ...size }, picture),
    colour: colourAt(pointsAlong(size), picture),
    presence,
    core: levelOf("core", 0.75),
    lumber: levelOf("lumber", 0.5),
    recessed: levelOf("recessed", 0.5),
    fill: Math.min(1, fillOf(inLook)),
    misfit,
  };
}

/** (a look, its picture) -> the outlines of all that may be a board, or a part of one. */
export function findOutlines(view, picture) {
  const { maps } = view;
  const pieces = findPieces(maps).flatMap((cells) => outlinesOf(cells, maps));
  const sound = searchAmong(pieces.filter((piece) => piece.presence > 0 && isOneLayer(piece)));
  return pieces
    .flatMap((piece) => {
      const layers = piece.presence > 0 ? layersOf(piece, sound, maps) : [];
      return layers.length > 1 ? layers.flatMap((cells) => outlinesOf(cells, maps)) : piece;
    })
    .map((outline) => inPicture(outline, view, picture));
}
