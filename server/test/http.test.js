import assert from "node:assert/strict";
import { mkdtempSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { after, test } from "node:test";
import fc from "fast-check";
import { accepted, assertRefused, newSupervisor } from "./support/client.js";
import { useServer } from "./support/harness.js";

const webDir = mkdtempSync(join(tmpdir(), "lumber-web-"));
writeFileSync(join(webDir, "index.html"), "<title>App</title>");
after(() => rmSync(webDir, { recursive: true }));

const server = useServer({ webDir });
const JSON_TYPE = { "content-type": "application/json" };

test("the API and the web app share one port", async () => {
  assert.equal(accepted(await server.client().get("/health")).status, "ok");
  assert.equal(accepted(await server.client().get("/")).toString(), "<title>App</title>");
});

test("the page may show picked photos, and is not forced onto HTTPS", async () => {
  const policy = (await server.client().get("/")).headers.get("content-security-policy");
  assert.match(policy, /img-src [^;]*blob:/);
  assert.match(policy, /script-src 'self' 'wasm-unsafe-eval';/);
  assert.doesNotMatch(policy, /upgrade-insecure-requests/);
});

test("a page from another address may call the API", async () => {
  const asking = { origin: "http://localhost:8081", "access-control-request-method": "PUT" };
  const { status, headers } = await server.client().send("OPTIONS", "/me", undefined, asking);
  assert.deepEqual([status, headers.get("access-control-allow-origin")], [204, "*"]);
});

test("an unknown address or a malformed id is not found", async () => {
  const client = await newSupervisor(server);
  for (const path of ["/nowhere", "/measurements/7", "/measurements/%00"]) {
    assertRefused(await client.get(path), 404, "not_found");
  }
  assertRefused(await server.client().post("/nowhere"), 404, "not_found");
  assertRefused(await client.get("/measurements/%E0%A4%A"), 400, "bad_request");
});

test("a body that is broken, of another type or too large is refused with a code", async () => {
  const client = await newSupervisor(server);
  assertRefused(await client.send("PUT", "/me", Buffer.from("{"), JSON_TYPE), 400, "bad_request");
  assertRefused(
    await client.send("PUT", "/me", Buffer.from("<me/>"), { "content-type": "text/xml" }),
    400,
    "bad_request",
  );
  assertRefused(await client.put("/me", { displayName: "x".repeat(5_000_000) }), 413, "body_too_large");
});

test("a call that takes no body accepts an empty one that is labelled as JSON", async () => {
  const client = await newSupervisor(server);
  accepted(await client.send("POST", "/team/invites", undefined, JSON_TYPE));
});

test("a refusal's message names the field", async () => {
  const client = await newSupervisor(server);
  assert.match((await client.put("/me", { language: "tlh" })).body.message, /^language: .*"zh-Hans"/);
});

test("no JSON in any field causes a fault", async () => {
  const client = await newSupervisor(server);
  const draft = await client.measure();
  const path = `/measurements/${draft.id}`;
  const { email } = client.user;
  const calls = [
    ["POST", "/auth/signup", { name: "Mill", email, password: "long enough", displayName: "A", language: "en" }],
    ["POST", "/auth/login", { email, password: "long enough" }],
    ["POST", "/auth/join", { code: "AAAAAAAA", email, password: "long enough" }],
    ["PUT", "/me", { displayName: "A", language: "en" }],
    ["PUT", "/account", { name: "Mill", species: [], defaultUnits: "metric" }],
    ["POST", "/account/bundle-numbers", { count: 1 }],
    ["POST", "/team/transfer", { userId: draft.id }],
    ["POST", `${path}/status`, { toStatus: "locked", comment: "Why", version: 1 }],
    ["PUT", path, draft],
  ];
  const anything = fc.oneof(fc.jsonValue({ maxDepth: 2 }), fc.string({ unit: "binary" }), fc.constantFrom("\0", 1e308));

  const neverFaults = fc.asyncProperty(fc.constantFrom(...calls), fc.nat(), anything, async (call, pick, value) => {
    const [method, url, valid] = call;
    const fields = Object.keys(valid);
    const { version } = await client.reload(draft);
    const { status, body } = await client.send(method, url, {
      ...valid,
      version,
      [fields[pick % fields.length]]: value,
    });
    assert.ok(status < 400 || (status < 500 && body.code && body.message), `${status} ${JSON.stringify(body)}`);
  });
  await fc.assert(neverFaults, { seed: 3, numRuns: 300 });
});
