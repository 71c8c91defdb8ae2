import { MAPS } from "../../vision/looks/maps.js";
import { layersOn, senses } from "../network/layers.js";

/** (ops, photo: RGB from 0 to 255) -> its MAPS at half size, from a U-Net. */
export function boardNetwork(ops, photo) {
  const { convolve, shrink, join, residual, answer } = layersOn(ops);
  // Long kernels look along a layer of boards, and up and down a column of them.
  const along = [1, 7];
  const across = [7, 1];

  const half = convolve(shrink(senses(ops, photo), 4, 16, [4, 4]), 16, 16);
  const quarter = residual(shrink(half, 16, 32), 32);
  const eighth = residual(shrink(quarter, 32, 64), 64, along);
  const sixteenth = residual(residual(shrink(eighth, 64, 96), 96, along), 96, along, across);
  const overview = residual(residual(shrink(sixteenth, 96, 128), 128), 128, [1, 5], [5, 1]);

  let x = residual(join(overview, sixteenth, 128, 96), 96, along);
  x = residual(join(x, eighth, 96, 64), 64, along);
  x = convolve(join(x, quarter, 64, 32), 32, 32);
  x = convolve(join(x, half, 32, 16), 16, 16);
  return answer(x, 16, MAPS.length);
}
