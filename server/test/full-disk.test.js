import assert from "node:assert/strict";
import { existsSync, statSync } from "node:fs";
import fsPromises, { symlink } from "node:fs/promises";
import { syncBuiltinESMExports } from "node:module";
import { join } from "node:path";
import { test } from "node:test";
import { sql } from "kysely";
import { accepted, assertRefused, bundleForm, newSupervisor, signIn } from "./support/client.js";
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

/** Has the disk report `freeBytes`, and as much more as the server frees by giving up its reserve. */
function leaveFree(t, freeBytes) {
  const reserved = () => (existsSync(join(server.dataDir, "reserve")) ? 0 : server.app.settings.reserveBytes);
  const spy = t.mock.method(fsPromises, "statfs", async () => ({ bsize: 1, bavail: freeBytes + reserved() }));
  syncBuiltinESMExports();
  return () => {
    spy.mock.restore();
    syncBuiltinESMExports();
  };
}

test("a full disk shows in the health check, and keeps room for signing in and deleting", async (t) => {
  const supervisor = await newSupervisor(server);
  const draft = await supervisor.measure();
  const reserve = join(server.dataDir, "reserve");
  assert.equal(statSync(reserve).size, server.app.settings.reserveBytes);

  const freeSpace = leaveFree(t, 0);
  t.after(freeSpace);
  const again = await signIn(server, supervisor.user.email);
  assert.ok(!existsSync(reserve));
  assertRefused(await server.client().get("/health"), 507, "disk_full");
  assertRefused(await again.upload({}, Buffer.alloc(8e6)), 507, "disk_full");
  assertRefused(await again.put(`/measurements/${draft.id}`, { version: draft.version }), 507, "disk_full");
  assertRefused(await again.get(draft.previewUrl), 507, "disk_full");
  accepted(await again.get(accepted(await again.post(`/measurements/${draft.id}/exports`, { format: "csv" })).url));
  accepted(await again.delete(`/measurements/${draft.id}`));

  freeSpace();
  accepted(await server.client().get("/health"));
  assert.ok(existsSync(reserve));
  await again.measure();
});

test("SQLite flushes the drive's own cache", onSqlite, async () => {
  assert.deepEqual((await sql`select * from pragma_synchronous`.execute(server.db)).rows, [{ synchronous: 2 }]);
  assert.deepEqual((await sql`pragma fullfsync`.execute(server.db)).rows, [{ fullfsync: 1 }]);
});
