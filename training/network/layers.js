/**
 * The parts that the networks are made of. A network is written once, against `ops`, and so serves to list the weights,
 * to train and to export. ops = {convolve(layer, x), enlarge(layer, x), add(a, b), relu(x)}, where a layer is
 * {name, kernel: [rows, columns], stride: [rows, columns], from, to, gain}. There are no normalising layers: they cost a
 * third of the time on a CPU, and the optimiser keeps the weights in scale without them.
 */
export function layersOn(ops) {
  let count = 0;
  const layer = (kernel, from, to, more) => ({
    name: `layer${count++}`,
    kernel,
    from,
    to,
    stride: [1, 1],
    gain: 1,
    ...more,
  });
  return {
    convolve: (x, from, to) => ops.relu(ops.convolve(layer([3, 3], from, to), x)),
    shrink: (x, from, to, kernel = [3, 3], stride = [2, 2]) =>
      ops.relu(ops.convolve(layer(kernel, from, to, { stride }), x)),
    join: (coarse, fine, from, to) =>
      ops.relu(ops.add(ops.enlarge(layer([2, 2], from, to, { stride: [2, 2] }), coarse), fine)),
    residual(x, channels, first = [3, 3], second = [3, 3]) {
      const inner = ops.relu(ops.convolve(layer(first, channels, channels), x));
      return ops.add(x, ops.convolve(layer(second, channels, channels, { gain: 0.2 }), inner));
    },
    answer: (x, from, to) => ops.convolve(layer([1, 1], from, to, { gain: 0.1 }), x),
  };
}
