// Digits and letters drawn as strokes, for handwriting, stamps and stencils.
import { blendColour } from "./colour.js";
import { noise, saturate } from "./noise.js";

// Each glyph is a list of strokes, and each stroke a run of xy digit pairs on a grid 4 wide and 8 high.
const GLYPHS = {
  0: "2817051120314537 3728",
  1: "2820",
  2: "0618384634110040",
  3: "07284624 2442301001",
  4: "280343 3630",
  5: "48180525433110 1001",
  6: "38160210304234 341402",
  7: "084810",
  8: "2817254220022537 3728",
  9: "46281806143446 464320",
  A: "002840 1333",
  C: "473818060210 103041",
  D: "00082846422000",
  E: "48080040 0434",
  H: "0800 4840 0444",
  K: "0800 480440",
  N: "00084048",
  R: "000838463404 2440",
  S: "4728073441200101",
  T: "0848 2820",
  X: "0048 0840",
  "/": "1038",
};
const [DIGITS, SIGNS] = [[..."011112234567789/"], Object.keys(GLYPHS)];
const ADVANCE = 5.6;

/** (random, length) -> a number as a grader would write it. */
export const drawNumber = (random, length) => Array.from({ length }, () => random.pick(DIGITS));
/** (random, length) -> letters and digits. */
export const drawWord = (random, length) => Array.from({ length }, () => random.pick(SIGNS));

function segmentsOf(random, sign, shake) {
  return GLYPHS[sign].split(" ").flatMap((stroke) => {
    const points = stroke.match(/../g).map(([x, y]) => [+x + random.normal(shake), +y + random.normal(shake)]);
    return points.slice(1).flatMap(([x, y], i) => {
      const [x0, y0] = points[i];
      return [x0, y0, x - x0, y - y0, 1 / ((x - x0) ** 2 + (y - y0) ** 2 + 1e-6)];
    });
  });
}

/**
 * (random, signs, {x, y of the middle, heightMm, colour, angle, slant, shake, weight, ink, patchy}) ->
 * paint(x, y, mmPerPx, out). `weight` is the stroke's width as a share of the height.
 */
export function lettering(random, signs, style) {
  const { x, y, heightMm, colour, angle = 0, slant = 0, shake = 0, weight = 0.14, ink = 0.9, patchy = 0.3 } = style;
  const unit = heightMm / 8;
  const [cos, sin, halfStroke] = [Math.cos(angle) / unit, Math.sin(angle) / unit, 4 * weight];
  const glyphs = signs.map((sign) => Float64Array.from(segmentsOf(random, sign, shake)));
  const length = ADVANCE * glyphs.length;
  return (atX, atY, mmPerPx, out) => {
    const v = (atY - y) * cos - (atX - x) * sin + 4;
    if (v < -2 || v > 10) return;
    const along = (atX - x) * cos + (atY - y) * sin - slant * (v - 4) + length / 2;
    if (along <= 0 || along >= length) return;
    const segments = glyphs[Math.floor(along / ADVANCE)];
    const u = (along % ADVANCE) - 0.8;
    let nearest = 99;
    for (let i = 0; i < segments.length; i += 5) {
      const du = u - segments[i];
      const dv = v - segments[i + 1];
      const share = saturate((du * segments[i + 2] + dv * segments[i + 3]) * segments[i + 4]);
      nearest = Math.min(nearest, (du - share * segments[i + 2]) ** 2 + (dv - share * segments[i + 3]) ** 2);
    }
    const cover = saturate(0.5 + ((halfStroke - Math.sqrt(nearest)) * unit) / mmPerPx);
    if (cover) blendColour(out, colour, ink * cover * saturate(1 - patchy * (0.6 + 1.4 * noise(along + x, v + y))));
  };
}
