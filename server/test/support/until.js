import { setTimeout as sleep } from "node:timers/promises";

/** Resolves to the first truthy result of `check`. The deadline is only there to end a run that has hung. */
export async function until(description, check, { seconds = 120 } = {}) {
  const deadline = Date.now() + seconds * 1000;
  for (let pauseMs = 5; Date.now() < deadline; pauseMs = Math.min(pauseMs * 1.5, 250)) {
    const result = await check();
    if (result) return result;
    await sleep(pauseMs);
  }
  throw new Error(`Gave up waiting until ${description}`);
}
