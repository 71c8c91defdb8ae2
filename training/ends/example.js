import { median, sum } from "../../core/statistics.js";
import { laidEndToEnd, sampleStrip, STRIP_MULTIPLE_PX, STRIP_SCALE } from "../../vision/joints/strip.js";
import { stripTargets } from "./targets.js";
import { drawStrip, readableBoards } from "./window.js";

// A scene gives this many rows, each with one strip of every length.
const ROWS = 4;
const LENGTHS_PX = [10, 12, 12, 14].map((multiples) => multiples * STRIP_MULTIPLE_PX);
const MIN_BOARDS = 8;

/** The length of a row of strips. */
export const ROW_PX = sum(LENGTHS_PX);

function drawRow(random, scene, boards) {
  const strips = LENGTHS_PX.map((length) => drawStrip(random, random.pick(boards), length, scene.width));
  const pixelsOf = ({ centreAt, down, length }) =>
    sampleStrip({ ...scene, data: scene.pixels }, centreAt, down, length);
  const targets = strips.map((strip) => stripTargets(scene, strip));
  return {
    pixels: laidEndToEnd(strips.map(pixelsOf)).pixels,
    values: targets.flatMap(({ values }) => [...values]),
    weights: targets.flatMap(({ weights }) => [...weights]),
  };
}

/**
 * (a scene, random) -> rows of strips, each as its `pixels` with their targets' `values` and `weights`. A scene with thin
 * boards often gives none, since a phone's photo is mostly as fine as a strip.
 */
export function stripRowsOf(scene, random) {
  const boards = readableBoards(scene);
  const fineness = median(boards.map(({ height }) => height)) / STRIP_SCALE.along;
  if (boards.length < MIN_BOARDS || !random.chance(fineness ** 2)) return [];
  return Array.from({ length: ROWS }, () => drawRow(random, scene, boards));
}
