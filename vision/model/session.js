import { availableParallelism } from "node:os";
import { join } from "node:path";
import ort from "onnxruntime-node";
import { INPUT_CHANNELS } from "./input.js";

// LUMBER_MODELS lets a folder of training checkpoints be scored before they replace the models.
const MODEL_FOLDER = process.env.LUMBER_MODELS ?? import.meta.dirname;
// The networks are too small to gain from more.
const MAX_THREADS = 4;

const sessions = {};

/** ("boards" | "ends", Float32Array from `networkInput`, width, height) -> Promise of the network's output, channels last. */
export async function runModel(name, input, width, height) {
  sessions[name] ??= ort.InferenceSession.create(join(MODEL_FOLDER, `${name}.onnx`), {
    intraOpNumThreads: Math.min(MAX_THREADS, availableParallelism()),
  });
  const session = await sessions[name];
  const { maps } = await session.run({ photo: new ort.Tensor("float32", input, [1, height, width, INPUT_CHANNELS]) });
  return maps.data;
}
