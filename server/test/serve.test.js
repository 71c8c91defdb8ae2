import assert from "node:assert/strict";
import { once } from "node:events";
import { createServer } from "node:net";
import { after, test } from "node:test";
import { runLumber, startLumber } from "./support/cli.js";
import { createStorage } from "./support/storage.js";

const storage = await createStorage();
after(storage.remove);

// Any folder will do for the web app, which need not have been built.
const SERVE = ["serve", "--web", import.meta.dirname];

async function assertFails(flags, message) {
  const { code, stderr } = await runLumber(storage, ...SERVE, ...flags);
  assert.equal(code, 1);
  assert.match(stderr, message);
  assert.equal(stderr.trim().split("\n").length, 1);
}

test("lumber serve listens on this machine only, and stops cleanly when told to", async () => {
  const server = await startLumber(storage, [...SERVE, "--port", "0"]);
  assert.match(server.url, /^http:\/\/127\.0\.0\.1:\d+$/);
  assert.equal((await fetch(`${server.url}/health`)).status, 200);
  assert.equal(await server.stop(), 0);
});

test("a port that is taken is one clear line", async (t) => {
  const occupant = createServer().listen(0, "127.0.0.1");
  await once(occupant, "listening");
  t.after(() => occupant.close());
  await assertFails(["--port", String(occupant.address().port)], /address already in use/);
});

test("flags that cannot work are one clear line", async () => {
  await assertFails(["--port", "http"], /--port.*whole number from 0 to 65535/);
  await assertFails(["--tls-cert", "cert.pem"], /both --tls-cert and --tls-key/);
});
