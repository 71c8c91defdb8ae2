// One of the trainer's processes: for each set of weights that it is sent, it answers with the gradient on a new batch.
import { INPUT_CHANNELS, networkInput } from "../vision/model/input.js";
import { cropPicture } from "./data/picture.js";
import { listScenes, loadScene } from "./data/store.js";
import { cropTargets, TARGET_SIZE } from "./data/targets.js";
import { CROP_HEIGHT, CROP_WIDTH, drawWindow } from "./data/window.js";
import { backpropagate } from "./network/backprop.js";
import { judge } from "./network/loss.js";
import { createRandom } from "./scenes/random.js";

const BATCH = 3;
const INPUT_SIZE = CROP_WIDTH * CROP_HEIGHT * INPUT_CHANNELS;

const [folder, seed] = process.argv.slice(2);
const random = createRandom(Number(seed));

async function drawBatch() {
  // Listed anew each time, so that scenes can be added while training runs.
  const paths = listScenes(folder);
  const input = new Float32Array(BATCH * INPUT_SIZE);
  const targets = { values: new Float32Array(BATCH * TARGET_SIZE), weights: new Float32Array(BATCH * TARGET_SIZE) };
  for (let i = 0; i < BATCH; i++) {
    const scene = loadScene(random.pick(paths));
    const window = drawWindow(random, scene);
    const { values, weights } = cropTargets(scene, window);
    input.set(networkInput(await cropPicture(random, scene, window), CROP_WIDTH, CROP_HEIGHT), i * INPUT_SIZE);
    targets.values.set(values, i * TARGET_SIZE);
    targets.weights.set(weights, i * TARGET_SIZE);
  }
  return { input, targets };
}

let batch = await drawBatch();
process.on("message", async (weights) => {
  let verdict;
  const gradient = backpropagate(weights, batch.input, [BATCH, CROP_HEIGHT, CROP_WIDTH, INPUT_CHANNELS], (output) => {
    verdict = judge(output, batch.targets);
    return verdict.gradient;
  });
  await new Promise((sent) => process.send({ gradient, loss: verdict.loss, crops: BATCH }, sent));
  batch = await drawBatch();
  process.send({ ready: true });
});
process.send({ ready: true });
