// Where people stand to photograph a stack.
import { clamp } from "../../core/statistics.js";

/** (width, height) of a photo -> the focal length in pixels of a phone's usual 26 mm lens. */
export const phoneFocalPx = (width, height) => (26 / 43.27) * Math.hypot(width, height);

/** (pitch, height of the target above the stack's foot, distanceMm) -> the pitch of a camera that is not under the ground. */
export const aboveGround = (pitch, heightMm, distanceMm) =>
  Math.min(pitch, Math.asin(clamp(heightMm / distanceMm, 0, 1)));

/** (random, view: square | above | corner, subject) -> {yaw, pitch, roll} in radians. A positive yaw shows the left side. */
export function drawTurn(random, view, { isLying, squareOn }) {
  const roll = random.chance(0.88) ? random.normal(0.022) : random.between(-0.21, 0.21);
  if (isLying) return { yaw: random.normal(0.25), pitch: -random.between(0.55, 1.4), roll };
  if (view === "square" || squareOn) return { yaw: random.normal(0.13), pitch: random.normal(0.14) - 0.08, roll };
  if (view === "above") return { yaw: random.normal(0.28), pitch: -random.between(0.28, 0.75), roll };
  return { yaw: random.sign() * random.between(0.35, 0.8), pitch: random.normal(0.15) - 0.15, roll };
}

/** (subject, share of its width, share of its height) -> that point of its face. */
export const pointOn = ({ width, height, isLying }, across, up) =>
  isLying ? [across * width, 0, up * height] : [across * width, up * height, 0];
