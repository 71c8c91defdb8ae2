import assert from "node:assert/strict";
import { once } from "node:events";
import { createServer } from "node:http";
import { text } from "node:stream/consumers";
import { describe, test } from "node:test";
import { promisify } from "node:util";
import { Webhook } from "standardwebhooks";
import { isPrivateAddress, namesPrivateHost, PrivateAddressError, publicLookup } from "../integration/addresses.js";
import { claimMessage } from "../integration/outbox.js";
import { accepted, assertRefused } from "./support/client.js";
import { useServer } from "./support/harness.js";
import { newLoad, ship, unship } from "./support/loads.js";
import { until } from "./support/until.js";

/** A receiver on loopback, for one test. It answers with `receiver.status`, or not at all while that is null. */
async function startReceiver(t, status = 204) {
  const receiver = { status, requests: [] };
  const listener = createServer(async (request, response) => {
    receiver.requests.push({ path: request.url, headers: request.headers, body: await text(request) });
    if (receiver.status) response.writeHead(receiver.status, { location: "/elsewhere" }).end();
  });
  await once(listener.listen(0, "127.0.0.1"), "listening");
  t.after(() => listener.close().closeAllConnections());
  receiver.url = `http://127.0.0.1:${listener.address().port}/hook`;
  receiver.received = (count) => until(`${count} requests arrive`, () => receiver.requests.length >= count);
  return receiver;
}

describe("deliveries", () => {
  const server = useServer({ allowPrivateWebhooks: true, webhookPollSeconds: 0.02, webhookRetrySeconds: [0.01, 0.01] });

  async function connect(receiver) {
    const { supervisor } = await server.newTeam();
    const { secret } = accepted(await supervisor.put("/integration/webhook", { url: receiver.url }));
    const webhookWhen = (description, check) =>
      until(description, async () => {
        const { webhook } = accepted(await supervisor.get("/integration"));
        return check(webhook) && webhook;
      });
    return {
      supervisor,
      secret,
      submit: async () => supervisor.move(await supervisor.measure(), "submitted"),
      settled: () => webhookWhen("the outbox is empty", ({ pending }) => pending === 0),
      tried: () => webhookWhen("a delivery has ended", ({ lastResult }) => lastResult),
    };
  }

  /** Runs the rest of a test on a server with other settings. */
  async function restartWith(t, settings) {
    await server.restart(settings);
    t.after(() => server.restart());
  }

  test("submit, change, lock and withdrawal each send one signed message of ids and totals", async (t) => {
    const receiver = await startReceiver(t);
    const { supervisor, secret, submit, settled } = await connect(receiver);
    await supervisor.edit(await supervisor.measure(), { species: "A draft tells nobody" });
    const bundle = await submit();
    await supervisor.edit(bundle, { defaultLengthMm: 2000 });
    for (const status of ["locked", "submitted", "archived"]) await supervisor.move(bundle, status);
    accepted(await supervisor.post(`/measurements/${bundle.id}/restore`));
    accepted(await supervisor.delete(`/measurements/${bundle.id}`));
    const { lastResult } = await settled();

    const messages = receiver.requests.map(({ body, headers }) => new Webhook(secret).verify(body, headers));
    messages.sort((a, b) => a.data.version - b.data.version);
    assert.deepEqual(
      messages.map(({ type, data }) => `${type.replace("measurement.", "")}: ${data.status}`),
      [
        "submitted: submitted",
        "changed: submitted",
        "locked: locked",
        "changed: submitted",
        "withdrawn: archived",
        "submitted: submitted",
        "withdrawn: deleted",
      ],
    );
    const { id, accountId, bundleCode, status, version, boardCount, volumeM3, boardFeet } = bundle;
    const tally = { rule: "measured", pieces: boardCount, volumeM3, boardFeet };
    assert.deepEqual(messages[0].data, {
      id,
      accountId,
      bundleCode,
      status,
      version,
      boardCount,
      volumeM3,
      boardFeet,
      tally,
      shippedAt: null,
      loadNumber: null,
    });
    assert.equal(messages[1].data.volumeM3, volumeM3 / 2);
    assert.deepEqual([lastResult.ok, lastResult.httpStatus], [true, 204]);
  });

  test("shipping tells of the lock and of the load, and its undoing of the return to stock", async (t) => {
    const receiver = await startReceiver(t);
    const { supervisor, submit, settled } = await connect(receiver);
    const load = await newLoad(supervisor, [await submit()]);
    const { shippedAt } = accepted(await ship(supervisor, load));
    accepted(await unship(supervisor, load));
    await settled();

    const messages = receiver.requests.map(({ body }) => JSON.parse(body));
    messages.sort((a, b) => a.data.version - b.data.version);
    assert.deepEqual(
      messages.map(({ type, data }) => [type, data.status, data.shippedAt, data.loadNumber]),
      [
        ["measurement.submitted", "submitted", null, null],
        ["measurement.locked", "locked", null, null],
        ["measurement.shipped", "locked", shippedAt, 1],
        ["measurement.unshipped", "locked", null, null],
      ],
    );
  });

  test("a redirect is not followed: the same message is tried again, and given up in the end", async (t) => {
    const receiver = await startReceiver(t, 307);
    const { submit, settled } = await connect(receiver);
    await submit();
    const { lastResult } = await settled();
    assert.deepEqual(
      receiver.requests.map(({ path }) => path),
      ["/hook", "/hook", "/hook"],
    );
    assert.equal(new Set(receiver.requests.map(({ headers }) => headers["webhook-id"])).size, 1);
    assert.deepEqual([lastResult.problem, lastResult.httpStatus], ["refused", 307]);
  });

  test("a receiver that hangs holds up no other account, and its message survives a restart", async (t) => {
    const [hanging, prompt] = [await startReceiver(t, null), await startReceiver(t)];
    const [held, other] = [await connect(hanging), await connect(prompt)];
    await held.submit();
    await hanging.received(1);
    await other.submit();
    await prompt.received(1);

    hanging.status = 200;
    await server.restart();
    assert.equal((await held.settled()).lastResult.ok, true);
    assert.equal(hanging.requests[1].body, hanging.requests[0].body);
  });

  test("a timeout is reported, and saving the address again retries at once with the same secret", async (t) => {
    await restartWith(t, { webhookTimeoutSeconds: 0.5, webhookRetrySeconds: [3600, 3600] });
    const receiver = await startReceiver(t, null);
    const { supervisor, secret, submit, tried, settled } = await connect(receiver);
    await submit();
    assert.equal((await tried()).lastResult.problem, "timeout");

    receiver.status = 200;
    await server.restart();
    assert.equal(accepted(await supervisor.put("/integration/webhook", { url: receiver.url })).secret, secret);
    assert.equal((await settled()).lastResult.ok, true);
    assert.notEqual(accepted(await supervisor.put("/integration/webhook", { url: `${receiver.url}2` })).secret, secret);
  });

  test("of servers that reach for one message, one gets it; removing the webhook drops it", async (t) => {
    await restartWith(t, { webhookPollSeconds: 3600 });
    const { supervisor, submit } = await connect(await startReceiver(t));
    const { accountId } = await submit();
    const claims = await Promise.all([1, 2, 3].map(() => claimMessage(server.db, accountId, 60)));
    assert.equal(claims.filter(Boolean).length, 1);

    accepted(await supervisor.delete("/integration/webhook"));
    const left = await server.db
      .selectFrom("webhookMessages")
      .select("id")
      .where("accountId", "=", accountId)
      .execute();
    assert.deepEqual(left, []);
  });

  test("a private address that was once allowed gets nothing after the operator withdraws that", async (t) => {
    const receiver = await startReceiver(t);
    const { submit, tried } = await connect(receiver);
    await restartWith(t, { allowPrivateWebhooks: false });
    await submit();
    assert.equal((await tried()).lastResult.problem, "private_address");
    assert.deepEqual(receiver.requests, []);
  });
});

// Nothing below has a message to send, so no connection is opened.
describe("addresses", () => {
  const server = useServer();

  test("a malformed or private address is refused, and changes nothing", async () => {
    const { supervisor } = await server.newTeam();
    const save = (url) => supervisor.put("/integration/webhook", { url });
    for (const url of ["", "example.com/hook", "ftp://example.com", "https://a:b@example.com", "http://", 7]) {
      assertRefused(await save(url), 422, "webhook_url_invalid", "url");
    }
    assertRefused(await save("http://localhost/hook"), 422, "webhook_url_private", "url");
    assert.equal(accepted(await supervisor.get("/integration")).webhook, null);
    assert.equal(accepted(await save(" https://example.com/hook\n")).url, "https://example.com/hook");
  });

  test("loopback, private and reserved addresses are known in every spelling", () => {
    const hosts = [
      "127.1",
      "0x7f000001",
      "2130706433",
      "0.0.0.0",
      "10.0.0.1",
      "172.16.0.1",
      "192.168.1.1",
      "100.64.0.1",
    ];
    const more = [
      "169.254.1.1",
      "[::1]",
      "[::ffff:10.0.0.1]",
      "[::10.0.0.1]",
      "[fd00::1]",
      "[fe80::1]",
      "[64:ff9b::a00:1]",
    ];
    for (const host of [...hosts, ...more, "LOCALHOST.", "app.localhost"])
      assert.ok(namesPrivateHost(`http://${host}/`), host);
    assert.equal(namesPrivateHost("https://example.com/"), false);
    for (const address of ["93.184.216.34", "2606:2800:220:1::1"]) assert.equal(isPrivateAddress(address), false);
  });

  test("a name is refused if any of its addresses is private", async () => {
    const resolveTo = promisify((addresses, done) => {
      const lookup = (hostname, options, answer) =>
        answer(
          null,
          addresses.map((address) => ({ address, family: 4 })),
        );
      publicLookup("example.com", {}, done, lookup);
    });
    assert.equal(await resolveTo(["93.184.216.34"]), "93.184.216.34");
    await assert.rejects(resolveTo(["93.184.216.34", "10.0.0.1"]), PrivateAddressError);
  });
});
