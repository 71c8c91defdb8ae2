import assert from "node:assert/strict";
import { existsSync } from "node:fs";
import fsPromises, { symlink } from "node:fs/promises";
import { syncBuiltinESMExports } from "node:module";
import { join } from "node:path";
import { test } from "node:test";
import { sql } from "kysely";
import { accepted, assertRefused, bundleForm, newSupervisor } from "./support/client.js";
import { filesUnder } from "./support/files.js";
import { useServer } from "./support/harness.js";
import { heldPhoto } from "./support/photos.js";
import { POSTGRES_URL } from "./support/storage.js";
import { until } from "./support/until.js";

const server = useServer({ requeueSeconds: 1 });

// Every write to this device fails as on a full disk.
const FULL_DEVICE = "/dev/full";
const withFullDevice = { skip: !existsSync(FULL_DEVICE) && `needs ${FULL_DEVICE}` };
const onSqlite = { skip: Boolean(POSTGRES_URL) && "only SQLite can be told that it is full" };

/** Has the next upload's file `name` lie on the full device. */
function fillDiskFor(t, name) {
  const { mkdir } = fsPromises;
  const spy = t.mock.method(fsPromises, "mkdir", async (folder) => {
    spy.mock.restore();
    syncBuiltinESMExports();
    await mkdir(folder);
    await symlink(FULL_DEVICE, join(folder, name));
  });
  syncBuiltinESMExports();
}

/** Keeps SQLite from growing, and resolves to the function that lifts the limit. */
async function fillDatabase() {
  await sql`vacuum`.execute(server.db);
  await sql`pragma max_page_count = 1`.execute(server.db);
  return () => sql`pragma max_page_count = 1000000`.execute(server.db);
}

async function assertRefusedThenAccepted(form, fill) {
  const client = await newSupervisor(server);
  const freeSpace = await fill();
  assertRefused(await client.upload(form), 507, "disk_full");
  assert.deepEqual((await client.sync()).measurements, []);
  assert.deepEqual(await filesUnder(server, "incoming"), []);
  assert.deepEqual(await filesUnder(server, "files", client.user.accountId), []);

  await freeSpace?.();
  assert.equal((await client.measure(form)).status, "draft");
}

for (const name of ["original", "thumbnail.jpg"]) {
  test(`no room for the ${name} is a clear error, and the upload can be repeated`, withFullDevice, (t) =>
    assertRefusedThenAccepted(bundleForm(), () => fillDiskFor(t, name)),
  );
}

test("no room for the row is a clear error, and the upload can be repeated", onSqlite, () =>
  assertRefusedThenAccepted(bundleForm({ notes: "木".repeat(2000) }), fillDatabase),
);

test("an analysis whose result finds no room is stored once there is some", onSqlite, async (t) => {
  const client = await newSupervisor(server);
  const { photo, release } = heldPhoto(server.dataDir, { boards: 100 });
  const uploaded = accepted(await client.upload({}, photo));
  const freeSpace = await fillDatabase();
  const logged = t.mock.method(server.log, "error");
  await release();
  await until("the result has been refused", () => logged.mock.callCount() > 0);
  assert.deepEqual(await client.reload(uploaded), uploaded);

  await freeSpace();
  const draft = await client.analysed(uploaded);
  assert.deepEqual([draft.status, draft.boardCount, draft.attempts], ["draft", 100, 1]);
});
