// What is made of the network's maps, and of boards that a card hides, where the right answer is known.
import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import { sum } from "../../core/statistics.js";
import { withCoveredBoards } from "../joints/covered.js";
import { CELL_PX } from "../looks/maps.js";
import { layersOf } from "../outlines/layers.js";
import { searchAmong } from "../outlines/nearby.js";
import { isMuchUnread } from "../stacks/unread.js";
import { boardAt, check, HEIGHT, markerAt, placings } from "./outlines.js";

const COLUMNS = 200;

function layerCountOf(width, height, saidHeight) {
  const across = width / CELL_PX;
  const cells = Array.from(
    { length: (across * height) / CELL_PX },
    (_, i) => COLUMNS * Math.floor(i / across) + (i % across),
  );
  const piece = { cells, centre: [width / 2, height / 2], along: [1, 0], width, height, saidHeight, misfit: 0.5 };
  return layersOf(piece, searchAmong([boardAt((point) => point, [200, 350])]), { columns: COLUMNS }).length;
}

test("a piece that runs over several layers is parted, and a beam or a board on edge is not", () =>
  check(fc.integer({ min: 1, max: 5 }), (layers) => {
    assert.equal(layerCountOf(160, layers * HEIGHT, HEIGHT), layers);
    assert.equal(layerCountOf(160, layers * HEIGHT, layers * HEIGHT), 1);
    assert.equal(layerCountOf(HEIGHT, layers * HEIGHT, HEIGHT), 1);
  }));

test("a board that runs into one of the next layer is parted from it", () =>
  check(fc.integer({ min: 0, max: 70 }), fc.integer({ min: 30, max: 80 }), (from, across) => {
    const rows = HEIGHT / CELL_PX;
    const block = (column, row, count) =>
      Array.from({ length: count * rows }, (_, i) => COLUMNS * (row + Math.floor(i / count)) + column + (i % count));
    const boards = [block(0, 0, 80), block(from, rows, across)];
    const piece = { ...boardAt((point) => point, [0, 160]), cells: boards.flat(), misfit: 0 };
    assert.deepEqual(layersOf(piece, searchAmong([]), { columns: COLUMNS }), boards);
  }));

test("a layer runs on behind a marker's card", () =>
  check(placings, fc.integer({ min: 150, max: 450 }), (place, x) => {
    const shown = [boardAt(place, [0, x - 90]), boardAt(place, [x + 90, 600])];
    const boards = withCoveredBoards(shown, [markerAt(place, [x, HEIGHT / 2])]);
    assert.ok(Math.abs(sum(boards.map(({ width }) => width)) - 600) < 1e-6);
  }));

test("a board that is outlined right through a card is kept", () =>
  check(placings, fc.integer({ min: 150, max: 450 }), (place, x) => {
    const shown = [boardAt(place, [0, 600])];
    assert.deepEqual(withCoveredBoards(shown, [markerAt(place, [x, HEIGHT / 2])]), shown);
  }));

test("a true gap that lies off to one side under a card stays a gap", () =>
  check(placings, fc.integer({ min: 120, max: 280 }), (place, x) => {
    const shown = [boardAt(place, [0, 200]), boardAt(place, [450, 600])];
    assert.deepEqual(withCoveredBoards(shown, [markerAt(place, [x, -140])]), shown);
  }));

test("a hole in the face raises the question, and a whole face does not", () =>
  check(placings, fc.integer({ min: 1, max: 5 }), (place, first) => {
    const cells = Array.from({ length: 8 * 20 }, (_, i) => [i % 8, Math.floor(i / 8)]);
    const face = cells.map(([column, layer]) => {
      const span = [150 * column, 150 * column + 148];
      return { ...boardAt(place, span, span, layer * (HEIGHT + 2)), odds: 6 };
    });
    const inHole = ([column, layer]) => column >= first && column < first + 2 && layer >= 5 && layer < 14;
    const holed = face.filter((_, i) => !inHole(cells[i]));
    assert.deepEqual([isMuchUnread(face, face, []), isMuchUnread(holed, holed, [])], [false, true]);
  }));
