// A border is the stretch of line between a black cell and a white one. Reading a marker by its borders compares only
// neighbouring cells, so a shadow that falls across it does no harm.
import { CELLS_PER_SIDE, MARKER_IDS, markerCells } from "./pattern.js";

/** One cell's side, in a marker's own coordinates. */
export const CELL = 1 / CELLS_PER_SIDE;

/** Whether two brightnesses differ as ink and paper do, even in deep shade or under some glare. */
export const isInkAndPaper = (black, white) => white > black * 1.2 + 6;

/** The point so many cells from a point of a border, towards its white side. */
export const offBorder = ([u, v], toWhite, cells) => [u + toWhite[0] * cells * CELL, v + toWhite[1] * cells * CELL];

function bordersOf(id) {
  const cells = markerCells(id);
  // Everything around the black square is white margin.
  const isWhite = ([u, v]) => cells[Math.floor(v / CELL)]?.[Math.floor(u / CELL)] !== 0;
  const borders = [];
  for (let line = 0; line <= CELLS_PER_SIDE; line++) {
    for (let cell = 0; cell < CELLS_PER_SIDE; cell++) {
      const [across, along] = [line * CELL, (cell + 0.5) * CELL];
      for (const sign of [1, -1]) {
        const outer = line === 0 || line === CELLS_PER_SIDE;
        borders.push({ middle: [across, along], toWhite: [sign, 0], outer });
        borders.push({ middle: [along, across], toWhite: [0, sign], outer });
      }
    }
  }
  const whiteAt = ({ middle, toWhite }, distance) => isWhite(offBorder(middle, toWhite, distance));
  return borders
    .filter((border) => whiteAt(border, 0.5) && !whiteAt(border, -0.5))
    .map((border) => ({ ...border, thinBlack: whiteAt(border, -1.5), thinWhite: !whiteAt(border, 1.5) }));
}

/**
 * For each marker id, its borders: [{middle, toWhite (a unit vector), outer, thinBlack, thinWhite}].
 * Outer ones face the white margin. A thin side is only one cell deep.
 */
export const BORDERS = MARKER_IDS.map(bordersOf);
