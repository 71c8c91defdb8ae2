// Fits the weights of the judgements around the networks, on a folder from score/render.js, and writes them into the product.
import { readdir, writeFile } from "node:fs/promises";
import { join } from "node:path";
import { format, resolveConfig } from "prettier";
import { roundTo } from "../../core/statistics.js";
import { WEIGHTS } from "../../vision/model/weights.js";
import { EXAMPLES_OF } from "./examples.js";
import { fitJudge } from "./judge.js";
import { sightingsOf } from "./sightings.js";

const [folder, ...named] = process.argv.slice(2);
const sightings = [];
for (const [i, file] of (await readdir(folder)).filter((name) => name.endsWith(".json")).entries())
  sightings.push(...(await sightingsOf(join(folder, file), i)));

for (const judgement of named.length > 0 ? named : Object.keys(EXAMPLES_OF)) {
  const examples = [];
  for (const sighting of sightings) examples.push(await EXAMPLES_OF[judgement](sighting));
  WEIGHTS[judgement] = fitJudge(examples.flat());
  console.log(`${judgement}: ${examples.flat().length} examples`);
}

const filepath = join(import.meta.dirname, "../../vision/model/weights.js");
const text = JSON.stringify(WEIGHTS, (_, value) => (typeof value === "number" ? roundTo(value, 3) : value));
const source = `// Written by training/fit/fit.js.\nexport const WEIGHTS = ${text};`;
await writeFile(filepath, await format(source, { ...(await resolveConfig(filepath)), filepath }));
