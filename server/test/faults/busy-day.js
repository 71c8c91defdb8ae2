// Ten phones send 300 bundles while replies are lost and processes are killed. With TEST_DATABASE_URL the analyses run
// on two workers, which are killed too. It finds child processes in /proc, so it needs Linux.
import assert from "node:assert/strict";
import { once } from "node:events";
import { readFile } from "node:fs/promises";
import { createServer } from "node:http";
import { json } from "node:stream/consumers";
import { test } from "node:test";
import { accepted, newSupervisor } from "../support/client.js";
import { filesUnder } from "../support/files.js";
import { Killable } from "../support/killable.js";
import { createStorage } from "../support/storage.js";
import { until } from "../support/until.js";
import { startLossyProxy } from "./lossy-proxy.js";
import { onceIn } from "./once-in.js";
import { ODD_LENGTH_MM, Phone } from "./phone.js";

const PHONES = 10;
const BUNDLES_PER_PHONE = 30;
const BUNDLES = PHONES * BUNDLES_PER_PHONE;
const KILLS = 20;
const TIMEOUT_MS = 10 * 60 * 1000;

// Shorter waits than in production, so that the run need not sit them out.
const SETTINGS = {
  analysisTimeoutSeconds: 8,
  requeueSeconds: 1,
  allowPrivateWebhooks: true,
  webhookTimeoutSeconds: 3,
  webhookRetrySeconds: Array(30).fill(1),
};

/** An inventory system that fails now and then. Resolves to `{url, received, close()}`. */
async function startReceiver(shouldFail) {
  const received = [];
  const listener = createServer(async (request, response) => {
    const event = await json(request).catch(() => null);
    const isTaken = event && !shouldFail();
    if (isTaken) received.push(event);
    response.writeHead(isTaken ? 204 : 503).end();
  });
  await once(listener.listen(0, "127.0.0.1"), "listening");
  return {
    url: `http://127.0.0.1:${listener.address().port}/`,
    received,
    close: () => listener.close().closeAllConnections(),
  };
}

async function killChildrenOf({ pid }) {
  const children = await readFile(`/proc/${pid}/task/${pid}/children`, "utf8");
  for (const child of children.match(/\d+/g) ?? []) process.kill(Number(child), "SIGKILL");
}

const restart = (killable) => killable.kill().then(() => killable.start());

/** Spreads the kills evenly over the day's progress, taking each kind in turn. */
async function wreakHavoc(server, workers, submitted) {
  const blows = [
    () => restart(server),
    () => killChildrenOf(server),
    ...workers.map((worker) => () => restart(worker)),
  ];
  for (let kill = 0; kill < KILLS; kill++) {
    await until("the phones have made progress", () => submitted.length >= ((kill + 0.5) * BUNDLES) / (KILLS + 1));
    await blows[kill % blows.length]();
  }
}

async function assertIntact(supervisor, { id, status, boards, statusEvents, photoUrl }) {
  const timesMovedTo = (toStatus) => statusEvents.filter((event) => event.toStatus === toStatus).length;
  assert.deepEqual([status, boards.length, boards[0].lengthMm], ["submitted", 20, ODD_LENGTH_MM], id);
  assert.deepEqual([timesMovedTo("draft"), timesMovedTo("submitted")], [1, 1], id);
  accepted(await supervisor.get(photoUrl));
}

test("no bundle is lost, doubled or stuck, and every webhook arrives", { timeout: TIMEOUT_MS }, async (t) => {
  const storage = await createStorage();
  const settings = { ...storage, ...SETTINGS };
  const workers = storage.databaseUrl ? [new Killable("worker", settings), new Killable("worker", settings)] : [];
  const server = new Killable("server", { ...settings, workers: workers.length > 0 ? 0 : 2 });
  const proxy = await startLossyProxy(server, onceIn(6, 1));
  const receiver = await startReceiver(onceIn(5, 2));
  t.after(async () => {
    await Promise.all([proxy.close(), receiver.close(), ...[server, ...workers].map((killable) => killable.kill())]);
    await storage.remove();
  });
  for (const killable of [server, ...workers]) await killable.start();

  const supervisor = await newSupervisor(server);
  accepted(await supervisor.put("/integration/webhook", { url: receiver.url }));
  const measurers = await Promise.all(Array.from({ length: PHONES }, () => supervisor.addMeasurer()));

  const submitted = [];
  const shifts = measurers.map((user) =>
    new Phone(proxy, user).workShift(BUNDLES_PER_PHONE, (id) => submitted.push(id)),
  );
  await Promise.all([...shifts, wreakHavoc(server, workers, submitted)]);

  const { measurements } = await supervisor.sync();
  assert.equal(measurements.length, BUNDLES);
  assert.deepEqual(measurements.map(({ id }) => id).sort(), submitted.sort());
  for (const measurement of measurements) await assertIntact(supervisor, measurement);
  const originals = (await filesUnder(storage, "files")).filter((path) => path.endsWith("original"));
  assert.equal(originals.length, BUNDLES);

  await until("every submission's webhook has arrived", () => {
    const announced = new Set(receiver.received.map((event) => event.data.id));
    return submitted.every((id) => announced.has(id));
  });
  t.diagnostic(`${proxy.dropped} replies were dropped; ${receiver.received.length} webhooks arrived`);
});
