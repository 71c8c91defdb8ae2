import { probabilityOf } from "../../vision/model/output.js";

// Both networks give three probabilities, and then distances.
const PROBABILITIES = 3;
// Errors in a distance smaller than this (about a quarter pixel near an edge) pull less than in full.
const SMOOTH_BELOW = 0.03;

/**
 * (network, output, [{values, weights}] in the output's order) -> {gradient, loss: a mean error for each channel, to
 * report}. Cross-entropy for the probabilities, and a smoothed absolute error for the distances.
 */
export function judge({ channels, focus }, output, targets) {
  const [values, weights] = ["values", "weights"].map((part) => {
    const joined = new Float32Array(output.length);
    targets.reduce((at, target) => (joined.set(target[part], at), at + target[part].length), 0);
    return joined;
  });
  const gradient = new Float32Array(output.length);
  const loss = channels.map(() => 0);
  const cellShare = channels.length / output.length;
  for (let i = 0; i < output.length; i++) {
    if (weights[i] === 0) continue;
    const channel = i % channels.length;
    const weight = weights[i] * cellShare;
    if (channel < PROBABILITIES) {
      const error = probabilityOf(output[i]) - values[i];
      gradient[i] = weight * error * (focus?.(channel, error, output, values, i - channel) ?? 1);
      loss[channel] += weight * error * error;
    } else {
      const error = output[i] - values[i];
      gradient[i] = 0.5 * weight * Math.max(-1, Math.min(1, error / SMOOTH_BELOW));
      loss[channel] += weight * Math.abs(error);
    }
  }
  return { gradient, loss };
}
