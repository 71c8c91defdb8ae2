// A pose is {yaw, pitch, roll, focalPx, distance}: how the camera is turned against the end face, in radians, and how
// far it is from that plane. The face's frame has x along the layers, y down and z away from the camera.

/** (yaw, pitch, roll) -> a row-major rotation matrix. The roll is applied first. */
export function rotationOf(yaw, pitch, roll) {
  const [cy, sy, cp, sp, cr, sr] = [yaw, pitch, roll].flatMap((angle) => [Math.cos(angle), Math.sin(angle)]);
  const tilt = [
    [cy, sy * sp, sy * cp],
    [0, cp, -sp],
    [-sy, cy * sp, cy * cp],
  ];
  return tilt.flatMap(([x, y, z]) => [x * cr + y * sr, y * cr - x * sr, z]);
}

/** (pose, {width, height}) -> the plane that takes pixels to the face, in the unit of the pose's distance. */
export function planeOf({ yaw, pitch, roll, focalPx, distance }, { width, height }) {
  const rotation = rotationOf(yaw, pitch, roll);
  return [0, 1, 2].flatMap((row) => {
    const [x, y, z] = rotation.slice(3 * row, 3 * row + 3).map((value) => value * (row < 2 ? distance : 1));
    return [x / focalPx, y / focalPx, z - (x * width + y * height) / (2 * focalPx)];
  });
}

/** (pose) -> the angle between the camera's axis and a square-on view, in radians. */
export const tiltOf = ({ yaw, pitch }) => Math.acos(Math.cos(yaw) * Math.cos(pitch));
