// A bundle's way through the product, over HTTP and with the real model.
import assert from "node:assert/strict";
import { readFile } from "node:fs/promises";
import { test } from "node:test";
import { DEFAULT_SETTINGS } from "../settings.js";
import { accepted, assertRefused } from "./support/client.js";
import { filesOf } from "./support/files.js";
import { useServer } from "./support/harness.js";

const server = useServer({ analyserModule: DEFAULT_SETTINGS.analyserModule });

const sample = (name) => readFile(new URL(`../../vision/sample/${name}`, import.meta.url));
const FORM = { thicknessMm: 38, defaultLengthMm: 4000 };

async function submittedSample() {
  const team = await server.newTeam();
  const draft = await team.measurer.measure(FORM, await sample("bundle.jpg"));
  return { ...team, bundle: await team.measurer.move(draft, "submitted") };
}

const editGrade = (client, { id, version }) => client.put(`/measurements/${id}`, { version, grade: "A" });

test("a photo of 2 markers and 20 boards becomes a draft whose volume follows from its widths", async () => {
  const { measurer } = await server.newTeam();
  const draft = await measurer.measure(FORM, await sample("bundle.jpg"));
  assert.equal(draft.status, "draft");
  assert.ok(Math.abs(draft.boardCount - 20) <= 1, `${draft.boardCount} boards`);
  assert.ok(!draft.warnings.includes("no_reference"));

  const totalWidthMm = draft.boards.reduce((sum, board) => sum + board.widthMm, 0);
  assert.equal(draft.volumeM3.toFixed(6), ((totalWidthMm * 38 * 4000) / 1e9).toFixed(6));
  assert.deepEqual((await measurer.edit(draft, draft)).boards, draft.boards, "what the model gives can be saved back");
});

test("a photo without markers gives results with a warning, and widths that follow the thickness", async () => {
  const { measurer } = await server.newTeam();
  const draft = await measurer.measure(FORM, await sample("no-markers.jpg"));
  assert.equal(draft.status, "draft");
  assert.ok(draft.boardCount > 0 && draft.warnings.includes("no_reference"));

  const { boards } = await measurer.edit(draft, { thicknessMm: 76 });
  boards.forEach(({ widthMm }, position) => assert.ok(Math.abs(widthMm - 2 * draft.boards[position].widthMm) <= 1));
});

test("a redo needs a comment, and lets the creator edit and submit again", async () => {
  const { supervisor, measurer, bundle } = await submittedSample();
  assertRefused(await editGrade(measurer, bundle), 403, "forbidden");
  for (const comment of [undefined, " \n"]) {
    const reply = await supervisor.post(`/measurements/${bundle.id}/status`, { toStatus: "redo_requested", comment });
    assertRefused(reply, 422, "comment_required", "comment");
  }

  const returned = await supervisor.move(bundle, "redo_requested", "Check the top layer");
  assert.equal(returned.status, "redo_requested");
  accepted(await editGrade(measurer, returned));
  await measurer.move(bundle, "draft");

  const { statusEvents } = await measurer.move(bundle, "submitted");
  assert.deepEqual(
    statusEvents.slice(2).map(({ kind, toStatus, byUserName, comment }) => [kind, toStatus, byUserName, comment]),
    [
      ["status", "submitted", "Measurer", null],
      ["status", "redo_requested", "Supervisor", "Check the top layer"],
      ["edit", "redo_requested", "Measurer", null],
      ["status", "draft", "Measurer", null],
      ["status", "submitted", "Measurer", null],
    ],
  );
});

test("no one can edit a locked measurement until it is unlocked", async () => {
  const { supervisor, measurer, bundle } = await submittedSample();
  const locked = await supervisor.move(bundle, "locked");
  for (const client of [measurer, supervisor]) assertRefused(await editGrade(client, locked), 403, "locked");
  accepted(await editGrade(supervisor, await supervisor.move(locked, "submitted")));
});

test("a deleted bundle is gone from the list and from the disk, with its photo and exports", async () => {
  const { supervisor, measurer, bundle } = await submittedSample();
  const exported = accepted(await supervisor.post(`/measurements/${bundle.id}/exports`, { format: "pdf" }));
  const urls = [`/measurements/${bundle.id}`, bundle.photoUrl, bundle.thumbnailUrl, exported.url];
  for (const url of urls) accepted(await measurer.get(url));

  assert.equal((await supervisor.delete(`/measurements/${bundle.id}`)).status, 204);
  for (const url of urls) assertRefused(await measurer.get(url), 404, "not_found");
  assert.deepEqual(await filesOf(server, bundle), []);
  const { measurements, deletedIds } = await measurer.sync();
  assert.deepEqual([measurements, deletedIds], [[], [bundle.id]]);
});
