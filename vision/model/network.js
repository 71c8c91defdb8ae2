import { availableParallelism } from "node:os";
import { fileURLToPath } from "node:url";
import ort from "onnxruntime-node";
import { INPUT_CHANNELS, networkInput } from "./input.js";
import { CELL_PX, CHANNEL, OUTPUT_CHANNELS } from "./output.js";

// LUMBER_MODEL lets a training checkpoint be scored before it replaces the model.
const MODEL_PATH = process.env.LUMBER_MODEL ?? fileURLToPath(new URL("boards.onnx", import.meta.url));
// The network is too small to gain from more.
const MAX_THREADS = 4;

const MIRRORED_CHANNEL = Object.values({ ...CHANNEL, left: CHANNEL.right, right: CHANNEL.left });

let session;

async function run(input, width, height) {
  session ??= ort.InferenceSession.create(MODEL_PATH, {
    intraOpNumThreads: Math.min(MAX_THREADS, availableParallelism()),
  });
  const { maps } = await (
    await session
  ).run({ photo: new ort.Tensor("float32", input, [1, height, width, INPUT_CHANNELS]) });
  return maps.data;
}

function mirrorInPlace(input, width) {
  const rowSize = width * INPUT_CHANNELS;
  for (let row = 0; row < input.length; row += rowSize) {
    for (
      let left = row, right = row + rowSize - INPUT_CHANNELS;
      left < right;
      left += INPUT_CHANNELS, right -= INPUT_CHANNELS
    ) {
      for (let channel = 0; channel < INPUT_CHANNELS; channel++) {
        const value = input[left + channel];
        input[left + channel] = input[right + channel];
        input[right + channel] = value;
      }
    }
  }
}

function blendMirrored(values, mirrored, columns) {
  for (let cell = 0; cell < values.length / OUTPUT_CHANNELS; cell++) {
    const twin = cell + columns - 1 - 2 * (cell % columns);
    for (let channel = 0; channel < OUTPUT_CHANNELS; channel++) {
      const at = cell * OUTPUT_CHANNELS + channel;
      values[at] = (values[at] + mirrored[twin * OUTPUT_CHANNELS + MIRRORED_CHANNEL[channel]]) / 2;
    }
  }
}

/**
 * (RGB bytes, {width, height}, twice) -> Promise<{values, columns, rows}>: the channels of output.js for each cell.
 * `twice` also runs the mirror image and takes the mean, which evens out the network's slips.
 */
export async function runNetwork(pixels, { width, height }, twice) {
  const input = networkInput(pixels, width, height);
  const maps = { values: await run(input, width, height), columns: width / CELL_PX, rows: height / CELL_PX };
  if (twice) {
    mirrorInPlace(input, width);
    blendMirrored(maps.values, await run(input, width, height), maps.columns);
  }
  return maps;
}
