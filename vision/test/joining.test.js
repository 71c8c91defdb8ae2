import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import { sum } from "../../core/statistics.js";
import { joinWhileLikely, link, takeBorders } from "../joining.js";
import { check } from "./outlines.js";

const oddsOfOne = (first, second) => sum(first.borders.get(second));

// (count, [[one, another, the log-odds that they are one]]) -> the groups.
function joined(count, borders) {
  const things = Array.from({ length: count }, (_, i) => ({ members: [i], borders: new Map() }));
  for (const [one, other, odds] of borders) if (one !== other) link(things[one], things[other], [odds]);
  return joinWhileLikely(things, oddsOfOne, (kept, other) => {
    kept.members.push(...other.members);
    takeBorders(kept, other);
  });
}

test("one whose likeliest neighbour is busy waits for it, and does not settle for a stranger", () => {
  const groups = joined(4, [
    [0, 1, 9],
    [1, 2, 5],
    [2, 3, 1],
    [1, 3, -3],
  ]);
  assert.deepEqual(groups.map(({ members }) => members.sort()).sort(), [[0, 1, 2], [3]]);
});

test("every thing ends in one group, and no two groups are likely one", () =>
  check(fc.array(fc.tuple(fc.nat(7), fc.nat(7), fc.integer({ min: -9, max: 9 })), { maxLength: 25 }), (borders) => {
    const groups = joined(8, borders);
    assert.deepEqual(groups.flatMap(({ members }) => members).sort(), [0, 1, 2, 3, 4, 5, 6, 7]);
    assert.ok(groups.every((group) => [...group.borders.keys()].every((other) => oddsOfOne(group, other) <= 0)));
  }));
