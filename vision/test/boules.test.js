import assert from "node:assert/strict";
import { test } from "node:test";
import { areBoules } from "../boards/boules.js";
import { clustersOf } from "../boards/clusters.js";
import { boardAt, check, HEIGHT, placings } from "./outlines.js";

// Six boards at each centre. `facesAt(layer)` gives half the width of a board's top and bottom face.
const stacksOf = (place, centres, facesAt) =>
  centres.flatMap((centre) =>
    [0, 1, 2, 3, 4, 5].map((layer) => {
      const [top, bottom] = facesAt(layer).map((half) => [centre - half, centre + half]);
      return boardAt(place, top, bottom, layer * (HEIGHT + 2));
    }),
  );

const halfChord = (cut) => 1.4 * Math.sqrt(140 ** 2 - (HEIGHT * (cut - 3)) ** 2);
const slabFaces = (layer) => [halfChord(layer), halfChord(layer + 1)];

test("two logs that touch are boules, and columns of edged boards or of loose slabs are not", () =>
  check(placings, (place) => {
    const verdicts = [slabFaces, () => [199, 199], () => [150, 195]].map((faces) =>
      areBoules(stacksOf(place, [0, 400], faces)),
    );
    assert.deepEqual(verdicts, [true, false, false]);
  }));

test("logs that lie a little apart are one load, however the photo is turned, and a distant one is not of it", () =>
  check(placings, (place) => {
    const clusters = clustersOf(stacksOf(place, [0, 500, 1000, 2000], slabFaces));
    assert.deepEqual(
      clusters.map((cluster) => cluster.length),
      [18, 6],
    );
  }));
