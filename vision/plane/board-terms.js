// What boards say of the plane: they lie flat or stand on edge, their ends are square, and they are equally thick.
import { between, cross, dot, vector } from "../../core/geometry.js";
import { project } from "../../core/plane.js";
import { mean, median, sum } from "../../core/statistics.js";
import { CAMERA_VALUES, DISTANCE_VALUE } from "./camera-terms.js";
import { forgiving } from "./least-squares.js";
import { runsOfOneThickness } from "./thickness-steps.js";

// More boards than this add time, and nothing to the fit.
const MAX_WITNESSES = 200;
// For a board's slope, the lean of its ends and the log of its thickness: the deviation that is `usual` between boards,
// and that which is `shared` by a whole part of the face, as when layers sag, so that no number of boards removes it.
const DEVIATIONS = [
  { usual: 0.012, shared: 0.001 },
  { usual: 0.06, shared: 0.02 },
  { usual: 0.04, shared: 0.002 },
];
// A bundle's own deviations count as much as the usual ones once it has this many boards.
const TRUSTED_COUNT = 10;
const MEDIAN_TO_DEVIATION = 1.48;

/** (boards) -> the roll that lays most of them level, and the rest upright. */
export function rollOf(boards) {
  const angles = boards.map(({ along }) => Math.atan2(along[1], along[0]));
  const meanOf = (turns) =>
    Math.atan2(...[Math.sin, Math.cos].map((ratio) => sum(angles.map((angle) => ratio(turns * angle))))) / turns;
  const quarters = Math.round((meanOf(1) - meanOf(4)) / (Math.PI / 2));
  return -meanOf(4) - (quarters * Math.PI) / 2;
}

const hasSquareEnds = ({ shape, along, height }) =>
  [shape.left, shape.right].every((side) => side.length === 2 && Math.abs(dot(along, vector(...side))) < 0.35 * height);

// Whole boards of the usual thickness from all over the face, each as its centre and its long and short middle lines.
function witnessesAmong(boards) {
  const thickness = median(boards.map((board) => board.thickness));
  const usual = boards.filter((board) => Math.abs(Math.log(board.thickness / thickness)) < 0.5 && !board.isCut);
  const areEdged = usual.filter(hasSquareEnds).length > usual.length / 2;
  const stride = Math.max(1, usual.length / MAX_WITNESSES);
  return Array.from({ length: Math.min(usual.length, MAX_WITNESSES) }, (_, i) => {
    const board = usual[Math.floor(i * stride)];
    const { left, right } = board.shape;
    const along = board.along.map((part) => part * board.width);
    const down = vector(between(left[0], right[0], 0.5), between(left.at(-1), right.at(-1), 0.5));
    const [long, short] = board.width >= board.height ? [along, down] : [down, along];
    const slenderness = dot(long, long) / Math.abs(cross(long, short));
    return { centre: board.centre, long, short, slenderness, isEdged: areEdged && hasSquareEnds(board) };
  });
}

// -> [slopes, leans, log thicknesses about the mean of their run]. It runs some hundred times a fit, so it takes the plane's slope at each centre
// instead of projecting corners.
function errorsOn([a, b, c, d, e, f, g, h, i], witnesses, runs = [witnesses.length]) {
  const [slopes, leans, thicknesses] = [[], [], []];
  for (const { centre, long, short, slenderness, isEdged } of witnesses) {
    const nearness = 1 / (g * centre[0] + h * centre[1] + i);
    const x = (a * centre[0] + b * centre[1] + c) * nearness;
    const y = (d * centre[0] + e * centre[1] + f) * nearness;
    const longX = (a - g * x) * long[0] + (b - h * x) * long[1];
    const longY = (d - g * y) * long[0] + (e - h * y) * long[1];
    const shortX = (a - g * x) * short[0] + (b - h * x) * short[1];
    const shortY = (d - g * y) * short[0] + (e - h * y) * short[1];
    const area = Math.abs(longX * shortY - longY * shortX);
    const squaredLength = longX * longX + longY * longY;
    // Angles are taken back to the photo's proportions, or a plane could lessen them all by squashing the face.
    const squash = squaredLength / (area * slenderness);
    slopes.push(squash * (Math.abs(longX) > Math.abs(longY) ? longY / longX : -longX / longY));
    if (isEdged) leans.push((longX * shortX + longY * shortY) / (area * squash));
    thicknesses.push(Math.log(Math.abs(area * nearness) / Math.sqrt(squaredLength)));
  }
  let start = 0;
  for (const length of runs) {
    const typical = mean(thicknesses.slice(start, start + length));
    for (const end = start + length; start < end; start++) thicknesses[start] -= typical;
  }
  return [slopes, leans, thicknesses];
}

function deviationOf(errors, usual) {
  if (errors.length === 0) return usual;
  const own = MEDIAN_TO_DEVIATION * median(errors.map(Math.abs));
  return Math.sqrt((TRUSTED_COUNT * usual ** 2 + errors.length * own ** 2) / (TRUSTED_COUNT + errors.length));
}

/**
 * (boards, planeFor(a fit's numbers), numbers of an earlier fit) -> a term for `leastSquares`. The earlier fit, if there
 * is one, shows where the thickness changes, and how tidy this bundle is, and so how far to trust it.
 */
export function boardsTerm(boards, planeFor, earlier) {
  const witnesses = witnessesAmong(boards);
  const plane = earlier && planeFor(earlier);
  if (plane) witnesses.sort((a, b) => project(plane, a.centre)[1] - project(plane, b.centre)[1]);
  const runs = plane && runsOfOneThickness(errorsOn(plane, witnesses)[2]);
  const scatter = plane && errorsOn(plane, witnesses, runs);
  const kinds = DEVIATIONS.map(({ usual, shared }, kind) => ({
    deviation: deviationOf(scatter?.[kind] ?? [], usual),
    shared,
  }));
  return {
    uses: CAMERA_VALUES.filter((value) => value !== DISTANCE_VALUE),
    residualsOf(values) {
      const residuals = [];
      errorsOn(planeFor(values), witnesses, runs).forEach((errors, kind) => {
        const { deviation, shared } = kinds[kind];
        const weight = 1 / Math.sqrt(1 + errors.length * (shared / deviation) ** 2);
        for (const error of errors) residuals.push(weight * forgiving(error / deviation));
      });
      return residuals;
    },
  };
}
