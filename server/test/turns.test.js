import assert from "node:assert/strict";
import { test } from "node:test";
import { accepted, newSupervisor } from "./support/client.js";
import { useServer } from "./support/harness.js";
import { heldPhoto } from "./support/photos.js";

const server = useServer();

test("accounts take turns at the analysis, and each one's photos keep their order", async () => {
  const clients = { a: await newSupervisor(server), b: await newSupervisor(server) };
  const { photo, release } = heldPhoto(server.dataDir, { delayMs: 3 });
  const uploads = [];
  for (const bundleCode of ["a1", "a2", "a3", "a4", "a5", "a6", "b1", "b2"]) {
    uploads.push(accepted(await clients[bundleCode[0]].upload({ bundleCode }, photo)));
  }
  await release();

  const drafts = await Promise.all(uploads.map((upload) => clients[upload.bundleCode[0]].analysed(upload)));
  const order = drafts.sort((x, y) => x.updatedAt.localeCompare(y.updatedAt)).map(({ bundleCode }) => bundleCode);
  assert.deepEqual(order, ["a1", "b1", "a2", "b2", "a3", "a4", "a5", "a6"]);
});
