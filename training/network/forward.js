import { convolve, mix, pool, resize } from "../torch/pictures.js";
import { call, concat, QUICK_TYPE, TYPE } from "../torch/tensor.js";
import { paddingOf } from "./layers.js";

// Convolutions are fastest with the channels last.
const CHANNELS_LAST = 2;
const channelsLast = (pictures) => call("contiguous", pictures, CHANNELS_LAST);

/** (network, the flat tensor of weights, photos, the TYPE to work in) -> their maps. */
export function runNetwork({ build, parameters }, weights, photos, type = QUICK_TYPE) {
  const parts = weights.as(type).split(parameters.map(({ size }) => size));
  const named = Object.fromEntries(parameters.map(({ name, shape }, i) => [name, parts[i].reshape(shape)]));
  const ops = {
    convolve: (layer, x) =>
      convolve(x, channelsLast(named[`${layer.name}.kernel`]), {
        bias: named[`${layer.name}.bias`],
        stride: layer.stride,
        transposed: layer.enlarges,
        ...paddingOf(layer),
      }),
    mix,
    pool,
    enlarge: (x, factor) =>
      resize(
        x,
        x.shape.slice(2).map((side) => side * factor),
        "bilinear",
      ),
    concat: (list) => channelsLast(concat(list, 1).as(type)),
    // No layer needs what went into a relu, so that works in place.
    map: (x, name) => x.map(name === "relu" ? "relu_" : name),
    ...Object.fromEntries(["add", "sub", "mul", "div"].map((name) => [name, (x, other) => x[name](other)])),
  };
  return call("contiguous", build(ops, photos), 0).as(TYPE.float32);
}
