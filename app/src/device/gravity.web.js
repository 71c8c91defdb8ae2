/** The browser's twin of gravity.js. A browser that withholds the sensor sends nothing, and no level is shown. */
export function watchUp(listener) {
  const onMotion = ({ accelerationIncludingGravity: up }) => {
    if (typeof up?.x === "number") listener({ x: up.x, y: up.y, z: up.z });
  };
  window.addEventListener("devicemotion", onMotion);
  return () => window.removeEventListener("devicemotion", onMotion);
}
