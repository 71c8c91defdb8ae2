import assert from "node:assert/strict";
import { mkdir, readdir, utimes, writeFile } from "node:fs/promises";
import { join } from "node:path";
import { describe, test } from "node:test";
import { changeAccount } from "../account/lock.js";
import { saveDeletion } from "../measurements/records.js";
import { accepted, bundleForm, newSupervisor } from "./support/client.js";
import { filesOf } from "./support/files.js";
import { useServer } from "./support/harness.js";
import { Killable } from "./support/killable.js";
import { heldPhoto } from "./support/photos.js";
import { createStorage } from "./support/storage.js";
import { until } from "./support/until.js";

test("uploads that were acknowledged survive kill -9, and are analysed after the restart", async (t) => {
  const storage = await createStorage();
  const server = await new Killable("server", { ...storage, analysisTimeoutSeconds: 10, requeueSeconds: 1 }).start();
  t.after(() => server.kill().then(storage.remove));

  const client = await newSupervisor(server);
  const { photo, release } = heldPhoto(storage.dataDir);
  const uploads = [accepted(await client.upload({}, photo)), accepted(await client.upload({}, photo))];
  await server.kill();
  await release();
  await server.start();

  for (const upload of uploads) {
    const { status, boardCount, attempts, statusEvents, photoUrl } = await client.analysed(upload);
    assert.deepEqual([status, boardCount, attempts, statusEvents.length], ["draft", 20, 1, 2]);
    accepted(await client.get(photoUrl));
  }
});

describe("what a crash leaves half done", () => {
  const server = useServer();

  test("the files of a deletion that was committed are removed at the next start", async () => {
    const client = await newSupervisor(server);
    const draft = await client.measure();
    await changeAccount(server.db, draft.accountId, (trx) => saveDeletion(trx, draft));
    assert.notDeepEqual(await filesOf(server, draft), []);

    await server.restart();
    await until("the files are gone", async () => (await filesOf(server, draft)).length === 0);
  });

  test("a photo that was moved into place but never committed gives way to the repeated upload", async () => {
    const client = await newSupervisor(server);
    const form = bundleForm();
    const leftOver = join(server.dataDir, "files", client.user.accountId, form.id, form.id);
    await mkdir(leftOver, { recursive: true });
    await writeFile(join(leftOver, "original"), "no photo");
    assert.equal((await client.measure(form)).status, "draft");
  });

  test("old partial uploads are cleared, and one that another server may be receiving is left", async () => {
    const incoming = join(server.dataDir, "incoming");
    await Promise.all(["old", "recent"].map((name) => mkdir(join(incoming, name))));
    await utimes(join(incoming, "old"), 0, 0);

    await server.restart();
    await until("the old one is gone", async () => !(await readdir(incoming)).includes("old"));
    assert.deepEqual(await readdir(incoming), ["recent"]);
  });
});
