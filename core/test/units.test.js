import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import { LANGUAGES } from "../languages.js";
import { UNIT_SYSTEMS } from "../limits.js";
import { formatAmount } from "../tally-text.js";
import {
  formatLength,
  formatThickness,
  formatWidth,
  isInQuarters,
  lengthEntry,
  parseLength,
  parseThickness,
  parseWidth,
  parseWidths,
  thicknessEntry,
  widthEntry,
  widthsEntry,
} from "../units.js";
import { forAll, numbers } from "./support.js";

function assertReads(parse, units, expected, texts) {
  for (const text of texts) assert.equal(parse(text, units), expected, text);
}

test("a thickness reads the same however it is typed", () => {
  assertReads(parseThickness, "metric", 25.4, [
    "25.4",
    "25,4",
    " 25,40 ",
    "25.400",
    "25.4mm",
    "2,54 cm",
    "２５．４",
    "25,4 мм",
    '1"',
  ]);
  assertReads(parseThickness, "imperial", 31.75, [
    "1 1/4",
    "5/4",
    "1-1/4",
    "1¼",
    "1.25",
    "1,25",
    "1 1/4″",
    "5/4 in.",
    "31.75 mm",
  ]);
});

test("a length reads the same however it is typed", () => {
  assertReads(parseLength, "metric", 3000, [
    "3000",
    "3,000",
    "3.000",
    "3 000",
    "3\u202f000",
    "3'000",
    "3000,0",
    "3,000.0",
    "3 m",
    "3.000 m",
  ]);
  assertReads(parseLength, "imperial", 2591, ["8.5", "8,5", "8 1/2", "8' 6\"", "8’6”", "8ft 6in", "8'6", "102 in"]);
});

test("what is not a size is null, never a guess", () => {
  const nonsense = [
    "",
    " ",
    "abc",
    "-25",
    "1e3",
    "0x10",
    "2 5",
    "25 kg",
    "1/0",
    "1,2,3",
    "25x100",
    "8' 13",
    "9".repeat(99),
  ];
  for (const units of UNIT_SYSTEMS) {
    for (const parse of [parseThickness, parseLength, parseWidth]) assertReads(parse, units, null, nonsense);
  }
  assertReads(parseThickness, "metric", null, ["5/4", "25 1/4"]);
});

test("every stored size goes into a field and comes back unchanged", () => {
  const thicknesses = fc.oneof(
    numbers(5, 300),
    fc.integer({ min: 4, max: 188 }).map((n) => parseThickness(`${n}/16`, "imperial")),
  );
  const settings = [fc.constantFrom(...UNIT_SYSTEMS), fc.constantFrom(...LANGUAGES)];
  forAll(
    thicknesses,
    fc.integer({ min: 300, max: 12000 }),
    fc.integer({ min: 5, max: 3000 }),
    ...settings,
    (thickness, length, width, units, language) => {
      assert.equal(parseThickness(thicknessEntry(thickness, units, language), units), thickness);
      assert.equal(parseLength(lengthEntry(length, units, language), units), length);
      // Whole millimetres are shown to a hundredth of an inch, or as the whole inch that they are nearest to.
      assert.equal(Math.round(parseWidth(widthEntry(width, units, language), units)), width);
      const typed = parseWidth(units === "metric" ? `${width}.25` : `${width}/32`, units);
      assert.equal(parseWidth(widthEntry(typed, units, language), units), typed);
    },
  );
});

test("feet and inches read back as they were typed", () => {
  for (const text of ["8", "8' 6\"", "12' 3\"", "16.1", "8' 7\""])
    assert.equal(lengthEntry(parseLength(text, "imperial"), "imperial", "en"), text);
  for (const text of ["1", "3/4", "1 5/16", "0.9"])
    assert.equal(thicknessEntry(parseThickness(text, "imperial"), "imperial", "en"), text);
  for (const text of ["5 1/2", "7 1/4", "6 1/8", "6", "5 17/32", "5.3"])
    assert.equal(widthEntry(parseWidth(text, "imperial"), "imperial", "en"), text);
  assert.equal(widthEntry(parseWidth("7.25", "imperial"), "imperial", "en"), "7 1/4");
  for (const text of ["4/4", "5/4", "12/4", "1 1/4", "1"]) {
    const style = { quarters: isInQuarters(text) };
    assert.equal(thicknessEntry(parseThickness(text, "imperial"), "imperial", "en", style), text);
  }
});

test("a list of widths reads the same however it is typed", () => {
  for (const text of ["100; 150", "100,150", "100, 150", "100 150", "100 mm, 15 cm;", "１００，１５０", "100,0; 150,0"])
    assert.deepEqual(parseWidths(text, "metric"), [100, 150], text);
  for (const text of [
    "3 1/2; 5 1/2",
    "3 1/2, 5 1/2",
    "3.5 5.5",
    "3,5; 5,5",
    "3½, 5½",
    '3.5", 5.5 in',
    '3.5" 5.5"',
    "3.5,5.5",
    "3 1/2,5 1/2",
  ])
    assert.deepEqual(parseWidths(text, "imperial"), [88.9, 139.7], text);
  assert.deepEqual(parseWidths("100; wide", "metric"), [100, null]);
});

test("a list of widths keeps its values in either unit system, in every language", () => {
  const width = fc.oneof(
    fc.integer({ min: 5, max: 3000 }),
    numbers(5, 300),
    fc.integer({ min: 4, max: 400 }).map((sixteenths) => parseWidth(`${sixteenths}/16`, "imperial")),
  );
  forAll(
    fc.array(width),
    fc.constantFrom(...UNIT_SYSTEMS),
    fc.constantFrom(...LANGUAGES),
    (widthsMm, units, language) =>
      assert.deepEqual(parseWidths(widthsEntry(widthsMm, units, language), units), widthsMm),
  );
});

test("sizes are shown with the language's separators and the chosen units", () => {
  const shown = [
    [formatLength(3000, "metric", "en"), "3,000 mm"],
    [formatLength(3048, "imperial", "en"), "10 ft"],
    [formatLength(3000, "imperial", "de"), "9,84 ft"],
    [formatThickness(25.4, "metric", "ro"), "25,4 mm"],
    [formatThickness(31.75, "imperial", "en"), "1 1/4 in"],
    [formatWidth(152, "imperial", "en"), "6 in"],
    [formatWidth(150, "imperial", "en"), "5.91 in"],
    [formatAmount({ volumeM3: 1.1297 }, "metric", "ru"), "1,130 м³"],
  ];
  for (const [actual, expected] of shown) assert.equal(actual, expected);
});
