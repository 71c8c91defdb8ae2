// Renders the sample photos, and beside each the true outlines and widths of its boards.
import { writeFile } from "node:fs/promises";
import { renderPhoto } from "./scenes/photo.js";
import { FIRST_HELD_OUT_SEED, NEAT_BUNDLE } from "./scenes/presets.js";

const BOARD_COUNT = 20;
const view = { pitch: -0.2, yaw: 0.08, roll: 0 };
const bundle = {
  ...NEAT_BUNDLE,
  thicknessMm: 38,
  widthMm: 640,
  layers: 5,
  habits: { ...NEAT_BUNDLE.habits, widthMm: 160 },
};

const countAt = async (seed) =>
  (await renderPhoto(seed, { width: 160, height: 120, bundle, view })).truth.boards.length;
let seed = FIRST_HELD_OUT_SEED + 3;
while ((await countAt(seed)) !== BOARD_COUNT) seed++;

for (const [name, markers] of Object.entries({ bundle: 2, "no-markers": 0 })) {
  const { jpeg, truth } = await renderPhoto(seed, { width: 2000, height: 1500, bundle: { ...bundle, markers }, view });
  await writeFile(new URL(`../vision/sample/${name}.jpg`, import.meta.url), jpeg);
  await writeFile(new URL(`../vision/sample/${name}.json`, import.meta.url), JSON.stringify(truth));
}
