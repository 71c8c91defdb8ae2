import * as fc from "fast-check";
import { area } from "../../core/geometry.js";
import { sum } from "../../core/statistics.js";
import { liveBoards } from "../../core/tally.js";
import { tallyAfter } from "../src/editing/edits";
import { reconcile } from "../src/editing/fate";
import { hasUnsent, record, redo, startHistory, undo } from "../src/editing/history";
import { rectangle, savedAs, twelveBoards } from "./support/sheets";

const SEEDED = { seed: 7, numRuns: 150 };
const draft = twelveBoards({ doubtful: ["b2"] });
const boardIn = (tally, id) => tally.boards.find((board) => board.id === id);
const polygonOf = (id) => boardIn(draft, id).polygon;

function split(id, at, author = "me") {
  const [[left, top]] = polygonOf(id);
  const outlines = [rectangle(left, top, at), rectangle(left + at, top, 150 - at)];
  return { type: "replace", ids: [id], parts: outlines.map((polygon, i) => ({ id: `${author}-${id}-${i}`, polygon })) };
}

const add = (place, author = "me") => ({
  type: "add",
  id: `${author}-${place}`,
  polygon: rectangle(100 + place * 150, 190, 150),
});

function anyEdits(author) {
  const id = fc.constantFrom(...draft.boards.map((board) => board.id));
  const ids = fc.uniqueArray(id, { minLength: 1, maxLength: 4 });
  const edit = fc.oneof(
    fc.record({ type: fc.constant("setLength"), ids, lengthMm: fc.constantFrom(null, 2400, 3600) }),
    fc.record({ type: fc.constant("setWidth"), ids, widthMm: fc.integer({ min: 50, max: 300 }) }),
    fc.record({ type: fc.constantFrom("delete", "confirm"), ids }),
    fc.tuple(id, fc.integer({ min: 30, max: 120 })).map(([target, at]) => split(target, at, author)),
    fc.nat(3).map((place) => add(place, author)),
    fc.constantFrom(2000, 4000).map((defaultLengthMm) => ({ type: "changeForm", changes: { defaultLengthMm } })),
  );
  return fc.array(edit, { maxLength: 12 });
}

describe("an edit", () => {
  test("of five boards' length changes the volume by exactly those five", () => {
    const tally = tallyAfter(draft, [{ type: "setLength", ids: ["b1", "b2", "b3", "b4", "b5"], lengthMm: 2400 }]);
    expect(tally.volumeM3).toBeCloseTo((150 * 25 * (5 * 2400 + 7 * 3000)) / 1e9, 12);
  });

  test("of a new length offers that length for the next board, once", () => {
    const edits = ["b1", "b2"].map((id) => ({ type: "setLength", ids: [id], lengthMm: 3600 }));
    expect(tallyAfter(draft, edits).form.extraLengthsMm).toEqual([2400, 3600]);
  });

  test("of the default length moves every board but those with an odd length", () => {
    const tally = tallyAfter(draft, [
      { type: "setLength", ids: ["b1", "b2"], lengthMm: 2400 },
      { type: "setLength", ids: ["b2"], lengthMm: null },
      { type: "changeForm", changes: { defaultLengthMm: 4000 } },
    ]);
    expect(tally.boards.slice(0, 3).map((board) => board.lengthMm)).toEqual([2400, 4000, 4000]);
  });

  test("of the thickness without markers rescales every width but a typed one", () => {
    const tally = tallyAfter(draft, [
      { type: "setWidth", ids: ["b1"], widthMm: 140 },
      { type: "changeForm", changes: { referenceType: "none", thicknessMm: 50 } },
    ]);
    expect(tally.boards.slice(0, 2).map((board) => board.widthMm)).toEqual([140, 300]);
    expect(tally.warnings).toEqual(["no_reference"]);
  });

  test("of an outline replaces a typed width and settles the doubt", () => {
    const tally = tallyAfter(draft, [
      { type: "setWidth", ids: ["b2"], widthMm: 140 },
      { type: "reshape", ids: ["b2"], polygon: rectangle(250, 100, 120) },
    ]);
    expect(boardIn(tally, "b2")).toMatchObject({ widthMm: 120, doubtful: false });
  });

  test("that splits a board numbers the parts in its place, with its odd length", () => {
    const tally = tallyAfter(draft, [{ type: "setLength", ids: ["b2"], lengthMm: 2400 }, split("b2", 60)]);
    const firstLayer = tally.boards.slice(0, 5).map(({ index, widthMm, lengthMm }) => [index, widthMm, lengthMm]);
    expect(firstLayer).toEqual([
      [1, 150, 3000],
      [2, 60, 2400],
      [3, 90, 2400],
      [4, 150, 3000],
      [5, 150, 3000],
    ]);
  });
});

describe("the history", () => {
  const historyOf = (edits) => edits.reduce(record, startHistory(draft, []));
  const repeat = (step, times, history) => Array.from({ length: times }).reduce((current) => step(current), history);

  test("undoes to each earlier tally, and redoes to the last", () => {
    fc.assert(
      fc.property(anyEdits("me"), fc.nat(14), (edits, steps) => {
        const undone = repeat(undo, steps, historyOf(edits));
        const kept = edits.slice(0, Math.max(0, edits.length - steps));
        expect(tallyAfter(draft, undone.done)).toEqual(tallyAfter(draft, kept));
        expect(repeat(redo, steps, undone)).toEqual(historyOf(edits));
      }),
      SEEDED,
    );
  });

  test("gives the same tally after being stored", () => {
    fc.assert(
      fc.property(anyEdits("me"), (edits) => {
        const restored = reconcile(JSON.parse(JSON.stringify(historyOf(edits))), draft);
        expect(tallyAfter(draft, restored.done).boards).toEqual(tallyAfter(draft, edits).boards);
      }),
      SEEDED,
    );
  });

  test("has nothing to redo after a new edit", () => {
    expect(record(undo(historyOf([add(0)])), add(1))).toMatchObject({ done: [add(1)], undone: [] });
  });
});

describe("applying edits again", () => {
  test("on a colleague's version never counts a piece of wood twice", () => {
    fc.assert(
      fc.property(anyEdits("me"), anyEdits("them"), (mine, theirs) => {
        const { boards } = tallyAfter(savedAs(draft, tallyAfter(draft, theirs)), mine);
        const areaByPlace = new Map();
        for (const { polygon } of liveBoards(boards)) {
          const place = [Math.floor((polygon[0][0] - 100) / 150), polygon[0][1]].join();
          areaByPlace.set(place, sum([areaByPlace.get(place) ?? 0, area(polygon)]));
        }
        expect([...areaByPlace.values()].filter((covered) => covered !== 150 * 25)).toEqual([]);
        expect(new Set(boards.map((board) => board.id)).size).toBe(boards.length);
      }),
      SEEDED,
    );
  });

  test("after a save whose reply was lost changes nothing", () => {
    fc.assert(
      fc.property(anyEdits("me"), (edits) => {
        const tally = tallyAfter(draft, edits);
        expect(hasUnsent(reconcile(startHistory(draft, edits), savedAs(draft, tally)))).toBe(false);
      }),
      SEEDED,
    );
  });

  test("keeps the colleague's other changes, and leaves out what they made pointless", () => {
    const theirs = [{ type: "delete", ids: ["b1"] }, { type: "changeForm", changes: { grade: "A" } }, add(0, "them")];
    const fitting = [
      { type: "setWidth", ids: ["b3"], widthMm: 99 },
      { type: "changeForm", changes: { species: "Ash" } },
    ];
    const newer = savedAs(draft, tallyAfter(draft, theirs));

    const tally = tallyAfter(newer, [split("b1", 60), add(0), ...fitting]);

    expect(tally.applied).toEqual(fitting);
    expect(tally).toMatchObject({ boardCount: 12, form: { grade: "A", species: "Ash" } });
    expect(hasUnsent(reconcile(startHistory(draft, fitting), newer))).toBe(true);
  });
});
