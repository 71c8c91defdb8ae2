import assert from "node:assert/strict";
import { readFileSync } from "node:fs";
import { startingPointOf } from "../../core/analysis.js";
import { centroid, containsPoint } from "../../core/geometry.js";
import { deriveMeasurement } from "../../core/measurement.js";
import { sum } from "../../core/statistics.js";
import { renderPhoto } from "../../training/scenes/photo.js";
import { FIRST_HELD_OUT_SEED, NEAT_BUNDLE } from "../../training/scenes/presets.js";
import { edgedProfile } from "../../training/scenes/profiles.js";
import { createRandom } from "../../training/scenes/random.js";
import { analysePhoto } from "../node/analyse.js";

/** (name) -> {jpeg, truth} of a sample photo. */
export function sample(name = "bundle") {
  const read = (extension) => readFileSync(new URL(`../sample/${name}.${extension}`, import.meta.url));
  return { jpeg: read("jpg"), truth: JSON.parse(read("json")) };
}

/** (photo bytes, {thicknessMm, lumberType, referenceType}) -> Promise of the measurement, as a user would get it. */
export async function measure(bytes, { thicknessMm, lumberType = "edged", referenceType = "marker_pair" }) {
  const start = startingPointOf(await analysePhoto(bytes));
  const form = { thicknessMm, lumberType, referenceType, defaultLengthMm: 3000 };
  return deriveMeasurement({ ...start, form });
}

export const widthsOf = ({ boards }) => boards.map((board) => board.widthMm);

/** (measurement, reference) -> by what share their volumes differ. */
export const volumeError = (found, reference) => Math.abs(sum(widthsOf(found)) / sum(widthsOf(reference)) - 1);

export function assertWidths(found, expected, toleranceMm) {
  const message = `widths ${found} should be within ${toleranceMm} mm of ${expected}`;
  assert.equal(found.length, expected.length, message);
  assert.ok(
    found.every((width, i) => Math.abs(width - expected[i]) <= toleranceMm),
    message,
  );
}

/** (measurement, truth) -> [{board, label}] for the outlines that hold each other's centres, and no other label's. */
export function pairsOf({ boards }, truth) {
  const pairs = boards.flatMap((board) => {
    const held = truth.boards.filter((label) => containsPoint(board.polygon, centroid(label.polygon)));
    return held.length === 1 && containsPoint(held[0].polygon, centroid(board.polygon))
      ? { board, label: held[0] }
      : [];
  });
  return pairs.filter(({ label }, i) => pairs.findIndex((pair) => pair.label === label) === i);
}

/**
 * Renders a neat bundle of given boards. `layers` run from the bottom up, each a list of widths in mm or of
 * {width, jointMm (after it), front, cracks}, or else {onEdge: widths}. -> Promise<{jpeg, truth}>
 */
export function photographLayers(layers, { thicknessMm = 25, ...options } = {}) {
  const random = createRandom(0);
  let height = 0;
  const places = layers.flatMap((layer) => {
    const [bottom, layerMm] = [height, layer.onEdge?.[0] ?? thicknessMm];
    let left = 0;
    height += layerMm + 1;
    return (layer.onEdge ?? layer).map((board) => {
      const { width = board, jointMm = 2, ...rest } = board;
      const profile = edgedProfile(random, layer.onEdge ? thicknessMm : width, layerMm);
      const x = left + profile.width / 2;
      left += profile.width + jointMm;
      return { ...profile, x, y: bottom + layerMm / 2, angle: 0, front: 0, ...rest };
    });
  });
  const layout = { places, spacers: [], width: Math.max(...places.map((place) => place.x + place.width / 2)), height };
  return renderPhoto(FIRST_HELD_OUT_SEED, {
    width: 1200,
    height: 900,
    view: { yaw: 0.05, pitch: -0.08, roll: 0 },
    ...options,
    bundle: { ...NEAT_BUNDLE, thicknessMm, layout, ...options.bundle },
  });
}
