import { STRETCH_PX, STRIP_CHANNEL, STRIP_CHANNELS, STRIP_ROWS } from "../../vision/joints/strip.js";
import { photographAnew } from "../examples/phone.js";
import { channelsOf, distanceLoss, oddsLoss } from "../network/loss.js";
import { call, concat, tensorOf, TYPE } from "../torch/tensor.js";
import { ROW_PX, stripRowsOf } from "./example.js";

const ROWS = 12;
const FIRST_DISTANCE = STRIP_CHANNEL.leftTop;

/** (random, drawScene()) -> {photos, targets}: rows of strips from a few scenes. */
export function endBatchOf(random, drawScene) {
  const rows = [];
  while (rows.length < ROWS) rows.push(...stripRowsOf(drawScene(), random));
  function stacked(part, shape) {
    const all = concat(
      rows.map((row) => tensorOf(row[part], [1, ...shape])),
      0,
    );
    return call("contiguous", all.permute([0, 3, 1, 2]), 0).as(TYPE.float32);
  }
  const [values, weights] = ["values", "weights"].map((part) =>
    stacked(part, [1, ROW_PX / STRETCH_PX, STRIP_CHANNELS]),
  );
  return {
    photos: photographAnew(random, stacked("pixels", [STRIP_ROWS, ROW_PX, 3]).div(255)),
    targets: { values, weights },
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
