// Renders training scenes for as long as the trainer runs. The same seed always gives the same scene.
import { parentPort, workerData } from "node:worker_threads";
import { boardExample } from "../boards/labels.js";
import { endExample } from "../ends/example.js";
import { createRandom } from "../scenes/random.js";
import { trainingScene } from "../scenes/scene.js";

const EXAMPLE_FOR = { boards: boardExample, ends: endExample };

const { names, first, step } = workerData;
for (let seed = first; ; seed += step) {
  const scene = trainingScene(seed);
  parentPort.postMessage(Object.fromEntries(names.map((name) => [name, EXAMPLE_FOR[name](scene, createRandom(seed))])));
}
