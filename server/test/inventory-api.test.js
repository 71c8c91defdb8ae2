import assert from "node:assert/strict";
import { test } from "node:test";
import { accepted, assertRefused } from "./support/client.js";
import { useServer } from "./support/harness.js";

const server = useServer();

async function newIntegration() {
  const team = await server.newTeam();
  const { key } = accepted(await team.supervisor.post("/integration/key"));
  const inventory = server.client(key);
  const read = async (query = "") => accepted(await inventory.get(`/api/v1/measurements?${query}`));
  return { ...team, key, inventory, read };
}

const idsOf = (measurements) => measurements.map(({ id }) => id);

test("a key reads its own account's submitted and locked measurements, and no others", async () => {
  const { supervisor, measurer, read } = await newIntegration();
  const stranger = await newIntegration();
  const submit = async (client) => client.move(await client.measure(), "submitted");
  await submit(stranger.measurer);
  await measurer.measure();
  const submitted = await submit(measurer);
  const locked = await supervisor.move(await submit(measurer), "locked");

  const page = await read();
  assert.deepEqual([idsOf(page.measurements), page.withdrawnIds], [idsOf([submitted, locked]), []]);
});

test("an item holds the live boards, totals and warnings, and nothing about people or photos", async () => {
  const { measurer, read } = await newIntegration();
  const draft = await measurer.measure({ referenceType: "none" });
  const boards = draft.boards.map((board, i) => ({ ...board, deleted: i === 0 }));
  const submitted = await measurer.move(await measurer.edit(draft, { boards }), "submitted");

  const [item] = (await read()).measurements;
  assert.deepEqual([item.boards.length, item.volumeM3, item.warnings], [19, submitted.volumeM3, ["no_reference"]]);
  assert.deepEqual(item.boards[0], { id: boards[1].id, index: 1, widthMm: 120, lengthMm: 4000, source: "ai" });
  assert.doesNotMatch(Object.keys(item).join(), /photo|createdBy|statusEvents/);
});

test("following the cursor shows each change once, and each withdrawal", async () => {
  const { supervisor, measurer, read } = await newIntegration();
  const bundles = [];
  for (let i = 0; i < 4; i++) bundles.push(await measurer.move(await measurer.measure(), "submitted"));
  const firstPage = await read("limit=3");
  const lastPage = await read(`since=${firstPage.cursor}`);
  assert.deepEqual([firstPage.hasMore, lastPage.hasMore], [true, false]);
  assert.deepEqual(idsOf([...firstPage.measurements, ...lastPage.measurements]), idsOf(bundles));

  const [edited, redone, archived, deleted] = bundles;
  await supervisor.edit(edited, { species: "Larch" });
  await supervisor.move(redone, "redo_requested", "Blurred");
  await supervisor.move(archived, "archived");
  await supervisor.delete(`/measurements/${deleted.id}`);
  const changes = await read(`since=${lastPage.cursor}`);
  assert.deepEqual(
    changes.measurements.map(({ species }) => species),
    ["Larch"],
  );
  assert.deepEqual(changes.withdrawnIds, idsOf([redone, archived, deleted]));
});

test("a key is shown once, stored hashed, and ends when it is replaced or revoked", async () => {
  const { supervisor, key, inventory } = await newIntegration();
  const state = accepted(await supervisor.get("/integration"));
  assert.equal(state.hasKey, true);
  assert.ok(!JSON.stringify([state, await server.db.selectFrom("apiKeys").selectAll().execute()]).includes(key));

  const replacement = server.client(accepted(await supervisor.post("/integration/key")).key);
  assertRefused(await inventory.get("/api/v1/measurements"), 401, "api_key_invalid");
  accepted(await replacement.get("/api/v1/measurements"));

  accepted(await supervisor.delete("/integration/key"));
  assertRefused(await replacement.get("/api/v1/measurements"), 401, "api_key_invalid");
  assert.deepEqual(accepted(await supervisor.get("/integration")), {
    hasKey: false,
    keyCreatedAt: null,
    keyKnownTo: [],
    webhook: null,
  });
});

test("a key opens only the inventory API, and a session does not open that", async () => {
  const { supervisor, inventory } = await newIntegration();
  for (const path of ["/measurements", "/me", "/integration"]) assert.equal((await inventory.get(path)).status, 401);
  assertRefused(await supervisor.get("/api/v1/measurements"), 401, "api_key_invalid");
});
