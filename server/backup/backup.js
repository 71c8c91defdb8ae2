import { existsSync } from "node:fs";
import { constants, copyFile, mkdir, readdir, rm, writeFile } from "node:fs/promises";
import { dirname, join } from "node:path";
import { FileStore, flush, remove, UNFINISHED_BACKUP_MARK } from "../files/store.js";
import { photoFolder } from "../photos/library.js";
import { ORIGINAL_FILE } from "../photos/renditions.js";
import { snapshotPostgres, snapshotSqlite } from "./snapshots.js";

/** Only originals are copied: the server draws the other sizes again. Resolves to whether the photo was there. */
async function copyPhoto(source, target, folder) {
  const [from, to] = [source, target].map((store) => store.locate(folder, ORIGINAL_FILE));
  await mkdir(dirname(to), { recursive: true });
  try {
    await copyFile(from, to, constants.COPYFILE_FICLONE);
    return true;
  } catch (error) {
    if (existsSync(from)) throw error;
    await remove(dirname(to));
    return false;
  }
}

async function createEmptyFolder(path) {
  await mkdir(path, { recursive: true, mode: 0o700 });
  if ((await readdir(path)).length > 0) throw new Error(`${path} is not empty. Name a new folder for each backup.`);
}

/**
 * Copies a server's database and photos into `targetDir`, which is then a data folder itself. The server may be
 * running. Resolves to `{photoCount, missingPhotos}`; the latter are folders whose photo the server has lost.
 */
export async function createBackup(storage, targetDir) {
  const takeSnapshot = storage.databaseUrl ? snapshotPostgres : snapshotSqlite;
  const [source, target] = [storage.dataDir, targetDir].map((dataDir) => new FileStore(dataDir));
  await createEmptyFolder(targetDir);
  const mark = join(targetDir, UNFINISHED_BACKUP_MARK);
  await target.prepare();
  await writeFile(mark, "", { flush: true });

  const copied = new Set();
  const missing = new Set();
  let folders;
  let missedBefore;
  // A photo may be deleted or retaken between the snapshot and its copying. The next snapshot no longer names it, so
  // only a photo that is missing and still named has really been lost.
  do {
    missedBefore = missing.size;
    folders = (await takeSnapshot(storage, targetDir)).map(photoFolder);
    for (const folder of folders.filter((name) => !copied.has(name) && !missing.has(name))) {
      const wasThere = await copyPhoto(source, target, folder);
      (wasThere ? copied : missing).add(folder);
    }
  } while (missing.size > missedBefore);

  const named = new Set(folders);
  for (const folder of [...copied].filter((name) => !named.has(name))) await remove(target.locate(folder));
  for (const name of await readdir(targetDir, { recursive: true })) await flush(join(targetDir, name));
  await rm(mark);

  const missingPhotos = folders.filter((folder) => missing.has(folder));
  return { photoCount: folders.length - missingPhotos.length, missingPhotos };
}
