// Guards the model and the steps after it, on whole scenes from seeds that were never trained on.
import assert from "node:assert/strict";
import { test } from "node:test";
import { median } from "../../core/statistics.js";
import { renderPhoto, renderSetPhoto } from "../../training/scenes/photo.js";
import { FIRST_HELD_OUT_SEED } from "../../training/scenes/presets.js";
import { CROWDED_SETTINGS } from "../../training/scenes/yard.js";
import { measure, pairsOf, volumeError } from "./support.js";

// The scenes are small, to be quick, and as untidy as any in training, so these figures are far below a real photo's.
const SIZE = { width: 1280, height: 960 };
const KINDS = ["random", "random", "random", "uniform", "uniform", "unedged", "unedged", "boules"];
// The lower floor is for a scene about which the user is asked. The boules, whose saw cuts barely show, need it.
const LEAST_F1 = { unasked: 0.85, asked: 0.5 };

async function scoresOf(t, photos) {
  const scenes = [];
  for (const render of photos) {
    const { jpeg, truth } = await render();
    const found = await measure(jpeg, truth);
    const pairs = pairsOf(found, truth);
    scenes.push({
      f1: (2 * pairs.length) / (found.boards.length + truth.boards.length),
      widthErrorMm: median(pairs.map(({ board, label }) => Math.abs(board.widthMm - label.widthMm))),
      volumeError: volumeError(found, truth),
      notices: [...found.warnings, ...found.questions],
    });
    t.diagnostic(JSON.stringify(scenes.at(-1)));
  }
  return scenes;
}

function assertWellMeasured(scenes) {
  const typical = (figure) => median(scenes.map((scene) => scene[figure]));
  assert.ok(typical("f1") >= 0.94);
  assert.ok(typical("widthErrorMm") <= 2.5);
  assert.ok(typical("volumeError") <= 0.03);
  const isPoor = (scene) =>
    scene.f1 < LEAST_F1[scene.notices.includes("which_boards") ? "asked" : "unasked"] ||
    (scene.volumeError > 0.06 && scene.notices.length === 0);
  assert.deepEqual(scenes.filter(isPoor), [], "no scene is below the floor, and a large error is never silent");
}

test("held-out bundles of each kind are measured well", async (t) => {
  const photos = KINDS.map(
    (kind, i) => () =>
      renderPhoto(FIRST_HELD_OUT_SEED + 100 + i, { ...SIZE, bundle: { kind, thicknessMm: 32 + 2 * i } }),
  );
  assertWellMeasured(await scoresOf(t, photos));
});

test("held-out bundles are measured well in any yard", async (t) => {
  const photos = [300, 301, 302, 303, 304].map((seed) => () => renderPhoto(FIRST_HELD_OUT_SEED + seed, SIZE));
  assertWellMeasured(await scoresOf(t, photos));
});

test("the marked bundle is told from its neighbours, however they stand", async (t) => {
  const photos = CROWDED_SETTINGS.map(
    (setting, i) => () =>
      renderSetPhoto({ seed: FIRST_HELD_OUT_SEED + 400 + i, kind: "softwood", setting, markers: 2 }),
  );
  assertWellMeasured(await scoresOf(t, photos));
});

test("logs, bricks, cartons, planks and walls are seldom taken for a bundle", async () => {
  let alarms = 0;
  for (const [i, lookalike] of ["logs", "brickwork", "blocks", "cartons", "planks", "wall"].entries()) {
    const options = { width: 800, height: 600, bundle: { lookalike, tidy: true, markers: 0 } };
    const { jpeg, truth } = await renderPhoto(FIRST_HELD_OUT_SEED + 200 + i, options);
    if ((await measure(jpeg, truth)).boardCount > 0) alarms++;
  }
  assert.ok(alarms <= 1, `${alarms} false alarms`);
});
