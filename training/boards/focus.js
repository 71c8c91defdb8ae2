import { CHANNEL } from "../../vision/model/output.js";

/**
 * How much more a cell's error counts. A missed joint or a false one is a few cells, and would be drowned by mistakes
 * over whole areas. So a wrong core counts more on wood that is rightly seen as a board, and less where a whole board
 * has been overlooked.
 */
export function focusOnJoints(channel, error, output, values, cell) {
  if (channel !== CHANNEL.core || values[cell + CHANNEL.board] === 0) return 1;
  return output[cell + CHANNEL.board] > 1 ? 1 + 2 * Math.abs(error) : 0.5;
}
