// Real touch events, through the browser's debugging protocol. Points are [x, y] on the page.
import { setTimeout as sleep } from "node:timers/promises";

const FRAME_MS = 16;
const LONG_PRESS_MS = 650;

const between = (from, to, share) => from.map((value, axis) => value + (to[axis] - value) * share);

/** The points of a line through `corners`, `steps` to each stretch, without the first. */
const along = (corners, steps) =>
  corners
    .slice(1)
    .flatMap((to, i) => Array.from({ length: steps }, (_, step) => between(corners[i], to, (step + 1) / steps)));

/** Fingers on a page's screen: {tap, doubleTap, drag, holdAndDrag, pinch}. */
export async function fingersOn(page) {
  const session = await page.context().newCDPSession(page);
  const send = (type, points) =>
    session.send("Input.dispatchTouchEvent", { type, touchPoints: points.map(([x, y], id) => ({ x, y, id })) });

  /** Each finger follows its own list of corners. `beforeLift` runs while they are still down. */
  async function stroke(paths, { steps = 8, holdMs = FRAME_MS, beforeLift } = {}) {
    await send(
      "touchStart",
      paths.map(([start]) => start),
    );
    await sleep(holdMs);
    const trails = paths.map((corners) => along(corners, steps));
    // A screen reports a finger once a frame, whether or not the page keeps up.
    const moves = [];
    for (const step of trails[0].keys()) {
      const points = trails.map((trail) => trail[step]);
      moves.push(send("touchMove", points));
      await sleep(FRAME_MS);
    }
    await Promise.all(moves);
    await beforeLift?.();
    await send("touchEnd", []);
  }

  const tap = (point) => Promise.all([send("touchStart", [point]), send("touchEnd", [])]);

  return {
    tap,
    doubleTap: (point) => Promise.all([tap(point), tap(point)]),
    drag: (corners, options) => stroke([corners], options),
    holdAndDrag: (corners, options) => stroke([corners], { ...options, holdMs: LONG_PRESS_MS }),
    /** Two fingers either side of a point, whose distance goes through `spans`. */
    pinch: ([x, y], spans, options) =>
      stroke(
        [-1, 1].map((side) => spans.map((span) => [x + (side * span) / 2, y])),
        options,
      ),
  };
}
