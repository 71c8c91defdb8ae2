// Renders training scenes into a folder. The same seed always gives the same scene.
import { mkdirSync } from "node:fs";
import { availableParallelism } from "node:os";
import { parseArgs } from "node:util";
import { isMainThread, Worker, workerData } from "node:worker_threads";
import { saveScene } from "./data/store.js";
import { trainingScene } from "./scenes/scene.js";

if (isMainThread) {
  const { values } = parseArgs({
    options: {
      scenes: { type: "string", default: "work/scenes" },
      first: { type: "string", default: "0" },
      count: { type: "string", default: "4000" },
      workers: { type: "string", default: String(availableParallelism()) },
    },
  });
  mkdirSync(values.scenes, { recursive: true });
  const [first, count, workers] = [values.first, values.count, values.workers].map(Number);
  for (let i = 0; i < workers; i++) {
    new Worker(new URL(import.meta.url), {
      workerData: { folder: values.scenes, first: first + i, end: first + count, step: workers },
    });
  }
} else {
  const { folder, first, end, step } = workerData;
  for (let seed = first; seed < end; seed += step) saveScene(folder, seed, trainingScene(seed));
}
