// A network is written once, against `ops`, and so serves to list the weights, to train and to export.
// ops = {convolve(layer, x), mix(x, rows), pool(x, side, stride), enlarge(x, factor), concat(list), add, sub, mul,
// div (each of a value and a value or number), map(x, "abs" | "relu" | "tanh")}. A layer is {name, kernel, stride, from, to, gain, enlarges}.

const BLOCK_PX = 16;

/**
 * (ops, RGB from 0 to 255) -> four channels. Contrast is judged against each pixel's surroundings, so that a joint looks the same in shade, in glare and in a darker
 * copy. Colour is bounded, so that no paint is beyond what a network has learnt.
 */
export function senses({ mix, pool, enlarge, concat, add, sub, mul, div, map }, photo) {
  const around = (x) => enlarge(pool(pool(x, BLOCK_PX, BLOCK_PX), 5, 1), BLOCK_PX);
  const grey = mix(photo, [[0.35, 0.5, 0.15]]);
  const mean = around(grey);
  const step = sub(grey, mean);
  const tints = mix(photo, [
    [4, -4, 0],
    [0, -4, 4],
  ]);
  return concat([
    div(step, add(mul(around(map(step, "abs")), 1.3), 4)),
    mul(map(div(tints, add(add(grey, mean), 30)), "tanh"), 2),
    sub(div(grey, 128), 1),
  ]);
}

/** (a layer) -> the zeros that it adds {before, after} the rows and the columns, so that only its stride shrinks them. */
export function paddingOf({ kernel, stride }) {
  const [before, after] = [Math.floor, Math.ceil].map((round) =>
    kernel.map((side, k) => round((side - stride[k]) / 2)),
  );
  return { before, after };
}

/** (ops) -> the parts that the networks are made of. None normalises: the optimiser keeps the weights in scale. */
export function layersOn(ops) {
  let count = 0;
  const linear = (x, kernel, from, to, { stride = [1, 1], gain = 1, enlarges = false } = {}) =>
    ops.convolve({ name: `layer${count++}`, kernel, from, to, stride, gain, enlarges }, x);
  const relu = (x) => ops.map(x, "relu");
  return {
    convolve: (x, from, to) => relu(linear(x, [3, 3], from, to)),
    shrink: (x, from, to, kernel = [3, 3], stride = [2, 2]) => relu(linear(x, kernel, from, to, { stride })),
    join: (coarse, fine, from, to) =>
      relu(ops.add(linear(coarse, [2, 2], from, to, { stride: [2, 2], enlarges: true }), fine)),
    residual: (x, channels, first = [3, 3], second = [3, 3]) =>
      ops.add(x, linear(relu(linear(x, first, channels, channels)), second, channels, channels, { gain: 0.2 })),
    answer: (x, from, to) => linear(x, [1, 1], from, to, { gain: 0.1 }),
  };
}
