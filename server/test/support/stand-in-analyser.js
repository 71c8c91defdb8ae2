// Takes the model's place in tests: it sees a grid of 38 mm boards in any photo, at once.
// A photo from photos.js can carry instructions for it after the end of the JPEG.
import { existsSync } from "node:fs";
import { setTimeout as sleep } from "node:timers/promises";
import { inspectPhoto } from "../../../vision/node/photo.js";

export const INSTRUCTIONS_MARK = "STAND-IN:";

const THICKNESS_MM = 38;
const WIDTHS_MM = [100, 120, 150, 150, 180];
const CELL_MM = { width: 190, height: 58 };

function instructionsIn(bytes) {
  const start = bytes.lastIndexOf(INSTRUCTIONS_MARK);
  return start < 0 ? {} : JSON.parse(bytes.subarray(start + INSTRUCTIONS_MARK.length));
}

const rectangle = (left, top, width, height) => [
  [left, top],
  [left + width, top],
  [left + width, top + height],
  [left, top + height],
];

/**
 * The analysis of a `width` by `height` px photo. The last `leftOut` boards are a stack that is not chosen. `doubts`
 * gives boards' doubts by position, and the boards at the positions in `gaps` are missed.
 */
export function gridAnalysis({ width, height, boards: count = 20, markers = true, ...scene }) {
  const { leftOut = 0, choiceUnsure = false, doubts = {}, gaps = [], markerWarnings = [], waneMm = 0 } = scene;
  const columns = Math.max(4, Math.round(Math.sqrt(count / 3)));
  const rows = Math.ceil(count / columns);
  const fittingScale = 0.8 * Math.min(width / (columns * CELL_MM.width), height / (rows * CELL_MM.height));
  // A whole scale keeps the widths exact.
  const scalePxPerMm = Math.floor(fittingScale) || fittingScale;
  const toPhoto = ([x, y]) => [Math.round(width / 10 + x * scalePxPerMm), Math.round(height / 10 + y * scalePxPerMm)];

  const places = Array.from({ length: count }, (_, position) => {
    const left = (position % columns) * CELL_MM.width;
    const top = Math.floor(position / columns) * CELL_MM.height;
    const corners = rectangle(left, top, WIDTHS_MM[position % WIDTHS_MM.length], THICKNESS_MM);
    corners[0][0] += waneMm;
    corners[1][0] -= waneMm;
    return { polygon: corners.map(toPhoto), stack: position < count - leftOut ? 0 : 1 };
  });
  const boards = places
    .map((place, position) => {
      const doubt = doubts[position] ?? null;
      return { ...place, confidence: doubt ? 0.5 + position / 2000 : 0.95, doubtful: doubt !== null, doubt };
    })
    .filter((_, position) => !gaps.includes(position));

  const planeOf = (unitPx) => [1 / unitPx, 0, 0, 0, 1 / unitPx, 0, 0, 0, 1];
  const thicknessPx = THICKNESS_MM * scalePxPerMm;
  const survey = {
    photoWidth: width,
    photoHeight: height,
    markerFit: markers ? { plane: planeOf(scalePxPerMm), scalePxPerMm, warnings: markerWarnings } : null,
    boardFit: count > 0 ? { plane: planeOf(thicknessPx), thicknessPx } : null,
    warnings: [],
    stacks: [...new Set(places.map(({ stack }) => stack))].map((id) => ({ id, chosen: id === 0, thickness: 1 })),
    choiceUnsure,
    gaps: gaps.map((position) => places[position]),
  };
  return { modelVersion: "stand-in", boards, survey };
}

export async function analysePhoto(bytes) {
  const { fault, waitForFile, delayMs = 0, ...scene } = instructionsIn(bytes);
  await sleep(delayMs);
  while (waitForFile && !existsSync(waitForFile)) await sleep(20);
  if (fault === "throw") throw new Error("The stand-in was told to fail");
  if (fault === "damaged") await inspectPhoto(Buffer.from("no photo"));
  if (fault === "crash") process.kill(process.pid, "SIGKILL");
  if (fault === "hang") Atomics.wait(new Int32Array(new SharedArrayBuffer(4)), 0, 0);
  return gridAnalysis({ ...(await inspectPhoto(bytes)), ...scene });
}
