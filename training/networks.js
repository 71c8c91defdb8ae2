import { MAPS } from "../vision/looks/maps.js";
import { STRIP_CHANNEL } from "../vision/joints/strip.js";
import { boardNetwork } from "./boards/architecture.js";
import { boardBatchOf } from "./boards/batch.js";
import { boardLosses } from "./boards/loss.js";
import { endNetwork } from "./ends/architecture.js";
import { endBatchOf, endLosses } from "./ends/batch.js";
import { layoutOf } from "./network/weights.js";

/** {name: {build(ops, photo), outputs: their names, batchOf(random, drawScene()), lossesOf(output, targets), parameters, weightCount}} */
export const NETWORKS = {
  boards: {
    build: boardNetwork,
    outputs: MAPS,
    batchOf: boardBatchOf,
    lossesOf: boardLosses,
    ...layoutOf(boardNetwork),
  },
  ends: {
    build: endNetwork,
    outputs: Object.keys(STRIP_CHANNEL),
    batchOf: endBatchOf,
    lossesOf: endLosses,
    ...layoutOf(endNetwork),
  },
};
