// One of the trainer's threads. It renders a scene, or works out a network's gradient on a few, as it is told.
import { parentPort, workerData } from "node:worker_threads";
import { sceneAt, shelve } from "./examples/shelf.js";
import { runNetwork } from "./network/forward.js";
import { NETWORKS } from "./networks.js";
import { createRandom } from "./scenes/random.js";
import { trainingScene } from "./scenes/scene.js";
import { gradientOf, scoped, tensorOf } from "./torch/tensor.js";

const random = createRandom(workerData.seed);

function lessonFor(name, paths) {
  const network = NETWORKS[name];
  const { photos, targets } = network.batchOf(random, () => sceneAt(random.pick(paths)));
  let losses;
  const gradient = gradientOf(tensorOf(workerData.weights[name]), (tracked) => {
    losses = network.lossesOf(runNetwork(network, tracked, photos), targets);
    return losses.sum([1]);
  });
  return { gradient: gradient.values(), losses: losses.values() };
}

const shelved = new Set();
parentPort.on("message", ({ job, seed, newPaths }) => {
  const startedAt = performance.now();
  for (const path of newPaths) shelved.add(path);
  const result =
    job === "render"
      ? { path: shelve(workerData.shelf, seed, trainingScene(seed)) }
      : scoped(() => lessonFor(job, [...shelved]));
  parentPort.postMessage(
    { job, ms: performance.now() - startedAt, ...result },
    result.gradient && [result.gradient.buffer],
  );
});
