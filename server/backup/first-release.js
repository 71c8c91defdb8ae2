// The first release had no timeline to leave out of its backups, so they are known by what its snapshots left behind.
import { existsSync } from "node:fs";
import { sqlitePath } from "../database/sqlite.js";
import { dumpPath, withSqlite } from "./snapshots.js";

/** Whether a data folder came from `lumber backup`. Ask before the database is opened, which puts SQLite in WAL mode. */
export function cameFromBackup({ databaseUrl, dataDir }) {
  if (databaseUrl) return existsSync(dumpPath(dataDir));
  const path = sqlitePath(dataDir);
  return (
    existsSync(path) && withSqlite(path, (database) => database.pragma("journal_mode", { simple: true })) !== "wal"
  );
}

/** Resolves to whether a database that has not been migrated yet is from before timelines. */
export async function predatesTimelines(db) {
  const names = (await db.introspection.getTables()).map((table) => table.name);
  return names.includes("accounts") && !names.includes("timeline");
}
