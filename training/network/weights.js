import { createRandom } from "../scenes/random.js";

/** (build(ops)) -> [{name, shape, size, offset, deviation}]: where each tensor lies in the one flat array of weights. */
export function listParameters(build) {
  const parameters = [];
  let offset = 0;
  const add = (name, shape, deviation) => {
    const size = shape.reduce((product, side) => product * side);
    parameters.push({ name, shape, size, offset, deviation });
    offset += size;
  };
  const ignore = () => null;
  build({
    convolve({ name, kernel, from, to, gain }) {
      add(`${name}.kernel`, [...kernel, from, to], gain * Math.sqrt(2 / (kernel[0] * kernel[1] * from)));
      add(`${name}.bias`, [to], 0);
    },
    enlarge({ name, kernel, from, to }) {
      add(`${name}.kernel`, [...kernel, to, from], Math.sqrt(0.5 / from));
    },
    add: ignore,
    relu: ignore,
  });
  return parameters;
}

/** (network) -> a flat array of zeros, one for each of its weights. */
export const flatArrayFor = ({ parameters }) => new Float32Array(parameters.at(-1).offset + parameters.at(-1).size);

/** (flat array, parameter) -> a view of that parameter's values. */
export const valuesOf = (flat, { offset, size }) => flat.subarray(offset, offset + size);

/** (network, seed) -> Float32Array */
export function randomWeights(network, seed) {
  const random = createRandom(seed);
  const weights = flatArrayFor(network);
  for (const parameter of network.parameters) {
    valuesOf(weights, parameter).set(
      Float32Array.from({ length: parameter.size }, () => random.normal(parameter.deviation)),
    );
  }
  return weights;
}
