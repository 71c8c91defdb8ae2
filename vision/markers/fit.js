// Fits a marker's corners to all of its borders at full size.
//
// Blur, gamma and over-exposure all make white spread into black, so the outer edge alone gives a square that is too
// small. Inner borders face both ways, which lets the fit solve for that spread and leave it out of the corners.
import { Matrix, solve } from "ml-matrix";
import { project, projectAll } from "../../core/plane.js";
import { clamp, mean, median } from "../../core/statistics.js";
import { BORDERS, CELL, isInkAndPaper, offBorder } from "./borders.js";
import { planeOfQuad, sidesOf, UNIT_SQUARE } from "./quads.js";

const ROUNDS = 3;
// Where a border is crossed, in cells from its middle. Its ends are rounded by blur.
const CROSSINGS = [-0.2, 0, 0.2];
const PROFILE_STEP_PX = 0.5;
const PROFILE_STEPS = { min: 8, max: 64 };
// A crossing agrees with the fit within 0.75 mm of print, or half a pixel if that is more.
const TOLERANCE_CELLS = 0.06;
const TOLERANCE_PX = 0.5;
// Below this share of agreeing crossings the marker is covered, glared or bent, and is dropped.
const MIN_AGREEMENT = 0.8;
// Eight numbers for the corners and five for the spread of white.
const UNKNOWNS = 13;

/** Exact corners for a marker {id, corners} with rough ones, or null when too little of it can be trusted. */
export function fitCorners({ id, corners: roughCorners }, brightnessAt) {
  const expected = BORDERS[id].length * CROSSINGS.length;
  let corners = roughCorners;
  let agreement = 0;
  for (let round = 0; round < ROUNDS; round++) {
    const plane = planeOfQuad(corners);
    const cellPx = mean(sidesOf(corners)) * CELL;
    const crossings = findCrossings(BORDERS[id], plane, cellPx, brightnessAt);
    if (crossings.length < expected / 2) return null;

    const tolerance = Math.max(TOLERANCE_CELLS, TOLERANCE_PX / cellPx) * CELL;
    const correction = fitCorrection(crossings, tolerance);
    agreement = crossings.filter((crossing) => misfit(crossing, correction) <= tolerance).length / expected;
    const corrected = UNIT_SQUARE.map((corner) => correctedPoint(corner, correction));
    corners = projectAll(plane, corrected);
  }
  return agreement >= MIN_AGREEMENT ? corners : null;
}

/** Where the photo turns from black to white near each border: [{terms, offset}], one linear equation each. */
function findCrossings(borders, plane, cellPx, brightnessAt) {
  const steps = clamp(Math.ceil(cellPx / PROFILE_STEP_PX), PROFILE_STEPS.min, PROFILE_STEPS.max);
  const profile = new Float64Array(steps + 1);
  const crossings = [];
  for (const { middle, toWhite, thinBlack, thinWhite } of borders) {
    for (const along of CROSSINGS) {
      const point = offBorder(middle, [toWhite[1], toWhite[0]], along);
      // Over one cell, perspective is as good as linear.
      const [x, y] = project(plane, point);
      const [[x0, y0], [x1, y1]] = [-0.5, 0.5].map((cells) => project(plane, offBorder(point, toWhite, cells)));
      for (let step = 0; step <= steps; step++) {
        const cells = step / steps - 0.5;
        profile[step] = brightnessAt(x + (x1 - x0) * cells, y + (y1 - y0) * cells);
      }
      const position = risingEdge(profile);
      if (position === null) continue;
      // White spreads differently each way under motion blur, and differently into and out of thin stripes.
      const spreadTerms = [...toWhite.map(Math.abs), ...[thinBlack, thinWhite, thinBlack && thinWhite].map(Number)];
      crossings.push({ terms: [...shiftTerms(point, toWhite), ...spreadTerms], offset: (position - 0.5) * CELL });
    }
  }
  return crossings;
}

/** Where a profile from black to white passes halfway, from 0 to 1; null when it is no such profile. */
function risingEdge(profile) {
  const [black, white] = [profile[0], profile.at(-1)];
  if (!isInkAndPaper(black, white)) return null;
  const halfway = (black + white) / 2;
  // Adding up the dark length, instead of seeking one crossing, lets noise cancel.
  let darkSteps = 0;
  for (let i = 1; i < profile.length; i++) {
    const low = Math.min(profile[i - 1], profile[i]);
    const high = Math.max(profile[i - 1], profile[i]);
    darkSteps += high < halfway ? 1 : Math.max(0, halfway - low) / (high - low || 1);
  }
  return darkSteps / (profile.length - 1);
}

/** How far each of a small homography's eight numbers moves a point in a direction. */
function shiftTerms([u, v], [du, dv]) {
  const outwards = u * du + v * dv;
  return [du, du * u, du * v, dv, dv * u, dv * v, outwards * u, outwards * v];
}

const weigh = (terms, correction) => terms.reduce((total, term, i) => total + term * correction[i], 0);
const misfit = ({ terms, offset }, correction) => Math.abs(weigh(terms, correction) - offset);

const correctedPoint = (point, correction) => [
  point[0] + weigh(shiftTerms(point, [1, 0]), correction),
  point[1] + weigh(shiftTerms(point, [0, 1]), correction),
];

/** Least squares, repeated without the crossings that disagree. */
function fitCorrection(crossings, tolerance) {
  let correction = leastSquares(crossings);
  for (let round = 0; round < ROUNDS; round++) {
    const misfits = crossings.map((crossing) => misfit(crossing, correction));
    const limit = Math.max(tolerance / 2, 3 * median(misfits));
    correction = leastSquares(crossings.filter((_, i) => misfits[i] <= limit));
  }
  return correction;
}

function leastSquares(crossings) {
  // The tiny diagonal keeps the system solvable when the crossings that are left don't fix every unknown.
  const normal = Matrix.eye(UNKNOWNS, UNKNOWNS, 1e-9).to2DArray();
  const target = new Array(UNKNOWNS).fill(0);
  for (const { terms, offset } of crossings) {
    for (let i = 0; i < UNKNOWNS; i++) {
      target[i] += terms[i] * offset;
      for (let j = 0; j < UNKNOWNS; j++) normal[i][j] += terms[i] * terms[j];
    }
  }
  return solve(normal, Matrix.columnVector(target)).to1DArray();
}
