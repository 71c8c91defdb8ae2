// Records a small data folder of the present release, which releases.test.js then has every later release open.
// Run it once for each release that changes what is stored, and never change a folder that has been released.
// record.js [NAME], where NAME starts with a digit and is the package's version by default.
import { existsSync } from "node:fs";
import { readFile, writeFile } from "node:fs/promises";
import { join } from "node:path";
import sharp from "sharp";
import { createBackup } from "../../backup/backup.js";
import { openDatabase } from "../../database/open.js";
import { startServer } from "../../server.js";
import { accepted, newSupervisor, PASSWORD } from "../support/client.js";
import { createStorage } from "../support/storage.js";

const ROOT = join(import.meta.dirname, "../../..");
const { version } = JSON.parse(await readFile(join(ROOT, "package.json")));
const [release = version] = process.argv.slice(2);
const target = join(import.meta.dirname, release);
if (existsSync(target)) throw new Error(`Release ${release} has been recorded already.`);

const smallSample = (name) =>
  sharp(join(ROOT, "vision/sample", name))
    .resize(1000)
    .jpeg({ quality: 60 })
    .toBuffer();

async function workADay(server) {
  const supervisor = await newSupervisor(server);
  const [measurer, leaver] = [await supervisor.addMeasurer(), await supervisor.addMeasurer("Former measurer")];
  accepted(await supervisor.post(`/team/users/${leaver.user.id}/deactivate`));
  accepted(await supervisor.put("/account", { species: ["Spruce", "Дуб"] }));
  accepted(await measurer.post("/account/bundle-numbers", { count: 10 }));
  accepted(await measurer.post("/help/messages", { message: "Wo bekomme ich Marker?", language: "de" }));

  const withMarkers = await smallSample("bundle.jpg");
  const submitted = await measurer.move(
    await measurer.measure({ bundleCode: "1", grade: "C24" }, withMarkers),
    "submitted",
  );
  const [first, second, third, ...rest] = submitted.boards;
  const corrected = [
    { ...first, lengthMm: 2400 },
    { ...second, widthMm: 155, widthTyped: true },
    { ...third, deleted: true },
  ];
  await supervisor.move(await supervisor.edit(submitted, { boards: [...corrected, ...rest] }), "locked", "Invoiced");

  const unedged = {
    bundleCode: "2",
    species: "Дуб",
    lumberType: "unedged",
    extraLengthsMm: [2400],
    notes: "No markers",
  };
  await measurer.measure(unedged, await smallSample("no-markers.jpg"));
  const mistake = await measurer.measure({ bundleCode: "3" }, withMarkers);
  accepted(await supervisor.delete(`/measurements/${mistake.id}`));

  const { key } = accepted(await supervisor.post("/integration/key"));
  // Set last, so that no message is ever due for it.
  accepted(await supervisor.put("/integration/webhook", { url: `${server.url}/no-receiver` }));

  return {
    token: supervisor.token,
    email: measurer.user.email,
    password: PASSWORD,
    apiKey: key,
    inviteCode: accepted(await supervisor.post("/team/invites")).code,
    users: accepted(await supervisor.get("/team")).users,
    account: accepted(await supervisor.get("/account")),
    feed: await supervisor.sync(),
  };
}

const storage = await createStorage({ postgres: false });
const server = await startServer({ ...storage, port: 0, allowPrivateWebhooks: true });
try {
  const expected = await workADay(server);
  await createBackup(storage, join(target, "data"));
  // The folder stands for a live one, so it gets back the row by which a restored one is told apart.
  const copy = await openDatabase({ dataDir: join(target, "data") });
  await copy.insertInto("timeline").values({ onlyRow: 1, name: "" }).execute();
  await copy.destroy();
  await writeFile(join(target, "expected.json"), JSON.stringify(expected));
} finally {
  await server.close();
  await storage.remove();
}
