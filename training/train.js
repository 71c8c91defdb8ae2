// Trains the networks for a given time, on scenes that are rendered meanwhile. A checkpoint is itself an ONNX model.
import { existsSync, mkdirSync, readFileSync } from "node:fs";
import { availableParallelism } from "node:os";
import { join } from "node:path";
import { setImmediate, setTimeout } from "node:timers/promises";
import { parseArgs } from "node:util";
import { Worker } from "node:worker_threads";
import { createLearner } from "./learner.js";
import { decodeWeights } from "./network/onnx.js";
import { randomWeights } from "./network/weights.js";
import { NETWORKS } from "./networks.js";
import { createRandom } from "./scenes/random.js";
import { ON_GPU } from "./torch/library.js";

// The rate holds for this share of the time, and then falls to zero.
const HELD_SHARE = 0.15;
const CHECKPOINT_MS = 60_000;
// `ends` is small and learns sooner, so it takes a step only this often.
const STEP_EVERY = { boards: 1, ends: 4 };

const { values: options, positionals } = parseArgs({
  allowPositionals: true,
  options: {
    from: { type: "string", default: "../vision/model" },
    to: { type: "string", default: "work/model" },
    minutes: { type: "string", default: "240" },
    rate: { type: "string", default: "0.002" },
    batch: { type: "string", default: ON_GPU ? "32" : "8" },
    seed: { type: "string", default: "0" },
    workers: { type: "string", default: String(ON_GPU ? availableParallelism() - 2 : 1) },
    shelf: { type: "string", default: "2500" },
  },
});
const [minutes, rate, batch, seed, workers, capacity] = ["minutes", "rate", "batch", "seed", "workers", "shelf"].map(
  (name) => Number(options[name]),
);
const names = positionals.length > 0 ? positionals : Object.keys(NETWORKS);
if (!names.every((name) => name in NETWORKS))
  throw new Error(`The networks are ${Object.keys(NETWORKS).join(" and ")}.`);

const startedAt = Date.now();
const progress = () => (Date.now() - startedAt) / (60_000 * minutes);
const learners = names.map((name) => {
  const [network, path] = [NETWORKS[name], join(options.from, `${name}.onnx`)];
  const isNew = !existsSync(path);
  if (isNew) console.log(`There is no ${path}, so ${name} starts afresh.`);
  const weights = isNew ? randomWeights(network, seed) : decodeWeights(network, readFileSync(path));
  return { name, ...createLearner(network, weights, { batch, capacity, random: createRandom(seed) }) };
});

for (let i = 0; i < workers; i++) {
  const workerData = { names, first: seed + i, step: workers };
  new Worker(new URL("examples/render-worker.js", import.meta.url), { workerData }).on("message", (examples) => {
    for (const { name, shelf } of learners) if (examples[name]) shelf.store(examples[name]);
  });
}

mkdirSync(options.to, { recursive: true });
while (learners.some(({ shelf }) => shelf.count < batch)) await setTimeout(100);
for (let [step, savedAt, isDone] = [0, startedAt, false]; !isDone; step++) {
  const rateNow = rate * Math.max(0, Math.min(1, (1 - progress()) / (1 - HELD_SHARE)));
  for (const { name, takeStep } of learners) if (step % STEP_EVERY[name] === 0) takeStep(rateNow);
  isDone = progress() >= 1;
  if (isDone || Date.now() - savedAt > CHECKPOINT_MS) {
    for (const { name, save } of learners)
      console.log(`${(100 * progress()).toFixed(0)}%  ${name}  ${save(join(options.to, `${name}.onnx`))}`);
    savedAt = Date.now();
  }
  await setImmediate();
}
process.exit();
