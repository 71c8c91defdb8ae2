// One of the trainer's processes: for each set of weights that it is sent, it answers with the gradient on a new batch.
import { listScenes, loadScene } from "./data/store.js";
import { backpropagate } from "./network/backprop.js";
import { judge } from "./network/loss.js";
import { networkNamed } from "./networks.js";
import { createRandom } from "./scenes/random.js";

const [name, folder, seed] = process.argv.slice(2);
const network = networkNamed(name);
const random = createRandom(Number(seed));

function drawBatch() {
  // Listed anew each time, so that scenes can be added while training runs.
  const paths = listScenes(folder);
  if (paths.length === 0) throw new Error(`There are no scenes in ${folder}: generate some first.`);
  return network.drawBatch(random, () => loadScene(random.pick(paths)));
}

let batch = await drawBatch();
process.on("message", async (weights) => {
  let verdict;
  const gradient = backpropagate(network, weights, batch.input, batch.shape, (output) => {
    verdict = judge(network, output, batch.targets);
    return verdict.gradient;
  });
  await new Promise((sent) => process.send({ gradient, loss: verdict.loss, examples: batch.targets.length }, sent));
  batch = await drawBatch();
  process.send({ ready: true });
});
process.send({ ready: true });
