// A shape is {left, right}: the two ends of a board, each as points from its top face to its bottom face. "Top" and
// "left" are as the bundle stands, so in a photo that lies on its side they point other ways.
import { between, cross, distance, dot, vector } from "../../core/geometry.js";

/** (shape) -> its polygon, clockwise from the top left. */
export const polygonOf = ({ left, right }) => [left[0], ...right, ...left.slice(1).reverse()];

/** (shape, move(point)) -> the shape with every point moved. */
export const mapShape = ({ left, right }, move) => ({ left: left.map(move), right: right.map(move) });

/** (shape) -> {centre, along: unit vector from left to right, width, height, thickness: the lesser of those two}. */
export function sizeOf({ left, right }) {
  const [start, end] = [left, right].map((side) => between(side[0], side.at(-1), 0.5));
  const width = distance(start, end);
  const along = vector(start, end).map((part) => part / width);
  const height = (cross(along, vector(left[0], left.at(-1))) + cross(along, vector(right[0], right.at(-1)))) / 2;
  return { centre: between(start, end, 0.5), along, width, height, thickness: Math.min(width, height) };
}

/** (a board) -> {toFrame(point), fromFrame(point)}: its own frame runs from its centre, along it and then down. */
export const frameOf = ({ centre, along }) => ({
  toFrame: (point) => [dot(along, vector(centre, point)), cross(along, vector(centre, point))],
  fromFrame: ([x, y]) => [centre[0] + along[0] * x - along[1] * y, centre[1] + along[1] * x + along[0] * y],
});
