import assert from "node:assert/strict";
import { test } from "node:test";
import { LANGUAGES, resolveLanguage } from "../languages.js";
import { STATUSES } from "../rights.js";
import { TEXTS } from "../texts/index.js";
import { problemText } from "../validation.js";
import { WARNINGS, warningText } from "../warnings.js";

/** Each text's key with its placeholders. */
const outlineOf = (texts) =>
  Object.entries(texts).flatMap(([group, entries]) =>
    Object.entries(entries).map(([key, text]) => `${group}.${key} ${text.match(/{{\w+}}/g)?.sort() ?? ""}`),
  );

test("every warning and status has a text", () => {
  assert.deepEqual(Object.keys(TEXTS.en.warnings), WARNINGS);
  assert.deepEqual(Object.keys(TEXTS.en.statuses), STATUSES);
});

for (const language of LANGUAGES) {
  test(`${language} has every text, with its limits filled in`, () => {
    assert.deepEqual(outlineOf(TEXTS[language]), outlineOf(TEXTS.en));
    for (const code of WARNINGS) assert.doesNotMatch(warningText(code, language), /undefined|{/);
    for (const code of Object.keys(TEXTS.en.problems)) assert.doesNotMatch(problemText(code, language), /undefined|{/);
  });
}

test("the language is the setting, else the device's, else English", () => {
  assert.equal(resolveLanguage("ro", ["de-DE"]), "ro");
  assert.equal(resolveLanguage("device", ["pl-PL", "de_AT", "fr"]), "de");
  assert.equal(resolveLanguage("device", ["zh-CN"]), "zh-Hans");
  assert.equal(resolveLanguage("device", ["pl-PL"]), "en");
});
