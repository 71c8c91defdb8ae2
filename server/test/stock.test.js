import assert from "node:assert/strict";
import { test } from "node:test";
import { setTimeout } from "node:timers/promises";
import fc from "fast-check";
import { up } from "../database/migrations/007-stock-and-loads.js";
import { accepted, assertRefused, newSupervisor } from "./support/client.js";
import { useServer } from "./support/harness.js";
import { newLoad, newPack, postLoad, ship, stockRows, unship } from "./support/loads.js";

const server = useServer();

/** Resolves to a time that is after every change so far, and before the next. */
async function moment() {
  const now = new Date().toISOString();
  await setTimeout(2);
  return now;
}

const inWords = (rows) => rows.map((row) => `${row.species}|${row.thicknessMm}|${row.grade}|${row.bundles}`);

test("stock is what is submitted or locked, by product, whatever the case and spaces of its names", async () => {
  const { supervisor, measurer } = await server.newTeam();
  const oak = { thicknessMm: 25.4, tallyRule: "nhla" };
  const first = await newPack(measurer, { ...oak, bundleCode: "10", species: "Red oak", grade: "1 Com" });
  await newPack(measurer, { ...oak, bundleCode: "9", species: "Red oak", grade: "1COM" });
  const third = await newPack(measurer, { ...oak, bundleCode: "11", species: " RED  OAK", grade: "1 Com" });
  await supervisor.move(third, "locked");
  await newPack(measurer, { species: "redoak" });
  await newPack(measurer, { species: "Ёлка", grade: "А" });
  await newPack(measurer, { species: "ёлка", grade: "а" });
  await measurer.measure({ species: "A draft" });
  await supervisor.move(await newPack(measurer, { species: "Archived" }), "archived");
  await newPack(await newSupervisor(server), { species: "A stranger's" });

  const { rows, totals } = accepted(await measurer.get("/stock"));
  assert.deepEqual(inWords(rows), ["Red oak|25.4|1 Com|3", "Red oak|38|null|1", "Ёлка|38|А|2"]);
  assert.deepEqual([rows[0].pieces, rows[0].boardFeet, totals.bundles], [60, 3 * first.tally.boardFeet, 6]);
  const { bundles } = accepted(await measurer.get("/stock/bundles?species=red+oak&grade=1com&thicknessMm=25.4"));
  assert.deepEqual(
    bundles.map(({ bundleCode }) => bundleCode),
    ["9", "10", "11"],
  );

  const lists = { species: ["Red Oak"], grades: ["1 COM", "FAS", "1com", " "] };
  assertRefused(await measurer.put("/account", lists), 403, "supervisor_only");
  accepted(await supervisor.put("/account", lists));
  assert.deepEqual(accepted(await measurer.get("/account")).grades, ["1 COM", "FAS"]);
  assert.equal(inWords(await stockRows(measurer))[0], "Red Oak|25.4|1 COM|3");
});

test("asOf takes a date or a time in any zone, and includes what happened at that very time", async () => {
  const supervisor = await newSupervisor(server);
  const pack = await newPack(supervisor);
  const inBerlin = new Date(Date.parse(await moment()) + 3_600_000).toISOString().replace("Z", "+01:00");
  const count = async (asOf) => (await stockRows(supervisor, asOf)).length;
  assert.deepEqual([await count(pack.submittedAt.slice(0, 10)), await count("9999-12-31T23:00:00-05:00")], [1, 1]);
  const { shippedAt } = accepted(await ship(supervisor, await newLoad(supervisor, [pack])));
  for (const asOf of [pack.submittedAt, inBerlin, encodeURIComponent(inBerlin)]) assert.equal(await count(asOf), 1);
  for (const asOf of ["2001-01-01", shippedAt]) assert.equal(await count(asOf), 0);
  for (const asOf of ["yesterday", "2027-02-30", "2027-01-01T10:00:00"]) {
    assertRefused(await supervisor.get(`/stock?asOf=${asOf}`), 422, "value_invalid", "asOf");
  }
});

const moveTo =
  (toStatus) =>
  (client, { id }) =>
    client.post(`/measurements/${id}/status`, { toStatus, comment: "Again" });
const editTo = (changes) => (client, bundle) =>
  client.put(`/measurements/${bundle.id}`, { version: bundle.version, ...changes(bundle) });

const STEPS_BEFORE_LOADS = {
  submit: moveTo("submitted"),
  lock: moveTo("locked"),
  redo: (client, bundle) => moveTo("redo_requested")(client, bundle).then(() => moveTo("draft")(client, bundle)),
  archive: moveTo("archived"),
  restore: (client, { id }) => client.post(`/measurements/${id}/restore`),
  shorten: editTo((bundle) => ({ defaultLengthMm: bundle.defaultLengthMm - 310 })),
  recount: editTo((bundle) => ({ tallyRule: bundle.tallyRule === "nhla" ? "measured" : "nhla" })),
};
const STEPS = {
  ...STEPS_BEFORE_LOADS,
  regrade: editTo(({ version }) => ({ grade: `G${version}`, thicknessMm: 20 + version })),
  ship: async (client, bundle) => ship(client, bundle.load ?? (await postLoad(client, [bundle])).body),
  unship: (client, { load }) => load && unship(client, load),
};

const lineOf = ({ species, grade, thicknessMm, pieces, volumeM3, boardFeet }) =>
  [species, grade, thicknessMm, pieces, volumeM3, boardFeet].join();

/** Takes seeded random steps, of which many are refused. Resolves to `[[time, the lines of the stock then]]`. */
async function walk(client, steps, seed) {
  const bundles = [];
  for (const species of ["Ash", "Beech", "Cherry"]) bundles.push(await newPack(client, { species }));
  const plan = fc.sample(fc.tuple(fc.nat(2), fc.constantFrom(...Object.values(steps))), { seed, numRuns: 80 });
  const seen = [];
  for (const [which, step] of plan) {
    await step(client, bundles[which]);
    bundles[which] = await client.reload(bundles[which]);
    const stock = bundles.filter(({ status, shippedAt }) => ["submitted", "locked"].includes(status) && !shippedAt);
    seen.push([await moment(), stock.map((bundle) => lineOf({ ...bundle, ...bundle.tally }))]);
  }
  assert.ok(new Set(seen.map(([, lines]) => lines.join())).size > 12, "the walk changes the stock often");
  return seen;
}

async function assertRemembered(client, seen) {
  for (const [time, lines] of seen) assert.deepEqual((await stockRows(client, time)).map(lineOf), lines);
}

test("past stock is what it was, after any edits and shipping, and after its bundles are deleted", async () => {
  const supervisor = await newSupervisor(server);
  const seen = await walk(supervisor, STEPS, 15);
  for (const bundle of (await supervisor.sync()).measurements) {
    await STEPS.unship(supervisor, bundle);
    accepted(await supervisor.delete(`/measurements/${bundle.id}`));
  }
  assert.deepEqual(await stockRows(supervisor), []);
  await assertRemembered(supervisor, seen);
});

test("the migration works out past stock from the bundles' histories", async () => {
  const supervisor = await newSupervisor(server);
  const seen = await walk(supervisor, STEPS_BEFORE_LOADS, 7);
  const { schema } = server.db;
  for (const table of ["stockEntries", "loadItems", "loads"]) await schema.dropTable(table).execute();
  for (const column of ["grades", "nextLoadNo"]) await schema.alterTable("accounts").dropColumn(column).execute();
  await up(server.db);
  await assertRemembered(supervisor, seen);
});
