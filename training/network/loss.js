import { CHANNEL, OUTPUT_CHANNELS, probabilityOf } from "../../vision/model/output.js";

// Errors in a distance smaller than this (about a quarter pixel near an edge) pull less than in full.
const SMOOTH_BELOW = 0.03;

// A missed joint or a false one is a few cells, and would be drowned by mistakes over whole areas. So a wrong core counts
// more on wood that is rightly seen as a board, and less where a whole board has been overlooked.
function focusOn(error, output, values, cell) {
  if (values[cell + CHANNEL.board] === 0) return 1;
  return output[cell + CHANNEL.board] > 1 ? 1 + 2 * Math.abs(error) : 0.5;
}

/**
 * (output, {values, weights}) -> {gradient, loss: a mean error for each channel, to report}. Cross-entropy for the three
 * probabilities, and a smoothed absolute error for the distances.
 */
export function judge(output, { values, weights }) {
  const gradient = new Float32Array(output.length);
  const loss = Array(OUTPUT_CHANNELS).fill(0);
  const cellShare = OUTPUT_CHANNELS / output.length;
  for (let i = 0; i < output.length; i++) {
    if (weights[i] === 0) continue;
    const channel = i % OUTPUT_CHANNELS;
    const weight = weights[i] * cellShare;
    if (channel < CHANNEL.left) {
      const error = probabilityOf(output[i]) - values[i];
      gradient[i] = weight * error * (channel === CHANNEL.core ? focusOn(error, output, values, i - channel) : 1);
      loss[channel] += weight * error * error;
    } else {
      const error = output[i] - values[i];
      gradient[i] = 0.5 * weight * Math.max(-1, Math.min(1, error / SMOOTH_BELOW));
      loss[channel] += weight * Math.abs(error);
    }
  }
  return { gradient, loss };
}
