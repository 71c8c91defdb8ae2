import assert from "node:assert/strict";
import { mkdir, rm, writeFile } from "node:fs/promises";
import { join } from "node:path";
import { test } from "node:test";
import { createBackup } from "../backup/backup.js";
import { startServer } from "../server.js";
import { runLumber } from "./support/cli.js";
import { accepted, signIn } from "./support/client.js";
import { useServer } from "./support/harness.js";
import { heldPhoto } from "./support/photos.js";
import { restoreBackup } from "./support/restore.js";
import { TEST_SETTINGS } from "./support/settings.js";

const server = useServer();
const backupDirFor = (t) => join(server.dataDir, "backups", t.name.replace(/\W+/g, "-"));

/** Resolves to a server that runs on a restored backup. */
async function restore(t, backupDir) {
  const storage = await restoreBackup(backupDir);
  const restored = await startServer({ ...TEST_SETTINGS, ...storage });
  t.after(() => restored.close().then(storage.remove));
  return restored;
}

test("a backup of a running server restores users, tallies, photos and waiting analyses", async (t) => {
  const { supervisor, measurer } = await server.newTeam();
  const submitted = await measurer.move(await measurer.measure(), "submitted");
  const { photo, release } = heldPhoto(server.dataDir);
  const waiting = accepted(await measurer.upload({}, photo));

  const { code, stdout } = await runLumber(server, "backup", backupDirFor(t));
  assert.deepEqual([code, stdout], [0, `Backed up the database and 2 photos to ${backupDirFor(t)}\n`]);
  await release();

  const client = await signIn(await restore(t, backupDirFor(t)), supervisor.user.email);
  assert.deepEqual({ ...(await client.reload(submitted)), version: submitted.version }, submitted);
  for (const url of [submitted.photoUrl, submitted.thumbnailUrl]) {
    assert.deepEqual(accepted(await client.get(url)), accepted(await supervisor.get(url)));
  }
  assert.equal((await client.analysed(waiting)).boardCount, 20);
});

test("every measurement in a backup has its photo, though photos were being replaced meanwhile", async (t) => {
  const { supervisor } = await server.newTeam();
  const drafts = [await supervisor.measure(), await supervisor.measure(), await supervisor.measure()];

  let backingUp = true;
  const retaking = drafts.map(async (draft) => {
    while (backingUp) await supervisor.analysed(accepted(await supervisor.retake(draft)));
  });
  const { code } = await runLumber(server, "backup", backupDirFor(t));
  backingUp = false;
  await Promise.all(retaking);
  assert.equal(code, 0);

  const client = await signIn(await restore(t, backupDirFor(t)), supervisor.user.email);
  for (const draft of drafts) accepted(await client.get((await client.reload(draft)).photoUrl));
});

test("a folder that holds anything is not written to", async (t) => {
  await mkdir(join(backupDirFor(t), "yesterday"), { recursive: true });
  await assert.rejects(createBackup(server, backupDirFor(t)), /is not empty/);
});

test("a mistyped data folder is refused, not backed up as an empty one", async (t) => {
  const { code, stderr } = await runLumber(server, "backup", backupDirFor(t), "--data", join(server.dataDir, "typo"));
  assert.equal(code, 1);
  assert.match(stderr, /typo is not a server's data folder/);
});

test("a server does not start on a backup that was interrupted", async (t) => {
  await mkdir(backupDirFor(t), { recursive: true });
  await writeFile(join(backupDirFor(t), "UNFINISHED"), "");
  await assert.rejects(startServer({ ...TEST_SETTINGS, dataDir: backupDirFor(t) }), /is an unfinished backup/);
});

test("a photo that the server has lost is named, and the rest is still backed up", async (t) => {
  const { supervisor } = await server.newTeam();
  const [lost, kept] = [await supervisor.measure(), await supervisor.measure()];
  await rm(server.app.photos.originalPath(lost));

  const { code, stderr } = await runLumber(server, "backup", backupDirFor(t));
  assert.equal(code, 1);
  assert.ok(stderr.includes(lost.id) && !stderr.includes(kept.id));
  const client = await signIn(await restore(t, backupDirFor(t)), supervisor.user.email);
  accepted(await client.get(kept.photoUrl));
});
