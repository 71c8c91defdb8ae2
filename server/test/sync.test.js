import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import { accepted, assertRefused, newSupervisor } from "./support/client.js";
import { useServer } from "./support/harness.js";

const server = useServer();
const idsOf = (measurements) => measurements.map(({ id }) => id);
const measureSeveral = (client, count) => Promise.all(Array.from({ length: count }, () => client.measure()));

/** A phone's copy of the account, kept by reading one page at a time. */
function newReplica(client) {
  const copy = new Map();
  let cursor = "";
  async function readPage(limit) {
    const page = accepted(await client.get(`/measurements?since=${cursor}&limit=${limit}`));
    for (const measurement of page.measurements) copy.set(measurement.id, measurement);
    for (const id of page.deletedIds) copy.delete(id);
    cursor = page.cursor;
    return page.hasMore;
  }
  async function catchUp() {
    while (await readPage(100));
    return copy;
  }
  return { readPage, catchUp };
}

test("pages give each measurement once, in the order of their last changes", async () => {
  const { supervisor, measurer } = await server.newTeam();
  const made = [];
  while (made.length < 5) made.push(await measurer.measure());
  const changed = await measurer.move(made[1], "submitted");

  const { measurements, cursor } = await supervisor.sync("", 2);
  assert.deepEqual(measurements, [made[0], made[2], made[3], made[4], changed]);
  assert.deepEqual(await supervisor.sync(cursor), { measurements: [], deletedIds: [], cursor, hasMore: false });
});

test("a later sync gives only what has changed or been deleted", async () => {
  const client = await newSupervisor(server);
  const [, edited, deleted] = await measureSeveral(client, 3);
  const { cursor } = await client.sync();
  await client.edit(edited, { grade: "A" });
  accepted(await client.delete(`/measurements/${deleted.id}`));

  const { measurements, deletedIds } = await client.sync(cursor);
  assert.deepEqual([idsOf(measurements), deletedIds], [[edited.id], [deleted.id]]);
});

test("a measurement unchanged for over 30 days comes as a summary", async () => {
  const client = await newSupervisor(server);
  const measurement = await client.measure();
  const { boards, leftOut, statusEvents, survey, plane, chosenStacks, answers, tape, emptyGaps, ...summary } =
    measurement;
  const updatedAt = new Date(Date.now() - 31 * 24 * 3600 * 1000).toISOString();
  await server.db.updateTable("measurements").set({ updatedAt }).where("id", "=", summary.id).execute();

  const { grid, ...tally } = summary.tally;
  assert.deepEqual((await client.sync()).measurements, [{ ...summary, tally, updatedAt }]);
  assert.deepEqual(await client.reload(summary), { ...measurement, updatedAt });
});

test("a cursor or a limit that makes no sense is refused", async () => {
  const client = await newSupervisor(server);
  assertRefused(await client.get("/measurements?since=2024-01-01"), 422, "invalid_cursor", "since");
  assertRefused(await client.get("/measurements?limit=0"), 422, "value_invalid", "limit");
});

test("nothing is skipped when the server's clock is set back", async (t) => {
  const client = await newSupervisor(server);
  const [first] = await measureSeveral(client, 2);
  const { cursor } = await client.sync();
  t.mock.method(Date, "now", () => 1000);
  await client.edit(first, { grade: "A" });
  assert.deepEqual(idsOf((await client.sync(cursor)).measurements), [first.id]);
});

test("a phone that pages while others write ends up with exactly the server's state", async () => {
  const step = fc.record({
    writes: fc.array(fc.tuple(fc.constantFrom("edit", "edit", "edit", "delete"), fc.nat(5)), { maxLength: 4 }),
    limit: fc.integer({ min: 1, max: 3 }),
  });

  const staysInStep = fc.asyncProperty(fc.array(step, { minLength: 5, maxLength: 10 }), async (steps) => {
    const client = await newSupervisor(server);
    const bundles = await measureSeveral(client, 6);
    const replica = newReplica(client);

    async function write([kind, position]) {
      const path = `/measurements/${bundles[position].id}`;
      if (kind === "delete") return client.delete(path);
      const { version = 1 } = (await client.get(path)).body;
      return client.put(path, { version, notes: `After version ${version}` });
    }
    for (const { writes, limit } of steps) await Promise.all([...writes.map(write), replica.readPage(limit)]);

    const replies = await Promise.all(bundles.map(({ id }) => client.get(`/measurements/${id}`)));
    const remaining = replies.filter(({ status }) => status === 200).map(({ body }) => [body.id, body]);
    assert.deepEqual(await replica.catchUp(), new Map(remaining));
  });
  await fc.assert(staysInStep, { seed: 3, numRuns: 6 });
});

test("a renamed user's bundles reach phones again under the new name, at the same version", async () => {
  const { supervisor, measurer } = await server.newTeam();
  const [{ id, version }] = [await measurer.measure(), await supervisor.measure()];
  const { cursor } = await supervisor.sync();
  accepted(await measurer.put("/me", { language: "de" }));
  assert.deepEqual((await supervisor.sync(cursor)).measurements, []);

  accepted(await measurer.put("/me", { displayName: "Renamed" }));
  const { measurements } = await supervisor.sync(cursor);
  assert.deepEqual(
    measurements.map((bundle) => [bundle.id, bundle.version, bundle.createdByName]),
    [[id, version, "Renamed"]],
  );
});
