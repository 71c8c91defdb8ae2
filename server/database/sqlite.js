import { mkdirSync } from "node:fs";
import { join } from "node:path";
import Sqlite from "better-sqlite3";
import { SqliteAdapter, SqliteDialect, SqliteDriver } from "kysely";

/** Where a data folder keeps its SQLite database. */
export const sqlitePath = (dataDir) => join(dataDir, "lumber.sqlite");

/** The Kysely dialect for the database in `dataDir`, which is created if need be. */
export function sqliteDialect(dataDir) {
  mkdirSync(dataDir, { recursive: true, mode: 0o700 });
  const database = new Sqlite(sqlitePath(dataDir));
  database.pragma("journal_mode = WAL");
  // With FULL a commit is on the disk before its reply is sent, so it outlives a power cut.
  database.pragma("synchronous = FULL");
  // On macOS an ordinary fsync leaves the data in the drive's cache.
  database.pragma("fullfsync = ON");
  database.pragma("foreign_keys = ON");

  class Driver extends SqliteDriver {
    // On a full disk SQLite has rolled back already, and the error of a second rollback would hide the cause.
    async rollbackTransaction(connection) {
      if (database.inTransaction) await super.rollbackTransaction(connection);
    }
  }

  class Adapter extends SqliteAdapter {
    // Makes Kysely migrate inside a transaction, so that a crash cannot leave half of a migration.
    get supportsTransactionalDdl() {
      return true;
    }
  }

  class Dialect extends SqliteDialect {
    createDriver = () => new Driver({ database });
    createAdapter = () => new Adapter();
  }

  return new Dialect({ database });
}
