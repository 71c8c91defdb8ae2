import { INPUT_CHANNELS, networkInput } from "./input.js";
import { CELL_PX, CHANNEL, OUTPUT_CHANNELS } from "./output.js";
import { runModel } from "./session.js";

const MIRRORED_CHANNEL = Object.values({ ...CHANNEL, left: CHANNEL.right, right: CHANNEL.left });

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
  const maps = {
    values: await runModel("boards", input, width, height),
    columns: width / CELL_PX,
    rows: height / CELL_PX,
  };
  if (twice) {
    mirrorInPlace(input, width);
    blendMirrored(maps.values, await runModel("boards", input, width, height), maps.columns);
  }
  return maps;
}
