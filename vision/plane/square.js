import { between, cross, distance, dot, vector } from "../../core/geometry.js";
import { invertPlane, project } from "../../core/plane.js";
import { mapShape, sizeOf } from "../outlines/shape.js";

// An end that strays from square by less than this share of its height is taken to be sawn square.
const MAX_STRAY = 0.25;

/**
 * (shape, plane) -> the shape with its square-sawn ends made exactly square on the face. An edged board is as wide as
 * its furthest corner, so any wobble in the fit would otherwise add to every width.
 */
export function squareEnds(shape, plane) {
  const flat = mapShape(shape, (point) => project(plane, point));
  const { along } = sizeOf(flat);
  const squared = (side) => {
    const positions = side.map((point) => dot(along, point));
    if (Math.max(...positions) - Math.min(...positions) > MAX_STRAY * distance(side[0], side.at(-1))) return side;
    const middle =
      side.length === 3 ? between(side[1], between(side[0], side[2], 0.5), 0.5) : between(side[0], side[1], 0.5);
    return [side[0], side.at(-1)].map((corner) => {
      const across = cross(along, vector(middle, corner));
      return [middle[0] - along[1] * across, middle[1] + along[0] * across];
    });
  };
  const toPixels = invertPlane(plane);
  return mapShape({ left: squared(flat.left), right: squared(flat.right) }, (point) => project(toPixels, point));
}
