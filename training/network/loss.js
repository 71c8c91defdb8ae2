import { CHANNEL, OUTPUT_CHANNELS, probabilityOf } from "../../vision/model/output.js";

// Errors in a distance smaller than this (about a quarter pixel near an edge) pull less than in full.
const SMOOTH_BELOW = 0.03;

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
      gradient[i] = weight * error;
      loss[channel] += weight * error * error;
    } else {
      const error = output[i] - values[i];
      gradient[i] = 0.5 * weight * Math.max(-1, Math.min(1, error / SMOOTH_BELOW));
      loss[channel] += weight * Math.abs(error);
    }
  }
  return { gradient, loss };
}
