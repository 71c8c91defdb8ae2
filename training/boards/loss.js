import { MAPS, SIDES } from "../../vision/looks/maps.js";
import { channelsOf, distanceLoss, oddsLoss } from "../network/loss.js";
import { concat } from "../torch/tensor.js";

const mapOf = (maps, name) => maps.narrow(1, MAPS.indexOf(name));

// A missed joint or a false one is a few cells, and would be drowned by mistakes over whole areas. So a wrong core counts
// more on wood that is rightly seen as a board, and less where a whole board has been overlooked.
function coreFocus(maps, values) {
  const error = mapOf(maps, "core").map("sigmoid").sub(mapOf(values, "core")).map("abs");
  const onBoard = mapOf(maps, "board").isBelow(1).choose(0.5, error.mul(2).add(1));
  return mapOf(values, "board").isBelow(0.5).choose(1, onBoard);
}

/** (the network's maps, {values, weights} of the same shape) -> the mean loss of each map. */
export function boardLosses(maps, targets) {
  const core = MAPS.indexOf("core");
  const [cores, { values, weights }] = channelsOf(maps, targets, core, 1);
  return concat(
    [
      distanceLoss(...channelsOf(maps, targets, 0, SIDES.length)),
      oddsLoss(cores, { values, weights: weights.mul(coreFocus(maps.map("detach"), targets.values)) }),
      oddsLoss(...channelsOf(maps, targets, core + 1, MAPS.length - core - 1)),
    ],
    1,
  );
}
