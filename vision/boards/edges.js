// The network places edges in a shrunken copy. Here each is moved onto the step in brightness nearby, at full size.
import { between, distance, vector } from "../../core/geometry.js";
import { maxBy, median } from "../../core/statistics.js";
import { brightnessSampler } from "../markers/brightness.js";
import { sizeOf } from "./shape.js";

const T = globalThis.TUNE ?? {};
// In the network's pixels: how far its edges stray (one deviation), and the spacing and number of samples across one.
const STRAY_PX = T.stray ?? 0.7;
const STEP_PX = 0.25;
const STEPS_EACH_WAY = 12;
const SAMPLES_ALONG = 10;
// A step of this share of the brightness is trusted as much as the network is.
const EVEN_CONTRAST = T.even ?? 0.05;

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

/**
 * (picture, boards, the scale of the look that found them) -> {boards, edgeSpread}: the boards with fitted shapes, and
 * the width of a typical edge as a share of the thickness, which tells how blurred the photo is.
 */
export function fitEdges(picture, boards, lookScale) {
  const brightnessAt = brightnessSampler(picture);
  const step = STEP_PX / lookScale;
  const spreads = [];

  const fitted = boards.map((board) => {
    // How far to move an edge that runs clockwise, as a vector.
    const shiftOf = (from, to) => {
      const [x, y] = vector(from, to).map((part) => part / distance(from, to));
      const found = stepIn(profileAcross(brightnessAt, from, to, [y, -x], step));
      if (found) spreads.push((found.spread * step) / board.thickness);
      return found ? [y, -x].map((part) => part * step * found.steps) : [0, 0];
    };
    const { left, right } = board.shape;
    const [up, down] = [shiftOf(left[0], right[0]), shiftOf(right.at(-1), left.at(-1))];
    const fitSide = (side, runsDown) => {
      const shifts = side.slice(1).map((point, i) => (runsDown ? shiftOf(side[i], point) : shiftOf(point, side[i])));
      return side.map((point, i) => {
        const out = between(shifts[i - 1] ?? shifts[i], shifts[i] ?? shifts[i - 1], 0.5);
        const across = between(up, down, i / (side.length - 1));
        return point.map((value, k) => value + out[k] + across[k]);
      });
    };
    const shape = { left: fitSide(left, false), right: fitSide(right, true) };
    return { ...board, shape, ...sizeOf(shape) };
  });
  return { boards: T.noedge ? boards : fitted, edgeSpread: median(spreads) };
}
