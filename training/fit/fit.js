// Fits the weights of the judgements around the networks, on a folder from score/render.js, and writes them into the product.
import { readdir, writeFile } from "node:fs/promises";
import { join } from "node:path";
import { roundTo } from "../../core/statistics.js";
import { WEIGHTS } from "../../vision/model/weights.js";
import { EXAMPLES_OF } from "./examples.js";
import { fitLogistic } from "./logistic.js";
import { sightingsOf } from "./sightings.js";

const [folder, ...named] = process.argv.slice(2);
const sightings = [];
for (const [i, file] of (await readdir(folder)).filter((name) => name.endsWith(".json")).entries())
  sightings.push(...(await sightingsOf(join(folder, file), i)));

for (const judgement of named.length > 0 ? named : Object.keys(EXAMPLES_OF)) {
  const examples = [];
  for (const sighting of sightings) examples.push(await EXAMPLES_OF[judgement](sighting));
  const weights = Object.entries(fitLogistic(examples.flat())).map(([name, weight]) => [name, roundTo(weight, 2)]);
  WEIGHTS[judgement] = Object.fromEntries(weights);
  console.log(`${judgement}, from ${examples.flat().length} examples: ${weights.flat().join(" ")}`);
}

const text = JSON.stringify(WEIGHTS, null, 2).replaceAll('"', "");
await writeFile(
  new URL("../../vision/model/weights.js", import.meta.url),
  `// Written by training/fit/fit.js.\nexport const WEIGHTS = ${text.replace(/([\d}])\n/g, "$1,\n")};\n`,
);
