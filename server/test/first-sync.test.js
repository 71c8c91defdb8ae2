import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { test } from "node:test";
import { accepted, assertRefused, newSupervisor } from "./support/client.js";
import { useServer } from "./support/harness.js";

const server = useServer();
const idsOf = (measurements) => measurements.map(({ id }) => id);
const details = async (client, ids) => accepted(await client.get(`/measurements/details?ids=${ids}`));

async function measureInTurn(client, count) {
  const made = [];
  while (made.length < count) made.push(await client.measure());
  return made;
}

test("the list comes newest first without details, and the feed then gives what changed meanwhile", async () => {
  const client = await newSupervisor(server);
  await (await newSupervisor(server)).measure();
  const made = await measureInTurn(client, 5);

  const first = accepted(await client.get("/measurements/list?limit=2"));
  assert.deepEqual(idsOf(first.measurements), [made[4].id, made[3].id]);
  assert.deepEqual([first.measurements[0].boardCount, first.measurements[0].boards], [20, undefined]);

  const edited = await client.edit(made[4], { grade: "A" });
  accepted(await client.delete(`/measurements/${made[3].id}`));
  const added = await client.measure();

  const rest = accepted(await client.get(`/measurements/list?page=${first.nextPage}`));
  assert.deepEqual(idsOf(rest.measurements), idsOf(made.slice(0, 3).reverse()));
  assert.deepEqual([rest.nextPage, rest.cursor], [null, first.cursor]);
  const { measurements, deletedIds } = await client.sync(rest.cursor);
  assert.deepEqual([measurements, deletedIds], [[edited, added], [made[3].id]]);
});

test("bundles of one instant are each listed once", async () => {
  const client = await newSupervisor(server);
  const made = await measureInTurn(client, 3);
  const { createdAt, accountId } = made[0];
  await server.db.updateTable("measurements").set({ createdAt }).where("accountId", "=", accountId).execute();

  const listed = [];
  for (let page = ""; page !== null;) {
    const reply = accepted(await client.get(`/measurements/list?limit=1&page=${page}`));
    listed.push(...reply.measurements);
    page = reply.nextPage;
  }
  assert.deepEqual(idsOf(listed).sort(), idsOf(made).sort());
});

test("details come in the order asked, without what is unknown or another account's", async () => {
  const client = await newSupervisor(server);
  const [older, newer] = await measureInTurn(client, 2);
  const foreign = await (await newSupervisor(server)).measure();
  assert.deepEqual(await details(client, [newer.id, foreign.id, randomUUID(), older.id, newer.id]), {
    measurements: [newer, older],
    remainingIds: [],
  });
});

test("a page or ids that make no sense are refused", async () => {
  const client = await newSupervisor(server);
  assertRefused(await client.get("/measurements/list?page=2"), 422, "invalid_cursor", "page");
  for (const ids of ["", "7", Array.from({ length: 101 }, () => randomUUID())]) {
    assertRefused(await client.get(`/measurements/details?ids=${ids}`), 422, "value_invalid");
  }
});

test("pages of huge bundles are short, and still give every one", async () => {
  const client = await newSupervisor(server);
  const { key } = accepted(await client.post("/integration/key"));
  const made = await measureInTurn(client, 5);
  for (const { id, boards } of made) {
    await client.move({ id }, "submitted");
    // JSON may end in blanks, which makes a stored tally of 3 MB that is quick to send.
    const padded = JSON.stringify(boards).padEnd(3e6);
    await server.db.updateTable("tallies").set({ boards: padded }).where("measurementId", "=", id).execute();
  }

  for (const reply of [await client.get("/measurements"), await server.client(key).get("/api/v1/measurements")]) {
    assert.deepEqual([idsOf(reply.body.measurements), reply.body.hasMore], [idsOf(made.slice(0, 2)), true]);
  }
  assert.deepEqual(idsOf((await client.sync()).measurements), idsOf(made));
  const { measurements, remainingIds } = await details(client, idsOf(made));
  assert.deepEqual([idsOf(measurements), remainingIds], [idsOf(made.slice(0, 2)), idsOf(made.slice(2))]);
});
