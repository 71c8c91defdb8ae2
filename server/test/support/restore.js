import { execFile } from "node:child_process";
import { cp } from "node:fs/promises";
import { join } from "node:path";
import { promisify } from "node:util";
import { createStorage } from "./storage.js";

/** Restores a backup as the manual says, and resolves to the storage that holds it. */
export async function restoreBackup(backupDir) {
  const storage = await createStorage();
  await cp(backupDir, storage.dataDir, { recursive: true });
  if (storage.databaseUrl) {
    const dump = join(storage.dataDir, "postgres.dump");
    await promisify(execFile)("pg_restore", ["--no-owner", "--dbname", storage.databaseUrl, dump]);
  }
  return storage;
}
