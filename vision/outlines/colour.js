// A colour is [brightness, warmth, greenness], each on a log scale.
import { clamp } from "../../core/statistics.js";

/** (points, picture) -> the colour that they have together. */
export function colourAt(points, { data, width, height }) {
  const sums = [1, 1, 1];
  for (const [x, y] of points) {
    const at = 3 * (clamp(Math.floor(y), 0, height - 1) * width + clamp(Math.floor(x), 0, width - 1));
    for (let k = 0; k < 3; k++) sums[k] += data[at + k] / points.length;
  }
  return [Math.log(sums[1]), Math.log(sums[0] / sums[2]), Math.log(sums[1] ** 2 / (sums[0] * sums[2]))];
}

/** (two colours) -> how far apart they are, whatever their brightness. */
export const tintBetween = (first, second) => Math.hypot(first[1] - second[1], first[2] - second[2]);
