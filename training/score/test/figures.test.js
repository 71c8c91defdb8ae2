import assert from "node:assert/strict";
import { test } from "node:test";
import { rectangle } from "../../scenes/solids.js";
import { photoFigures, setFigures } from "../figures.js";
import { matchBoards, overlapOf } from "../matching.js";

const board = (left, widthMm, more) => ({ polygon: rectangle(left, 0, widthMm, 25), widthMm, ...more });
const truth = { thicknessMm: 25, markers: 2, boards: [board(0, 100), board(100, 100), board(200, 200)] };
const figuresOf = (labels, boards, questions = []) =>
  photoFigures(labels, { boards, questions, warnings: [] }, matchBoards(labels, boards));

test("overlap is the shared area over the whole, whichever way the outlines run", () => {
  assert.equal(overlapOf(rectangle(0, 0, 30, 10), rectangle(10, 0, 30, 10).reverse()), 0.5);
});

test("a board cut in two takes three fixes, and strays no wood", () => {
  const row = figuresOf(truth, [board(0, 100), board(100, 100), board(200, 100, { doubtful: true }), board(300, 100)]);
  assert.deepEqual([row.missed, row.extra, row.caught, row.strayPct, row.wrong], [1, 2, 2, 0, false]);
  assert.equal(setFigures([row]).fixesPer100, 100);
});

test("lost wood is silent unless the user is asked which boards count", () => {
  const found = truth.boards.slice(1);
  assert.deepEqual([figuresOf(truth, found).strayPct, figuresOf(truth, found).volumePct], [25, -25]);
  assert.equal(figuresOf(truth, found, ["scale"]).silent, true);
  assert.equal(figuresOf(truth, found, ["which_boards"]).silent, false);
});

test("a board where there is none is a false alarm, but not in a zone to ignore", () => {
  const rows = [[], [rectangle(0, 0, 200, 50)]].map((ignore) => figuresOf({ boards: [], ignore }, [board(0, 100)]));
  assert.deepEqual(setFigures(rows), { photos: 2, falseAlarms: 1 });
});
