import assert from "node:assert/strict";
import { spawnSync } from "node:child_process";
import { copyFileSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { after, test } from "node:test";
import { fileURLToPath } from "node:url";
import sharp from "sharp";
import { centroid } from "../../core/geometry.js";
import { sum } from "../../core/statistics.js";

const fromRoot = (path) => fileURLToPath(new URL(`../../${path}`, import.meta.url));
const SAMPLE = fromRoot("vision/sample/bundle.jpg");
const SIZES = ["--thickness", "38", "--length", "3000"];
const folder = mkdtempSync(join(tmpdir(), "lumber-measure-"));
after(() => rmSync(folder, { recursive: true }));

const measure = (...words) =>
  spawnSync(process.execPath, [fromRoot("cli/lumber.js"), "measure", ...words], { cwd: folder, encoding: "utf8" });
const resultsOf = ({ stdout }) =>
  stdout
    .trim()
    .split("\n")
    .map((line) => JSON.parse(line));

test("the JSON line has the tally, and its volume follows from its widths", () => {
  const run = measure(SAMPLE, ...SIZES, "--json");
  const [result] = resultsOf(run);
  assert.deepEqual([run.status, run.stderr], [0, ""]);
  assert.deepEqual(
    [result.photo, result.boardCount, result.referenceType, result.warnings],
    [SAMPLE, 20, "marker_pair", []],
  );
  assert.deepEqual(Object.keys(result.boards[0]), [
    "index",
    "polygon",
    "widthMm",
    "lengthMm",
    "confidence",
    "doubtful",
    "doubt",
    "stack",
  ]);
  assert.ok(Math.abs(result.volumeM3 - (sum(result.boards.map((board) => board.widthMm)) * 38 * 3000) / 1e9) < 1e-9);
});

test("the readable tally takes sizes as people type them, and names the width rule", () => {
  const { stdout } = measure(SAMPLE, "--thickness", "1 1/2 in", "--length", "3.000", "--unedged");
  assert.match(stdout, /Thickness 38\.1\smm \(measured 3\d(\.\d)?\smm\), length 3,000\smm/);
  assert.match(stdout, /Total +20 +0\.3\d\d\sm³/);
  assert.match(stdout, /mean of both faces/);
});

test("a tally rule gives the total to bill, beside the measured one", () => {
  const [{ tally, volumeM3 }] = resultsOf(
    measure(SAMPLE, ...SIZES, "--rule", "nominal", "--nominal-widths", "100,900", "--json"),
  );
  assert.deepEqual([tally.rule, tally.pieces, tally.volumeM3], ["nominal", 20, 0.228]);
  assert.ok(volumeM3 > 0.3);
  const { stdout } = measure(SAMPLE, "--thickness", "6/4 in", "--length", "8 ft", "--rule", "nhla");
  assert.match(stdout, /Thickness 1 1\/2 in .*, length 8 ft/);
  assert.match(stdout, /Surface measure \(sq ft\).*Total +20 +0\.\d+ m³ +\d+ bf$/ms);
});

test("a wrong thickness is a question, in the JSON line and in the readable tally", () => {
  const sizes = ["--thickness", "47", "--length", "3000"];
  const [{ questions, leftOut, modelVersion }] = resultsOf(measure(SAMPLE, ...sizes, "--json"));
  assert.deepEqual([questions, leftOut, typeof modelVersion], [["thickness"], [], "string"]);
  assert.match(measure(SAMPLE, ...sizes).stdout, /^Question: Is the thickness right\?/m);
});

test("the markers' side scales every size, and a stack that the photo lacks is refused", () => {
  const [{ measuredThicknessMm }] = resultsOf(measure(SAMPLE, ...SIZES, "--marker-side", "9,4 cm", "--json"));
  assert.ok(Math.abs(measuredThicknessMm - 0.94 * 38) < 0.6, `measured ${measuredThicknessMm}`);
  assert.match(measure(SAMPLE, ...SIZES, "--stacks", "0, 70").stderr, /There is no stack 70/);
});

test("bad photos get one line each, and the good ones are still measured, in order", async () => {
  writeFileSync(join(folder, "empty.jpg"), "");
  writeFileSync(join(folder, "cut.jpg"), readFileSync(SAMPLE).subarray(0, 50_000));
  copyFileSync(fromRoot("vision/test/fixtures/bundle.heic"), join(folder, "iphone.jpg"));
  const run = measure("empty.jpg", SAMPLE, "missing.jpg", "cut.jpg", ".", "iphone.jpg", ...SIZES, "--json");
  assert.equal(run.status, 1);
  assert.deepEqual(
    resultsOf(run).map(({ photo, boardCount }) => [photo, boardCount]),
    [
      [SAMPLE, 20],
      ["iphone.jpg", 20],
    ],
  );
  assert.deepEqual(run.stderr.trim().split("\n"), [
    "error: empty.jpg: The photo file is empty.",
    "error: missing.jpg: no such file or directory",
    "error: cut.jpg: The photo is damaged or cut off.",
    "error: .: illegal operation on a directory",
  ]);
});

test("a photo with no boards is a result, not an error", async () => {
  await sharp({ create: { width: 800, height: 600, channels: 3, background: "grey" } }).toFile(
    join(folder, "wall.jpg"),
  );
  const run = measure("wall.jpg", ...SIZES);
  assert.equal(run.status, 0);
  assert.match(run.stdout, /No boards found/);
});

for (const [words, cause] of [
  [["--thickness", "4", "--length", "3000"], /--thickness.*from 5 to 300 mm/],
  [["--thickness", "thick", "--length", "3000"], /--thickness.*from 5 to 300 mm/],
  [["--thickness", "38", "--length", "12001"], /--length.*from 300 to 12000 mm/],
  [["--thickness", "38"], /--length/],
  [[...SIZES, "--marker-side", "10"], /--marker-side.*from 50 to 300 mm/],
  [[...SIZES, "--stacks", "top"], /--stacks.*such as 0,2/],
  [[...SIZES, "--rule", "scribner"], /--rule.*measured, nhla/],
  [[...SIZES, "--rule", "nominal"], /needs --nominal-widths/],
  [[...SIZES, "--nominal-widths", "wide"], /--nominal-widths.*mm/],
  [[...SIZES, "--overlay", "tally.txt"], /--overlay.*\.png/],
  [[...SIZES, "--overlay", SAMPLE], /would replace a photo/],
]) {
  test(`${words.join(" ").replace(SAMPLE, "PHOTO")} is refused in one line`, () => {
    const run = measure(SAMPLE, ...words);
    assert.deepEqual([run.status, run.stdout, run.stderr.trim().split("\n").length], [1, "", 1]);
    assert.match(run.stderr, cause);
  });
}

test("the overlay is the photo with a white number on each board", async () => {
  const [{ boards }] = resultsOf(measure(SAMPLE, ...SIZES, "--json", "--overlay", "tally.png"));
  for (const { polygon } of boards) {
    const [left, top] = centroid(polygon).map((value) => Math.round(value) - 20);
    const middle = await sharp(join(folder, "tally.png"))
      .extract({ left, top, width: 40, height: 40 })
      .extractChannel("blue")
      .raw()
      .toBuffer();
    assert.deepEqual([Math.min(...middle), Math.max(...middle)], [0, 255]);
  }
});
