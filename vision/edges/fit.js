// The network places edges in a shrunken copy. Here each is moved onto the step in brightness nearby, at full size.
import { between, cross, distance, edgesOf, vector } from "../../core/geometry.js";
import { maxBy, median } from "../../core/statistics.js";
import { brightnessSampler } from "../markers/brightness.js";
import { polygonOf, sizeOf } from "../outlines/shape.js";

// In the network's pixels: how far its edges stray (one deviation), and the spacing and number of samples across one.
const STRAY_PX = 0.7;
const STEP_PX = 0.25;
const STEPS_EACH_WAY = 12;
const SAMPLES_ALONG = 10;
// A step of this share of the brightness is trusted as much as the network is.
const EVEN_CONTRAST = 0.05;

// The sine of the least angle that counts as a corner.
const MIN_CORNER_TURN = 0.4;

// The mean brightness along an edge, from inside the board to outside it. The corners are left out.
function profileAcross(brightnessAt, from, to, outward, step) {
  const profile = new Float64Array(2 * STEPS_EACH_WAY + 1);
  for (let i = 0; i < SAMPLES_ALONG; i++) {
    const [x, y] = between(from, to, 0.15 + (0.7 * i) / (SAMPLES_ALONG - 1));
    for (let k = 0; k < profile.length; k++) {
      const offset = (k - STEPS_EACH_WAY) * step;
      profile[k] += brightnessAt(x + outward[0] * offset, y + outward[1] * offset) / SAMPLES_ALONG;
    }
  }
  return profile;
}

// -> {steps: how far out the edge lies, spread: how many steps it takes}, or null where the photo shows none.
function stepIn(profile) {
  if (profile.some(Number.isNaN)) return null;
  const slopes = Array.from(profile, (_, k) => Math.abs(profile[k + 1] - profile[k - 1]) || 0);
  const peaks = [...slopes.keys()].filter(
    (k) => k > 1 && k < slopes.length - 2 && slopes[k] > slopes[k - 1] && slopes[k] >= slopes[k + 1],
  );
  const likelihood = (k) => Math.exp(-0.5 * (((k - STEPS_EACH_WAY) * STEP_PX) / STRAY_PX) ** 2);
  const peak = maxBy(peaks, (k) => slopes[k] * likelihood(k));
  if (peak === undefined) return null;
  const [before, at, after] = slopes.slice(peak - 1, peak + 2);
  const contrast = (at * likelihood(peak)) / (profile[STEPS_EACH_WAY] + 20);
  const trust = contrast ** 2 / (contrast ** 2 + EVEN_CONTRAST ** 2);
  return {
    steps: trust * (peak - STEPS_EACH_WAY + (before - after) / (2 * (before - 2 * at + after))),
    spread: (2 * (Math.max(...profile) - Math.min(...profile))) / at,
  };
}

// Where two shifted edges meet. Edges that are nearly in line would meet far off, so they share their shift instead.
function movedCorner([x, y], first, second) {
  const [[ax, ay], [bx, by]] = [first.outward, second.outward];
  const turn = cross(first.outward, second.outward);
  const move =
    Math.abs(turn) > MIN_CORNER_TURN
      ? [(first.shift * by - second.shift * ay) / turn, (second.shift * ax - first.shift * bx) / turn]
      : [(first.shift * ax + second.shift * bx) / 2, (first.shift * ay + second.shift * by) / 2];
  return [x + (move[0] || 0), y + (move[1] || 0)];
}

/**
 * (picture, boards, the scale of the look that found them) -> {boards, edgeSpread}: the boards with fitted shapes, and
 * the width of a typical edge as a share of the thickness, which tells how blurred the photo is.
 */
export function fitEdges(picture, boards, lookScale) {
  const brightnessAt = brightnessSampler(picture);
  const step = STEP_PX / lookScale;
  const spreads = [];

  // An edge that runs clockwise, moved onto the photo's own.
  const fitEdge = (board, from, to) => {
    const [x, y] = vector(from, to).map((part) => part / distance(from, to));
    const found = stepIn(profileAcross(brightnessAt, from, to, [y, -x], step));
    if (found) spreads.push((found.spread * step) / board.thickness);
    return { outward: [y, -x], shift: step * (found?.steps ?? 0) };
  };

  const fitted = boards.map((board) => {
    const polygon = polygonOf(board.shape);
    const edges = edgesOf(polygon).map(([from, to]) => fitEdge(board, from, to));
    const [topLeft, ...rest] = polygon.map((corner, i) => movedCorner(corner, edges.at(i - 1), edges[i]));
    const right = rest.splice(0, board.shape.right.length);
    const shape = { left: [topLeft, ...rest.reverse()], right };
    return { ...board, shape, ...sizeOf(shape) };
  });
  return { boards: fitted, edgeSpread: median(spreads) };
}
