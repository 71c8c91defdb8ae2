import { INPUT_CHANNELS } from "../../vision/model/input.js";
import { OUTPUT_CHANNELS } from "../../vision/model/output.js";
import { layersOn } from "../network/layers.js";

/** (ops as for `layersOn`, photo) -> the board finder: a U-Net with its output at half size. */
export function boardNetwork(ops, photo) {
  const { convolve, shrink, join, residual, answer } = layersOn(ops);
  // Long kernels look along a layer of boards, and up and down a column of them.
  const [along, across] = [
    [1, 7],
    [7, 1],
  ];

  const half = convolve(shrink(photo, INPUT_CHANNELS, 16, [4, 4]), 16, 16);
  const quarter = residual(shrink(half, 16, 32), 32);
  const eighth = residual(shrink(quarter, 32, 64), 64, along);
  const sixteenth = residual(residual(shrink(eighth, 64, 96), 96, along), 96, along, across);
  const overview = residual(residual(shrink(sixteenth, 96, 128), 128), 128, [1, 5], [5, 1]);

  let x = residual(join(overview, sixteenth, 128, 96), 96, along);
  x = residual(join(x, eighth, 96, 64), 64, along);
  x = convolve(join(x, quarter, 64, 32), 32, 32);
  x = convolve(join(x, half, 32, 16), 16, 16);
  return answer(x, 16, OUTPUT_CHANNELS);
}
