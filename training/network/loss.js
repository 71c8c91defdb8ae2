// Both take (outputs, {values, weights} of the same shape), and give the mean loss of each channel.
import { call, optional, real } from "../torch/tensor.js";

// Errors in a distance smaller than this (about a quarter pixel near an edge) pull less than in full.
const SMOOTH_BELOW = 0.03;
const UNREDUCED = 0;

function meanOf(errors) {
  const [batch, , rows, columns] = errors.shape;
  return errors.sum([0, 2, 3]).div(batch * rows * columns);
}

/** Cross-entropy, for log-odds. */
export const oddsLoss = (outputs, { values, weights }) =>
  meanOf(call("binary_cross_entropy_with_logits", outputs, values, optional(weights), null, UNREDUCED));

/** A smoothed absolute error, for distances. */
export const distanceLoss = (outputs, { values, weights }) =>
  meanOf(call("smooth_l1_loss", outputs, values, UNREDUCED, real(SMOOTH_BELOW)).mul(weights.mul(0.5)));

/** (outputs, targets, first, count) -> the arguments of a loss over those channels. */
export function channelsOf(outputs, { values, weights }, first, count) {
  const part = (tensor) => tensor.narrow(1, first, count);
  return [part(outputs), { values: part(values), weights: part(weights) }];
}
