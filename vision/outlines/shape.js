// A shape is {left, right}: the two ends of a board, each as points from its top face to its bottom face. "Top" and
// "left" are as the bundle stands, so in a photo that lies on its side they point other ways.
import { between, bounds, convexHull, cross, distance, dot, vector } from "../../core/geometry.js";
import { median, sum } from "../../core/statistics.js";

/** (shape) -> its polygon, clockwise from the top left. */
export const polygonOf = ({ left, right }) => [left[0], ...right, ...left.slice(1).reverse()];

/** (a side of a shape) -> the point halfway between its corners. */
export const middleOf = (side) => between(side[0], side.at(-1), 0.5);

/** (shape, move(point)) -> the shape with every point moved. */
export const mapShape = ({ left, right }, move) => ({ left: left.map(move), right: right.map(move) });

/** (shape) -> {centre, along: unit vector from left to right, width, height, thickness: the lesser of those two}. */
export function sizeOf({ left, right }) {
  const [start, end] = [left, right].map(middleOf);
  const width = distance(start, end);
  const along = vector(start, end).map((part) => part / width);
  const height = (cross(along, vector(left[0], left.at(-1))) + cross(along, vector(right[0], right.at(-1)))) / 2;
  return { centre: between(start, end, 0.5), along, width, height, thickness: Math.min(width, height) };
}

/** (a size) -> the greater of its width and height. */
export const longSideOf = ({ width, height }) => Math.max(width, height);

/** (a size) -> how many times as long as thick it is, on a log scale. */
export const aspectOf = (size) => Math.log(longSideOf(size) / size.thickness);

/** (a board) -> {toFrame(point), fromFrame(point)}: its own frame runs from its centre, along it and then down. */
export const frameOf = ({ centre, along }) => ({
  toFrame: (point) => [dot(along, vector(centre, point)), cross(along, vector(centre, point))],
  fromFrame: ([x, y]) => [centre[0] + along[0] * x - along[1] * y, centre[1] + along[1] * x + along[0] * y],
});

/** (outlines) -> the region around them. */
export const extentOf = (outlines) => bounds(outlines.flatMap(({ shape }) => [...shape.left, ...shape.right]));

/** (outlines) -> the convex polygon around them. */
export const faceOf = (outlines) => convexHull(outlines.flatMap(({ shape }) => polygonOf(shape)));

/** (outlines) -> their median thickness. */
export const thicknessOf = (outlines) => median(outlines.map((outline) => outline.thickness));

/** (outlines) -> about the area that they cover. */
export const areaOf = (outlines) => sum(outlines.map(({ width, height }) => width * height));

// A board that comes this close to the frame, in thicknesses, probably goes on beyond it.
const FRAME_MARGIN = 0.12;

/** (outline, picture) -> whether the picture's frame cuts it. */
export function isCutBy(outline, { width, height }) {
  const { left, top, right, bottom } = extentOf([outline]);
  return Math.min(left, top, width - right, height - bottom) < FRAME_MARGIN * outline.thickness;
}
