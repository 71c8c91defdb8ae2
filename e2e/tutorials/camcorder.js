import { execFile } from "node:child_process";
import { mkdtemp, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { promisify } from "node:util";

// H.264 plays on every phone and browser; these settings keep half a minute of screen under half a megabyte.
const ENCODING = "-vf fps=20,scale=540:-2 -c:v libx264 -preset slow -crf 30 -pix_fmt yuv420p -movflags +faststart";

/** In the page: draws a disc under each finger, which a screen recording would not show. */
function showFingers() {
  const discs = new Map();
  const follow = ({ pointerId, clientX, clientY }) => {
    discs.get(pointerId)?.style.setProperty("translate", `${clientX - 20}px ${clientY - 20}px`);
  };
  const press = (event) => {
    const disc = document.body.appendChild(document.createElement("div"));
    disc.style.cssText = `position: fixed; inset: 0; width: 36px; height: 36px; z-index: 99999; pointer-events: none;
      border: 2px solid white; border-radius: 50%; background: rgb(255 149 0 / 70%); transition: opacity 0.3s 0.3s`;
    discs.set(event.pointerId, disc);
    follow(event);
  };
  const lift = ({ pointerId }) => {
    const disc = discs.get(pointerId);
    requestAnimationFrame(() => requestAnimationFrame(() => disc?.style.setProperty("opacity", 0)));
  };
  addEventListener("pointerdown", press, true);
  addEventListener("pointermove", follow, true);
  addEventListener("pointerup", lift, true);
}

async function encode(frames, end, path) {
  const folder = await mkdtemp(join(tmpdir(), "lumber-film-"));
  const list = [];
  for (const [index, { jpeg, time }] of frames.entries()) {
    await writeFile(join(folder, `${index}.jpg`), jpeg);
    list.push(`file ${index}.jpg`, `duration ${((frames[index + 1]?.time ?? end) - time).toFixed(4)}`);
  }
  // ffmpeg ignores the duration of the last entry.
  list.push(`file ${frames.length - 1}.jpg`);
  await writeFile(join(folder, "frames.txt"), list.join("\n"));
  await promisify(execFile)("ffmpeg", ["-y", "-f", "concat", "-i", "frames.txt", ...ENCODING.split(" "), path], {
    cwd: folder,
  });
  await rm(folder, { recursive: true });
}

/** Films a page. Resolves to {seconds(), stop(path)}: the time filmed so far, and the end, which writes an MP4. */
export async function startFilming(page) {
  await page.evaluate(showFingers);
  const session = await page.context().newCDPSession(page);
  const frames = [];
  const start = performance.now();
  const seconds = () => (performance.now() - start) / 1000;

  session.on("Page.screencastFrame", ({ data, sessionId }) => {
    frames.push({ jpeg: Buffer.from(data, "base64"), time: frames.length === 0 ? 0 : seconds() });
    // The last frames may come in as the page closes.
    session.send("Page.screencastFrameAck", { sessionId }).catch(() => {});
  });
  await session.send("Page.startScreencast", { format: "jpeg", quality: 90 });

  async function stop(path) {
    await session.send("Page.stopScreencast");
    await encode(frames, seconds(), path);
  }
  return { seconds, stop };
}
