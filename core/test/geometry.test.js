import assert from "node:assert/strict";
import { describe, test } from "node:test";
import fc from "fast-check";
import { area, centroid, containsPoint, convexHull, distance, distanceToOutline } from "../geometry.js";
import { orderByLayer } from "../numbering.js";
import { invertPlane, project, projectAll } from "../plane.js";
import { boardAt, boardsInLasso } from "../selection.js";
import { cameras, forAll, numbers, rectangle } from "./support.js";

const points = fc.tuple(fc.nat(1000), fc.nat(1000));

test("a hull holds all of its points, and its centre", () =>
  forAll(fc.array(points, { minLength: 3 }), (cloud) => {
    const hull = convexHull(cloud);
    fc.pre(area(hull) > 0);
    for (const point of cloud) assert.ok(containsPoint(hull, point) || distanceToOutline(hull, point) < 1e-9);
    assert.ok(containsPoint(hull, centroid(hull)));
  }));

test("an inverted plane takes every point back", () =>
  forAll(cameras, points, ({ toPhoto }, point) => {
    assert.ok(distance(project(invertPlane(toPhoto), project(toPhoto, point)), point) < 1e-6);
  }));

describe("selecting", () => {
  const boards = [0, 1, 2, 3].map((i) => ({ id: i, polygon: rectangle(110 * i, 0, 100, 30), deleted: i === 1 }));
  const circled = (lasso) => boardsInLasso(boards, lasso).map((board) => board.id);

  test("a tap takes the board under it, or the nearest within reach, and never a deleted one", () => {
    assert.equal(boardAt(boards, [250, 10]).id, 2);
    assert.equal(boardAt(boards, [327, 10], 8).id, 3);
    assert.equal(boardAt(boards, [160, 10], 8), null);
    assert.equal(boardAt([], [0, 0], 8), null);
  });

  test("a small board inside a large outline can be reached", () =>
    assert.equal(boardAt([...boards, { id: "small", polygon: rectangle(10, 5, 20, 20) }], [20, 10]).id, "small"));

  test("a lasso takes the boards whose centres it circles, also when drawn twice round or left open", () => {
    const loop = rectangle(40, -10, 300, 50);
    assert.deepEqual([circled(loop), circled([...loop, ...loop]), circled(loop.toReversed())], Array(3).fill([0, 2]));
    assert.deepEqual([circled([]), circled([[50, 15]])], [[], []]);
  });
});

describe("numbering", () => {
  /** Layers 25 mm thick, from lists of widths, whose middles sag. */
  function stack(layers, sagMm) {
    const sagging = ([x, y]) => [x, y + sagMm * (1 - ((x - 600) / 600) ** 2)];
    return layers.flatMap((widths, layer) => {
      let left = 0;
      return widths.map((width) => {
        left += width + 4;
        return { polygon: rectangle(left - width, 27 * layer, width, 25).map(sagging) };
      });
    });
  }
  const layerWidths = fc.array(numbers(150, 220), { minLength: 5, maxLength: 5 });

  test("boards go by layer, left to right, through sag and for any camera", () =>
    forAll(
      cameras,
      fc.array(layerWidths, { minLength: 1, maxLength: 6 }),
      numbers(0, 40),
      ({ toPhoto }, layers, sag) => {
        const boards = stack(layers, sag).map(({ polygon }, id) => ({ id, polygon: projectAll(toPhoto, polygon) }));
        const jumbled = boards.toSorted((a, b) => ((a.id * 7) % 11) - ((b.id * 7) % 11));
        assert.deepEqual(orderByLayer(jumbled, invertPlane(toPhoto)), boards);
      },
    ));

  test("a short top layer, a gap and a board on edge keep their places; deleted boards go last", () => {
    const outlines = [
      rectangle(300, 0, 100, 25),
      ...[rectangle(0, 27, 100, 25), rectangle(110, 27, 25, 52), rectangle(300, 27, 100, 25)],
      ...[rectangle(0, 54, 100, 25), rectangle(140, 54, 100, 25)],
    ];
    const boards = [...outlines.map((polygon) => ({ polygon })), { polygon: rectangle(0, 0, 100, 25), deleted: true }];
    assert.deepEqual(orderByLayer(boards.toReversed(), null), boards);
  });
});
