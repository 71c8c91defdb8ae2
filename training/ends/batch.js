import { STRIP_CHANNEL, STRIP_CHANNELS } from "../../vision/joints/strip.js";
import { photographAnew } from "../examples/phone.js";
import { channelsOf, distanceLoss, oddsLoss } from "../network/loss.js";
import { concat, tensorOf, TYPE } from "../torch/tensor.js";

const ROWS_PER_SCENE = 2;
const FIRST_DISTANCE = STRIP_CHANNEL.leftTop;

/** (random, {pixels, values, weights}: tensors of some scenes' rows of strips) -> {photos, targets}: a few rows of each. */
export function endBatchOf(random, scenes) {
  const rows = tensorOf(Array.from({ length: ROWS_PER_SCENE }, () => random.whole(0, scenes.pixels.shape[1] - 1)));
  const drawn = (all) =>
    all
      .select(1, rows)
      .reshape([-1, ...all.shape.slice(2)])
      .as(TYPE.float32)
      .permute([0, 3, 1, 2]);
  return {
    photos: photographAnew(random, drawn(scenes.pixels).div(255)),
    targets: { values: drawn(scenes.values), weights: drawn(scenes.weights) },
  };
}

/** (the network's output, {values, weights} of the same shape) -> the mean loss of each channel. */
export const endLosses = (output, targets) =>
  concat(
    [
      oddsLoss(...channelsOf(output, targets, 0, FIRST_DISTANCE)),
      distanceLoss(...channelsOf(output, targets, FIRST_DISTANCE, STRIP_CHANNELS - FIRST_DISTANCE)),
    ],
    1,
  );
