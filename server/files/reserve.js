// Signing in and deleting both write, so on a full disk nobody could clear it. The server therefore stops storing
// before the disk is full, and holds a file that it gives up then, in case something else has taken the rest.
import { randomBytes } from "node:crypto";
import { rm, stat, statfs, writeFile } from "node:fs/promises";
import { join } from "node:path";
import { ApiError } from "../errors.js";

// How many times the file's size must be free besides it. Uploads under way and the database's log take from this.
const MARGIN = 4;

// The file system's codes, SQLite's and PostgreSQL's.
const DISK_FULL_CODES = new Set(["ENOSPC", "EDQUOT", "SQLITE_FULL", "53100"]);
export const isDiskFull = (error) => DISK_FULL_CODES.has(error.code);

export class DiskReserve {
  #dataDir;
  #path;
  #bytes;
  #checking = null;

  constructor(dataDir, bytes) {
    this.#dataDir = dataDir;
    this.#path = join(dataDir, "reserve");
    this.#bytes = bytes;
  }

  /** Resolves to whether there is room to store more. Gives up the file if not, and takes it again if there is. */
  hasRoom() {
    return (this.#checking ??= this.#check().finally(() => (this.#checking = null)));
  }

  async requireRoom() {
    if (!(await this.hasRoom())) throw new ApiError("disk_full");
  }

  async #check() {
    const { bavail, bsize } = await statfs(this.#dataDir);
    const { size: heldBytes } = await stat(this.#path).catch(() => ({ size: 0 }));
    const hasRoom =
      bavail * bsize + heldBytes >= (MARGIN + 1) * this.#bytes && (heldBytes >= this.#bytes || (await this.#take()));
    if (!hasRoom) await rm(this.#path, { force: true });
    return hasRoom;
  }

  /** Resolves to whether the file fitted. A quota does not show in the disk's free space. */
  async #take() {
    try {
      // Random, so that it takes its room on a file system that compresses.
      await writeFile(this.#path, randomBytes(this.#bytes));
      return true;
    } catch (error) {
      if (isDiskFull(error)) return false;
      throw error;
    }
  }
}

/** The onRequest hook that leaves the last room to deletions, and to routes with `config.worksWhenFull`. */
export async function refuseWritesWhenFull({ method, is404, routeOptions, server }) {
  if (is404 || ["GET", "HEAD", "OPTIONS"].includes(method)) return;
  const hasRoom = await server.files.reserve.hasRoom();
  if (!hasRoom && method !== "DELETE" && !routeOptions.config.worksWhenFull) throw new ApiError("disk_full");
}
