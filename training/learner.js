import { renameSync, writeFileSync } from "node:fs";
import { createShelf } from "./examples/shelf.js";
import { runNetwork } from "./network/forward.js";
import { encodeModel } from "./network/onnx.js";
import { createOptimiser } from "./network/optimiser.js";
import { gradientOf, scoped, tensorOf, zeros } from "./torch/tensor.js";

const WARM_UP_STEPS = 100;
// A checkpoint is the mean of about this many steps' weights, which is far better than the last of them.
const AVERAGED_STEPS = 250;

/** (network, its first weights, {batch, capacity, random}) -> {shelf, takeStep(rate), save(path) -> a line on how it goes} */
export function createLearner(network, firstWeights, { batch, capacity, random }) {
  const shelf = createShelf(capacity);
  const [weights, averaged] = [tensorOf(firstWeights), tensorOf(firstWeights)];
  const optimise = createOptimiser(network, weights);
  const lossSums = zeros([1, network.outputs.length, 1, 1]);
  let [steps, savedSteps] = [0, 0];

  function takeStep(rate) {
    const { photos, targets } = network.batchOf(random, shelf.draw(random, batch));
    const gradient = gradientOf(weights, (tracked) => {
      const losses = network.lossesOf(runNetwork(network, tracked, photos), targets);
      lossSums.set(lossSums.add(losses.map("detach")));
      return losses.sum([1]);
    });
    optimise(gradient, rate * Math.min(1, ++steps / WARM_UP_STEPS));
    averaged.set(averaged.toward(weights, 1 / AVERAGED_STEPS));
  }

  function save(path) {
    writeFileSync(`${path}.part`, encodeModel(network, averaged.values()));
    renameSync(`${path}.part`, path);
    const losses = Array.from(
      lossSums.values(),
      (sum, i) => `${network.outputs[i]} ${((1000 * sum) / (steps - savedSteps)).toFixed(1)}`,
    );
    lossSums.set(zeros([1]));
    savedSteps = steps;
    return [`${shelf.count} scenes`, `${steps} steps`, ...losses].join("  ");
  }
  return { shelf, takeStep: (rate) => scoped(() => takeStep(rate)), save: (path) => scoped(() => save(path)) };
}
