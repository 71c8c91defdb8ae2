// Rendered scenes wait in a folder, where every thread, and the next run, can draw on them.
import { mkdirSync, readdirSync, readFileSync, renameSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { deserialize, serialize } from "node:v8";

// About 6.5 GB. Each further scene takes an old one's place.
const CAPACITY = 4000;

/** (folder) -> the paths of the scenes in it. */
export function shelvedIn(folder) {
  mkdirSync(folder, { recursive: true });
  return readdirSync(folder).flatMap((file) => (file.endsWith(".scene") ? join(folder, file) : []));
}

/** (folder, seed, its scene) -> the path at which it now lies. */
export function shelve(folder, seed, scene) {
  const path = join(folder, `${seed % CAPACITY}.scene`);
  writeFileSync(`${path}.part`, serialize(scene));
  renameSync(`${path}.part`, path);
  return path;
}

/** (path) -> the scene. */
export const sceneAt = (path) => deserialize(readFileSync(path));
