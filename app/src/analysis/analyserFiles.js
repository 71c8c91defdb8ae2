// The phone's copy of the analyser: the script, runtime and networks that scripts/build-analyser.js lists.
import { z } from "zod";
import { analyserSource } from "../device/analyser";
import { documents } from "../device/files";

const FOLDER = "analyser";
const MANIFEST = "manifest.json";
const TIMEOUT_MS = 600_000;

const manifestSchema = z.record(z.string(), z.object({ name: z.string().regex(/^\w+\.\w+$/), size: z.int() }));

const pathOf = (name) => `${FOLDER}/${name}`;

async function download(name) {
  const response = await fetch(`${analyserSource()}/${pathOf(name)}`, { signal: AbortSignal.timeout(TIMEOUT_MS) });
  if (!response.ok) throw new Error(`The server has no ${pathOf(name)}`);
  return response;
}

/** Resolves to the paths of the analyser's files by their role, or to null until the phone has them all. */
export async function storedAnalyser() {
  const manifest = JSON.parse(await documents.readText(pathOf(MANIFEST)));
  return manifest && Object.fromEntries(Object.entries(manifest).map(([role, { name }]) => [role, pathOf(name)]));
}

/** Fetches what the phone lacks of the server's release. The earlier one serves until the new one is whole. */
export async function fetchAnalyser() {
  const manifest = manifestSchema.parse(await (await download(MANIFEST)).json());
  const held = await documents.list(FOLDER);
  const files = Object.values(manifest);
  for (const { name, size } of files.filter((file) => !held.includes(file.name))) {
    const bytes = new Uint8Array(await (await download(name)).arrayBuffer());
    // A Wi-Fi login page can stand in for any file.
    if (bytes.length !== size) throw new Error(`Something else came in place of ${pathOf(name)}`);
    await documents.write(pathOf(name), bytes);
  }
  await documents.write(pathOf(MANIFEST), JSON.stringify(manifest));
  const outdated = held.filter((name) => name !== MANIFEST && !files.some((file) => file.name === name));
  await Promise.all(outdated.map((name) => documents.remove(pathOf(name))));
}
