// The network sees best when boards are about 24 px thick. A first look at the whole picture finds the bundle and its
// thickness; a close look at that scale finds the boards.
import { median, sum } from "../../core/statistics.js";
import { chooseBundle } from "./bundle.js";
import { extentOf } from "./clusters.js";
import { splitDoubles } from "./doubles.js";
import { look } from "./look.js";
import { segmentBoards } from "./segment.js";

const T = globalThis.TUNE ?? {};
// Long sides to try, in pixels: the usual one, then those for a distant bundle and for a close-up of a few boards.
const FIRST_LOOK_SIDES = [896, 1536, 352];
const IDEAL_THICKNESS_PX = T.px ?? 24;
const SURE_CONFIDENCE = 0.8;
const SURE_PRESENCE = T.sp ?? 0.95;
const MIN_SURE_SHARE = T.ss ?? 0.3;
// Boards that need more than this are under 6 px thick in the photo, and cannot be measured.
const MAX_ENLARGEMENT = 4;
const MAX_LOOK_PIXELS = 2.6e6;
// Around the bundle, in thicknesses, for each close look in turn. Most photos need only the first.
const MARGINS = [4, 20, 60];

const thicknessOf = (boards) => median(boards.map((board) => board.thickness));
// Most boards lie flat, though a bundle may have a few layers on edge.
const liesOnSide = (boards) => boards.filter((board) => board.height > 1.2 * board.width).length > 0.7 * boards.length;

// Only the markers' printed tops tell on which of its sides a photo lies.
const quarterTurnFor = (markers) => (sum(markers.map(({ corners }) => corners[1][1] - corners[0][1])) > 0 ? -90 : 90);

function grown(region, margin, { width, height }) {
  return {
    left: Math.max(0, region.left - margin),
    top: Math.max(0, region.top - margin),
    right: Math.min(width, region.right + margin),
    bottom: Math.min(height, region.bottom + margin),
  };
}

function framingFor(boards, picture, turn, margin) {
  const thickness = thicknessOf(boards);
  const region = grown(extentOf(boards), margin * thickness, picture);
  const largest = Math.sqrt(MAX_LOOK_PIXELS / ((region.right - region.left) * (region.bottom - region.top)));
  return {
    region,
    scale: Math.min(largest, IDEAL_THICKNESS_PX / thickness),
    turn,
    twice: true,
  };
}

// Whether a look showed the whole bundle at a good scale.
function wasEnough(framing, boards, picture) {
  const needed = framingFor(boards, picture, framing.turn, 0.7);
  const { left, top, right, bottom } = framing.region;
  const covers =
    needed.region.left >= left &&
    needed.region.top >= top &&
    needed.region.right <= right &&
    needed.region.bottom <= bottom;
  return covers && Math.abs(Math.log(needed.scale / framing.scale)) < 0.25;
}

// Cartons, paving and planks seen from the side each give some outlines, but few of which the network is sure.
function isConvincing(boards, { scale }) {
  const sure = boards.filter(
    (board) =>
      Math.min(board.presence, board.wholeness, board.separateness) > SURE_CONFIDENCE && board.presence > SURE_PRESENCE,
  );
  globalThis.CONV?.(sure.length, boards.length, median(boards.map((b) => b.presence)));
  return sure.length > MIN_SURE_SHARE * boards.length && scale <= MAX_ENLARGEMENT;
}

/** (picture, markers) -> Promise<{boards (as from segmentBoards), lookScale}> for the one bundle that the picture is of. */
export async function findBoards(picture, markers) {
  const boardsIn = async (framing) => {
    const all = segmentBoards(await look(picture, framing));
    globalThis.DEBUG?.(framing, all);
    return chooseBundle(all, markers, picture);
  };
  const region = { left: 0, top: 0, right: picture.width, bottom: picture.height };

  for (const side of FIRST_LOOK_SIDES) {
    let framing = { region, scale: side / Math.max(picture.width, picture.height), turn: 0 };
    let boards = await boardsIn(framing);
    for (let count = 0; count < MARGINS.length && boards.length > 0; count++) {
      const uprightTurn = framing.turn ? 0 : quarterTurnFor(markers);
      const turn = liesOnSide(boards) ? uprightTurn : framing.turn;
      if (count > 0 && turn === framing.turn && wasEnough(framing, boards, picture)) break;
      framing = framingFor(boards, picture, turn, MARGINS[count]);
      boards = await boardsIn(framing);
    }
    if (isConvincing(boards, framing)) return { boards: splitDoubles(boards), lookScale: framing.scale };
  }
  return { boards: [], lookScale: 1 };
}
