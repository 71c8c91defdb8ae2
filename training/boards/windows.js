import { CELL_PX } from "../../vision/looks/maps.js";
import { pool } from "../torch/pictures.js";
import { tensorOf } from "../torch/tensor.js";

/** Large enough that the middle of a crop is beyond the reach of its borders, as most of a photo is. */
export const CROP_PX = 384;
const FROM_CENTRE = Float32Array.from({ length: CROP_PX }, (_, i) => i + 0.5 - CROP_PX / 2);

function drawWindow(random, size) {
  const angle = random.chance(0.12) ? random.between(-0.16, 0.16) : random.normal(0.02);
  const spanPx = CROP_PX * (1 + 1.5 * Math.abs(angle)) + 8;
  const zoom = random.scale(0.8, 1.3);
  const steps = size.map((side) => Math.min(zoom * random.scale(0.87, 1.15), side / spanPx));
  const [isMirrored, isUpsideDown, isOnSide] = [random.chance(0.5), random.chance(0.08), random.chance(0.06)];
  const [flipX, flipY] = [isMirrored ? -1 : 1, isUpsideDown ? -1 : 1];
  const inCropOrder = (pair) => (isOnSide ? pair.toReversed() : pair);
  // Where one pixel along a row of the crop, and one down a column, lead in the scene.
  const [rightward, downward] = inCropOrder([
    [flipX * steps[0], flipX * angle],
    [-flipY * angle, flipY * steps[1]],
  ]);
  return {
    centre: size.map((side, k) => random.between((steps[k] * spanPx) / 2, side - (steps[k] * spanPx) / 2)),
    rightward,
    downward,
    bend: [0, random.chance(0.5) ? random.between(0, 2.5) : 0],
    waveRates: inCropOrder([random.between(0.008, 0.03), random.between(0, 0.025)]),
    wavePhases: [random.between(0, 7), random.between(0, 7)],
    steps: steps.flatMap((step) => [step, step]),
    sides: inCropOrder([isMirrored ? [1, 0] : [0, 1], isUpsideDown ? [3, 2] : [2, 3]]).flat(),
  };
}

/**
 * Random views into scenes: scaled, rolled, mirrored, sometimes upside down or on their side, and gently bent, as cupped
 * boards and sagging layers are. (random, count, the scenes' [width, height]) -> {pixels, cells: their places in the scene
 * from -1 to 1, cellsPx: the same in its pixels, steps: its pixels to one of the crop, toward each of its sides, sides: which
 * side in the scene each side of the crop is}
 */
export function drawWindows(random, count, size) {
  const windows = Array.from({ length: count }, () => drawWindow(random, size));
  const { centre, rightward, downward, bend, waveRates, wavePhases, steps, sides } = Object.fromEntries(
    Object.entries(windows[0]).map(([part, { length }]) => [
      part,
      tensorOf(
        windows.flatMap((window) => window[part]),
        [count, length, 1, 1],
      ),
    ]),
  );
  const [x, y] = [tensorOf(FROM_CENTRE, [1, 1, 1, CROP_PX]), tensorOf(FROM_CENTRE, [1, 1, CROP_PX, 1])];
  const [waveX, waveY] = [x, y].map((along, k) =>
    along.mul(waveRates.narrow(1, k)).add(wavePhases.narrow(1, k)).map("sin"),
  );
  const places = centre.add(rightward.mul(x)).add(downward.mul(y)).add(bend.mul(waveX).mul(waveY));
  const cellsPx = pool(places, CELL_PX, CELL_PX);
  const normalised = (px) =>
    px
      .div(
        tensorOf(
          size.map((side) => side / 2),
          [1, 2, 1, 1],
        ),
      )
      .sub(1);
  return { pixels: normalised(places), cells: normalised(cellsPx), cellsPx, steps, sides };
}
