// Guards the model and the steps after it, on whole scenes from seeds that were never trained on.
import assert from "node:assert/strict";
import { test } from "node:test";
import { mean, median, sum } from "../../core/statistics.js";
import { renderPhoto } from "../../training/scenes/photo.js";
import { FIRST_HELD_OUT_SEED } from "../../training/scenes/presets.js";
import { measure, pairsOf, volumeError } from "./support.js";

// The scenes are small, to be quick, and as untidy as any in training, so these figures are far below a real photo's.
const SIZE = { width: 1280, height: 960 };
const KINDS = ["random", "random", "random", "uniform", "uniform", "unedged", "unedged", "boules"];

test("held-out bundles of every kind are counted and measured well", async (t) => {
  const scenes = [];
  for (const [i, kind] of KINDS.entries()) {
    const { jpeg, truth } = await renderPhoto(FIRST_HELD_OUT_SEED + 100 + i, {
      ...SIZE,
      bundle: { kind, thicknessMm: 32 + 2 * i },
    });
    const found = await measure(jpeg, truth);
    scenes.push({ found, truth, pairs: pairsOf(found, truth) });
  }
  const pairs = scenes.flatMap((scene) => scene.pairs);
  const figures = {
    f1: (2 * pairs.length) / sum(scenes.map(({ found, truth }) => found.boards.length + truth.boards.length)),
    medianWidthErrorMm: median(pairs.map(({ board, label }) => Math.abs(board.widthMm - label.widthMm))),
    meanVolumeError: mean(scenes.map(({ found, truth }) => volumeError(found, truth))),
  };
  t.diagnostic(JSON.stringify(figures));
  assert.ok(figures.f1 >= 0.89);
  assert.ok(figures.medianWidthErrorMm <= 3.6);
  assert.ok(figures.meanVolumeError <= 0.04);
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
