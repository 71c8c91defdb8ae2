import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { describe, test } from "node:test";
import fc from "fast-check";
import {
  boardsSchema,
  bundleChangesSchema,
  bundleCodeKey,
  bundleEntryOf,
  bundleEntrySchema,
  bundleSchema,
  emailSchema,
  firstProblem,
  inviteCodeSchema,
  passwordSchema,
  webhookUrlSchema,
  problemText,
} from "../validation.js";
import { forAll, rectangle } from "./support.js";

const FORM = { bundleCode: "1042", species: "Oak", thicknessMm: 25.4, defaultLengthMm: 3048 };

function problemOf(schema, input) {
  const { error } = schema.safeParse(input);
  return error ? `${firstProblem(error).field}: ${firstProblem(error).code}` : null;
}

describe("the bundle form", () => {
  const formProblem = (fields) => problemOf(bundleSchema, { ...FORM, ...fields });

  test("limits are inclusive, and a problem names its field", () => {
    const limits = [
      ["thicknessMm", [5, 300], [4.9, 300.1, NaN, null, "thick"], "thickness_range"],
      ["defaultLengthMm", [300, 12000], [299, 12001, 3000.5, undefined], "length_range"],
      ["bundleCode", ["1", "😀".repeat(32)], ["", "  ", "\u200b", "x".repeat(33), 7], "bundle_code_length"],
      ["lumberType", ["unedged"], ["round"], "lumber_type_invalid"],
    ];
    for (const [field, good, bad, code] of limits) {
      for (const value of good) assert.equal(formProblem({ [field]: value }), null);
      for (const value of bad) assert.equal(formProblem({ [field]: value }), `${field}: ${code}`);
    }
    assert.match(problemText("length_range", "de"), /von 300 bis 12\.000 mm/);
  });

  test("multipart text gives the same form as clean values", () => {
    const sent = {
      bundleCode: " 1042\n",
      species: "Oak\u0000",
      grade: "",
      thicknessMm: "25,4",
      defaultLengthMm: "3048",
    };
    assert.deepEqual(
      bundleSchema.parse({ ...sent, extraLengthsMm: "[2400,2400]" }),
      bundleSchema.parse({ ...FORM, extraLengthsMm: [2400] }),
    );
  });

  test("a change fills in no defaults", () =>
    assert.deepEqual(bundleChangesSchema.parse({ grade: " " }), { grade: null }));

  test("the typed form gives what the server accepts, in either unit system", () => {
    for (const units of ["metric", "imperial"]) {
      const rule = { tallyRule: "nominal", nominalWidthsMm: [88.9, 139.7], unedgedWidth: "narrow" };
      const form = bundleSchema.parse({
        ...FORM,
        ...rule,
        units,
        extraLengthsMm: [2500],
        thicknessInQuarters: units === "imperial",
      });
      const entry = bundleEntryOf(form, "de");
      assert.deepEqual(bundleEntrySchema.parse({ ...entry, extraLengths: [...entry.extraLengths, " "] }), form);
    }
  });

  test("the typed form reports every faulty field at once", () => {
    const entry = { bundleCode: "", species: "Oak", thickness: "x", defaultLength: "3", extraLengths: ["", "y"] };
    const fields = bundleEntrySchema.safeParse(entry).error.issues.map((issue) => issue.path.join("."));
    assert.deepEqual(fields, ["bundleCode", "thickness", "defaultLength", "extraLengths.1"]);
  });

  test("codes that differ only in case or spacing are the same", () => {
    assert.equal(bundleCodeKey(" Straße  дуб-1"), bundleCodeKey("STRASSE ДУБ-1"));
    assert.notEqual(bundleCodeKey("A-1"), bundleCodeKey("A1"));
  });
});

test("boards need an area, distinct ids and typed sizes in range", () => {
  const board = { id: randomUUID(), polygon: rectangle(0, 0, 100, 25) };
  const boardProblem = (fields) => problemOf(boardsSchema, [{ ...board, ...fields }]);
  assert.equal(boardProblem({ widthMm: 0 }), null);
  assert.equal(boardProblem({ widthMm: 0, widthTyped: true }), "0.widthMm: width_range");
  assert.equal(boardProblem({ lengthTyped: true }), "0.lengthMm: length_range");
  assert.equal(boardProblem({ polygon: rectangle(0, 0, 100, 0.2) }), "0.polygon: outline_invalid");
  assert.equal(problemOf(boardsSchema, [board, board]), ": board_ids_repeated");
});

test("e-mail addresses and invite codes forgive case and spaces; passwords are kept as typed", () => {
  assert.equal(emailSchema.parse(" Measurer@Example.COM "), "measurer@example.com");
  for (const text of ["measurer", "a@example", "a b@example.com"])
    assert.equal(problemOf(emailSchema, text), ": email_invalid");
  assert.equal(inviteCodeSchema.parse(" abcd–ef 23 "), "ABCDEF23");
  assert.equal(passwordSchema.parse(" Long enough "), " Long enough ");
  assert.equal(problemOf(passwordSchema, "short"), ": password_length");
});

test("a webhook address with an unprintable character is refused", () => {
  assert.equal(problemOf(webhookUrlSchema, "https://example.com/крюк"), null);
  for (const character of ["\0", "\u200b", "\ud800"]) {
    assert.equal(problemOf(webhookUrlSchema, `https://example.com/a${character}b`), ": webhook_url_invalid");
  }
});

test("any JSON in any field is accepted or refused, and never throws", () => {
  const boardFields = ["id", "polygon", "widthMm", "lengthMm", "deleted"];
  forAll(fc.constantFrom(...Object.keys(bundleSchema.shape), ...boardFields), fc.jsonValue(), (field, value) => {
    const board = { id: randomUUID(), polygon: rectangle(0, 0, 9, 9), [field]: value };
    for (const { error } of [bundleSchema.safeParse({ ...FORM, [field]: value }), boardsSchema.safeParse([board])]) {
      if (error) assert.ok(firstProblem(error).field.includes(field));
    }
  });
});
