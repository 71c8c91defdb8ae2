// The network sees best when boards are about 24 px thick. A first look at the whole picture finds the bundle and its
// thickness; a close look at that scale finds the boards.
import { median, sum } from "../../core/statistics.js";
import { chooseBundle, surroundingsOf } from "./bundle.js";
import { areBoules, extentOf } from "./clusters.js";
import { splitDoubles } from "./doubles.js";
import { look } from "./look.js";
import { confidenceOf, segmentBoards } from "./segment.js";

// Long sides to try, in pixels: the usual one, then those for a distant bundle and for a close-up of a few boards.
const FIRST_LOOK_SIDES = [896, 1536, 352];
const IDEAL_THICKNESS_PX = 24;
const SURE_CONFIDENCE = 0.8;
const SURE_PRESENCE = 0.95;
const MIN_SURE_SHARE = 0.3;
// Boards that need more than this are under 6 px thick in the photo, and cannot be measured.
const MAX_ENLARGEMENT = 4;
const MAX_LOOK_PIXELS = 2.6e6;
// A larger look is not also mirrored, to keep the largest bundles quick.
const MAX_MIRRORED_PIXELS = 1.4e6;
// Around the bundle, in thicknesses, for each close look in turn. Most photos need only the first.
const MARGINS = [3, 20, 60];
// The next log of a load may lie well apart.
const BOULE_MARGIN = 10;
const LEAST_MARGIN = 0.7;
// On a log scale.
const SCALE_TOLERANCE = 0.25;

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

// `outlines` are all that may belong to the bundle, and `boards` those that surely do.
function framingFor({ boards, outlines }, picture, turn, margin) {
  const thickness = thicknessOf(boards);
  const region = grown(extentOf(outlines), (margin + (areBoules(boards) ? BOULE_MARGIN : 0)) * thickness, picture);
  const area = (region.right - region.left) * (region.bottom - region.top);
  const scale = Math.min(Math.sqrt(MAX_LOOK_PIXELS / area), IDEAL_THICKNESS_PX / thickness);
  return { region, scale, turn, twice: area * scale ** 2 <= MAX_MIRRORED_PIXELS };
}

// Whether a look showed the whole bundle at a good scale.
function wasEnough({ region, scale }, boards, picture) {
  const needed = framingFor({ boards, outlines: boards }, picture, 0, LEAST_MARGIN);
  const { left, top, right, bottom } = needed.region;
  const covers = left >= region.left && top >= region.top && right <= region.right && bottom <= region.bottom;
  return covers && Math.abs(Math.log(needed.scale / scale)) < SCALE_TOLERANCE;
}

// Cartons, paving and planks seen from the side each give some outlines, but few of which the network is sure.
function isConvincing(boards, { scale }) {
  const sure = boards.filter((board) => board.presence > SURE_PRESENCE && confidenceOf(board) > SURE_CONFIDENCE);
  return sure.length > MIN_SURE_SHARE * boards.length && scale <= MAX_ENLARGEMENT;
}

async function lookForBundle(picture, markers, framing) {
  const candidates = segmentBoards(await look(picture, framing));
  return { boards: chooseBundle(candidates, markers, picture), candidates };
}

/** (picture, markers) -> Promise<{boards (as from segmentBoards), lookScale}> for the one bundle that the picture is of. */
export async function findBoards(picture, markers) {
  const region = { left: 0, top: 0, right: picture.width, bottom: picture.height };
  for (const side of FIRST_LOOK_SIDES) {
    let framing = { region, scale: side / Math.max(picture.width, picture.height), turn: 0 };
    let seen = await lookForBundle(picture, markers, framing);
    for (let count = 0; count < MARGINS.length && seen.boards.length > 0; count++) {
      const otherTurn = framing.turn ? 0 : quarterTurnFor(markers);
      const turn = liesOnSide(seen.boards) ? otherTurn : framing.turn;
      if (count > 0 && turn === framing.turn && wasEnough(framing, seen.boards, picture)) break;
      const outlines = [...seen.boards, ...surroundingsOf(seen.boards, seen.candidates)];
      framing = framingFor({ boards: seen.boards, outlines }, picture, turn, MARGINS[count]);
      seen = await lookForBundle(picture, markers, framing);
    }
    if (isConvincing(seen.boards, framing)) return { boards: splitDoubles(seen.boards), lookScale: framing.scale };
  }
  return { boards: [], lookScale: 1 };
}
