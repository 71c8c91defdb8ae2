// The two things that an analysis needs of its platform.
import { availableParallelism } from "node:os";
import { join } from "node:path";
import ort from "onnxruntime-node";
import sharp from "sharp";
import { sidesOf } from "../picture/regions.js";

// LUMBER_MODELS lets a folder with training checkpoints be scored before they replace the models.
const MODEL_FOLDER = process.env.LUMBER_MODELS ?? join(import.meta.dirname, "../model");
// The networks are too small to gain from more.
const MAX_THREADS = 4;

const sessions = {};

/** (picture, region, {width, height}) -> Promise of that region's RGB bytes at that size. */
export const resample = ({ data, width, height, channels }, region, size) =>
  sharp(data, { raw: { width, height, channels } })
    .extract({ left: region.left, top: region.top, ...sidesOf(region) })
    .resize({ ...size, fit: "fill" })
    .raw()
    .toBuffer();

/** ("boards" | "ends", RGB bytes, {width, height}) -> Promise of the network's maps, one after another. */
export async function runNetwork(name, pixels, { width, height }) {
  sessions[name] ??= ort.InferenceSession.create(join(MODEL_FOLDER, `${name}.onnx`), {
    intraOpNumThreads: Math.min(MAX_THREADS, availableParallelism()),
  });
  const { maps } = await (await sessions[name]).run({ photo: new ort.Tensor("uint8", pixels, [1, height, width, 3]) });
  return maps.data;
}
