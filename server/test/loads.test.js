import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { describe, test } from "node:test";
import { accepted, assertRefused, newSupervisor } from "./support/client.js";
import { useServer } from "./support/harness.js";
import { idsOf, newLoad, newPack, postLoad, ship, stockRows, unship } from "./support/loads.js";
import { raceAtTheLock } from "./support/race.js";

const server = useServer();

async function newYard() {
  const supervisor = await newSupervisor(server);
  const a = await newPack(supervisor, { bundleCode: "A-1", tallyRule: "nhla" });
  const b = await newPack(supervisor, { bundleCode: "B-2" });
  return { supervisor, a, b };
}

const reread = async (client, { id }) => accepted(await client.get(`/loads/${id}`));
const put = (client, { id, version }, changes) => client.put(`/loads/${id}`, { version, ...changes });
const requestRedo = (client, { id }) =>
  client.post(`/measurements/${id}/status`, { toStatus: "redo_requested", comment: "Count again" });

test("a load has its bundles in the order given, each once and by its own rule", async () => {
  const { supervisor, a, b } = await newYard();
  const load = await newLoad(supervisor, [b, a, b], { customer: "  Example\tJoinery ", order: "PO 7", vehicle: " " });
  assert.deepEqual(
    [load.number, load.version, load.shippedAt, load.customer, load.order, load.vehicle, load.reference],
    [1, 1, null, "Example Joinery", "PO 7", null, null],
  );
  assert.deepEqual(load.measurementIds, [b.id, a.id]);
  assert.notEqual(a.tally.volumeM3, a.volumeM3);
  assert.deepEqual(load.totals, {
    bundles: 2,
    pieces: 40,
    volumeM3: b.tally.volumeM3 + a.tally.volumeM3,
    boardFeet: b.tally.boardFeet + a.tally.boardFeet,
  });
  assert.equal((await stockRows(supervisor))[0].bundles, 2);
});

test("a draft, a stranger's bundle or one on another load is refused by name, and nothing changes", async () => {
  const { supervisor, a, b } = await newYard();
  const draft = await supervisor.measure({ bundleCode: "D-3" });
  const foreign = await newPack(await newSupervisor(server), { bundleCode: "SECRET" });
  await newLoad(supervisor, [a]);
  const empty = await newLoad(supervisor, []);
  const { cursor } = await supervisor.sync();

  for (const [bundle, status, code, named] of [
    [draft, 409, "not_in_stock", { bundleCode: "D-3" }],
    [a, 409, "already_on_load", { bundleCode: "A-1", loadNumber: 1 }],
    [foreign, 422, "unknown_bundle", {}],
  ]) {
    const created = await postLoad(supervisor, [b, bundle]);
    for (const reply of [created, await put(supervisor, empty, { measurementIds: idsOf([b, bundle]) })]) {
      assertRefused(reply, status, code, "measurementIds");
      assert.deepEqual(reply.body.bundles, [{ id: bundle.id, ...named }]);
      assert.ok(reply.body.message.endsWith(`: ${named.bundleCode ?? bundle.id}`));
    }
  }
  assert.deepEqual((await supervisor.sync(cursor)).measurements, []);
  assert.deepEqual(await reread(supervisor, empty), empty);
  assertRefused(await ship(supervisor, empty), 409, "load_empty");
  assert.equal((await newLoad(supervisor, [b])).number, 3);
});

test("a load needs a customer, and has limits", async () => {
  const supervisor = await newSupervisor(server);
  assertRefused(await postLoad(supervisor, [], { customer: " " }), 422, "customer_length", "customer");
  assertRefused(await postLoad(supervisor, [], { order: "x".repeat(121) }), 422, "load_text_length", "order");
  const tooMany = Array.from({ length: 501 }, () => ({ id: randomUUID() }));
  assertRefused(await postLoad(supervisor, tooMany), 422, "load_bundles_count", "measurementIds");
});

test("loads are their own supervisor's", async () => {
  const { supervisor, a } = await newYard();
  const load = await newLoad(supervisor, [a]);
  const [measurer, stranger] = [await supervisor.addMeasurer(), await newSupervisor(server)];
  const path = `/loads/${load.id}`;
  for (const call of [
    ["GET", path],
    ["PUT", path, load],
    ["POST", `${path}/ship`],
    ["POST", `${path}/unship`],
    ["POST", `${path}/exports`, { format: "pdf" }],
    ["GET", `${path}/exports/en/csv`],
    ["DELETE", path],
  ]) {
    assertRefused(await measurer.send(...call), 403, "supervisor_only");
    assertRefused(await stranger.send(...call), 404, "not_found");
  }
  assertRefused(await postLoad(measurer, []), 403, "supervisor_only");
  assertRefused(await postLoad(stranger, [], { id: load.id }), 409, "id_taken");
  assert.deepEqual(accepted(await stranger.get("/loads")).loads, []);
  assert.deepEqual(await reread(supervisor, load), load);
});

test("a call whose reply was lost can be sent again", async () => {
  const { supervisor, a } = await newYard();
  const id = randomUUID();
  const load = await newLoad(supervisor, [a], { id });
  assert.deepEqual(await newLoad(supervisor, [a], { id }), load);
  const shipped = accepted(await ship(supervisor, load, { version: 1 }));
  assert.deepEqual(accepted(await ship(supervisor, load, { version: 1 })), shipped);
  const returned = accepted(await unship(supervisor, load, { version: 2 }));
  assert.deepEqual(accepted(await unship(supervisor, load, { version: 2 })), returned);
  assertRefused(await ship(supervisor, load, { version: 1 }), 409, "version_conflict");
});

test("an edit keeps what it leaves out, and phones learn which load each bundle is on", async () => {
  const { supervisor, a, b } = await newYard();
  let { cursor } = await supervisor.sync();
  async function news() {
    const page = await supervisor.sync(cursor);
    cursor = page.cursor;
    return Object.fromEntries(page.measurements.map(({ bundleCode, load }) => [bundleCode, load?.customer ?? null]));
  }
  const first = await newLoad(supervisor, [a], { customer: "First", order: "7" });
  assert.deepEqual(await news(), { "A-1": "First" });
  const second = accepted(await put(supervisor, first, { measurementIds: [b.id] }));
  assert.deepEqual([second.customer, second.order, await news()], ["First", "7", { "A-1": null, "B-2": "First" }]);
  assertRefused(await put(supervisor, first, { customer: "Late" }), 409, "version_conflict");
  const third = accepted(await put(supervisor, second, { ...second, customer: "Other", order: null }));
  assert.deepEqual([third.order, await news()], [null, { "B-2": "Other" }]);
  accepted(await supervisor.delete(`/loads/${third.id}`));
  assert.deepEqual(await news(), { "B-2": null });
  assert.equal((await newLoad(supervisor, [a, b])).number, 2);
});

test("shipping locks the bundles and freezes the load, and its undoing leaves them locked", async () => {
  const { supervisor, a, b } = await newYard();
  const inventory = server.client(accepted(await supervisor.post("/integration/key")).key);
  async function assertReported(status, shippedAt, loadNumber) {
    const { measurements, withdrawnIds } = accepted(await inventory.get("/api/v1/measurements"));
    const item = measurements.find(({ id }) => id === a.id);
    assert.deepEqual([item.status, item.shippedAt, item.loadNumber, withdrawnIds], [status, shippedAt, loadNumber, []]);
  }
  const load = await newLoad(supervisor, [a, await supervisor.move(b, "locked")]);
  await assertReported("submitted", null, null);
  const shipped = accepted(await ship(supervisor, load));
  await assertReported("locked", shipped.shippedAt, 1);
  assert.deepEqual(await stockRows(supervisor), []);

  const path = `/measurements/${a.id}`;
  for (const toStatus of ["submitted", "archived"]) {
    assertRefused(await supervisor.post(`${path}/status`, { toStatus }), 409, "shipped");
  }
  assertRefused(await supervisor.delete(path), 409, "shipped");
  assertRefused(await put(supervisor, shipped, { vehicle: "Another" }), 409, "load_shipped");
  assertRefused(await supervisor.delete(`/loads/${load.id}`), 409, "load_shipped");
  assertRefused(await postLoad(supervisor, [a]), 409, "already_on_load");
  accepted(await supervisor.post(`${path}/exports`, { format: "csv" }));

  assert.deepEqual(accepted(await unship(supervisor, load)), { ...load, version: 3 });
  await assertReported("locked", null, null);
  assert.equal((await stockRows(supervisor))[0].bundles, 2);
  const { statusEvents } = await supervisor.move(a, "submitted");
  assert.deepEqual(
    statusEvents.slice(-4).map(({ kind, toStatus }) => `${kind} ${toStatus}`),
    ["status locked", "ship locked", "unship locked", "status submitted"],
  );
});

test("a bundle that is being redone stays on its load and holds it back by name", async () => {
  const { supervisor, a, b } = await newYard();
  const load = await newLoad(supervisor, [a, b]);
  accepted(await requestRedo(supervisor, b));
  accepted(await put(supervisor, load, { ...load, vehicle: "Trailer 2" }));
  const reply = await ship(supervisor, load);
  assertRefused(reply, 409, "not_in_stock");
  assert.match(reply.body.message, /: B-2$/);
  assert.equal((await supervisor.reload(a)).status, "submitted");
});

test("a deleted bundle leaves its load, which then cannot be shipped as it was last seen", async () => {
  const { supervisor, a, b } = await newYard();
  const load = await newLoad(supervisor, [a, b]);
  accepted(await supervisor.delete(`/measurements/${a.id}`));
  assertRefused(await ship(supervisor, load, { version: load.version }), 409, "version_conflict");
  assert.deepEqual((await reread(supervisor, load)).measurementIds, [b.id]);
});

test("loads are listed newest first in pages, and found by number or by any of their texts", async () => {
  const supervisor = await newSupervisor(server);
  for (const fields of [{ customer: "ЛЕСТОРГ" }, { reference: "Seal 100%" }, { vehicle: "AB CD" }]) {
    await newLoad(supervisor, [], fields);
  }
  async function listed(query) {
    const { loads, hasMore } = accepted(await supervisor.get(`/loads?${new URLSearchParams(query)}`));
    return [...loads.map(({ number }) => number), hasMore];
  }
  assert.deepEqual(await listed({ limit: 2 }), [3, 2, true]);
  assert.deepEqual(await listed({ limit: 2, before: 2 }), [1, false]);
  accepted(await ship(supervisor, await newLoad(supervisor, [await newPack(supervisor)])));
  assert.deepEqual(await listed({ shipped: true }), [4, false]);
  assert.deepEqual(await listed({ shipped: false }), [3, 2, 1, false]);
  for (const [search, number] of Object.entries({ " лес": 1, "%": 2, abcd: 3, 2: 2 })) {
    assert.deepEqual(await listed({ search }), [number, false]);
  }
});

describe("races", () => {
  /** Resolves to the replies in the order of `calls`, whichever was started first. */
  async function race(supervisor, calls, isReversed) {
    const inOrder = (items) => (isReversed ? items.toReversed() : items);
    return inOrder(await raceAtTheLock(server, supervisor, inOrder(calls)));
  }

  test("of several loads for one pack, one gets it", async () => {
    const { supervisor, a, b } = await newYard();
    const other = await newLoad(supervisor, [b]);
    const replies = await race(supervisor, [
      () => postLoad(supervisor, [a]),
      () => put(supervisor, other, { measurementIds: idsOf([a, b]) }),
      () => postLoad(supervisor, [a]),
    ]);
    assert.deepEqual(replies.map(({ body }) => body.code).sort(), ["already_on_load", "already_on_load", undefined]);
    const { loads } = accepted(await supervisor.get("/loads"));
    assert.deepEqual(loads.flatMap((load) => load.measurementIds).sort(), idsOf([a, b]).sort());
  });

  for (const isReversed of [false, true]) {
    const order = isReversed ? "just after" : "just before";

    test(`a load that is shipped ${order} an edit has the bundle's last figures`, async () => {
      const { supervisor, b } = await newYard();
      const load = await newLoad(supervisor, [b]);
      const halve = () => supervisor.put(`/measurements/${b.id}`, { version: b.version, defaultLengthMm: 2000 });
      const [shipping, edit] = await race(supervisor, [() => ship(supervisor, load), halve], isReversed);
      if (edit.status !== 200) assertRefused(edit, 403, "locked");
      const volumeM3 = edit.status === 200 ? b.volumeM3 / 2 : b.volumeM3;
      const after = await supervisor.reload(b);
      assert.deepEqual([after.status, after.volumeM3], ["locked", volumeM3]);
      assert.equal(accepted(shipping).totals.volumeM3, volumeM3);
    });

    test(`of shipping ${order} a redo request, only one succeeds`, async () => {
      const { supervisor, a, b } = await newYard();
      const load = await newLoad(supervisor, [a, b]);
      const calls = [() => ship(supervisor, load), () => requestRedo(supervisor, b)];
      const [shipping, redo] = await race(supervisor, calls, isReversed);
      const [first, second] = [await supervisor.reload(a), await supervisor.reload(b)];
      assert.deepEqual(
        [shipping.body.code, redo.body.code, first.status, second.status, (await stockRows(supervisor)).length],
        shipping.status === 200
          ? [undefined, "wrong_status", "locked", "locked", 0]
          : ["not_in_stock", undefined, "submitted", "redo_requested", 1],
      );
    });
  }
});
