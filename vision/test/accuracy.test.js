// Guards the model and the steps after it, on whole scenes from seeds that were never trained on.
import assert from "node:assert/strict";
import { test } from "node:test";
import { median } from "../../core/statistics.js";
import { renderPhoto } from "../../training/scenes/photo.js";
import { FIRST_HELD_OUT_SEED } from "../../training/scenes/presets.js";
import { measure, pairsOf, volumeError } from "./support.js";

// The scenes are small, to be quick, and as untidy as any in training, so these figures are far below a real photo's.
const SIZE = { width: 1280, height: 960 };
const KINDS = ["random", "random", "random", "uniform", "uniform", "unedged", "unedged", "boules"];

test("a typical held-out bundle is measured well, and a bad result comes with a warning", async (t) => {
  const scenes = [];
  for (const [i, kind] of KINDS.entries()) {
    const { jpeg, truth } = await renderPhoto(FIRST_HELD_OUT_SEED + 100 + i, {
      ...SIZE,
      bundle: { kind, thicknessMm: 32 + 2 * i },
    });
    const found = await measure(jpeg, truth);
    const pairs = pairsOf(found, truth);
    scenes.push({
      f1: (2 * pairs.length) / (found.boards.length + truth.boards.length),
      widthErrorMm: median(pairs.map(({ board, label }) => Math.abs(board.widthMm - label.widthMm))),
      volumeError: volumeError(found, truth),
      warnings: found.warnings,
    });
    t.diagnostic(`${kind}: ${JSON.stringify(scenes.at(-1))}`);
  }
  const typical = (figure) => median(scenes.map((scene) => scene[figure]));
  assert.ok(typical("f1") >= 0.94);
  assert.ok(typical("widthErrorMm") <= 2.5);
  assert.ok(typical("volumeError") <= 0.03);
  assert.deepEqual(
    scenes.filter((scene) => scene.volumeError > 0.06 && scene.warnings.length === 0),
    [],
    "a large error is never silent",
  );
});

test("logs, bricks, cartons, planks and walls are seldom taken for a bundle", async () => {
  let alarms = 0;
  for (let i = 0; i < 6; i++) {
    const options = { width: 800, height: 600, bundle: { lookalike: true, tidy: true, markers: 0 } };
    const { jpeg, truth } = await renderPhoto(FIRST_HELD_OUT_SEED + 200 + i, options);
    if ((await measure(jpeg, truth)).boardCount > 0) alarms++;
  }
  assert.ok(alarms <= 1, `${alarms} false alarms`);
});
