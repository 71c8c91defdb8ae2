// Each folder in releases/ is a data folder that an earlier release wrote, with what that release answered about it.
import assert from "node:assert/strict";
import { readdirSync } from "node:fs";
import { cp, readFile } from "node:fs/promises";
import { join } from "node:path";
import { test } from "node:test";
import Sqlite from "better-sqlite3";
import { sql } from "kysely";
import { isHandEdited, isUnchecked } from "../../core/review.js";
import { openDatabase } from "../database/open.js";
import { sqlitePath } from "../database/sqlite.js";
import { startServer } from "../server.js";
import { accepted, Client, signIn } from "./support/client.js";
import { newLoad, ship, stockRows } from "./support/loads.js";
import { TEST_SETTINGS } from "./support/settings.js";
import { createStorage } from "./support/storage.js";

const RELEASES_DIR = join(import.meta.dirname, "releases");
const releases = readdirSync(RELEASES_DIR).filter((name) => /^\d/.test(name));

/** `actual` without the fields that `expected` lacks, since a later release may add some. */
function trimTo(expected, actual) {
  if (Array.isArray(expected) && Array.isArray(actual)) return actual.map((item, i) => trimTo(expected[i], item));
  if (!expected || !actual || typeof expected !== "object") return actual;
  return Object.fromEntries(Object.keys(expected).map((key) => [key, trimTo(expected[key], actual[key])]));
}

const assertStillHas = (actual, expected) => assert.deepEqual(trimTo(expected, actual), expected);

/** `prepare(database)` may first change the SQLite file, as that release could have. */
async function openRelease(t, release, prepare = () => {}) {
  const storage = await createStorage({ postgres: false });
  await cp(join(RELEASES_DIR, release, "data"), storage.dataDir, { recursive: true });
  const database = new Sqlite(sqlitePath(storage.dataDir));
  prepare(database);
  database.close();
  const server = await startServer({ ...TEST_SETTINGS, ...storage });
  t.after(() => server.close().then(storage.remove));
  return { server, expected: JSON.parse(await readFile(join(RELEASES_DIR, release, "expected.json"))) };
}

for (const release of releases) {
  test(`the data of release ${release} reads as it did`, async (t) => {
    const { server, expected } = await openRelease(t, release);
    const supervisor = new Client(server, expected);
    assertStillHas(accepted(await supervisor.get("/team")).users, expected.users);
    assertStillHas(accepted(await supervisor.get("/account")), expected.account);
    assert.deepEqual((await supervisor.sync()).deletedIds, expected.feed.deletedIds);
    assert.deepEqual((await supervisor.sync(expected.feed.cursor)).measurements, []);
    for (const measurement of expected.feed.measurements) {
      assertStillHas(await supervisor.reload(measurement), measurement);
      accepted(await supervisor.get(measurement.photoUrl));
    }

    assert.ok(accepted(await supervisor.get("/integration")).webhook.url);
    const published = accepted(await new Client(server, { token: expected.apiKey }).get("/api/v1/measurements"));
    assert.deepEqual(
      published.measurements.map(({ bundleCode }) => bundleCode),
      ["1"],
    );
  });

  test(`the team of release ${release} has its joins in the log, and its open invite`, async (t) => {
    const { server, expected } = await openRelease(t, release);
    const supervisor = new Client(server, expected);
    const { events } = accepted(await supervisor.get("/team/log"));
    const arrivals = events.filter(({ kind }) => ["founded", "joined"].includes(kind));
    assert.deepEqual(arrivals.map(({ toUser }) => toUser).sort(), expected.users.map(({ id }) => id).sort());
    assert.deepEqual(accepted(await supervisor.get("/integration")).keyKnownTo, []);
    const invites = await server.app.db.selectFrom("invites").select("code").where("usedBy", "is", null).execute();
    assert.equal(invites[0]?.code, expected.inviteCode);
  });

  test(`the bundles of release ${release} are asked nothing, and show their doubts and edits`, async (t) => {
    const { server, expected } = await openRelease(t, release);
    const supervisor = new Client(server, expected);
    for (const { id, status, version, boards } of expected.feed.measurements) {
      const { questions, doubtCount, handEditCount, leftOut } = await supervisor.reload({ id });
      assert.deepEqual([questions, leftOut], [[], []]);
      assert.equal(doubtCount, boards.filter(isUnchecked).length);
      assert.equal(handEditCount, boards.filter(isHandEdited).length);
      if (status !== "draft") continue;
      const edited = await supervisor.edit({ id, version }, { lumberType: "unedged", thicknessMm: 60 });
      assert.deepEqual([edited.questions, edited.doubtCount], [[], doubtCount]);
    }
  });

  test(`the bundles of release ${release} are counted as measured, to the same figures`, async (t) => {
    const { server, expected } = await openRelease(t, release);
    const supervisor = new Client(server, expected);
    for (const { id, boardCount, volumeM3, boardFeet } of expected.feed.measurements) {
      const { grid, ...headline } = (await supervisor.reload({ id })).tally;
      assert.deepEqual(headline, { rule: "measured", pieces: boardCount, volumeM3, boardFeet });
      assert.ok(Math.abs(grid.rows.reduce((total, row) => total + row.volumeM3, 0) - volumeM3) < 1e-12);
    }
  });

  test(`the stock of release ${release} is known from its submission on, and can be shipped`, async (t) => {
    const { server, expected } = await openRelease(t, release);
    const supervisor = new Client(server, expected);
    const bundle = expected.feed.measurements.find(({ bundleCode }) => bundleCode === "1");
    const { species, thicknessMm, boardCount: pieces, volumeM3, boardFeet, submittedAt } = bundle;
    assertStillHas(await stockRows(supervisor), [{ species, thicknessMm, bundles: 1, pieces, volumeM3, boardFeet }]);
    assert.deepEqual(await stockRows(supervisor, new Date(Date.parse(submittedAt) - 1).toISOString()), []);
    assert.equal((await stockRows(supervisor, bundle.updatedAt))[0].volumeM3, volumeM3);
    accepted(await ship(supervisor, await newLoad(supervisor, [bundle])));
    assert.deepEqual(await stockRows(supervisor), []);
  });

  test(`work can go on with the data of release ${release}`, async (t) => {
    const { server, expected } = await openRelease(t, release);
    const measurer = await signIn(server, expected.email, expected.password);
    const draft = expected.feed.measurements.find(({ status }) => status === "draft");
    const edited = await measurer.edit(draft, { defaultLengthMm: draft.defaultLengthMm / 2 });
    assert.equal(edited.volumeM3.toFixed(6), (draft.volumeM3 / 2).toFixed(6));

    assert.deepEqual(accepted(await measurer.post("/account/bundle-numbers", { count: 1 })).numbers, [11]);
    const next = await measurer.measure({ bundleCode: "11" });
    assert.deepEqual((await measurer.sync(expected.feed.cursor)).measurements, [edited, next]);
  });
}

test("a supervisor who handed over before transfers were recorded is still known as a former one", async (t) => {
  const handOver = `
    update accounts set supervisor_id = (select id from users where display_name = 'Measurer');
    update invites set expires_at = '2999-01-01T00:00:00.000Z'`;
  const { server, expected } = await openRelease(t, "0.1.0-a3a8428", (database) => database.exec(handOver));
  const successor = await signIn(server, expected.email, expected.password);
  const founder = expected.users.find(({ role }) => role === "supervisor");
  assert.equal(accepted(await successor.get("/team")).invites.length, 1);
  assert.deepEqual(accepted(await successor.post(`/team/users/${founder.id}/deactivate`)).invites, []);
  assert.deepEqual(accepted(await successor.get("/integration")).keyKnownTo, [founder.displayName]);
});

test("a database that a later release has migrated is refused", async (t) => {
  const storage = await createStorage();
  t.after(storage.remove);
  const db = await openDatabase(storage);
  await sql`insert into kysely_migration values ('999-later', '2999-01-01T00:00:00.000Z')`.execute(db);
  await db.destroy();
  await assert.rejects(openDatabase(storage), /could not be opened: .*999-later/);
});
