// A pose is {yaw, pitch, roll, focalPx, axisPx, distance}: how the camera is turned against the end face, in radians,
// the pixel that its lens looks straight at, and how far it is from that plane. The face's frame has x along the
// layers, y down and z away from the camera.
import { scalePlane } from "../../core/plane.js";

/** (yaw, pitch, roll) -> a row-major rotation matrix. The roll is applied last, about the face's own z. */
export function rotationOf(yaw, pitch, roll) {
  const [cy, cp, cr] = [Math.cos(yaw), Math.cos(pitch), Math.cos(roll)];
  const [sy, sp, sr] = [Math.sin(yaw), Math.sin(pitch), Math.sin(roll)];
  // prettier-ignore
  return [
    cr * cy, cr * sy * sp - sr * cp, cr * sy * cp + sr * sp,
    sr * cy, sr * sy * sp + cr * cp, sr * sy * cp - cr * sp,
    -sy, cy * sp, cy * cp,
  ];
}

/** (pose) -> the plane that takes pixels to the face, in the unit of the pose's distance. */
export function planeOf({ yaw, pitch, roll, focalPx, axisPx, distance }) {
  const plane = rotationOf(yaw, pitch, roll);
  for (let row = 0; row < 9; row += 3) {
    plane[row] /= focalPx;
    plane[row + 1] /= focalPx;
    plane[row + 2] -= plane[row] * axisPx[0] + plane[row + 1] * axisPx[1];
  }
  return scalePlane(plane, distance);
}

/** (pose) -> the angle between the camera's axis and a square-on view, in radians. */
export const tiltOf = ({ yaw, pitch }) => Math.acos(Math.cos(yaw) * Math.cos(pitch));
