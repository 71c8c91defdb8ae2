import { STRIP_CHANNELS } from "../../vision/joints/strip.js";
import { layersOn, senses } from "../network/layers.js";

/** (ops as for `layersOn`, strips) -> the end reader: it folds a strip's 48 rows into one, then looks along that. */
export function endNetwork(ops, strips) {
  const { convolve, shrink, residual, answer } = layersOn(ops);
  let x = convolve(shrink(senses(ops, strips), 4, 24, [4, 4]), 24, 16);
  x = residual(shrink(x, 16, 48), 48, [3, 1], [1, 3]);
  x = residual(shrink(x, 48, 64), 64);
  x = shrink(x, 64, 96, [2, 3], [2, 1]);
  x = shrink(x, 96, 128, [3, 1], [3, 1]);
  x = residual(residual(x, 128, [1, 5], [1, 3]), 128, [1, 7], [1, 3]);
  return answer(residual(x, 128, [1, 3], [1, 1]), 128, STRIP_CHANNELS);
}
