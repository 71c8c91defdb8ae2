import { createRandom } from "../scenes/random.js";

/** (build(ops)) -> {parameters: [{name, shape, size, offset, deviation}], weightCount}: where each tensor lies in one flat array. */
export function layoutOf(build) {
  const layout = { parameters: [], weightCount: 0 };
  const add = (name, shape, deviation) => {
    const size = shape.reduce((product, side) => product * side);
    layout.parameters.push({ name, shape, size, offset: layout.weightCount, deviation });
    layout.weightCount += size;
  };
  const convolve = ({ name, kernel, from, to, gain, enlarges }) => {
    add(
      `${name}.kernel`,
      [...(enlarges ? [from, to] : [to, from]), ...kernel],
      gain * Math.sqrt(2 / (kernel[0] * kernel[1] * from)),
    );
    add(`${name}.bias`, [to], 0);
  };
  build(new Proxy({ convolve }, { get: (ops, name) => ops[name] ?? (() => null) }));
  return layout;
}

/** (network, seed) -> Float32Array */
export function randomWeights({ parameters, weightCount }, seed) {
  const random = createRandom(seed);
  const weights = new Float32Array(weightCount);
  for (const { offset, size, deviation } of parameters)
    for (let i = offset; i < offset + size; i++) weights[i] = random.normal(deviation);
  return weights;
}
