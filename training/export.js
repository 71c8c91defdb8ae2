// Makes a checkpoint the product's model. Given several from one line of training, it takes their mean, which is
// steadier on real photos than any one of them.
import { readFileSync, writeFileSync } from "node:fs";
import { decodeWeights, encodeModel } from "./network/onnx.js";
import { networkNamed } from "./networks.js";

const [name, ...paths] = process.argv.slice(2);
const network = networkNamed(name);
const checkpoints = (paths.length > 0 ? paths : [`work/${name}.onnx`]).map((path) =>
  decodeWeights(network, readFileSync(path)),
);
const mean = checkpoints[0].map(
  (_, i) => checkpoints.reduce((sum, weights) => sum + weights[i], 0) / checkpoints.length,
);
writeFileSync(new URL(`../vision/model/${name}.onnx`, import.meta.url), encodeModel(network, mean));
