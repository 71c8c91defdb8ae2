import assert from "node:assert/strict";
import fc from "fast-check";
import { IDENTITY_PLANE } from "../plane.js";

/** Checks a property, with the same cases on every run. */
export const forAll = (...parts) => fc.assert(fc.property(...parts), { seed: 2540, numRuns: 300 });

/** Numbers in a range, in hundredths. */
export const numbers = (min, max) =>
  fc.integer({ min: Math.round(min * 100), max: Math.round(max * 100) }).map((value) => value / 100);

export function assertNear(actual, expected, tolerance) {
  assert.ok(Math.abs(actual - expected) <= tolerance, `${actual} is not within ${tolerance} of ${expected}`);
}

export const rectangle = (left, top, width, height) => [
  [left, top],
  [left + width, top],
  [left + width, top + height],
  [left, top + height],
];

/** Points turned clockwise about the origin. */
export function turned(points, degrees) {
  const [cos, sin] = [Math.cos, Math.sin].map((f) => f((degrees * Math.PI) / 180));
  return points.map(([x, y]) => [x * cos - y * sin, x * sin + y * cos]);
}

/** A square-on photo at one pixel to the millimetre. */
export const squareOn = (thicknessMm) => ({ plane: IDENTITY_PLANE, scalePxPerMm: 1, thicknessMm });

/** Homographies from the end face, in mm, to a photo: turned any way, at 1 to 3 px/mm, and seen from aside. */
export const cameras = fc
  .record({ scale: numbers(1, 3), degrees: numbers(0, 360), yaw: numbers(-1, 1), pitch: numbers(-1, 1) })
  .map(({ scale, degrees, yaw, pitch }) => {
    const [[cos, sin]] = turned([[scale, 0]], degrees);
    return { scale, toPhoto: [cos, -sin, 2000, sin, cos, 1500, yaw * 1e-4, pitch * 1e-4, 1] };
  });
