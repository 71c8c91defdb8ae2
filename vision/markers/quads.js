// A quad is four corners, clockwise. A marker's own coordinates run from 0 to 1 across its black square.
import { area, between, distance, edgesOf } from "../../core/geometry.js";
import { mean } from "../../core/statistics.js";

// A square seen from 70° aside is a third as wide as it is high.
export const MAX_SIDE_RATIO = 3;
const MIN_SQUARENESS = 0.5;
// A region's outermost pixel centres lie about this far inside its true corners, which blur rounds off.
const CORNER_INSET_PX = 0.9;

export const UNIT_SQUARE = [
  [0, 0],
  [1, 0],
  [1, 1],
  [0, 1],
];

/** The mean of a quad's corners. */
export const centreOf = (quad) => [0, 1].map((k) => mean(quad.map((corner) => corner[k])));

/** The lengths of a quad's sides. */
export const sidesOf = (quad) => edgesOf(quad).map(([from, to]) => distance(from, to));

/** The rough corners of a region (a flat list x, y, x, y, ...), or null if they can't be those of a square. */
export function quadAround(region) {
  const farthestFrom = ([x0, y0]) => extremePoint(region, (x, y) => (x - x0) ** 2 + (y - y0) ** 2);
  const first = farthestFrom(region);
  const third = farthestFrom(first);
  const [dx, dy] = [third[0] - first[0], third[1] - first[1]];
  const second = extremePoint(region, (x, y) => x * dy - y * dx);
  const fourth = extremePoint(region, (x, y) => y * dx - x * dy);
  const quad = [first, second, third, fourth];

  const sides = sidesOf(quad);
  if (Math.max(...sides) > Math.min(...sides) * MAX_SIDE_RATIO) return null;
  if (area(quad) < MIN_SQUARENESS * mean(sides) ** 2) return null;
  const centre = centreOf(quad);
  return quad.map((corner) => between(centre, corner, 1 + CORNER_INSET_PX / distance(centre, corner)));
}

function extremePoint(region, scoreOf) {
  let best = 0;
  let bestScore = -Infinity;
  for (let i = 0; i < region.length; i += 2) {
    const score = scoreOf(region[i], region[i + 1]);
    if (score > bestScore) {
      best = i;
      bestScore = score;
    }
  }
  return [region[best], region[best + 1]];
}

/** The homography that takes the unit square to a quad. */
export function planeOfQuad([[x0, y0], [x1, y1], [x2, y2], [x3, y3]]) {
  const [skewX, skewY] = [x0 - x1 + x2 - x3, y0 - y1 + y2 - y3];
  const determinant = (x1 - x2) * (y3 - y2) - (x3 - x2) * (y1 - y2);
  const g = (skewX * (y3 - y2) - skewY * (x3 - x2)) / determinant;
  const h = (skewY * (x1 - x2) - skewX * (y1 - y2)) / determinant;
  return [x1 - x0 + g * x1, x3 - x0 + h * x3, x0, y1 - y0 + g * y1, y3 - y0 + h * y3, y0, g, h, 1];
}
