// Trains one of the networks for a given time. Each core has its own process, and none waits for another, which uses a
// CPU far better than one process with many threads. The checkpoint is itself an ONNX model.
import { fork } from "node:child_process";
import { readFileSync, renameSync, writeFileSync } from "node:fs";
import { availableParallelism } from "node:os";
import { parseArgs } from "node:util";
import { decodeWeights, encodeModel } from "./network/onnx.js";
import { createOptimiser } from "./network/optimiser.js";
import { randomWeights } from "./network/weights.js";
import { networkNamed } from "./networks.js";

const BATCHES_PER_STEP = 3;
const WARM_UP_STEPS = 40;
// The checkpoint is a running mean of the weights over about this many steps, which is steadier than the last.
const AVERAGED_STEPS = 150;
const CHECKPOINT_MS = 60_000;

const { values: options, positionals } = parseArgs({
  allowPositionals: true,
  options: {
    scenes: { type: "string", default: "work/scenes" },
    checkpoint: { type: "string" },
    from: { type: "string" },
    minutes: { type: "string", default: "150" },
    rate: { type: "string", default: "0.005" },
    seed: { type: "string", default: "1" },
    workers: { type: "string", default: String(availableParallelism()) },
  },
});

const network = networkNamed(positionals[0]);
options.checkpoint ??= `work/${network.name}.onnx`;
const weights = options.from
  ? decodeWeights(network, readFileSync(options.from))
  : randomWeights(network, Number(options.seed));
const averaged = weights.slice();
const optimise = createOptimiser(network, weights);
const startedAt = Date.now();
const progress = () => (Date.now() - startedAt) / (60_000 * Number(options.minutes));
let [steps, examples, pending, losses] = [0, 0, [], []];

function takeStep() {
  const [total, ...others] = pending;
  for (const other of others) for (let i = 0; i < total.length; i++) total[i] += other[i];
  pending = [];
  steps++;
  optimise(total, Number(options.rate) * Math.min(1, steps / WARM_UP_STEPS) * Math.max(0, 1 - progress()));
  const share = 1 / Math.min(AVERAGED_STEPS, 1 + steps / 10);
  for (let i = 0; i < weights.length; i++) averaged[i] += share * (weights[i] - averaged[i]);
}

function saveCheckpoint() {
  if (averaged.some(Number.isNaN))
    throw new Error("Training diverged; go on from the last checkpoint with a lower --rate.");
  writeFileSync(`${options.checkpoint}.part`, encodeModel(network, averaged));
  renameSync(`${options.checkpoint}.part`, options.checkpoint);
  const errors = network.channels.map(
    (name, channel) =>
      `${name} ${((1000 * losses.reduce((sum, loss) => sum + loss[channel], 0)) / losses.length).toFixed(2)}`,
  );
  console.log(`${(100 * progress()).toFixed(1)}%  ${examples} examples  ${errors.join("  ")}`);
  losses = [];
}

const workers = Array.from({ length: Number(options.workers) }, (_, i) => {
  const worker = fork(
    new URL("worker.js", import.meta.url),
    [network.name, options.scenes, 1000 * Number(options.seed) + i],
    {
      serialization: "advanced",
    },
  );
  worker.on("message", (message) => {
    if (message.ready) return worker.send(weights);
    examples += message.examples;
    losses.push(message.loss);
    if (pending.push(message.gradient) === BATCHES_PER_STEP) takeStep();
  });
  return worker;
});

setInterval(() => {
  saveCheckpoint();
  if (progress() < 1) return;
  for (const worker of workers) worker.kill();
  process.exit();
}, CHECKPOINT_MS);
