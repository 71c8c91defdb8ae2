import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { describe, test } from "node:test";
import { accepted, assertRefused, newSupervisor } from "./support/client.js";
import { filesOf } from "./support/files.js";
import { useServer } from "./support/harness.js";
import { heldPhoto, testPhoto } from "./support/photos.js";
import { measurementIn } from "./support/statuses.js";

const server = useServer();
const retry = (client, { id }) => client.post(`/measurements/${id}/retry`);
const submit = (client, { id }) => client.post(`/measurements/${id}/status`, { toStatus: "submitted" });

describe("results", () => {
  test("no boards is a draft with a warning, which cannot be submitted", async () => {
    const client = await newSupervisor(server);
    const draft = await client.measure({}, testPhoto({ boards: 0 }));
    assert.deepEqual([draft.status, draft.warnings], ["draft", ["no_boards"]]);
    assertRefused(await submit(client, draft), 422, "no_boards");
  });

  test("501 boards all come back with a warning, and can be submitted once 500 remain", async () => {
    const client = await newSupervisor(server);
    const draft = await client.measure({}, testPhoto({ boards: 501 }));
    assert.deepEqual([draft.boards.length, draft.warnings], [501, ["too_many_boards"]]);
    assertRefused(await submit(client, draft), 422, "too_many_boards");

    await client.edit(draft, { boards: draft.boards.with(0, { ...draft.boards[0], deleted: true }) });
    const submitted = accepted(await submit(client, draft));
    assert.deepEqual([submitted.boardCount, submitted.warnings], [500, []]);
  });
});

describe("failures", () => {
  test("a photo that cannot be measured names its reason, and its form serves the retake", async () => {
    const client = await newSupervisor(server);
    const form = { grade: "B", thicknessMm: 36, markerSideMm: 94 };
    const failed = await client.measure(form, testPhoto({ fault: "damaged" }));
    assert.deepEqual([failed.status, failed.failureCode], ["failed", "photo_unreadable"]);
    const { status, grade, thicknessMm, markerSideMm } = await client.analysed(accepted(await client.retake(failed)));
    assert.deepEqual([status, { grade, thicknessMm, markerSideMm }], ["draft", form]);
  });

  test("a photo is analysed at most three times, and a retake starts the count again", async () => {
    const client = await newSupervisor(server);
    let failed = await client.measure({}, testPhoto({ fault: "throw" }));
    for (const attempt of [2, 3]) {
      const retried = accepted(await retry(client, failed));
      assert.deepEqual([retried.status, retried.attempts, retried.failureCode], ["analysing", attempt, null]);
      failed = await client.analysed(retried);
      assert.deepEqual([failed.status, failed.failureCode], ["failed", "analysis_failed"]);
    }
    assertRefused(await retry(client, failed), 409, "attempts_exhausted");

    const draft = await client.analysed(accepted(await client.retake(failed)));
    assert.deepEqual([draft.status, draft.attempts], ["draft", 1]);
  });

  test("a photo that kills its process fails, and the next one is analysed", async () => {
    const client = await newSupervisor(server);
    const killer = accepted(await client.upload({}, testPhoto({ fault: "crash" })));
    assert.equal((await client.measure()).status, "draft");
    assert.equal((await client.analysed(killer)).status, "failed");
  });

  test("a photo whose analysis never ends fails, and the next one is analysed", async () => {
    await server.restart({ analysisTimeoutSeconds: 1 });
    const client = await newSupervisor(server);
    assert.equal((await client.measure({}, testPhoto({ fault: "hang" }))).status, "failed");
    await server.restart();
    assert.equal((await client.measure()).status, "draft");
  });

  test("an analysis that a restart cuts off runs again, and costs no attempt", async () => {
    const client = await newSupervisor(server);
    const { photo, release } = heldPhoto(server.dataDir);
    const uploaded = accepted(await client.upload({}, photo));
    await server.restart();
    await release();
    const draft = await client.analysed(uploaded);
    assert.deepEqual([draft.status, draft.attempts, draft.statusEvents.length], ["draft", 1, 2]);
  });

  test("a measurement that is deleted during its analysis stays deleted", async () => {
    const client = await newSupervisor(server);
    const { photo, release } = heldPhoto(server.dataDir);
    const uploaded = accepted(await client.upload({}, photo));
    accepted(await client.delete(`/measurements/${uploaded.id}`));
    await release();
    await client.measure();
    assertRefused(await client.get(`/measurements/${uploaded.id}`), 404, "not_found");
    assert.deepEqual(await filesOf(server, uploaded), []);
  });
});

describe("a retake", () => {
  test("replaces the photo and the boards, and keeps the code and the history", async () => {
    const team = await server.newTeam();
    const { measurer } = team;
    const before = await measurementIn("redo_requested", team);
    const retaken = accepted(
      await measurer.retake(before, { version: before.version, grade: "B" }, testPhoto({ boards: 8 })),
    );
    assert.deepEqual([retaken.status, retaken.boards, retaken.volumeM3], ["analysing", [], 0]);

    const after = await measurer.analysed(retaken);
    assert.deepEqual(
      [after.status, after.boardCount, after.bundleCode, after.grade],
      ["draft", 8, before.bundleCode, "B"],
    );
    assert.deepEqual(after.statusEvents.slice(0, -2), before.statusEvents);
    assert.equal(after.statusEvents.at(-2).kind, "retake");

    assertRefused(await measurer.get(before.photoUrl), 404, "not_found");
    accepted(await measurer.get(after.photoUrl));
    assert.ok((await filesOf(server, after)).every((path) => path.includes(after.photoId)));
  });

  test("that is sent again does not undo the edits made since", async () => {
    const client = await newSupervisor(server);
    const draft = await client.measure();
    const fields = { photoId: randomUUID(), version: draft.version };
    const retaken = await client.analysed(accepted(await client.retake(draft, fields)));
    const edited = await client.edit(retaken, { boards: retaken.boards.slice(1) });
    assert.deepEqual(accepted(await client.retake(draft, fields)), edited);
  });

  test("that is refused leaves the photo and the boards as they were", async () => {
    const client = await newSupervisor(server);
    const [draft, other] = [await client.measure(), await client.measure()];
    assertRefused(await client.retake(draft, {}, Buffer.from("no photo")), 422, "photo_unreadable");
    assertRefused(await client.retake(draft, { version: 1 }), 409, "version_conflict");
    assertRefused(await client.retake(draft, { bundleCode: other.bundleCode }), 409, "bundle_code_taken");
    assert.deepEqual(await client.reload(draft), draft);
    accepted(await client.get(draft.photoUrl));
  });
});
