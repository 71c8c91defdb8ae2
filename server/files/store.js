import { randomUUID } from "node:crypto";
import { existsSync } from "node:fs";
import { mkdir, open, readdir, rename, rm, stat, writeFile } from "node:fs/promises";
import { dirname, join, resolve } from "node:path";
import { DiskReserve } from "./reserve.js";

const ABANDONED_AFTER_MS = 60 * 60 * 1000;

/** A file that lies in a backup until the backup is complete. */
export const UNFINISHED_BACKUP_MARK = "UNFINISHED";

/** Removes a file or a folder, if it is there. */
export const remove = (path) => rm(path, { recursive: true, force: true, maxRetries: 3 });

/** Makes a file, or a folder's list of entries, outlive a power cut. Windows cannot be asked for this by path. */
export async function flush(path) {
  if (process.platform === "win32") return;
  const handle = await open(path, "r");
  await handle.sync().finally(() => handle.close());
}

/** The folder that holds all of a measurement's files, relative to the store. */
export const measurementFolder = ({ accountId, id }) => `${accountId}/${id}`;

/**
 * The files in the data folder. Each is written under `incoming/` and then renamed into `files/`, so that a file in
 * its place is always whole.
 */
export class FileStore {
  #root;
  #incoming;

  constructor(dataDir, { reserveBytes = 0 } = {}) {
    this.reserve = new DiskReserve(dataDir, reserveBytes);
    this.#root = resolve(dataDir, "files");
    this.#incoming = resolve(dataDir, "incoming");
  }

  async prepare() {
    const dataDir = dirname(this.#root);
    if (existsSync(join(dataDir, UNFINISHED_BACKUP_MARK))) throw new Error(`${dataDir} is an unfinished backup.`);
    await mkdir(this.#root, { recursive: true, mode: 0o700 });
    await mkdir(this.#incoming, { recursive: true, mode: 0o700 });
    // Opening the database writes too.
    await this.reserve.hasRoom();
  }

  /** The full path of something in the store, such as a `measurementFolder`. */
  locate(...relativePath) {
    return join(this.#root, ...relativePath);
  }

  /** The full path of one of a measurement's files. */
  path(measurement, name) {
    return this.locate(measurementFolder(measurement), name);
  }

  /** An unused path to write to. The caller moves it into the store or removes it. */
  incomingPath() {
    return join(this.#incoming, randomUUID());
  }

  /** Has `produce(temporaryPath)` write a file, and moves it to `path`. Fails if that folder has been deleted. */
  async create(path, produce) {
    await this.reserve.requireRoom();
    const temporaryPath = this.incomingPath();
    try {
      await produce(temporaryPath);
      await rename(temporaryPath, path);
    } finally {
      await remove(temporaryPath);
    }
  }

  /** Adds a file to a measurement's folder. */
  write(measurement, name, bytes) {
    return this.create(this.path(measurement, name), (path) => writeFile(path, bytes, { flush: true }));
  }

  /** Moves an incoming folder into the store for good, over anything that an interrupted attempt left there. */
  async adopt(incomingFolder, folder) {
    const target = this.locate(folder);
    await remove(target);
    await mkdir(dirname(target), { recursive: true });
    await rename(incomingFolder, target);
    for (let path = target; path.startsWith(this.#root); path = dirname(path)) await flush(path);
  }

  /** Clears what a killed process left in `incoming/`. Recent entries may belong to another server, and stay. */
  async clearAbandoned() {
    for (const name of await readdir(this.#incoming)) {
      const path = join(this.#incoming, name);
      const details = await stat(path).catch(() => null);
      if (details && Date.now() - details.mtimeMs > ABANDONED_AFTER_MS) await remove(path);
    }
  }
}
