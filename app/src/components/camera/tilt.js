const UPRIGHT_WITHIN_DEGREES = 8;

const degrees = (radians) => (radians * 180) / Math.PI;

/**
 * How a phone is held, from the direction of "up" in its axes. `pitch` is how far the camera looks down, and `turn` the
 * clockwise angle of the true vertical on the screen. `isUpright` holds in portrait and in landscape alike.
 */
export function tiltOf({ x, y, z }) {
  const pitch = degrees(Math.atan2(z, Math.hypot(x, y)));
  const turn = degrees(Math.atan2(x, y));
  const roll = turn - 90 * Math.round(turn / 90);
  return { pitch, turn, isUpright: Math.max(Math.abs(pitch), Math.abs(roll)) <= UPRIGHT_WITHIN_DEGREES };
}
