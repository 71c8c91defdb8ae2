import { lengthEntry, parseLength, parseThickness, thicknessEntry } from "../../../core/units.js";
import { bundleCodeKey, bundleEntryOf } from "../../../core/validation.js";

const FORM_FIELDS = [
  "bundleCode",
  "lumberType",
  "species",
  "grade",
  "thicknessMm",
  "defaultLengthMm",
  "extraLengthsMm",
  "units",
  "referenceType",
  "notes",
];

const SPECIES_SUGGESTED = 8;

/** The fields of a measurement that the bundle form sets. */
export const formOf = (measurement) => Object.fromEntries(FORM_FIELDS.map((name) => [name, measurement[name]]));

/** The form of the next bundle: the last one again, but for its code and notes. The first has no sizes yet. */
export function nextForm({ lastForm, numbers }, { units, referenceType }, takenCodes) {
  const number = numbers.find((candidate) => !takenCodes.has(bundleCodeKey(String(candidate))));
  const bundleCode = number === undefined ? "" : String(number);
  return { lumberType: "edged", species: "", ...lastForm, bundleCode, notes: null, units, referenceType };
}

/** A form as the text of its fields, with blanks for sizes that it lacks. */
export function entryOf(form, language) {
  if (form.thicknessMm) return bundleEntryOf(form, language);
  const sized = bundleEntryOf({ ...form, thicknessMm: 1, defaultLengthMm: 1 }, language);
  return { ...sized, thickness: "", defaultLength: "" };
}

/** The typed sizes of an entry in the other unit system. Text that is not a size stays as it was typed. */
export function sizesInUnits(entry, units, language) {
  const convert = (parse, write) => (text) => {
    const mm = parse(text, entry.units);
    return mm === null ? text : write(mm, units, language);
  };
  const convertLength = convert(parseLength, lengthEntry);
  return {
    thickness: convert(parseThickness, thicknessEntry)(entry.thickness),
    defaultLength: convertLength(entry.defaultLength),
    extraLengths: entry.extraLengths.map(convertLength),
  };
}

/** The first few of `species`, without repeats, narrowed to those that hold `typed` until it names one of them. */
export function suggestSpecies(species, typed) {
  const keyOf = (name) => name.trim().toLowerCase();
  const byKey = new Map();
  for (const name of species) if (!byKey.has(keyOf(name))) byKey.set(keyOf(name), name);
  const wanted = byKey.has(keyOf(typed)) ? "" : keyOf(typed);
  return [...byKey.values()].filter((name) => keyOf(name).includes(wanted)).slice(0, SPECIES_SUGGESTED);
}
