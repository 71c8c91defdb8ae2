// A scene's file holds its board numbers, then its pixels, then its labels as JSON, then the length of that JSON.
// Nothing is compressed, since the trainer opens a scene for every crop.
import { readdirSync, readFileSync, renameSync, writeFileSync } from "node:fs";
import { join } from "node:path";

/** (folder, seed, scene) -> saves it whole or not at all, so that a running trainer never reads half of one. */
export function saveScene(folder, seed, { width, height, boards, ends, pixels }) {
  const labels = Buffer.from(JSON.stringify({ width, height, boards }));
  const path = join(folder, `${seed}.scene`);
  writeFileSync(
    `${path}.part`,
    Buffer.concat([
      Buffer.from(ends.buffer),
      Buffer.from(pixels.buffer),
      labels,
      Buffer.from(Uint32Array.of(labels.length).buffer),
    ]),
  );
  renameSync(`${path}.part`, path);
}

/** (folder) -> the paths of its scenes. */
export const listScenes = (folder) =>
  readdirSync(folder)
    .filter((name) => name.endsWith(".scene"))
    .map((name) => join(folder, name));

/** (path) -> {width, height, boards, ends, pixels} */
export function loadScene(path) {
  const bytes = readFileSync(path);
  const labels = JSON.parse(bytes.subarray(-4 - bytes.readUInt32LE(bytes.length - 4), -4));
  const area = labels.width * labels.height;
  return {
    ...labels,
    ends: new Uint16Array(bytes.buffer, bytes.byteOffset, area),
    pixels: bytes.subarray(2 * area, 5 * area),
  };
}
