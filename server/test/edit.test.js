import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { describe, test } from "node:test";
import { loadDetections } from "../measurements/tallies.js";
import { accepted, assertRefused, newSupervisor } from "./support/client.js";
import { useServer } from "./support/harness.js";
import { testPhoto } from "./support/photos.js";
import { raceAtTheLock } from "./support/race.js";
import { measurementIn } from "./support/statuses.js";

const server = useServer();

const put = (client, { id, version }, changes) => client.put(`/measurements/${id}`, { version, ...changes });
const changeBoard = ({ boards }, position, changes) => boards.with(position, { ...boards[position], ...changes });
const firstThree = ({ boards }, field) => boards.slice(0, 3).map((board) => board[field]);
const totalsOf = ({ boardCount, volumeM3, boardFeet }) => ({ boardCount, volumeM3, boardFeet });

// The stand-in's photos have one pixel to the millimetre.
const outline = (widthPx, left = 100) => [
  [left, 600],
  [left + widthPx, 600],
  [left + widthPx, 638],
  [left, 638],
];

async function newDraft(photo) {
  const client = await newSupervisor(server);
  return { client, draft: await client.measure({}, photo) };
}

describe("boards", () => {
  test("a length on five boards changes those five and the total", async () => {
    const { client, draft } = await newDraft();
    const boards = draft.boards.map((board) => (board.index <= 5 ? { ...board, lengthMm: 3000 } : board));
    const edited = await client.edit(draft, { boards });
    assert.deepEqual(
      edited.boards.map((board) => board.lengthMm),
      [...Array(5).fill(3000), ...Array(15).fill(4000)],
    );
    assert.equal(edited.volumeM3.toFixed(6), "0.399000");
    assert.equal(edited.version, draft.version + 1);
    assert.deepEqual(await client.reload(draft), edited);
  });

  test("an added board is measured by the server, and is never passed off as the model's", async () => {
    const { client, draft } = await newDraft();
    const added = { id: randomUUID(), polygon: outline(210), source: "ai", confidence: 1 };
    const edited = await client.edit(draft, { boards: [...draft.boards, added] });
    const { id, index, widthMm, lengthMm, source, confidence } = edited.boards.at(-1);
    assert.deepEqual([id, index, widthMm, lengthMm, source, confidence], [added.id, 21, 210, 4000, "manual", null]);
  });

  test("a deleted board stays in the list, and leaves the totals and the numbering", async () => {
    const { client, draft } = await newDraft();
    const edited = await client.edit(draft, { boards: changeBoard(draft, 0, { deleted: true }) });
    assert.deepEqual([edited.boards.length, edited.boardCount, edited.boards[1].index], [20, 19, 1]);
    assert.equal(edited.volumeM3.toFixed(6), "0.410400");
  });

  test("the model's own boards are kept through every edit", async () => {
    const { client, draft } = await newDraft();
    const edited = await client.edit(draft, { boards: [{ ...draft.boards[0], polygon: outline(60) }] });
    assert.deepEqual(await loadDetections(server.db, draft.id), draft.boards);
    assert.deepEqual((await client.edit(edited, { boards: draft.boards })).boards, draft.boards);
  });

  test("totals and other read-only fields from a client are ignored", async () => {
    const { client, draft } = await newDraft();
    const forged = { status: "locked", volumeM3: 99, boardCount: 1, plane: null, createdBy: randomUUID() };
    const edited = await client.edit(draft, { ...draft, ...forged });
    assert.deepEqual(edited, { ...draft, version: edited.version, updatedAt: edited.updatedAt });
  });
});

describe("widths", () => {
  const withoutFlags = (boards) => boards.map((board) => ({ ...board, widthTyped: undefined, lengthTyped: undefined }));

  for (const [flags, prepare] of Object.entries({ "left out": withoutFlags, "sent back": (boards) => boards })) {
    test(`a changed width is kept as typed, with the flags ${flags}`, async () => {
      const { client, draft } = await newDraft(testPhoto({ markers: false }));
      const first = await client.edit(draft, { boards: prepare(changeBoard(draft, 0, { widthMm: 101 })) });
      assert.deepEqual(firstThree(first, "widthMm"), [101, 120, 150]);
      assert.equal(first.volumeM3.toFixed(6), "0.425752");

      const boards = prepare(changeBoard(first, 0, { widthMm: 152.4 }));
      const second = await client.edit(first, { thicknessMm: 19, boards });
      assert.deepEqual(firstThree(second, "widthMm"), [152.4, 60, 75]);
      assert.deepEqual(firstThree(second, "widthTyped"), [true, false, false]);
    });
  }

  test("widths that a client worked out for a new thickness or outline are not taken for typed ones", async () => {
    const { client, draft } = await newDraft(testPhoto({ markers: false }));
    const halved = { boards: draft.boards.map((board) => ({ ...board, widthMm: board.widthMm / 2 })) };
    const boards = changeBoard(halved, 0, { polygon: outline(80), widthMm: 41 });
    const edited = await client.edit(draft, { thicknessMm: 19, boards });
    assert.deepEqual(firstThree(edited, "widthMm"), [40, 60, 75]);
    assert.ok(edited.boards.every((board) => !board.widthTyped));
  });

  test("an added board keeps the width that it is given, until that is handed back to its outline", async () => {
    const { client, draft } = await newDraft();
    const typed = await client.edit(draft, { boards: [{ id: randomUUID(), polygon: outline(210), widthMm: 200 }] });
    const measured = await client.edit(typed, { boards: changeBoard(typed, 0, { widthTyped: false }) });
    assert.deepEqual([typed.boards[0].widthMm, measured.boards[0].widthMm], [200, 210]);
  });

  test("an absurd outline cannot come into the tally by way of a deleted board", async () => {
    const { client, draft } = await newDraft();
    const edited = await client.edit(draft, {
      boards: changeBoard(draft, 0, { polygon: outline(900_000), deleted: true }),
    });
    const reply = await put(client, edited, { boards: changeBoard(edited, 0, { deleted: false }) });
    assertRefused(reply, 422, "width_range", "boards.0.polygon");
  });
});

describe("the form", () => {
  test("without markers, correcting the thickness corrects every width but the typed ones", async () => {
    const { client, draft } = await newDraft(testPhoto({ markers: false }));
    assert.deepEqual(firstThree(draft, "widthMm"), [100, 120, 150]);
    const typed = await client.edit(draft, { boards: changeBoard(draft, 1, { widthMm: 125, widthTyped: true }) });

    const corrected = await client.edit(typed, { thicknessMm: 19 });
    assert.deepEqual(firstThree(corrected, "widthMm"), [50, 125, 75]);
    assert.deepEqual([corrected.scalePxPerMm, corrected.warnings], [2, ["no_reference"]]);
  });

  test("with markers, a wrong thickness leaves the widths and brings a warning", async () => {
    const { client, draft } = await newDraft();
    const edited = await client.edit(draft, { thicknessMm: 19 });
    assert.deepEqual(firstThree(edited, "widthMm"), [100, 120, 150]);
    assert.deepEqual([edited.measuredThicknessMm, edited.warnings], [38, ["thickness_mismatch"]]);

    const unreferenced = await client.edit(edited, { referenceType: "none" });
    assert.deepEqual([firstThree(unreferenced, "widthMm"), unreferenced.warnings], [[50, 60, 75], ["no_reference"]]);
  });

  test("a new default length moves every length that was not set by hand", async () => {
    const { client, draft } = await newDraft();
    const withOdd = await client.edit(draft, { boards: changeBoard(draft, 1, { lengthMm: 2400 }) });
    const moved = await client.edit(withOdd, { defaultLengthMm: 5000, boards: withOdd.boards });
    assert.deepEqual(firstThree(moved, "lengthMm"), [5000, 2400, 5000]);

    const reset = await client.edit(moved, { boards: changeBoard(moved, 1, { lengthMm: 5000, lengthTyped: false }) });
    assert.deepEqual(firstThree(await client.edit(reset, { defaultLengthMm: 3000 }), "lengthMm"), [3000, 3000, 3000]);
  });

  test("a bundle code can change its case, but not become another bundle's", async () => {
    const { client, draft } = await newDraft();
    const other = await client.measure();
    assertRefused(await put(client, draft, { bundleCode: other.bundleCode.toLowerCase() }), 409, "bundle_code_taken");
    const bundleCode = draft.bundleCode.toLowerCase();
    assert.equal((await client.edit(draft, { bundleCode })).bundleCode, bundleCode);
  });

  test("a field can be emptied, and those left out stay", async () => {
    const client = await newSupervisor(server);
    const edited = await client.edit(await client.measure({ grade: "A", notes: "Wet" }), { grade: null });
    assert.deepEqual([edited.grade, edited.notes], [null, "Wet"]);
  });
});

describe("versions", () => {
  test("of two edits of one version, one is saved and the other is told to reload", async () => {
    const { supervisor, measurer } = await server.newTeam();
    const draft = await measurer.measure();
    const edits = [() => put(measurer, draft, { grade: "A" }), () => put(supervisor, draft, { grade: "B" })];
    const [saved, refused] = (await raceAtTheLock(server, supervisor, edits)).sort((a, b) => a.status - b.status);
    assertRefused(refused, 409, "version_conflict");
    assert.equal(refused.body.message, "Changed by someone else — reload");
    assert.deepEqual(await measurer.reload(draft), accepted(saved));
  });

  test("a status change that carries an old version is refused", async () => {
    const { client, draft } = await newDraft();
    await client.edit(draft, { grade: "A" });
    const reply = await client.post(`/measurements/${draft.id}/status`, {
      toStatus: "submitted",
      version: draft.version,
    });
    assertRefused(reply, 409, "version_conflict");
  });
});

describe("after submission", () => {
  test("an edit is logged with who made it and the totals before and after", async () => {
    const { supervisor, measurer } = await server.newTeam();
    const draft = await measurer.edit(await measurer.measure(), { grade: "A" });
    assert.equal(draft.statusEvents.length, 2);
    const submitted = await measurer.move(draft, "submitted");

    const edited = await supervisor.edit(submitted, { boards: submitted.boards.slice(2) });
    const { kind, byUser, at, totalsBefore, totalsAfter } = edited.statusEvents.at(-1);
    assert.deepEqual([kind, byUser, at], ["edit", supervisor.user.id, edited.updatedAt]);
    assert.deepEqual([totalsBefore, totalsAfter], [totalsOf(submitted), totalsOf(edited)]);
  });

  for (const state of ["submitted", "archived"]) {
    test(`a tally cannot be emptied while ${state}`, async () => {
      const team = await server.newTeam();
      assertRefused(await put(team.supervisor, await measurementIn(state, team), { boards: [] }), 422, "no_boards");
    });
  }
});

describe("a refused edit names the field and changes nothing", () => {
  const BAD_EDITS = {
    version: [() => ({ version: undefined }), "value_invalid"],
    thicknessMm: [() => ({ thicknessMm: 301 }), "thickness_range"],
    boards: [({ boards }) => ({ boards: [boards[0], boards[0]] }), "board_ids_repeated"],
    "boards.1.lengthMm": [(draft) => ({ boards: changeBoard(draft, 1, { lengthMm: 299 }) }), "length_range"],
    "boards.2.widthMm": [
      (draft) => ({ boards: changeBoard(draft, 2, { widthMm: -5, widthTyped: true }) }),
      "width_range",
    ],
    "boards.5.widthMm": [(draft) => ({ boards: changeBoard(draft, 5, { widthMm: 0 }) }), "width_range"],
    "boards.3.polygon": [(draft) => ({ boards: changeBoard(draft, 3, { polygon: outline(0) }) }), "outline_invalid"],
    "boards.4.polygon": [(draft) => ({ boards: changeBoard(draft, 4, { polygon: outline(900_000) }) }), "width_range"],
  };
  for (const [field, [changesTo, code]] of Object.entries(BAD_EDITS)) {
    test(field, async () => {
      const { client, draft } = await newDraft();
      assertRefused(await put(client, draft, { grade: "A", ...changesTo(draft) }), 422, code, field);
      assert.deepEqual(await client.reload(draft), draft);
    });
  }

  for (const scene of [{ boards: 0, markers: false }, { fault: "throw" }]) {
    test(`a board on a photo that gives no scale: ${JSON.stringify(scene)}`, async () => {
      const { client, draft } = await newDraft(testPhoto(scene));
      assertRefused(
        await put(client, draft, { boards: [{ id: randomUUID(), polygon: outline(100) }] }),
        422,
        "no_scale",
      );
      assert.deepEqual(await client.reload(draft), draft);
    });
  }
});
