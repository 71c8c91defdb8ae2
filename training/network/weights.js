import { createRandom } from "../scenes/random.js";
import { boardNetwork } from "./architecture.js";

function listParameters() {
  const parameters = [];
  let offset = 0;
  const add = (name, shape, deviation) => {
    const size = shape.reduce((product, side) => product * side);
    parameters.push({ name, shape, size, offset, deviation });
    offset += size;
  };
  const ignore = () => null;
  boardNetwork({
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

/** [{name, shape, size, offset, deviation}]: where each tensor lies in the one flat array of weights. */
export const PARAMETERS = listParameters();
export const WEIGHT_COUNT = PARAMETERS.reduce((sum, { size }) => sum + size, 0);

/** (flat array, parameter) -> a view of that parameter's values. */
export const valuesOf = (flat, { offset, size }) => flat.subarray(offset, offset + size);

/** (seed) -> Float32Array */
export function randomWeights(seed) {
  const random = createRandom(seed);
  const weights = new Float32Array(WEIGHT_COUNT);
  for (const parameter of PARAMETERS) {
    valuesOf(weights, parameter).set(
      Float32Array.from({ length: parameter.size }, () => random.normal(parameter.deviation)),
    );
  }
  return weights;
}
