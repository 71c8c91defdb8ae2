import { readdir } from "node:fs/promises";
import { join } from "node:path";

/** Resolves to the paths of the files under the data folder's `parts`, or to none if there is no such folder. */
export async function filesUnder({ dataDir }, ...parts) {
  const entries = await readdir(join(dataDir, ...parts), { recursive: true, withFileTypes: true }).catch(() => []);
  return entries.filter((entry) => !entry.isDirectory()).map((entry) => join(entry.parentPath, entry.name));
}

export const filesOf = (storage, { accountId, id }) => filesUnder(storage, "files", accountId, id);
