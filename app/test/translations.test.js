import { readdirSync, readFileSync } from "node:fs";
import { join } from "node:path";
import { LANGUAGES } from "../../core/languages.js";
import { i18n } from "../src/i18n";
import { APP_TEXTS } from "../src/i18n/texts";

const PLURAL_ENDING = /_(one|few|many|other)$/;
const SOURCES = join(__dirname, "../src");

const flatten = (texts, prefix = "") =>
  Object.entries(texts).flatMap(([key, value]) =>
    typeof value === "string" ? [[prefix + key, value]] : flatten(value, `${prefix}${key}.`),
  );

const english = new Map(flatten(APP_TEXTS.en));

/** English's keys, with each plural in the forms that the language has. */
function keysNeededIn(language) {
  const forms = new Intl.PluralRules(language).resolvedOptions().pluralCategories;
  const keys = [...english.keys()].flatMap((key) =>
    PLURAL_ENDING.test(key) ? forms.map((form) => key.replace(PLURAL_ENDING, `_${form}`)) : key,
  );
  return [...new Set(keys)];
}

/** A form for exactly one may leave the number out. */
function placeholdersOf(key, text) {
  const names = [...text.matchAll(/{{(\w+)/g)].map(([, name]) => name);
  return names.filter((name) => name !== "count" || !key.endsWith("_one")).sort();
}

describe.each(LANGUAGES)("%s", (language) => {
  const texts = flatten(APP_TEXTS[language] ?? {});

  test("has every text, in every plural form, and no other", () => {
    const keys = texts.filter(([, text]) => text.trim() !== "").map(([key]) => key);
    expect(keys.sort()).toEqual(keysNeededIn(language).sort());
  });

  test("fills in the same values as English", () => {
    const originalOf = (key) => english.get(key.replace(PLURAL_ENDING, "_other"));
    const differs = ([key, text]) => placeholdersOf(key, text).join() !== placeholdersOf(key, originalOf(key)).join();
    expect(texts.filter(differs)).toEqual([]);
  });
});

test("every key that the code spells out exists", () => {
  const files = readdirSync(SOURCES, { recursive: true }).filter((path) => path.endsWith(".js"));
  const code = files.map((path) => readFileSync(join(SOURCES, path), "utf8")).join("\n");
  const keys = [...code.matchAll(/\bt\("([\w.]+)"/g)].map(([, key]) => key);
  expect(keys.length).toBeGreaterThan(100);
  expect(keys.filter((key) => !i18n.exists(key, { lng: "en", count: 2 }))).toEqual([]);
});

test.each([
  ["ru", [1, 3, 5, 21], ["1 пакет", "3 пакета", "5 пакетов", "21 пакет"]],
  ["ro", [1, 19, 20], ["1 pachet", "19 pachete", "20 de pachete"]],
  ["de", [1, 5000], ["1 Paket", "5.000 Pakete"]],
  ["zh-Hans", [1, 2], ["1 垛", "2 垛"]],
])("%s counts in its own plural forms", (lng, counts, expected) => {
  expect(counts.map((count) => i18n.t("home.bundles", { lng, count }))).toEqual(expected);
});
