import { join } from "node:path";
import { createBackup } from "../server/backup/backup.js";
import { startServer } from "../server/server.js";
import { restoreBackup } from "../server/test/support/restore.js";
import { TEST_SETTINGS } from "../server/test/support/settings.js";
import { createStorage } from "../server/test/support/storage.js";
import { expect, test } from "./support/fixtures.js";
import { bundleRows, signIn, tap, text } from "./support/steps.js";
import { newTeam } from "./support/team.js";

test("after a restore a phone signs in again, agrees with the server, and names what was lost", async ({ openApp }) => {
  const settings = { ...TEST_SETTINGS, webDir: process.env.LUMBER_WEB_DIR };
  const storages = [await createStorage()];
  let server = await startServer({ ...settings, ...storages[0] });
  try {
    const { measurer } = await newTeam(server.url);
    await measurer.measure({ bundleCode: "KEPT" });
    const setBack = await measurer.measure({ bundleCode: "BACK" });
    await createBackup(storages[0], join(storages[0].dataDir, "backup"));
    await measurer.move(setBack, "submitted");
    await measurer.measure({ bundleCode: "LOST" });
    const page = await openApp(measurer, { url: server.url });
    await expect(bundleRows(page)).toHaveText([/LOST/, /BACK.*Submitted/, /KEPT/]);

    storages.push(await restoreBackup(join(storages[0].dataDir, "backup")));
    await server.close();
    server = await startServer({ ...settings, ...storages[1], port: Number(new URL(server.url).port) });
    await page.evaluate(() => document.dispatchEvent(new Event("visibilitychange")));
    await expect(text(page, "Your session has ended.")).toBeVisible();
    await signIn(page, measurer);
    await expect(bundleRows(page)).toHaveText([/BACK.*Draft/, /KEPT/]);

    await page.reload();
    await expect(text(page, "Lost or set back: BACK, LOST")).toBeVisible();
    await tap(page, "Show");
    await expect(text(page, "LOST: no longer on the server")).toBeVisible();
  } finally {
    await server.close();
    for (const storage of storages) await storage.remove();
  }
});
