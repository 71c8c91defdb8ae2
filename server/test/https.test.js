// Runs the manual's HTTPS recipe and the service file's command, on loopback.
import assert from "node:assert/strict";
import { execFileSync } from "node:child_process";
import { once } from "node:events";
import { readFileSync } from "node:fs";
import { request } from "node:https";
import { join } from "node:path";
import { json } from "node:stream/consumers";
import { after, test } from "node:test";
import { startLumber } from "./support/cli.js";
import { newEmail, PASSWORD } from "./support/client.js";
import { commandsInManual, readDoc } from "./support/manual.js";
import { createStorage } from "./support/storage.js";

const storage = await createStorage();
after(storage.remove);
const folder = storage.dataDir;

const RECIPE = commandsInManual("nameConstraints");
const RENEWAL = RECIPE.slice(RECIPE.lastIndexOf("openssl req"));
const shell = (commands, ADDRESS) =>
  execFileSync("sh", ["-ec", commands], { cwd: folder, env: { ...process.env, ADDRESS }, stdio: "pipe" });
shell(RECIPE, "127.0.0.1");
const authority = readFileSync(join(folder, "authority.crt"));

function startService() {
  const [, flags] = /^ExecStart=.*lumber\.js (.*)$/m.exec(readDoc("lumber.service"));
  const here = flags
    .replace(/\/(etc|var\/lib)\/lumber/g, folder)
    .replace("0.0.0.0", "127.0.0.1")
    .replace("443", "0");
  return startLumber(storage, [...here.split(" "), "--web", import.meta.dirname]);
}

async function call(server, path, { body, token, ca = authority } = {}) {
  const headers = { "content-type": "application/json", authorization: `Bearer ${token}` };
  const asking = request(server.url + path, { method: body ? "POST" : "GET", headers, ca, agent: false });
  const [response] = await once(asking.end(JSON.stringify(body)), "response");
  return json(response);
}

test("a client that trusts the mill's authority gets in, also after a renewal, and no other does", async (t) => {
  const first = await startService();
  t.after(first.stop);
  await assert.rejects(call(first, "/health", { ca: [] }), { code: "UNABLE_TO_VERIFY_LEAF_SIGNATURE" });
  const body = { name: "Test mill", email: newEmail(), password: PASSWORD };
  const { token } = await call(first, "/auth/signup", { body });
  await first.stop();

  shell(RENEWAL, "127.0.0.1");
  const renewed = await startService();
  t.after(renewed.stop);
  assert.equal((await call(renewed, "/me", { token })).email, body.email);
});

test("the authority can vouch for no other address or name", () => {
  for (const name of ["IP:192.0.2.1", "DNS:example.com"]) {
    shell(RENEWAL.replace("IP:$ADDRESS", name));
    assert.throws(() => shell("openssl verify -CAfile authority.crt server.crt"), /permitted subtree violation/);
  }
});
