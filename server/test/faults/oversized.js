// Floods a server with requests that are far too large. Reads its peak memory from /proc, so it needs Linux.
import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { once } from "node:events";
import { readFile } from "node:fs/promises";
import { request as httpRequest } from "node:http";
import { Readable } from "node:stream";
import { json } from "node:stream/consumers";
import { test } from "node:test";
import { setImmediate } from "node:timers/promises";
import { MAX_PHOTO_BYTES } from "../../../vision/node/photo.js";
import { openDatabase } from "../../database/open.js";
import { accepted, newSupervisor } from "../support/client.js";
import { filesUnder } from "../support/files.js";
import { Killable } from "../support/killable.js";
import { createStorage } from "../support/storage.js";

const MB = 1_000_000;
const OFFERED_BYTES = 2000 * MB;
const SENDERS = 10;
const HEAP_CAP_MB = 128;
const PROCESS_CAP_MB = 400;
// What a sender on loopback can push out while the refusal is on its way.
const IN_FLIGHT_BYTES = 100 * MB;
// In one page, these would take several times the heap.
const HUGE = { bundles: 12, boards: 1900, points: 200 };

const PHOTO = {
  method: "POST",
  path: "/measurements",
  type: "multipart/form-data; boundary=edge",
  opening: '--edge\r\nContent-Disposition: form-data; name="photo"; filename="a.jpg"\r\n\r\n',
};
const JSON_BODY = { method: "PUT", path: "/me", type: "application/json", opening: '{"displayName":"' };

const FLOODS = {
  "a photo of a declared size": { ...PHOTO, declared: true, code: "photo_too_large", readBytes: 0 },
  "a photo of an undeclared size": { ...PHOTO, code: "photo_too_large", readBytes: MAX_PHOTO_BYTES },
  "JSON of a declared size": { ...JSON_BODY, declared: true, code: "body_too_large", readBytes: 0 },
  "JSON of an undeclared size": { ...JSON_BODY, code: "body_too_large", readBytes: 5 * MB },
};

/** Sends until the server answers. Resolves to `{status, code, sentBytes}`. */
async function flood(server, token, { method, path, type, opening, declared }) {
  const filler = Buffer.alloc(MB / 10, "x");
  let sentBytes = 0;
  async function* body() {
    yield opening;
    for (; sentBytes < OFFERED_BYTES; sentBytes += filler.length) {
      yield filler;
      // A sender that never pauses would not read the refusal while the server discards its bytes as fast as they come.
      await setImmediate();
    }
  }

  const length = declared && { "content-length": opening.length + OFFERED_BYTES };
  const headers = { authorization: `Bearer ${token}`, "content-type": type, ...length };
  const request = httpRequest(server.url + path, { method, headers });
  const source = Readable.from(body());
  source.pipe(request);
  const [reply] = await once(request, "response");
  source.unpipe();
  const { code } = await json(reply);
  request.destroy();
  return { status: reply.statusCode, code, sentBytes };
}

async function peakMemoryMb(pid) {
  const [, kilobytes] = /VmHWM:\s+(\d+)/.exec(await readFile(`/proc/${pid}/status`, "utf8"));
  return Math.round(kilobytes / 1024);
}

test("oversized requests are refused as soon as they pass the limit, in bounded memory", async (t) => {
  const storage = await createStorage();
  const server = await new Killable("server", storage, [`--max-old-space-size=${HEAP_CAP_MB}`]).start();
  t.after(() => server.kill().then(storage.remove));
  const client = await newSupervisor(server);

  for (const [name, kind] of Object.entries(FLOODS)) {
    const outcomes = await Promise.all(Array.from({ length: SENDERS }, () => flood(server, client.token, kind)));
    for (const { status, code, sentBytes } of outcomes) {
      assert.deepEqual([status, code], [413, kind.code], name);
      assert.ok(sentBytes <= kind.readBytes + IN_FLIGHT_BYTES, `${name} was refused after ${sentBytes} bytes`);
    }
  }

  const peakMb = await peakMemoryMb(server.pid);
  t.diagnostic(`The server's peak memory was ${peakMb} MB`);
  assert.ok(peakMb <= PROCESS_CAP_MB);
  assert.deepEqual(await filesUnder(storage, "incoming"), []);
  assert.equal((await client.measure()).status, "draft");
});

test("a sync of bundles with the largest outlines fits the same memory", async (t) => {
  const storage = await createStorage();
  const server = await new Killable("server", storage, [`--max-old-space-size=${HEAP_CAP_MB}`]).start();
  t.after(() => server.kill().then(storage.remove));
  const client = await newSupervisor(server);
  const drafts = await Promise.all(Array.from({ length: HUGE.bundles }, () => client.measure()));

  const polygon = Array.from({ length: HUGE.points }, (_, n) => [100 + n, 100 + (n % 2) * 38]);
  const boards = Array.from({ length: HUGE.boards }, () => ({ ...drafts[0].boards[0], id: randomUUID(), polygon }));
  const db = await openDatabase(storage);
  await db
    .updateTable("tallies")
    .set({ boards: JSON.stringify(boards) })
    .execute();
  await db.destroy();

  let [cursor, count] = ["", 0];
  while (count < HUGE.bundles) {
    const page = accepted(await client.get(`/measurements?since=${cursor}`));
    assert.equal(page.measurements[0].boards.length, HUGE.boards);
    [cursor, count] = [page.cursor, count + page.measurements.length];
  }
});
