// Draws a line of text into a bitmap, for the letters that a label printer's own font lacks.
import { between, bounds, edgesOf } from "../geometry.js";
import { sum } from "../statistics.js";

/** Glyph outlines are in thousandths of an em, with y up from the baseline. */
export const GLYPH_UNITS_PER_EM = 1000;

/**
 * (text item, {character: {advance, contours}}) -> {x, y, bytesPerRow, bytes}: one bit a dot, highest bit first,
 * 1 for black. Null for text that leaves no ink.
 */
export function drawLettering({ text, x, baseline, size, width }, glyphs) {
  const line = [...text].map((character) => glyphs[character]);
  const scaleY = size / GLYPH_UNITS_PER_EM;
  const scaleX = Math.min(scaleY, width / sum(line.map((glyph) => glyph.advance)));

  const contours = [];
  let pen = 0;
  for (const glyph of line) {
    const place = ([across, up]) => [x + (pen + across) * scaleX, baseline - up * scaleY];
    contours.push(...glyph.contours.map((contour) => contour.map(place)));
    pen += glyph.advance;
  }
  return contours.length > 0 ? fill(contours) : null;
}

/** Fills by the non-zero winding rule, as fonts expect. */
function fill(contours) {
  const box = bounds(contours.flat());
  const [x, y] = [Math.floor(box.left), Math.floor(box.top)];
  const bytesPerRow = Math.ceil((box.right - x + 1) / 8);
  const rows = Math.ceil(box.bottom - y);
  const bytes = new Uint8Array(bytesPerRow * rows);
  const edges = contours.flatMap(edgesOf);

  for (let row = 0; row < rows; row++) {
    const crossings = crossingsAt(edges, y + row + 0.5);
    let winding = 0;
    crossings.forEach(({ at, turn }, i) => {
      winding += turn;
      if (winding === 0) return;
      for (let column = Math.round(at - x); column < Math.round(crossings[i + 1].at - x); column++) {
        bytes[row * bytesPerRow + (column >> 3)] |= 0x80 >> (column % 8);
      }
    });
  }
  return { x, y, bytesPerRow, bytes };
}

function crossingsAt(edges, level) {
  return edges
    .filter(([from, to]) => from[1] <= level !== to[1] <= level)
    .map(([from, to]) => ({
      at: between(from, to, (level - from[1]) / (to[1] - from[1]))[0],
      turn: Math.sign(to[1] - from[1]),
    }))
    .sort((a, b) => a.at - b.at);
}
