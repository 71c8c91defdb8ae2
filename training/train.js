// Trains the networks for a given time, on scenes that are rendered meanwhile. A checkpoint is itself an ONNX model.
import { existsSync, mkdirSync, readFileSync } from "node:fs";
import { availableParallelism } from "node:os";
import { join } from "node:path";
import { setTimeout } from "node:timers/promises";
import { parseArgs } from "node:util";
import { Worker } from "node:worker_threads";
import { clamp, minBy } from "../core/statistics.js";
import { shelvedIn } from "./examples/shelf.js";
import { createLearner } from "./learner.js";
import { decodeWeights } from "./network/onnx.js";
import { randomWeights } from "./network/weights.js";
import { NETWORKS } from "./networks.js";

// The rate holds for this share of the time, and then falls to zero.
const HELD_SHARE = 0.15;
const MINUTE_MS = 60_000;
// How the threads' time is shared out.
const TIME_SHARES = { render: 16, boards: 72, ends: 12 };
const LEAST_SCENES = 300;
// With a job in hand, a thread does not wait while the weights are stepped.
const JOBS_PER_THREAD = 2;

const { values: options, positionals } = parseArgs({
  allowPositionals: true,
  options: {
    from: { type: "string", default: "../vision/model" },
    to: { type: "string", default: "work/model" },
    shelf: { type: "string", default: "work/scenes" },
    minutes: { type: "string", default: "240" },
    rate: { type: "string", default: "0.002" },
    batches: { type: "string", default: "4" },
    seed: { type: "string", default: "0" },
    threads: { type: "string", default: String(availableParallelism()) },
  },
});
const [minutes, rate, batches, firstSeed, threads] = ["minutes", "rate", "batches", "seed", "threads"].map((name) =>
  Number(options[name]),
);
const names = positionals.length > 0 ? positionals : Object.keys(NETWORKS);
if (!names.every((name) => name in NETWORKS))
  throw new Error(`The networks are ${Object.keys(NETWORKS).join(" and ")}.`);

function learnerFor(name) {
  const [network, path] = [NETWORKS[name], join(options.from, `${name}.onnx`)];
  const isNew = !existsSync(path);
  if (isNew) console.log(`There is no ${path}, so ${name} starts afresh.`);
  const weights = isNew ? randomWeights(network, firstSeed) : decodeWeights(network, readFileSync(path));
  return createLearner(network, weights, batches);
}

const learners = Object.fromEntries(names.map((name) => [name, learnerFor(name)]));
const spentMs = Object.fromEntries(["render", ...names].map((job) => [job, 0]));
const paths = shelvedIn(options.shelf);
const startedAt = Date.now();
let seed = firstSeed;

const rateNow = () => rate * clamp((1 - (Date.now() - startedAt) / (MINUTE_MS * minutes)) / (1 - HELD_SHARE), 0, 1);

function startThread(number) {
  const weights = Object.fromEntries(names.map((name) => [name, learners[name].shared]));
  const workerData = { weights, shelf: options.shelf, seed: firstSeed + number };
  const thread = new Worker(new URL("worker.js", import.meta.url), { workerData });
  let pathsSent = 0;
  function giveJob() {
    const job =
      paths.length < LEAST_SCENES ? "render" : minBy(Object.keys(spentMs), (one) => spentMs[one] / TIME_SHARES[one]);
    thread.postMessage({ job, seed: job === "render" ? seed++ : null, newPaths: paths.slice(pathsSent) });
    pathsSent = paths.length;
  }
  thread.on("message", ({ job, ms, path, ...lesson }) => {
    if (paths.length >= LEAST_SCENES) spentMs[job] += ms;
    if (job === "render") paths.push(path);
    else learners[job].learn(lesson, rateNow());
    giveJob();
  });
  for (let i = 0; i < JOBS_PER_THREAD; i++) giveJob();
}

mkdirSync(options.to, { recursive: true });
for (let number = 0; number < threads; number++) startThread(number);
for (let minute = 1; minute <= minutes; minute++) {
  await setTimeout(startedAt + minute * MINUTE_MS - Date.now());
  for (const name of names.filter((one) => spentMs[one] > 0))
    console.log(`${minute} min  seed ${seed}  ${name}  ${learners[name].save(join(options.to, `${name}.onnx`))}`);
}
process.exit();
