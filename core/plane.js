// A plane is a homography: 9 numbers, row-major. A measurement's plane takes photo pixels to millimetres on the
// bundle's end face, with x along the layers and y down through them.

export const IDENTITY_PLANE = Object.freeze([1, 0, 0, 0, 1, 0, 0, 0, 1]);

/** The point that a plane takes [x, y] to. */
export function project(plane, [x, y]) {
  const depth = plane[6] * x + plane[7] * y + plane[8];
  return [(plane[0] * x + plane[1] * y + plane[2]) / depth, (plane[3] * x + plane[4] * y + plane[5]) / depth];
}

/** `project` for a list of points. */
export const projectAll = (plane, points) => points.map((point) => project(plane, point));

/** The plane that undoes a plane. */
export function invertPlane([a, b, c, d, e, f, g, h, i]) {
  const adjugate = [
    [e * i - f * h, c * h - b * i, b * f - c * e],
    [f * g - d * i, a * i - c * g, c * d - a * f],
    [d * h - e * g, b * g - a * h, a * e - b * d],
  ];
  const determinant = a * adjugate[0][0] + b * adjugate[1][0] + c * adjugate[2][0];
  return adjugate.flat().map((value) => value / determinant);
}

/** The plane whose results are `factor` times as large. */
export const scalePlane = (plane, factor) => plane.map((value, i) => (i < 6 ? value * factor : value));
