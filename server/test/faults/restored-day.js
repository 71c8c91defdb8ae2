// Five phones work through lost replies. The server is backed up in the morning, and at mid-day it is killed and the
// backup put in its place, while the phones and an inventory system carry on.
import assert from "node:assert/strict";
import { join } from "node:path";
import { test } from "node:test";
import { createBackup } from "../../backup/backup.js";
import { accepted, Client, newSupervisor, signIn } from "../support/client.js";
import { Killable } from "../support/killable.js";
import { restoreBackup } from "../support/restore.js";
import { createStorage } from "../support/storage.js";
import { until } from "../support/until.js";
import { startLossyProxy } from "./lossy-proxy.js";
import { onceIn } from "./once-in.js";
import { Phone } from "./phone.js";
import { Reader } from "./reader.js";

const PHONES = 5;
const BUNDLES_PER_STAGE = 15;
const byId = (measurements) => new Map(measurements.map((measurement) => [measurement.id, measurement]));

test(
  "after a restore at mid-day, every phone and an inventory system agree with the server",
  { timeout: 600_000 },
  async (t) => {
    const storages = [await createStorage()];
    const server = await new Killable("server", { ...storages[0], workers: 2 }).start();
    const proxy = await startLossyProxy(server, onceIn(6, 1));
    t.after(async () => {
      await Promise.all([proxy.close(), server.kill()]);
      for (const storage of storages) await storage.remove();
    });

    const supervisor = await newSupervisor(server);
    const { key } = accepted(await supervisor.post("/integration/key"));
    const inventory = new Reader(new Phone(proxy, { token: key }), "/api/v1/measurements");
    const measurers = await Promise.all(Array.from({ length: PHONES }, () => supervisor.addMeasurer()));
    const phones = measurers.map((measurer) => new Reader(new Phone(proxy, measurer), "/measurements"));

    const numbers = [];
    const submitted = [];
    let isWorking = true;
    async function work(phone) {
      while (isWorking) {
        const [number] = accepted(await phone.client.post("/account/bundle-numbers", { count: 1 })).numbers;
        numbers.push(number);
        const bundle = await phone.client.submitBundle(number);
        if (bundle) submitted.push(bundle);
        await phone.catchUp();
      }
    }
    async function nextStage() {
      const goal = submitted.length + BUNDLES_PER_STAGE;
      await until("the phones have made progress", () => submitted.length >= goal);
      await inventory.catchUp();
    }

    async function runTheDay() {
      await nextStage();
      const [edited, deleted] = submitted;
      const backupDir = join(storages[0].dataDir, "backup");
      await createBackup(storages[0], backupDir);
      const lostEdit = await supervisor.edit(edited, { grade: "A" });
      accepted(await supervisor.delete(`/measurements/${deleted.id}`));
      await nextStage();
      const lost = submitted.at(-1);

      storages.push(await restoreBackup(backupDir));
      await server.kill();
      Object.assign(server.settings, storages[1]);
      await server.start();
      await nextStage();
      return { lostEdit, deleted, lost };
    }
    const day = runTheDay().finally(() => (isWorking = false));
    const [{ lostEdit, deleted, lost }] = await Promise.all([day, ...phones.map(work)]);

    const again = await signIn(server, supervisor.user.email);
    const onServer = await until("the backup's waiting photos are analysed", async () => {
      const { measurements } = await again.sync();
      return measurements.every(({ status }) => status !== "analysing") && byId(measurements);
    });
    assert.deepEqual([onServer.has(lost.id), onServer.has(deleted.id)], [false, true]);
    assert.equal(onServer.get(lostEdit.id).grade, null);
    assert.ok(onServer.get(lostEdit.id).version > lostEdit.version);
    assert.equal(new Set(numbers).size, numbers.length, "no bundle number was given out twice");

    for (const phone of phones) assert.deepEqual([await phone.catchUp(), phone.freshStarts], [onServer, 1]);
    const published = await new Reader(new Client(server, { token: key }), inventory.path).catchUp();
    assert.deepEqual([await inventory.catchUp(), inventory.freshStarts], [published, 1]);
    assert.equal(published.size, [...onServer.values()].filter(({ status }) => status === "submitted").length);
  },
);
