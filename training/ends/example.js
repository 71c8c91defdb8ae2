import { sum } from "../../core/statistics.js";
import {
  laidEndToEnd,
  sampleStrip,
  STRETCH_PX,
  STRIP_CHANNELS,
  STRIP_MULTIPLE_PX,
  STRIP_ROWS,
} from "../../vision/joints/strip.js";
import { stripTargets } from "./targets.js";
import { drawStrip, readableBoards } from "./window.js";

// A scene gives this many rows, each with one strip of every length.
const ROWS = 8;
const LENGTHS_PX = [10, 12, 12, 14].map((multiples) => multiples * STRIP_MULTIPLE_PX);
const MIN_BOARDS = 8;

function concatenated(Values, parts) {
  const values = new Values(sum(parts.map((part) => part.length)));
  parts.reduce((at, part) => (values.set(part, at), at + part.length), 0);
  return values;
}

/** (a scene, random) -> rows of strips as `pixels`, with their targets' `values` and `weights`, each as {values, shape}. Null if it has too few boards. */
export function endExample(scene, random) {
  const boards = readableBoards(scene);
  if (boards.length < MIN_BOARDS) return null;
  const rows = Array.from({ length: ROWS }, () =>
    LENGTHS_PX.map((length) => drawStrip(random, random.pick(boards), length, scene.width)),
  );
  const pixelsOf = ({ centreAt, down, length }) =>
    sampleStrip({ ...scene, data: scene.pixels }, centreAt, down, length);
  const targets = rows.flat().map((strip) => stripTargets(scene, strip));
  const stacked = (part) => ({
    values: concatenated(
      Float32Array,
      targets.map((target) => target[part]),
    ),
    shape: [ROWS, 1, sum(LENGTHS_PX) / STRETCH_PX, STRIP_CHANNELS],
  });
  return {
    pixels: {
      values: concatenated(
        Uint8Array,
        rows.map((row) => laidEndToEnd(row.map(pixelsOf)).pixels),
      ),
      shape: [ROWS, STRIP_ROWS, sum(LENGTHS_PX), 3],
    },
    values: stacked("values"),
    weights: stacked("weights"),
  };
}
