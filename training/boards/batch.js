import { MAPS, mirrorOf } from "../../vision/looks/maps.js";
import { photographAnew } from "../examples/phone.js";
import { sample } from "../torch/pictures.js";
import { call, concat, tensorOf, TYPE } from "../torch/tensor.js";
import { boardExample } from "./labels.js";
import { targetsOf } from "./targets.js";
import { drawWindows } from "./windows.js";

const CROPS = 4;
// A crop takes nearly as long to make as to learn from. So each is shown again in a mirror, this many batches later.
const ECHO_AFTER = 12;
const MIRRORED_MAPS = MAPS.map((name) => MAPS.indexOf(mirrorOf(name)));

const awaitingEcho = [];

function freshBatch(random, drawScene) {
  const examples = Array.from({ length: CROPS }, () => boardExample(drawScene()));
  const [pixels, columns, table] = ["pixels", "columns", "table"].map((part) =>
    concat(
      examples.map((example) => tensorOf(example[part].values, [1, ...example[part].shape])),
      0,
    ),
  );
  const [, height, width] = pixels.shape;
  const windows = drawWindows(random, CROPS, [width, height]);
  const crops = sample(pixels.as(TYPE.float32).permute([0, 3, 1, 2]), windows.pixels).div(255);
  return { photos: photographAnew(random, crops), targets: targetsOf({ columns, table }, windows) };
}

function echoOf(kept) {
  const [photos, ...targets] = kept.map((tensor) => call("flip", tensor.released(), [3]));
  const [values, weights] = targets.map((maps) => maps.select(1, tensorOf(MIRRORED_MAPS)));
  return { photos, targets: { values, weights } };
}

/** (random, drawScene()) -> {photos, targets}: crops of a few scenes. */
export function boardBatchOf(random, drawScene) {
  if (awaitingEcho.length > ECHO_AFTER) return echoOf(awaitingEcho.shift());
  const { photos, targets } = freshBatch(random, drawScene);
  awaitingEcho.push([photos, targets.values, targets.weights].map((tensor) => tensor.kept()));
  return { photos, targets };
}
