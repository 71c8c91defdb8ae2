import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import { ACTIONS, isOffered } from "../rights.js";
import { byProduct, productName, totalOf, totalOfBundles } from "../stock.js";
import { formatAmount } from "../tally-text.js";

const lots = fc.array(
  fc.record({
    species: fc.constantFrom("Red oak", "Weißtanne", "Дуб", "橡木"),
    grade: fc.constantFrom(null, "1 Com", "FAS"),
    thicknessMm: fc.constantFrom(25, 25.4, 100),
    units: fc.constantFrom("metric", "imperial"),
    thicknessInQuarters: fc.boolean(),
    bundles: fc.integer({ min: 1, max: 3 }),
    pieces: fc.nat(500),
    volumeM3: fc.nat(9),
    boardFeet: fc.nat(4000),
  }),
  { size: "medium" },
);
const holdsFor = (check) => fc.assert(fc.property(lots, check), { seed: 15 });

test("each lot counts once, in the same row whatever the lots' order", () => {
  const lines = (list) => byProduct(list).map((row) => [productName(row, "en"), totalOf([row])]);
  holdsFor((list) => {
    assert.deepEqual(totalOf(byProduct(list)), totalOf(list));
    assert.equal(byProduct(list).length, new Set(list.map((lot) => lot.species + lot.grade + lot.thicknessMm)).size);
    assert.deepEqual(lines(list.toReversed()), lines(list));
  });
});

test("capitals and spaces make no other product", () => {
  const shouted = (name) => name && [...name.toUpperCase()].join("\u00a0");
  const counts = (list) => byProduct(list).map(({ pieces }) => pieces);
  holdsFor((list) => {
    const copies = list.map((lot) => ({ ...lot, species: shouted(lot.species), grade: shouted(lot.grade) }));
    assert.deepEqual(counts([...list, ...copies]).sort(), counts([...list, ...list]).sort());
  });
});

test("a total is in whole board feet only if all of its bundles are", () => {
  const bundle = (rule, pieces, boardFeet) => ({ tally: { rule, pieces, boardFeet, volumeM3: 0 } });
  const written = (...bundles) => formatAmount(totalOfBundles(bundles), "imperial", "en");
  assert.equal(written(bundle("nhla", 20, 176), bundle("measured", 0, 0)), "176 bf");
  assert.equal(written(bundle("nhla", 20, 176), bundle("measured", 1, 4.25)), "180.25 bf");
});

test("a shipped bundle can only be exported", () => {
  const shipped = { status: "locked", shippedAt: "2027-01-06T08:00:00.000Z", boardCount: 1 };
  assert.deepEqual(
    ACTIONS.filter((action) => isOffered(action, { id: "1", role: "supervisor" }, shipped)),
    ["export"],
  );
});
