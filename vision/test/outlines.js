// Made-up boards, at any angle and place in a picture.
import fc from "fast-check";
import { mapShape, sizeOf } from "../outlines/shape.js";

export const HEIGHT = 40;
export const check = (...parts) => fc.assert(fc.property(...parts), { seed: 5, numRuns: 60 });

/** Functions that turn and move a point. */
export const placings = fc
  .record({ degrees: fc.integer({ min: 0, max: 359 }), shift: fc.integer({ min: -2000, max: 2000 }) })
  .map(({ degrees, shift }) => {
    const [cos, sin] = [Math.cos, Math.sin].map((ratio) => ratio((degrees * Math.PI) / 180));
    return ([x, y]) => [shift + x * cos - y * sin, shift + x * sin + y * cos];
  });

// Its faces run between `top` and between `bottom`, each a pair of places along the layer.
export function boardAt(place, top, bottom = top, level = 0) {
  const side = (end) => [
    [top[end], level],
    [bottom[end], level + HEIGHT],
  ];
  const shape = mapShape({ left: side(0), right: side(1) }, place);
  return { shape, ...sizeOf(shape) };
}

const MARKER_SIDE = 120;

/** (place, its centre, id) -> a marker. */
export const markerAt = (place, [x, y], id = 0) => ({
  id,
  corners: [
    [-1, -1],
    [1, -1],
    [1, 1],
    [-1, 1],
  ].map(([u, v]) => place([x + (u * MARKER_SIDE) / 2, y + (v * MARKER_SIDE) / 2])),
});
