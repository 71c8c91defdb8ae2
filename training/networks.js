import { CHANNEL } from "../vision/model/output.js";
import { STRIP_CHANNEL } from "../vision/model/strip.js";
import { boardNetwork } from "./boards/architecture.js";
import { drawBoardBatch } from "./boards/batch.js";
import { focusOnJoints } from "./boards/focus.js";
import { endNetwork } from "./ends/architecture.js";
import { drawEndBatch } from "./ends/batch.js";
import { listParameters } from "./network/weights.js";

/** [{name, build(ops, input), parameters, channels: the outputs' names, drawBatch, focus}] */
export const NETWORKS = [
  {
    name: "boards",
    build: boardNetwork,
    channels: Object.keys(CHANNEL),
    drawBatch: drawBoardBatch,
    focus: focusOnJoints,
  },
  { name: "ends", build: endNetwork, channels: Object.keys(STRIP_CHANNEL), drawBatch: drawEndBatch },
].map((network) => ({ ...network, parameters: listParameters(network.build) }));

/** (name) -> that network. */
export function networkNamed(name) {
  const network = NETWORKS.find((candidate) => candidate.name === name);
  if (!network) throw new Error(`Name the network: ${NETWORKS.map((known) => known.name).join(" or ")}.`);
  return network;
}
