import assert from "node:assert/strict";
import { cp, readFile } from "node:fs/promises";
import { join } from "node:path";
import { test } from "node:test";
import { CamelCasePlugin, Kysely, Migrator } from "kysely";
import { createBackup } from "../backup/backup.js";
import { recoverIfRestored } from "../backup/timeline.js";
import { openDatabase } from "../database/open.js";
import { postgresDialect } from "../database/postgres.js";
import { startServer } from "../server.js";
import { assertRefused, Client, signIn } from "./support/client.js";
import { restoreBackup } from "./support/restore.js";
import { TEST_SETTINGS } from "./support/settings.js";
import { createStorage } from "./support/storage.js";

const RELEASE = join(import.meta.dirname, "releases", "0.1.0-a3a8428");
const ITS_MIGRATIONS = ["001-accounts", "002-measurements", "003-integration-and-help"];
const onPostgres = Boolean(process.env.TEST_DATABASE_URL);

/** Resolves to the storage that `fill` has filled, and to that of its restored backup. */
async function liveAndRestored(t, fill) {
  const live = await createStorage();
  t.after(live.remove);
  await fill(live);
  await createBackup(live, join(live.dataDir, "backup"));
  return [live, await restoreBackup(join(live.dataDir, "backup"))];
}

test("the first release's backup of SQLite starts as a restored one", { skip: onPostgres }, async (t) => {
  const [, restored] = await liveAndRestored(t, ({ dataDir }) =>
    cp(join(RELEASE, "data"), dataDir, { recursive: true }),
  );
  const server = await startServer({ ...TEST_SETTINGS, ...restored });
  t.after(() => server.close().then(restored.remove));

  const before = JSON.parse(await readFile(join(RELEASE, "expected.json")));
  assertRefused(await new Client(server, before).get("/me"), 401, "unauthenticated");
  const measurer = await signIn(server, before.email, before.password);
  assertRefused(await measurer.get(`/measurements?since=${before.feed.cursor}`), 422, "invalid_cursor");
});

test(
  "its dump of PostgreSQL counts as a restore once, and its live database never",
  { skip: !onPostgres },
  async (t) => {
    const [live, restored] = await liveAndRestored(t, async ({ databaseUrl }) => {
      const db = new Kysely({ dialect: postgresDialect(databaseUrl), plugins: [new CamelCasePlugin()] });
      const load = async (name) => [name, await import(`../database/migrations/${name}.js`)];
      const getMigrations = async () => Object.fromEntries(await Promise.all(ITS_MIGRATIONS.map(load)));
      assert.ifError((await new Migrator({ db, provider: { getMigrations } }).migrateToLatest()).error);
      await db.destroy();
    });
    t.after(restored.remove);

    const recoveries = [];
    for (const storage of [live, restored, restored]) {
      const db = await openDatabase(storage);
      recoveries.push(await recoverIfRestored(db));
      await db.destroy();
    }
    assert.deepEqual(recoveries, [false, true, false]);
  },
);
