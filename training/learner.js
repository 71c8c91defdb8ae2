import { renameSync, writeFileSync } from "node:fs";
import { mean } from "../core/statistics.js";
import { encodeModel } from "./network/onnx.js";
import { createOptimiser } from "./network/optimiser.js";
import { scoped, tensorOf } from "./torch/tensor.js";

const WARM_UP_STEPS = 100;
// A checkpoint is the mean of about this many steps' weights, which is far better than the last of them.
const AVERAGED_STEPS = 500;

/**
 * (network, its first weights, the lessons to a step) -> {shared: the weights, as all threads see them, learn({gradient,
 * losses}, rate), save(path) -> a line on how it goes}
 */
export function createLearner(network, firstWeights, lessonsPerStep) {
  const shared = new Float32Array(new SharedArrayBuffer(firstWeights.byteLength));
  shared.set(firstWeights);
  const [weights, averaged] = [tensorOf(firstWeights), tensorOf(firstWeights)];
  const optimise = createOptimiser(network, weights);
  const [gradients, unreported] = [[], []];
  let steps = 0;

  function takeStep(rate) {
    const parts = gradients.splice(0).map((gradient) => tensorOf(gradient));
    optimise(
      parts.reduce((total, part) => total.add(part)),
      rate * Math.min(1, ++steps / WARM_UP_STEPS),
    );
    shared.set(weights.values());
    averaged.set(averaged.toward(weights, 1 / AVERAGED_STEPS));
  }

  function learn({ gradient, losses }, rate) {
    unreported.push(losses);
    if (gradients.push(gradient) === lessonsPerStep) scoped(() => takeStep(rate));
  }

  function save(path) {
    writeFileSync(
      `${path}.part`,
      encodeModel(
        network,
        scoped(() => averaged.values()),
      ),
    );
    renameSync(`${path}.part`, path);
    const recent = unreported.splice(0);
    const losses = network.outputs.map((name, i) => `${name} ${(1000 * mean(recent.map((all) => all[i]))).toFixed(1)}`);
    return [`${steps} steps`, ...losses].join("  ");
  }
  return { shared, learn, save };
}
