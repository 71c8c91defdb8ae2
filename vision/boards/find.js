// The network sees best when boards are about 24 px thick. A first look at the whole picture finds the bundle and its
// thickness; a close look at that scale finds the boards, and the second network settles their ends.
import { clamp, median, sum } from "../../core/statistics.js";
import { settleEnds } from "../ends/settle.js";
import { areBoules } from "./boules.js";
import { chooseBundle, markersBy, surroundingsOf } from "./bundle.js";
import { extentOf } from "./clusters.js";
import { grown } from "./crop.js";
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
// A large bundle is looked at less closely, to keep it quick.
const QUICK_LOOK_PIXELS = 1.2e6;
const LEAST_THICKNESS_PX = 18;
const MAX_LOOK_PIXELS = 2.6e6;
// A larger look is not also mirrored, to keep the largest bundles quick.
const MAX_MIRRORED_PIXELS = 1.1e6;
// Around the bundle, in thicknesses, for each close look in turn. Most photos need only the first.
const MARGINS = [3, 20, 60];
// The next log of a load may lie well apart.
const BOULE_MARGIN = 16;
const LEAST_MARGIN = 0.7;
// On a log scale.
const SCALE_TOLERANCE = 0.25;

const thicknessOf = (boards) => median(boards.map((board) => board.thickness));
// Most boards lie flat, though a bundle may have a few layers on edge.
const liesOnSide = (boards) => boards.filter((board) => board.height > 1.2 * board.width).length > 0.7 * boards.length;

// Only the markers' printed tops tell on which of its sides a photo lies.
const quarterTurnFor = (markers) => (sum(markers.map(({ corners }) => corners[1][1] - corners[0][1])) > 0 ? -90 : 90);

// `outlines` are all that may belong to the bundle, and `boards` those that surely do.
function framingFor({ boards, outlines }, picture, turn, margin) {
  const thickness = thicknessOf(boards);
  const region = grown(extentOf(outlines), (margin + (areBoules(boards) ? BOULE_MARGIN : 0)) * thickness, picture);
  const area = (region.right - region.left) * (region.bottom - region.top);
  const affordable = clamp(
    Math.sqrt(QUICK_LOOK_PIXELS / area),
    LEAST_THICKNESS_PX / thickness,
    IDEAL_THICKNESS_PX / thickness,
  );
  const scale = Math.min(Math.sqrt(MAX_LOOK_PIXELS / area), affordable);
  return { region, scale, turn, twice: area * scale ** 2 <= MAX_MIRRORED_PIXELS };
}

// Whether a look showed the whole bundle at a good scale.
function wasEnough({ region, scale }, boards, picture) {
  const needed = framingFor({ boards, outlines: boards }, picture, 0, LEAST_MARGIN);
  const { left, top, right, bottom } = needed.region;
  const covers = left >= region.left && top >= region.top && right <= region.right && bottom <= region.bottom;
  return covers && Math.abs(Math.log(needed.scale / scale)) < SCALE_TOLERANCE;
}

// Cartons, paving and planks seen from the side each give some outlines, but few of which the network is sure. Where
// markers stand, someone has vouched for the bundle, and its joints may be as unclear as they like.
function isConvincing(boards, markers, { scale }) {
  const leastConfidence = markersBy(markers, boards).length > 0 ? 0 : SURE_CONFIDENCE;
  const sure = boards.filter((board) => board.presence > SURE_PRESENCE && confidenceOf(board) >= leastConfidence);
  return sure.length > MIN_SURE_SHARE * boards.length && scale <= MAX_ENLARGEMENT;
}

function bundleIn(view, picture, markers) {
  const candidates = segmentBoards(view);
  return { boards: chooseBundle(candidates, markers, picture), candidates, view };
}

function wholeOf({ width, height }, side) {
  return { region: { left: 0, top: 0, right: width, bottom: height }, scale: side / Math.max(width, height), turn: 0 };
}

/** (picture) -> Promise of the look that `findBoards` starts from. It needs no markers, so it can begin while they are sought. */
export const firstLookAt = (picture) => look(picture, wholeOf(picture, FIRST_LOOK_SIDES[0]));

/** (picture, markers, first look) -> Promise<{boards (as from segmentBoards), lookScale}> for the one bundle that the picture is of. */
export async function findBoards(picture, markers, firstLook) {
  for (const side of FIRST_LOOK_SIDES) {
    let framing = wholeOf(picture, side);
    let seen = bundleIn(side === FIRST_LOOK_SIDES[0] ? firstLook : await look(picture, framing), picture, markers);
    for (let count = 0; count < MARGINS.length && seen.boards.length > 0; count++) {
      const otherTurn = framing.turn ? 0 : quarterTurnFor(markers);
      const turn = liesOnSide(seen.boards) ? otherTurn : framing.turn;
      if (count > 0 && turn === framing.turn && wasEnough(framing, seen.boards, picture)) break;
      const outlines = [...seen.boards, ...surroundingsOf(seen.boards, seen.candidates)];
      framing = framingFor({ boards: seen.boards, outlines }, picture, turn, MARGINS[count]);
      seen = bundleIn(await look(picture, framing), picture, markers);
    }
    if (isConvincing(seen.boards, markers, framing))
      return { boards: splitDoubles(await settleEnds(picture, seen.boards, seen.view)), lookScale: framing.scale };
  }
  return { boards: [], lookScale: 1 };
}
