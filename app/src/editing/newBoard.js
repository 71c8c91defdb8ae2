import { vector } from "../../../core/geometry.js";
import { outlineFromDrag } from "../../../core/outlines.js";
import { invertPlane, project, projectAll } from "../../../core/plane.js";

const crossesLayers = ([along, across]) => Math.abs(across) > 2 * Math.abs(along);

/**
 * The outline of a board that is being drawn from `start` to the crosshair, or null while it is too short.
 * It keeps to its layer, so the finger can slide off the board and hide nothing. Only a drag that clearly crosses the
 * layers draws a board on edge. All three points are in photo pixels.
 */
export function drawnOutline({ start, finger, crosshair }, calibration) {
  const { plane } = calibration;
  const [from, held, aimed] = projectAll(plane, [start, finger, crosshair]);
  const isOnEdge = crossesLayers(vector(from, held)) && crossesLayers(vector(from, aimed));
  const to = isOnEdge ? [from[0], aimed[1]] : [aimed[0], from[1]];
  return outlineFromDrag(start, project(invertPlane(plane), to), calibration);
}
