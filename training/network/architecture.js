import { INPUT_CHANNELS } from "../../vision/model/input.js";
import { OUTPUT_CHANNELS } from "../../vision/model/output.js";

/**
 * The board finder: a U-Net with its output at half size. It is written once, against `ops`, and so serves to list the
 * weights, to train and to export. ops = {convolve(layer, x), enlarge(layer, x), add(a, b), relu(x)}, where a layer is
 * {name, kernel: [rows, columns], from, to, stride, gain}. It has no normalising layers: they cost a third of the time
 * on a CPU, and the optimiser keeps the weights in scale without them.
 */
export function boardNetwork(ops, photo) {
  let count = 0;
  const layer = (kernel, from, to, more) => ({
    name: `layer${count++}`,
    kernel,
    from,
    to,
    stride: 1,
    gain: 1,
    ...more,
  });
  const convolve = (x, from, to) => ops.relu(ops.convolve(layer([3, 3], from, to), x));
  const halve = (x, from, to, kernel = [3, 3]) => ops.relu(ops.convolve(layer(kernel, from, to, { stride: 2 }), x));
  const join = (coarse, fine, from, to) =>
    ops.relu(ops.add(ops.enlarge(layer([2, 2], from, to, { stride: 2 }), coarse), fine));
  const residual = (x, channels, first = [3, 3], second = [3, 3]) => {
    const inner = ops.relu(ops.convolve(layer(first, channels, channels), x));
    return ops.add(x, ops.convolve(layer(second, channels, channels, { gain: 0.2 }), inner));
  };
  // Long kernels look along a layer of boards, and up and down a column of them.
  const [along, across] = [
    [1, 7],
    [7, 1],
  ];

  const half = convolve(halve(photo, INPUT_CHANNELS, 16, [4, 4]), 16, 16);
  const quarter = residual(halve(half, 16, 32), 32);
  const eighth = residual(halve(quarter, 32, 64), 64, along);
  const sixteenth = residual(residual(halve(eighth, 64, 96), 96, along), 96, along, across);
  const overview = residual(residual(halve(sixteenth, 96, 128), 128), 128, [1, 5], [5, 1]);

  let x = residual(join(overview, sixteenth, 128, 96), 96, along);
  x = residual(join(x, eighth, 96, 64), 64, along);
  x = convolve(join(x, quarter, 64, 32), 32, 32);
  x = convolve(join(x, half, 32, 16), 16, 16);
  return ops.convolve(layer([1, 1], 16, OUTPUT_CHANNELS, { gain: 0.1 }), x);
}
