/**
 * The browser's twin of gravity.js. A browser that withholds the sensor sends nothing, and no level is shown. Safari
 * asks the user first, and only on a tap: `onNeedsTap(ask)` then gets the function for that tap to call.
 */
export function watchUp(listener, onNeedsTap) {
  const ask = () => window.DeviceMotionEvent?.requestPermission?.();
  ask()?.catch(() => onNeedsTap(ask));

  // Every browser on iOS reports the pull of gravity, and the others the push against it.
  const upward = /iPhone|iPad/.test(navigator.userAgent) ? -1 : 1;
  const onMotion = ({ accelerationIncludingGravity: force }) => {
    if (typeof force?.x === "number") listener({ x: upward * force.x, y: upward * force.y, z: upward * force.z });
  };
  window.addEventListener("devicemotion", onMotion);
  return () => window.removeEventListener("devicemotion", onMotion);
}
