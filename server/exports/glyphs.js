// Glyph outlines for the app, which draws them into a tag where the printer's font has no such letters.
import { between } from "../../core/geometry.js";
import { GLYPH_UNITS_PER_EM } from "../../core/tag/lettering.js";
import { drawable } from "./fonts.js";

// Where a curve is cut into straight lines. Four pieces stay within a printer's dot at the largest size on a tag.
const CURVE_STOPS = [0.25, 0.5, 0.75, 1];

/** {character: {advance, contours}} for each character of a text. */
export const glyphOutlines = (text) =>
  Object.fromEntries([...text].map((character) => [character, outline(character)]));

function outline(wanted) {
  const { font, character } = drawable(wanted, "bold");
  const glyph = font.face.glyphForCodePoint(character.codePointAt(0));
  const scaled = (value) => Math.round((value * GLYPH_UNITS_PER_EM) / font.face.unitsPerEm);

  const contours = [];
  for (const { command, args } of glyph.path.commands) {
    if (command === "moveTo") contours.push([]);
    const contour = contours.at(-1);
    if (command === "quadraticCurveTo") {
      const [from, control, to] = [contour.at(-1), args.slice(0, 2), args.slice(2)];
      contour.push(...CURVE_STOPS.map((t) => between(between(from, control, t), between(control, to, t), t)));
    } else if (command !== "closePath") {
      contour.push(args);
    }
  }
  return {
    advance: scaled(glyph.advanceWidth),
    contours: contours.map((contour) => contour.map((point) => point.map(scaled))),
  };
}
