import { frameOf } from "../outlines/shape.js";
import { robustFit } from "../outlines/robust-fit.js";

// As shares of the thickness.
const FACE_TOLERANCE = 0.02;
// A side that bulges by less than this is straight.
const MIN_BULGE = 0.04;
// The middle of a straight side is placed better than its corners.
const MIDDLE_WEIGHT = 0.6;

/** (the parts of one board, in order) -> its shape. */
export function shapeOfParts(parts) {
  const { height } = parts[0].board;
  const { toFrame, fromFrame } = frameOf(parts[0].board);
  const sides = [parts[0].left, parts.at(-1).right].map(({ points }) => points.map((point) => toFrame(point)[0]));
  const middleX = (sides[0][1] + sides[1][1]) / 2;

  const [top, bottom] = ["top", "bottom"].map((face) => {
    const samples = parts.flatMap((part) => part.stretches).map((stretch) => toFrame(stretch[face]));
    const [level, slope] = robustFit(
      samples.map(([x, y]) => ({ value: y, terms: [x - middleX], weight: 1 })),
      FACE_TOLERANCE * height,
      (0.1 * height) ** 2,
    );
    return (x) => level + slope * (x - middleX);
  });

  const [left, right] = sides.map(([topX, midX, bottomX], i) => {
    const bulge = midX - (topX + bottomX) / 2;
    const xs =
      (i ? bulge : -bulge) > MIN_BULGE * height
        ? [topX, midX, bottomX]
        : [topX, bottomX].map((x) => x + MIDDLE_WEIGHT * bulge);
    return xs.map((x, k) => fromFrame([x, top(x) + (k / (xs.length - 1)) * (bottom(x) - top(x))]));
  });
  return { left, right };
}
