import { project } from "../../core/plane.js";
import { BORDERS, isInkAndPaper, offBorder } from "./borders.js";
import { MARKER_IDS } from "./pattern.js";
import { planeOfQuad } from "./quads.js";

// Corners are still rough here, so some borders may be missed. The fit that follows is the strict test.
const MAX_MISSED_SHARE = 0.3;

const OUTER_BORDERS = BORDERS[0].filter((border) => border.outer);
const INNER_BORDERS = BORDERS.map((borders) => borders.filter((border) => !border.outer));

/** The marker that a rough quad seems to be, as {id, corners} with the printed top left first; or null. */
export function identify(quad, brightnessAt) {
  if (!showsBorders(quad, OUTER_BORDERS, brightnessAt)) return null;
  for (let turn = 0; turn < 4; turn++) {
    const corners = [...quad.slice(turn), ...quad.slice(0, turn)];
    const id = MARKER_IDS.find((candidate) => showsBorders(corners, INNER_BORDERS[candidate], brightnessAt));
    if (id !== undefined) return { id, corners };
  }
  return null;
}

function showsBorders(corners, borders, brightnessAt) {
  const plane = planeOfQuad(corners);
  const beside = ({ middle, toWhite }, cells) => brightnessAt(...project(plane, offBorder(middle, toWhite, cells)));
  let missesLeft = MAX_MISSED_SHARE * borders.length;
  return borders.every((border) => isInkAndPaper(beside(border, -0.5), beside(border, 0.5)) || --missesLeft >= 0);
}
