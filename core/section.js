// A section is a board's end, seen in the board's own frame: millimetres along its sawn faces and across them.
import { convexHull, cross, distance, dot, edgesOf, vector } from "./geometry.js";
import { invertPlane, project, projectAll } from "./plane.js";
import { clamp, maxBy, mean, sum } from "./statistics.js";

const cosine = (degrees) => Math.cos((degrees * Math.PI) / 180);

// An edge this close to the axis is part of a sawn face; wane falls away more steeply.
const FACE_ALIGNMENT = cosine(11);
// A face with no such edge, as a short or badly outlined one may be, is its best edge within this angle.
const LOOSE_FACE_ALIGNMENT = cosine(25);
// An edge that turns further than this from the likeliest axis may belong to the true faces instead.
const SIDE_ALIGNMENT = cosine(28);
// Only the longest edges are tried as the axis, so that a finely traced outline costs no more than its points.
const MAX_AXIS_CANDIDATES = 12;
// Two corners of one square-cut end can differ by this much from rounding to whole pixels alone.
const ROUNDING_PX = 1.5;
// Sides within this ratio can't be told apart by their size.
const NEAR_SQUARE_RATIO = 1.1;
// How near the entered thickness the long side of a flat-lying board must be to count as its thickness.
const THICKNESS_MATCH = 0.1;

/**
 * (polygon in photo px, calibration) -> {axis, outline, start, end, thickness, faces}. `axis` is a unit vector on the
 * plane, `outline` the convex outline in the board's frame, `start` and `end` its bounds along the axis, and `faces`
 * the top and bottom face as {start, end, level, isParallel}.
 */
export function sectionOf(polygon, { plane, scalePxPerMm, thicknessMm }) {
  const hull = convexHull(projectAll(plane, polygon));
  const edges = directedEdges(hull);
  const roundingMm = ROUNDING_PX / scalePxPerMm;

  const mainAxis = bestAxis(edges) ?? [1, 0];
  const main = sectionAlong(mainAxis, hull, roundingMm);
  const crossAxis = bestAxis(edges.filter((edge) => Math.abs(dot(edge.direction, mainAxis)) < SIDE_ALIGNMENT));
  const other = crossAxis && sectionAlong(crossAxis, hull, roundingMm);
  return other?.faces.every((face) => face.isParallel) ? chooseSection(main, other, thicknessMm) : main;
}

/** A photo point in a section's frame. */
export const toSection = (section, plane, point) => intoFrame(section.axis, project(plane, point));

/** Points of a section's frame, back in the photo. */
export function fromSection({ axis: [x, y] }, plane, points) {
  const onPlane = points.map(([along, across]) => [along * x - across * y, along * y + across * x]);
  return projectAll(invertPlane(plane), onPlane);
}

const intoFrame = (axis, point) => [dot(axis, point), cross(axis, point)];

function directedEdges(polygon) {
  return edgesOf(polygon)
    .map(([from, to]) => {
      const length = distance(from, to);
      const [x, y] = vector(from, to);
      return { from, to, length, direction: [x / length, y / length] };
    })
    .filter((edge) => edge.length > 0);
}

const totalLength = (edges) => sum(edges.map((edge) => edge.length));

/** The direction in which the outline has the longest pair of opposite faces, as the mean of their edges. */
function bestAxis(edges) {
  if (edges.length === 0) return null;
  const longest = [...edges].sort((a, b) => b.length - a.length).slice(0, MAX_AXIS_CANDIDATES);
  const candidates = longest.map(({ direction }) => ({
    forward: edges.filter((edge) => dot(edge.direction, direction) > FACE_ALIGNMENT),
    backward: edges.filter((edge) => dot(edge.direction, direction) < -FACE_ALIGNMENT),
  }));
  const { forward, backward } = maxBy(candidates, (candidate) => {
    const [first, second] = [totalLength(candidate.forward), totalLength(candidate.backward)];
    return first + second + 2 * Math.sqrt(first * second);
  });
  const run = (list, k) => sum(list.map((edge) => edge.direction[k] * edge.length));
  const [x, y] = [0, 1].map((k) => run(forward, k) - run(backward, k));
  // The axis points right or, for a board on edge, down.
  const size = Math.hypot(x, y) * Math.sign(Math.abs(x) >= Math.abs(y) ? x : y);
  return [x / size, y / size];
}

function sectionAlong(axis, hull, roundingMm) {
  const outline = hull.map((point) => intoFrame(axis, point));
  const edges = directedEdges(outline);
  const positions = outline.map(([along]) => along);
  const boundAt = (extreme) => mean(positions.filter((along) => Math.abs(along - extreme) <= roundingMm));
  // The hull runs clockwise, so its top face runs with the axis and its bottom face against it.
  const faces = [1, -1].map((heading) => faceOf(outline, edges, heading));
  return {
    axis,
    outline,
    start: boundAt(Math.min(...positions)),
    end: boundAt(Math.max(...positions)),
    thickness: faces[1].level - faces[0].level,
    faces,
  };
}

function faceOf(outline, edges, heading) {
  const alignment = (edge) => edge.direction[0] * heading;
  const best = Math.max(...edges.map(alignment));
  const isParallel = best >= FACE_ALIGNMENT;
  const needed = clamp(best, LOOSE_FACE_ALIGNMENT, FACE_ALIGNMENT);
  const parts = edges.filter((edge) => alignment(edge) >= needed);
  if (parts.length === 0) {
    const [along, level] = maxBy(outline, ([, across]) => -across * heading);
    return { start: along, end: along, level, isParallel };
  }
  const positions = parts.flatMap(({ from, to }) => [from[0], to[0]]);
  const level = sum(parts.map(({ from, to, length }) => ((from[1] + to[1]) / 2) * length)) / totalLength(parts);
  return { start: Math.min(...positions), end: Math.max(...positions), level, isParallel };
}

/** Settles which pair of sides are the sawn faces. */
function chooseSection(first, second, enteredMm) {
  const [thin, thick] = first.thickness <= second.thickness ? [first, second] : [second, first];
  const alongLayer = maxBy([thin, thick], (section) => Math.abs(section.axis[0]));
  if (thick.thickness <= thin.thickness * NEAR_SQUARE_RATIO) return alongLayer;

  const misfit = (section) => Math.abs(section.thickness - enteredMm) / enteredMm;
  if (misfit(thin) <= misfit(thick)) return thin;
  // A mistyped thickness must not turn flat-lying boards on edge: that would hide the mistake from the warning.
  return thick === alongLayer || misfit(thick) <= THICKNESS_MATCH ? thick : thin;
}
