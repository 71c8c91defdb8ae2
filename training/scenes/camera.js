import { axesOf } from "./solids.js";

/**
 * A pinhole camera that looks at `target` from `distanceMm` away, turned by `yaw`, `pitch` and `roll` radians.
 * -> {position, focalPx, width, height, project([x, y, z]) -> [x, y, depthMm], aim(x, y, ray)}
 */
export function createCamera({ width, height, target, distanceMm, pxPerMm, ...turn }) {
  const axes = axesOf(turn);
  const position = target.map((value, k) => value - distanceMm * axes[6 + k]);
  const focalPx = pxPerMm * distanceMm;
  return {
    position,
    focalPx,
    width,
    height,
    project(point) {
      const [x, y, z] = [0, 3, 6].map((row) =>
        point.reduce((sum, value, k) => sum + (value - position[k]) * axes[row + k], 0),
      );
      return [width / 2 + (focalPx * x) / z, height / 2 - (focalPx * y) / z, z];
    },
    aim(x, y, ray) {
      const right = (x - width / 2) / focalPx;
      const up = (height / 2 - y) / focalPx;
      for (let k = 0; k < 3; k++) {
        ray[k] = position[k];
        ray[3 + k] = right * axes[k] + up * axes[3 + k] + axes[6 + k];
      }
    },
  };
}
