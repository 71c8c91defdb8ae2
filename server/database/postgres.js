import { PostgresDialect } from "kysely";
import pg from "pg";

const ignore = () => {};

/** The Kysely dialect for the PostgreSQL database at `connectionString`. */
export function postgresDialect(connectionString) {
  const types = new pg.TypeOverrides();
  types.setTypeParser(pg.types.builtins.INT8, Number);
  const pool = new pg.Pool({ connectionString, types });
  // A connection that breaks fails its query and is replaced. Unheard, its error event would end the process.
  pool.on("error", ignore).on("connect", (client) => client.on("error", ignore));
  return new PostgresDialect({ pool });
}
