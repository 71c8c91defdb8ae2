// Cuts each board's strip from the picture, and has the second network read it.
import { bounds, vector } from "../../core/geometry.js";
import { median } from "../../core/statistics.js";
import { extentOf, frameOf, polygonOf } from "../outlines/shape.js";
import { cropOf, grown } from "../picture/regions.js";
import { laidEndToEnd, sampleStrip, STRETCH_PX, STRIP_MULTIPLE_PX, STRIP_SCALE } from "./strip.js";

// Beyond each end of the board, in thicknesses.
const MARGIN = 0.8;
// Sampling thicker boards would skip pixels, and so miss hairline joints. They are shrunk first.
const MAX_THICKNESS_PX = 52;
const SHRUNKEN_THICKNESS_PX = 42;
// As much as stays in the processor's cache.
const STRIPS_PER_RUN = 16;

async function sourceFor(picture, boards, resample) {
  const thickness = median(boards.map((board) => board.height));
  if (thickness <= MAX_THICKNESS_PX) return { ...picture, toCrop: (point) => point };
  const region = grown(extentOf(boards), 2 * MARGIN * thickness, picture);
  return cropOf(picture, region, (px) => Math.round((px * SHRUNKEN_THICKNESS_PX) / thickness), resample);
}

// `toPicture` takes a point of the strip, whose middle line is at 0.
function placeStrip(board) {
  const { toFrame, fromFrame } = frameOf(board);
  const [step, rowStep] = [board.height / STRIP_SCALE.along, board.height / STRIP_SCALE.down];
  const { left, right } = bounds(polygonOf(board.shape).map(toFrame));
  const length = STRIP_MULTIPLE_PX * Math.round((right - left + 2 * MARGIN * board.height) / step / STRIP_MULTIPLE_PX);
  const start = (left + right - length * step) / 2;
  return { length, toPicture: (x, y) => fromFrame([start + x * step, y * rowStep]) };
}

function pixelsOf({ toPicture, length }, source) {
  const [origin, next, below] = [toPicture(0, 0), toPicture(1, 0), toPicture(0, 1)].map(source.toCrop);
  const along = vector(origin, next);
  return sampleStrip(
    source,
    (x) => [origin[0] + along[0] * x, origin[1] + along[1] * x],
    vector(origin, below),
    length,
  );
}

/**
 * (picture, boards, {resample, runNetwork}) -> Promise<[{valueAt(stretch, a channel of strip.js), length, toPicture(x, y)}]>
 */
export async function readStrips(picture, boards, { resample, runNetwork }) {
  if (boards.length === 0) return [];
  const source = await sourceFor(picture, boards, resample);
  const strips = boards.map(placeStrip);
  for (let first = 0; first < strips.length; first += STRIPS_PER_RUN) {
    const run = strips.slice(first, first + STRIPS_PER_RUN);
    const { pixels, ...size } = laidEndToEnd(run.map((strip) => pixelsOf(strip, source)));
    const values = await runNetwork("ends", pixels, size);
    run.reduce((start, strip) => {
      strip.valueAt = (stretch, channel) => values[(channel * size.width + start) / STRETCH_PX + stretch];
      return start + strip.length;
    }, 0);
  }
  return strips;
}
