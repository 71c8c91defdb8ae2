import { availableParallelism } from "node:os";
import { fileURLToPath } from "node:url";
import ort from "onnxruntime-node";
import { INPUT_CHANNELS, networkInput } from "./input.js";
import { CELL_PX } from "./output.js";

// LUMBER_MODEL lets a training checkpoint be scored before it replaces the model.
const MODEL_PATH = process.env.LUMBER_MODEL ?? fileURLToPath(new URL("boards.onnx", import.meta.url));
// The network is too small to gain from more.
const MAX_THREADS = 4;

let session;

/** (RGB bytes, width, height) -> Promise<{values, columns, rows}>: the channels of output.js for each cell. */
export async function runNetwork(pixels, width, height) {
  session ??= ort.InferenceSession.create(MODEL_PATH, {
    intraOpNumThreads: Math.min(MAX_THREADS, availableParallelism()),
  });
  const photo = new ort.Tensor("float32", networkInput(pixels, width, height), [1, height, width, INPUT_CHANNELS]);
  const { maps } = await (await session).run({ photo });
  return { values: maps.data, columns: width / CELL_PX, rows: height / CELL_PX };
}
