// Makes a checkpoint the product's model. Passing it through the trainer's own network proves that the two still fit.
import { readFileSync, writeFileSync } from "node:fs";
import { decodeWeights, encodeModel } from "./network/onnx.js";

const [checkpoint = "work/checkpoint.onnx"] = process.argv.slice(2);
writeFileSync(
  new URL("../vision/model/boards.onnx", import.meta.url),
  encodeModel(decodeWeights(readFileSync(checkpoint))),
);
