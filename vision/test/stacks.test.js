// Stacks and the choice among them, on made-up outlines at any angle, so that the right answer is known.
import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import { chooseStacks } from "../stacks/choose.js";
import { contactsAmong } from "../stacks/contacts.js";
import { findParts } from "../stacks/find.js";
import { isPassedOver } from "../stacks/subject.js";
import { boardAt, check, HEIGHT, markerAt, placings } from "./outlines.js";

const [WIDTH, COLUMNS, LAYERS, SURE] = [150, 6, 8, 6];
const centred = (place) => (point) => place(point).map((value, k) => 4000 + value - place([450, 170])[k]);

// As a faultless network would see it.
const asSeen = (board) => ({
  ...board,
  place: board.centre.map((px) => (px - 4000) / 1000),
  presence: SURE,
  lumber: SURE,
  odds: SURE,
  colour: [7, 0.5, 0],
  isCut: false,
});

// Every other layer is shifted, so that the joints are staggered.
function blockAt(place, [left, top], { sticker = 0 } = {}) {
  return Array.from({ length: COLUMNS * LAYERS }, (_, i) => {
    const [column, layer] = [i % COLUMNS, Math.floor(i / COLUMNS)];
    const jointAt = (k) => left + k * WIDTH + (k % COLUMNS && layer % 2 ? WIDTH / 3 : 0);
    const span = [jointAt(column), jointAt(column + 1) - 2];
    const board = boardAt(place, span, span, top + layer * (HEIGHT + 2 + sticker));
    return asSeen(board);
  });
}
const [BLOCK_WIDTH, BLOCK_HEIGHT] = [COLUMNS * WIDTH, LAYERS * (HEIGHT + 2)];

const markersAt = (place, ...centres) => centres.map((centre, id) => markerAt(place, centre, id));

function choose(blocks, markers = []) {
  const contacts = contactsAmong(blocks.flat());
  const { stacks, chosen, isUnsure } = chooseStacks(findParts(blocks.flat(), contacts), contacts, markers);
  const counts = blocks.map((block) => block.filter((board) => chosen.flat().includes(board)).length / block.length);
  return { stacks: stacks.length, counts, isUnsure };
}

test("layers on even stickers are one stack, however thick those are", () =>
  check(placings.map(centred), fc.integer({ min: 0, max: 2 * HEIGHT }), (place, sticker) => {
    assert.deepEqual(choose([blockAt(place, [0, 0], { sticker })]), { stacks: 1, counts: [1], isUnsure: false });
  }));

test("a batten parts a bundle into two stacks, and markers at its corners take both", () =>
  check(placings.map(centred), fc.integer({ min: HEIGHT, max: 1.5 * HEIGHT }), (place, batten) => {
    const blocks = [blockAt(place, [0, 0]), blockAt(place, [0, BLOCK_HEIGHT + batten])];
    const markers = markersAt(place, [70, -90], [BLOCK_WIDTH + 100, 2 * BLOCK_HEIGHT + batten - 70]);
    assert.deepEqual(choose(blocks, markers), { stacks: 2, counts: [1, 1], isUnsure: false });
  }));

test("of three bundles on top of each other, the one between the markers is chosen", () =>
  check(placings.map(centred), fc.integer({ min: 0, max: 2 }), (place, marked) => {
    const topOf = (i) => (i - 1) * (BLOCK_HEIGHT + 90);
    const markers = markersAt(
      place,
      [-100, topOf(marked) + 70],
      [BLOCK_WIDTH + 100, topOf(marked) + BLOCK_HEIGHT - 70],
    );
    const { counts, isUnsure } = choose(
      [0, 1, 2].map((i) => blockAt(place, [0, topOf(i)])),
      markers,
    );
    assert.deepEqual([counts, isUnsure], [[0, 1, 2].map((i) => Number(i === marked)), false]);
  }));

test("of two bundles that touch, the one under the markers is chosen", () =>
  check(placings.map(centred), fc.integer({ min: 0, max: 1 }), (place, marked) => {
    const leftOf = (i) => i * (BLOCK_WIDTH + 10);
    const markers = markersAt(place, [leftOf(marked) + 100, -90], [leftOf(marked) + BLOCK_WIDTH - 100, -90]);
    const { counts } = choose(
      [0, 1].map((i) => blockAt(place, [leftOf(i), 0])),
      markers,
    );
    assert.deepEqual(
      counts,
      [0, 1].map((i) => Number(i === marked)),
    );
  }));

test("markers pass over a bundle that lies beside the one that they mark", () =>
  check(placings.map(centred), fc.integer({ min: 10, max: 600 }), (place, gap) => {
    const markers = markersAt(place, [100, -90], [BLOCK_WIDTH - 100, -90]);
    const [marked, beside] = [0, BLOCK_WIDTH + gap].map((left) => blockAt(place, [left, 0]));
    assert.deepEqual(
      [isPassedOver(marked, markers), isPassedOver(beside, markers), isPassedOver(beside, markers.slice(1))],
      [false, true, false],
    );
  }));

test("two like bundles with no markers, and neither in the middle, raise the question", () =>
  check(placings.map(centred), (place) => {
    const blocks = [-1, 1].map((side) => blockAt(place, [side * (BLOCK_WIDTH / 2 + 100), 0]));
    assert.equal(choose(blocks).isUnsure, true);
  }));

test("boules in a row are one load, even with a log's width between them", () =>
  check(placings.map(centred), fc.integer({ min: 10, max: 400 }), (place, gap) => {
    const faces = [60, 130, 150, 130, 60];
    const bouleAt = (x) =>
      faces
        .slice(1)
        .map((below, i) =>
          asSeen(boardAt(place, [x - faces[i], x + faces[i]], [x - below, x + below], i * (HEIGHT + 2))),
        );
    assert.deepEqual(choose([0, 1, 2].map((i) => bouleAt(i * (300 + gap)))).counts, [1, 1, 1]);
  }));
