import { CamelCasePlugin, Kysely } from "kysely";
import { cameFromBackup, predatesTimelines } from "../backup/first-release.js";
import { markAsRestored } from "../backup/timeline.js";
import { migrate } from "./migrate.js";
import { postgresDialect } from "./postgres.js";
import { sqliteDialect } from "./sqlite.js";

/** Opens PostgreSQL if there is a `databaseUrl`, else SQLite in `dataDir`, and migrates it. Resolves to a Kysely. */
export async function openDatabase({ databaseUrl, dataDir }) {
  const isBackup = cameFromBackup({ databaseUrl, dataDir });
  const dialect = databaseUrl ? postgresDialect(databaseUrl) : sqliteDialect(dataDir);
  const db = new Kysely({ dialect, plugins: [new CamelCasePlugin()] });
  try {
    const isUnmarkedBackup = isBackup && (await predatesTimelines(db));
    await migrate(db);
    if (isUnmarkedBackup) await markAsRestored(db);
  } catch (error) {
    await db.destroy();
    throw error;
  }
  return db;
}
