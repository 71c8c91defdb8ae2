import { sample } from "../torch/pictures.js";
import { TYPE } from "../torch/tensor.js";
import { photographAnew } from "../examples/phone.js";
import { targetsOf } from "./targets.js";
import { drawWindows } from "./windows.js";

/** (random, {pixels, columns, table}: tensors of some scenes) -> {photos, targets}: a crop of each. */
export function boardBatchOf(random, scenes) {
  const [count, height, width] = scenes.pixels.shape;
  const windows = drawWindows(random, count, [width, height]);
  const crops = sample(scenes.pixels.as(TYPE.float32).permute([0, 3, 1, 2]), windows.pixels).div(255);
  return { photos: photographAnew(random, crops), targets: targetsOf(scenes, windows) };
}
