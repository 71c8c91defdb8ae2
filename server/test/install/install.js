// Installs the package outside the checkout, as a mill's IT person would, and uses it there. It takes minutes, since
// each install compiles SQLite. The git install takes the last commit.
import assert from "node:assert/strict";
import { execFile } from "node:child_process";
import { mkdir, mkdtemp, readdir, readFile, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { after, test } from "node:test";
import { pathToFileURL } from "node:url";
import { promisify } from "node:util";
import { startLumber } from "../support/cli.js";
import { accepted, newSupervisor } from "../support/client.js";
import { commandsInManual } from "../support/manual.js";

const CHECKOUT = join(import.meta.dirname, "../../..");
const SAMPLE = join(CHECKOUT, "vision/sample/bundle.jpg");

const workDir = await mkdtemp(join(tmpdir(), "lumber-install-"));
after(() => rm(workDir, { recursive: true, force: true }));

async function run(cwd, program, ...args) {
  const { stdout } = await promisify(execFile)(program, args, { cwd, maxBuffer: 2 ** 26 });
  return stdout;
}

async function packTarball() {
  await run(CHECKOUT, "npm", "pack", "--pack-destination", workDir);
  return join(
    workDir,
    (await readdir(workDir)).find((name) => name.endsWith(".tgz")),
  );
}

/** Follows the manual, and resolves to the path of the installed `lumber`. */
async function install(folder, source) {
  await mkdir(folder);
  await run(folder, "env", `SOURCE=${source}`, "sh", "-ec", commandsInManual("allowScripts"));
  return join(folder, "node_modules/.bin/lumber");
}

async function assertServesTheApp(client) {
  const page = accepted(await client.get("/")).toString();
  const [, script] = /<script[^>]* src="([^"]+)"/.exec(page);
  assert.ok(accepted(await client.get(script)).length > 100_000, "the app's bundle is served");
}

const SOURCES = {
  "npm pack": packTarball,
  "a git URL": async () => `git+${pathToFileURL(CHECKOUT)}`,
};

for (const [name, prepareSource] of Object.entries(SOURCES)) {
  test(`installed from ${name}, lumber measures and serves`, async (t) => {
    const folder = join(workDir, name);
    const lumber = await install(folder, await prepareSource());

    const output = await run(folder, lumber, "measure", SAMPLE, "--thickness", "38", "--length", "4000", "--json");
    const { boardCount } = JSON.parse(output);
    assert.ok(Math.abs(boardCount - 20) <= 1, `${boardCount} boards`);

    const server = await startLumber({ dataDir: join(folder, "data") }, ["serve", "--port", "0"], [lumber]);
    t.after(server.stop);
    const client = await newSupervisor(server);
    await assertServesTheApp(client);

    const draft = await client.measure({}, await readFile(SAMPLE));
    assert.equal(draft.boardCount, boardCount);
    const { url } = accepted(await client.post(`/measurements/${draft.id}/exports`, { format: "pdf" }));
    assert.match(accepted(await client.get(url)).toString("latin1"), /^%PDF/);
  });
}
