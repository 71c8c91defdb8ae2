import assert from "node:assert/strict";
import { describe, test } from "node:test";
import { accepted, assertRefused, newSupervisor } from "./support/client.js";
import { useServer } from "./support/harness.js";
import { testPhoto } from "./support/photos.js";

const server = useServer();

const TWO_STACKS = testPhoto({ leftOut: 8, choiceUnsure: true });
const put = (client, { id, version }, changes) => client.put(`/measurements/${id}`, { version, ...changes });
const widthsOf = (boards) => boards.map((board) => board.widthMm);
const accountOf = async (client) => accepted(await client.get("/account"));

async function newDraft(fields, photo) {
  const client = await newSupervisor(server);
  return { client, draft: await client.measure(fields, photo) };
}

describe("stacks", () => {
  test("only the chosen stacks count, and taking one in puts its boards in order", async () => {
    const { client, draft } = await newDraft({}, TWO_STACKS);
    const whole = await client.measure();
    assert.deepEqual([draft.boardCount, draft.leftOut.length, draft.modelVersion], [12, 8, "stand-in"]);

    const lower = await client.edit(draft, { chosenStacks: [1] });
    const both = await client.edit(lower, { chosenStacks: [0, 1] });
    assert.deepEqual([lower.boardCount, lower.volumeM3 + draft.volumeM3], [8, whole.volumeM3]);
    assert.deepEqual([widthsOf(both.boards), both.leftOut], [widthsOf(whole.boards), []]);
    assert.deepEqual((await client.edit(both, { chosenStacks: null })).boards, draft.boards);
  });

  test("a stack that is left out keeps its edits through saves that omit it", async () => {
    const { client, draft } = await newDraft({}, TWO_STACKS);
    const boards = draft.boards.with(0, { ...draft.boards[0], widthMm: 77 });
    const typed = await client.edit(draft, { boards });
    const swapped = await client.edit(typed, { chosenStacks: [1], boards: typed.leftOut });
    const resaved = await client.edit(swapped, { boards: swapped.boards });
    assert.deepEqual([resaved.leftOut.length, resaved.leftOut[0].widthMm, resaved.handEditCount], [12, 77, 0]);
    assert.deepEqual((await client.edit(resaved, { chosenStacks: [0] })).boards, typed.boards);
  });

  test("a stack that the photo lacks, and a board in both lists, are refused", async () => {
    const { client, draft } = await newDraft({}, TWO_STACKS);
    assertRefused(await put(client, draft, { chosenStacks: [2] }), 422, "value_invalid", "chosenStacks");
    const boards = [{ ...draft.boards[0], stack: 9 }];
    assertRefused(await put(client, draft, { boards }), 422, "value_invalid", "boards.0.stack");
    const twice = { boards: draft.boards, leftOut: draft.boards };
    assertRefused(await put(client, draft, twice), 422, "board_ids_repeated", "leftOut");
  });
});

describe("questions", () => {
  test("a bundle can be submitted with open questions, which its summary shows with its doubts and edits", async () => {
    const photo = testPhoto({ choiceUnsure: true, doubts: { 0: "width", 1: "maybe_two" }, gaps: [5] });
    const { client, draft } = await newDraft({ thicknessMm: 47 }, photo);
    assert.deepEqual([draft.doubtCount, draft.boards[1].doubt], [3, "maybe_two"]);
    const boards = draft.boards.with(0, { ...draft.boards[0], deleted: true });
    await client.move(await client.edit(draft, { boards, emptyGaps: [0] }), "submitted");
    const [{ questions, doubtCount, handEditCount }] = (await client.sync()).measurements;
    assert.deepEqual([questions, doubtCount, handEditCount], [["which_boards", "thickness"], 1, 1]);
  });

  test("a retake clears choices, answers and the taped scale, and keeps the markers' side", async () => {
    const { client, draft } = await newDraft({ markerSideMm: 94 }, TWO_STACKS);
    const tape = { polygon: draft.boards[0].polygon, widthMm: 110 };
    const decided = await client.edit(draft, { chosenStacks: [0, 1], answers: { which_boards: true }, tape });
    assert.deepEqual([decided.questions.includes("which_boards"), decided.boards[1].widthMm], [false, 132]);

    const again = await client.analysed(accepted(await client.retake(decided, {}, TWO_STACKS)));
    assert.deepEqual([again.chosenStacks, again.answers, again.tape], [null, {}, null]);
    assert.deepEqual([again.questions, again.volumeM3], [draft.questions, draft.volumeM3]);
  });

  test("a taped width that no wrong scale could explain is refused", async () => {
    const { client, draft } = await newDraft();
    const tape = { polygon: draft.boards[0].polygon, widthMm: 10 };
    assertRefused(await put(client, draft, { tape }), 422, "tape_range", "tape");
  });

  test("a kept thickness is remembered for that pair alone, until the answer is taken back", async () => {
    const { client, draft } = await newDraft({ thicknessMm: 50.8 });
    const kept = await client.edit(draft, { answers: { thickness: { enteredMm: 50.8, measuredMm: 38 } } });
    const questionsAt = async (thicknessMm) => (await client.measure({ thicknessMm })).questions;
    assert.deepEqual([draft.questions, kept.questions], [["thickness"], []]);
    assert.deepEqual([await questionsAt(50.8), await questionsAt(47)], [[], ["thickness"]]);
    await client.edit(kept, { answers: {} });
    assert.deepEqual(await questionsAt(50.8), ["thickness"]);
  });
});

describe("the markers' side", () => {
  test("a measurer's answer holds for the account's later bundles, and stored ones keep theirs", async () => {
    const { client: supervisor, draft: earlier } = await newDraft();
    const measurer = await supervisor.addMeasurer();
    assert.equal((await accountOf(measurer)).markerSideConfirmed, false);
    const taped = await measurer.edit(await measurer.measure(), { markerSideMm: 94, answers: { scale: 94 } });
    const later = await supervisor.measure();
    assert.deepEqual([taped.boards[0].widthMm, later.boards[0].widthMm, later.markerSideMm], [94, 94, 94]);

    const confirmed = await supervisor.edit(earlier, { answers: { scale: 100 } });
    const { markerSideMm, markerSideConfirmed } = await accountOf(supervisor);
    assert.deepEqual([confirmed.volumeM3, markerSideMm, markerSideConfirmed], [earlier.volumeM3, 94, true]);
  });

  test("anyone can set it or have it asked again, and an upload's own comes first", async () => {
    const measurer = await (await newSupervisor(server)).addMeasurer();
    const set = (markerSideMm) => measurer.put("/account/marker-side", { markerSideMm });
    assert.equal(accepted(await set(97.5)).markerSideConfirmed, true);
    const { markerSideMm, markerSideConfirmed } = accepted(await set(null));
    assert.deepEqual([markerSideMm, markerSideConfirmed], [97.5, false]);
    assertRefused(await set(10), 422, "marker_side_range", "markerSideMm");
    assert.equal((await measurer.measure({ markerSideMm: "100" })).boards[0].widthMm, 100);
  });
});

describe("an app of the first release, which knows only the markers' own scale and the mean face", () => {
  const NEWS = {
    "a taped board": (draft) => ({ tape: { polygon: draft.boards[0].polygon, widthMm: 110 } }),
    "another marker side": () => ({ markerSideMm: 94 }),
    "the narrow face": () => ({ unedgedWidth: "narrow" }),
  };
  for (const [news, changesOf] of Object.entries(NEWS)) {
    test(`saves its corrections, and not its own widths, on a bundle with ${news}`, async () => {
      const { client, draft } = await newDraft({ lumberType: "unedged" }, testPhoto({ waneMm: 10 }));
      const changed = await client.edit(draft, changesOf(draft));
      assert.notDeepEqual(widthsOf(changed.boards), widthsOf(draft.boards));
      const boards = draft.boards.with(1, { ...draft.boards[1], widthMm: 77, widthTyped: true });
      const saved = await client.edit(changed, { boards });
      assert.deepEqual([widthsOf(saved.boards), saved.handEditCount], [widthsOf(changed.boards).with(1, 77), 1]);
    });
  }

  test("is not mistaken for a client that types one board back to its width at that scale", async () => {
    const { client, draft } = await newDraft({ markerSideMm: 94 });
    const saved = await client.edit(draft, { boards: draft.boards.with(0, { ...draft.boards[0], widthMm: 100 }) });
    assert.deepEqual(widthsOf(saved.boards), widthsOf(draft.boards).with(0, 100));
  });
});
