import assert from "node:assert/strict";
import { test } from "node:test";
import { accepted } from "./support/client.js";
import { useServer } from "./support/harness.js";
import { heldPhoto } from "./support/photos.js";
import { measurementIn } from "./support/statuses.js";

const server = useServer();

const moveTo =
  (toStatus) =>
  (client, { id }) =>
    client.post(`/measurements/${id}/status`, { toStatus, comment: "Why" });

const REQUESTS = {
  edit: (client, { id, version }) => client.put(`/measurements/${id}`, { version, grade: "A" }),
  retake: (client, measurement) => client.retake(measurement),
  retry: (client, { id }) => client.post(`/measurements/${id}/retry`),
  restore: (client, { id }) => client.post(`/measurements/${id}/restore`),
  delete: (client, { id }) => client.delete(`/measurements/${id}`),
  toQueued: moveTo("queued"),
  toAnalysing: moveTo("analysing"),
  toFailed: moveTo("failed"),
  toDraft: moveTo("draft"),
  toSubmitted: moveTo("submitted"),
  toRedo: moveTo("redo_requested"),
  toLocked: moveTo("locked"),
  toArchived: moveTo("archived"),
};

// Written out by hand, apart from the table in core: who may make which request, and the status that follows.
// Every other combination must be refused, and another measurer may do nothing.
const ALLOWED = {
  failed: {
    creator: { retake: "analysing", retry: "analysing", toAnalysing: "analysing" },
    supervisor: {
      edit: "failed",
      retake: "analysing",
      retry: "analysing",
      toAnalysing: "analysing",
      toArchived: "archived",
    },
  },
  draft: {
    creator: { edit: "draft", retake: "analysing", toSubmitted: "submitted" },
    supervisor: { edit: "draft", retake: "analysing", toSubmitted: "submitted", toArchived: "archived" },
  },
  submitted: {
    supervisor: { edit: "submitted", toRedo: "redo_requested", toLocked: "locked", toArchived: "archived" },
  },
  redo_requested: {
    creator: { edit: "redo_requested", retake: "analysing", toDraft: "draft" },
    supervisor: { edit: "redo_requested", retake: "analysing", toArchived: "archived" },
  },
  locked: { supervisor: { toSubmitted: "submitted", toArchived: "archived" } },
  archived: { supervisor: { edit: "archived", restore: "submitted", toSubmitted: "submitted" } },
  archivedLocked: { supervisor: { restore: "locked", toLocked: "locked" } },
  analysing: {},
};

async function newCrew() {
  const { supervisor, measurer } = await server.newTeam();
  const held = heldPhoto(server.dataDir);
  return {
    team: { supervisor, measurer, heldPhoto: held.photo },
    people: { creator: measurer, colleague: await supervisor.addMeasurer(), supervisor },
    release: held.release,
  };
}

for (const [state, allowed] of Object.entries(ALLOWED)) {
  test(`every role against every request, when ${state}`, async (t) => {
    const { team, people, release } = await newCrew();
    t.after(release);
    const untouched = await measurementIn(state, team);

    for (const [role, client] of Object.entries(people)) {
      for (const [name, request] of Object.entries(REQUESTS)) {
        const description = `${role}: ${name}`;
        const expectedStatus = allowed[role]?.[name];
        if (expectedStatus) {
          const changed = accepted(await request(client, await measurementIn(state, team)));
          assert.equal(changed.status, expectedStatus, description);
        } else if (role === "supervisor" && name === "delete") {
          assert.equal((await request(client, await measurementIn(state, team))).status, 204, description);
        } else {
          const { status } = await request(client, untouched);
          const someoneElseMay = name === "delete" || Object.values(allowed).some((requests) => requests[name]);
          assert.ok(someoneElseMay ? status === 403 : [403, 409].includes(status), `${description} gave ${status}`);
        }
      }
      assert.deepEqual(await client.reload(untouched), untouched, `${role} can read it, and changed nothing`);
    }
  });
}
