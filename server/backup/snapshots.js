// Each function copies a live database into `targetDir` as it was at one moment, and resolves to the
// `{accountId, id, photoId}` of the measurements in that copy. The copy lacks the row of timeline.js.
import { execFile } from "node:child_process";
import { rm } from "node:fs/promises";
import { join } from "node:path";
import { promisify } from "node:util";
import Sqlite from "better-sqlite3";
import pg from "pg";
import { sqlitePath } from "../database/sqlite.js";

const LIST_PHOTOS = 'select account_id as "accountId", id, photo_id as "photoId" from measurements';

/** Where a backup keeps its copy of a PostgreSQL database. */
export const dumpPath = (backupDir) => join(backupDir, "postgres.dump");

export function withSqlite(path, use) {
  const database = new Sqlite(path, { fileMustExist: true });
  try {
    return use(database);
  } finally {
    database.close();
  }
}

export async function snapshotSqlite({ dataDir }, targetDir) {
  const copy = sqlitePath(targetDir);
  await rm(copy, { force: true });
  // SQLite's backup API starts again whenever the server writes. This reads once, and holds up no writer.
  withSqlite(sqlitePath(dataDir), (live) => live.prepare("vacuum into ?").run(copy));
  return withSqlite(copy, (database) => {
    // A backup before an upgrade is of a database that has not been migrated.
    if (database.pragma("table_info(timeline)").length > 0) database.exec("delete from timeline");
    return database.prepare(LIST_PHOTOS).all();
  });
}

async function runPgDump(databaseUrl, flags) {
  // Other users of the machine can read a command line, so the password travels in the environment.
  const address = new URL(databaseUrl);
  const env = { ...process.env, ...(address.password && { PGPASSWORD: decodeURIComponent(address.password) }) };
  address.password = "";
  try {
    await promisify(execFile)("pg_dump", [...flags, address.href], { env });
  } catch (cause) {
    const reason = cause.code === "ENOENT" ? "it is not installed" : cause.stderr.trim();
    throw new Error(`pg_dump failed: ${reason}`, { cause });
  }
}

export async function snapshotPostgres({ databaseUrl }, targetDir) {
  const client = new pg.Client(databaseUrl);
  await client.connect();
  try {
    await client.query("begin isolation level repeatable read read only");
    const { rows } = await client.query("select pg_export_snapshot() as name");
    await runPgDump(databaseUrl, [
      "--format=custom",
      `--snapshot=${rows[0].name}`,
      // The jobs are made again from the rows.
      "--exclude-schema=pgboss",
      "--exclude-table-data=timeline",
      `--file=${dumpPath(targetDir)}`,
    ]);
    return (await client.query(LIST_PHOTOS)).rows;
  } finally {
    await client.end();
  }
}
