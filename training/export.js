// Makes checkpoints the product's networks. Given several folders from one line of training, it takes their mean, which
// is steadier on real photos than any one of them.
import { readFileSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { mean } from "../core/statistics.js";
import { decodeWeights, encodeModel } from "./network/onnx.js";
import { NETWORKS } from "./networks.js";

const [name, ...folders] = process.argv.slice(2);
const network = NETWORKS[name];
if (!network || folders.length === 0)
  throw new Error(`Name ${Object.keys(NETWORKS).join(" or ")}, and then the checkpoints' folders.`);
const checkpoints = folders.map((folder) => decodeWeights(network, readFileSync(join(folder, `${name}.onnx`))));
const weights = checkpoints[0].map((_, i) => mean(checkpoints.map((checkpoint) => checkpoint[i])));
writeFileSync(new URL(`../vision/model/${name}.onnx`, import.meta.url), encodeModel(network, weights));
