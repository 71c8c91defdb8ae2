// The world is in millimetres: x to the right, y up, z away from the viewer. Everything in it is a convex prism
// along the z of its group, and a group (one bundle, say) can be turned and moved as a whole.

/** (left, bottom, width, height) -> outline, anticlockwise. */
export const rectangle = (left, bottom, width, height) => [
  [left, bottom],
  [left + width, bottom],
  [left + width, bottom + height],
  [left, bottom + height],
];

/** (outline, angle, x, y) -> the outline turned about the origin and then moved. */
export function placed(outline, angle, x, y) {
  const [cos, sin] = [Math.cos(angle), Math.sin(angle)];
  return outline.map(([u, v]) => [x + u * cos - v * sin, y + u * sin + v * cos]);
}

/** (points) -> {left, right, bottom, top} */
export function boundsOf(points) {
  const xs = points.map(([x]) => x);
  const ys = points.map(([, y]) => y);
  return { left: Math.min(...xs), right: Math.max(...xs), bottom: Math.min(...ys), top: Math.max(...ys) };
}

/** (outline) -> [nx, ny, offset, ...] for each edge; nx·x + ny·y ≤ offset holds inside. */
export const edgePlanes = (outline) =>
  Float64Array.from(
    outline.flatMap(([x, y], i) => {
      const [nextX, nextY] = outline[(i + 1) % outline.length];
      const length = Math.hypot(nextX - x, nextY - y);
      const [nx, ny] = [(nextY - y) / length, (x - nextX) / length];
      return [nx, ny, nx * x + ny * y];
    }),
  );

/**
 * `paintEnd(x, y, mmPerPx, out)` and `paintSide(across, z, edge, out)` give its colours. `board` marks lumber whose
 * end is to be found; `covers` marks a strap or tag, behind which boards are still labelled.
 */
export function createPrism({ outline, front, back, paintEnd, paintSide, board = null, covers = false }) {
  return { outline, planes: edgePlanes(outline), front, back, paintEnd, paintSide, board, covers, number: 0 };
}

/** ({yaw, pitch, roll}) in radians -> a 3×3 matrix whose rows are the turned x, y and z axes. */
export function axesOf({ yaw = 0, pitch = 0, roll = 0 }) {
  const z = [Math.sin(yaw) * Math.cos(pitch), Math.sin(pitch), Math.cos(yaw) * Math.cos(pitch)];
  const x = [Math.cos(yaw), 0, -Math.sin(yaw)];
  const y = [z[1] * x[2], z[2] * x[0] - z[0] * x[2], -z[1] * x[0]];
  const mix = (a, b) => x.map((value, k) => a * value + b * y[k]);
  return Float64Array.from([...mix(Math.cos(roll), Math.sin(roll)), ...mix(-Math.sin(roll), Math.cos(roll)), ...z]);
}

/** (group, [x, y, z]) -> the point in the world. */
export const toWorld = ({ axes, origin }, [x, y, z]) =>
  Array.from(origin, (start, k) => start + axes[k] * x + axes[3 + k] * y + axes[6 + k] * z);

// Where each of some lists starts once they are joined, and where the last ends.
function startsOf(lists) {
  const starts = new Int32Array(lists.length + 1);
  lists.forEach((list, i) => (starts[i + 1] = starts[i] + list.length));
  return starts;
}

/** (prisms, {origin, yaw, pitch, roll}) -> a group, with a grid over its x and y that lists the prisms in each cell. */
export function createGroup(prisms, { origin = [0, 0, 0], ...turn } = {}) {
  const { left, right, bottom, top } = boundsOf(prisms.flatMap((prism) => prism.outline));
  const cellMm = Math.max(
    Math.sqrt(((right - left) * (top - bottom)) / (6 * prisms.length)),
    (right - left) / (4 * prisms.length),
  );
  const columns = Math.floor((right - left) / cellMm) + 1;
  const rows = Math.floor((top - bottom) / cellMm) + 1;
  const cells = Array.from({ length: columns * rows }, () => []);
  const cellFronts = new Float64Array(cells.length).fill(Infinity);
  prisms.forEach((prism, index) => {
    const box = boundsOf(prism.outline);
    for (let row = Math.floor((box.bottom - bottom) / cellMm); row <= (box.top - bottom) / cellMm; row++) {
      for (let column = Math.floor((box.left - left) / cellMm); column <= (box.right - left) / cellMm; column++) {
        const cell = row * columns + column;
        cells[cell].push(index);
        cellFronts[cell] = Math.min(cellFronts[cell], prism.front);
      }
    }
  });
  const depths = Float64Array.from(prisms.flatMap(({ front, back }) => [front, back]));
  const planes = prisms.map((prism) => [...prism.planes]);
  return {
    prisms,
    origin: Float64Array.from(origin),
    axes: axesOf(turn),
    box: Float64Array.of(left, right, bottom, top, Math.min(...depths), Math.max(...depths)),
    cellMm,
    columns,
    rows,
    cellStarts: startsOf(cells),
    cellPrisms: Int32Array.from(cells.flat()),
    cellFronts,
    depths,
    planeStarts: startsOf(planes),
    planes: Float64Array.from(planes.flat()),
  };
}
