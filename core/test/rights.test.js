import assert from "node:assert/strict";
import { test } from "node:test";
import { actionForMove, ACTIONS, can, isOffered, needsComment, refusalOf, statusAfter, STATUSES } from "../rights.js";

const creator = { id: "creator", role: "measurer" };
const colleague = { id: "colleague", role: "measurer" };
const supervisor = { id: "supervisor", role: "supervisor" };

const bundle = (status, fields) => ({
  ...{ status, createdBy: creator.id, creatorActive: true, attempts: 1, boardCount: 20 },
  archivedFrom: status === "archived" ? "submitted" : null,
  ...fields,
});

// For each status, what the creator, a colleague and the supervisor may do.
const ALLOWED = {
  queued: ["", "", "delete"],
  analysing: ["", "", "delete"],
  draft: ["edit retake submit export", "export", "edit retake submit archive delete export"],
  submitted: ["export", "export", "edit requestRedo lock archive delete export"],
  redo_requested: ["edit retake reopen export", "export", "edit retake archive delete export"],
  locked: ["export", "export", "unlock archive delete export"],
  archived: ["export", "export", "edit restore delete export"],
  failed: ["retake retry", "", "edit retake retry archive delete"],
};

for (const status of STATUSES) {
  test(`what each person may do to a measurement that is ${status}`, () => {
    const allowedFor = (user) => ACTIONS.filter((action) => can(action, user, bundle(status))).join(" ");
    assert.deepEqual([creator, colleague, supervisor].map(allowedFor), ALLOWED[status]);
  });
}

test("a refusal says whether the person, the lock or the status is in the way", () => {
  assert.equal(refusalOf("edit", colleague, bundle("draft")), "forbidden");
  assert.equal(refusalOf("edit", creator, bundle("submitted")), "forbidden");
  assert.equal(refusalOf("edit", supervisor, bundle("locked")), "locked");
  assert.equal(refusalOf("lock", supervisor, bundle("draft")), "wrong_status");
});

test("what was locked stays read-only in the archive, and is locked again when restored", () => {
  const archived = bundle("archived", { archivedFrom: "locked" });
  assert.equal(refusalOf("edit", supervisor, archived), "locked");
  assert.equal(statusAfter("restore", archived), "locked");
});

test("the supervisor reopens a redo only for a deactivated creator, and must say why when asking for one", () => {
  assert.ok(can("reopen", supervisor, bundle("redo_requested", { creatorActive: false })));
  assert.deepEqual(ACTIONS.filter(needsComment), ["requestRedo"]);
});

test("Submit is shown but waits for 1 to 500 boards; a photo is analysed at most three times", () => {
  const refusals = [0, 1, 500, 501].map((boardCount) => refusalOf("submit", creator, bundle("draft", { boardCount })));
  assert.deepEqual(refusals, ["no_boards", null, null, "too_many_boards"]);
  assert.ok(isOffered("submit", creator, bundle("draft", { boardCount: 0 })));
  const retries = [2, 3].map((attempts) => refusalOf("retry", creator, bundle("failed", { attempts })));
  assert.deepEqual(retries, [null, "attempts_exhausted"]);
});

test("a move is named by where it starts and ends", () => {
  const into = (toStatus) => STATUSES.map((status) => actionForMove(bundle(status), toStatus)).filter(Boolean);
  assert.deepEqual(into("submitted"), ["submit", "unlock", "restore"]);
  assert.deepEqual(into("draft"), ["reopen"]);
  assert.deepEqual(into("failed"), []);
});
