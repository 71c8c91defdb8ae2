import assert from "node:assert/strict";
import { describe, test } from "node:test";
import fc from "fast-check";
import { between, edgesOf } from "../geometry.js";
import { IDENTITY_PLANE, invertPlane, projectAll, scalePlane } from "../plane.js";
import { mean } from "../statistics.js";
import { measureOutline } from "../widths.js";
import { assertNear, cameras, forAll, numbers, rectangle, squareOn, turned } from "./support.js";

const widthOf = (polygon, thicknessMm, lumberType = "edged") =>
  measureOutline(polygon, squareOn(thicknessMm), lumberType).widthMm;

const slab = ({ top, bottom, thickness, offset = (bottom - top) / 2 }) => [
  [offset, 0],
  [offset + top, 0],
  [bottom, thickness],
  [0, thickness],
];

function measureThrough({ toPhoto, scale }, outlineMm, thicknessMm, lumberType) {
  const calibration = { plane: invertPlane(toPhoto), scalePxPerMm: scale, thicknessMm };
  return measureOutline(projectAll(toPhoto, outlineMm), calibration, lumberType);
}

describe("edged boards", () => {
  test("square-on, the width is the bounding width over the scale, rounded to 1 mm", () => {
    const calibration = { plane: [0.4, 0, 0, 0, 0.4, 0, 0, 0, 1], scalePxPerMm: 2.5, thicknessMm: 24 };
    assert.equal(measureOutline(rectangle(7, 9, 379, 60), calibration, "edged").widthMm, 152);
    assert.equal(widthOf(slab({ top: 200, bottom: 260, thickness: 50 }), 50), 260);
  });

  test("the width holds for any camera, any tilt of the board and either winding", () =>
    forAll(
      cameras,
      fc.integer({ min: 60, max: 600 }),
      numbers(15, 50),
      numbers(0, 180),
      fc.boolean(),
      (camera, width, thickness, tilt, reversed) => {
        const outline = turned(rectangle(-100, 80, width, thickness), tilt);
        const size = measureThrough(camera, reversed ? outline.reverse() : outline, thickness, "edged");
        assert.equal(size.widthMm, width);
        assertNear(size.thicknessMm, thickness, 1e-6);
      },
    ));

  test("rounding corners to whole pixels does not make boards wider on average", () => {
    const boards = fc.sample(fc.tuple(numbers(80, 200), numbers(0, 1), numbers(-4, 4)), {
      seed: 1,
      numRuns: 3000,
      unbiased: true,
    });
    const scale = 1.13;
    const calibration = { plane: scalePlane(IDENTITY_PLANE, 1 / scale), scalePxPerMm: scale, thicknessMm: 25 };
    const errors = boards.map(([width, shift, tilt]) => {
      const outline = turned(rectangle(shift, shift, width * scale, 25 * scale), tilt).map((point) =>
        point.map(Math.round),
      );
      return measureOutline(outline, calibration, "edged").widthMm - width;
    });
    assertNear(mean(errors), 0, 0.04);
  });

  test("a board on edge has the side nearest the entered thickness as its thickness", () => {
    assert.equal(widthOf(rectangle(0, 0, 25, 150), 25), 150);
    assert.equal(widthOf(rectangle(0, 0, 50, 75), 75), 50);
    assert.equal(widthOf(rectangle(0, 0, 75, 50), 75), 50);
  });

  test("a mistyped thickness does not turn flat boards on edge", () =>
    assert.deepEqual(measureOutline(rectangle(0, 0, 150, 25), squareOn(250), "edged"), {
      widthMm: 150,
      thicknessMm: 25,
      exactWidthMm: 150,
      waneMm: 0,
    }));

  test("a near-square board's width is its side along the layer", () => {
    assert.equal(widthOf(rectangle(0, 0, 52, 49), 52), 52);
    assert.equal(widthOf(rectangle(0, 0, 49, 52), 49), 49);
  });
});

describe("unedged boards", () => {
  test("faces of 200 and 260 mm give 230 mm", () =>
    assert.equal(widthOf(slab({ top: 200, bottom: 260, thickness: 50 }), 50, "unedged"), 230));

  const slabs = fc
    .record({ top: numbers(40, 500), left: numbers(-1.5, 1.5), right: numbers(0.3, 2), thickness: numbers(20, 80) })
    .map(({ top, left, right, thickness }) => ({
      top,
      thickness,
      offset: left * thickness,
      bottom: top + (left + right) * thickness,
    }))
    .filter(({ bottom }) => bottom > 40);

  test("the width is the mean of the sawn faces for any wane, camera and tilt", () =>
    forAll(cameras, slabs, numbers(-12, 12), (camera, shape, tilt) => {
      const size = measureThrough(camera, turned(slab(shape), tilt), shape.thickness, "unedged");
      assertNear(size.widthMm, (shape.top + shape.bottom) / 2, 0.501);
      assertNear(size.thicknessMm, shape.thickness, 1e-6);
    }));

  test("points along bulging wane and along the faces change nothing", () => {
    const [topLeft, topRight, bottomRight, bottomLeft] = slab({ top: 200, bottom: 300, thickness: 50 });
    const outline = [topLeft, [150, 1], topRight, [272, 12], [290, 30], bottomRight, [90, 51], bottomLeft, [18, 20]];
    assert.equal(widthOf(outline, 50, "unedged"), 250);
  });

  test("an outline traced pixel by pixel is within 2 mm", () =>
    forAll(numbers(-10, 10), (tilt) => {
      const traced = edgesOf(turned(slab({ top: 200, bottom: 260, thickness: 50 }), tilt)).flatMap(([from, to]) =>
        Array.from({ length: 40 }, (_, i) => between(from, to, i / 40).map(Math.round)),
      );
      assertNear(widthOf(traced, 50, "unedged"), 230, 2);
    }));

  test("faces that are not quite parallel are still both faces", () =>
    forAll(numbers(-15, 15), (drop) => {
      const outline = slab({ top: 200, bottom: 260, thickness: 50 });
      outline[1][1] += drop;
      assertNear(widthOf(outline, 50, "unedged"), 230, 1);
    }));

  test("a slab that is thicker than it is wide is measured along its sawn faces", () =>
    assert.equal(widthOf(slab({ top: 30, bottom: 70, thickness: 100 }), 100, "unedged"), 50));
});

test("any points at all give a finite size", () => {
  const polygons = fc.array(fc.tuple(fc.nat(12), fc.nat(12)), { minLength: 3, maxLength: 9 });
  forAll(polygons, fc.constantFrom("edged", "unedged"), (polygon, lumberType) => {
    const { widthMm, thicknessMm } = measureOutline(polygon, squareOn(5), lumberType);
    assert.ok(widthMm >= 0 && widthMm <= 17 && Number.isFinite(thicknessMm));
  });
});
