import { LIMITS } from "../../../core/limits.js";
import { ruleOf } from "../../../core/tally-rules.js";
import {
  lengthEntry,
  parseLength,
  parseThickness,
  parseWidths,
  thicknessEntry,
  widthsEntry,
} from "../../../core/units.js";
import { bundleEntryOf, bundleSchema, distinctNames, nameKey } from "../../../core/validation.js";

const FORM_FIELDS = Object.keys(bundleSchema.shape);

const SPECIES_SUGGESTED = 8;

/** The fields of a measurement that the bundle form sets. One that was stored without a rule is as measured. */
export const formOf = (measurement) => ({
  ...Object.fromEntries(FORM_FIELDS.map((name) => [name, measurement[name]])),
  thicknessInQuarters: measurement.thicknessInQuarters ?? false,
  ...ruleOf(measurement),
});

/** A form as the text of its fields, with blanks for sizes that it lacks. */
export function entryOf(form, language) {
  if (form.thicknessMm) return bundleEntryOf(form, language);
  const sized = bundleEntryOf({ ...form, thicknessMm: 1, defaultLengthMm: 1 }, language);
  return { ...sized, thickness: "", defaultLength: "" };
}

/**
 * The typed sizes of an entry in the other unit system. Text that is no possible size in the old one, such as a length
 * of 8, was meant for the new one, and stays as it was typed.
 */
export function sizesInUnits(entry, units, language) {
  const convert =
    (parse, write, { min, max }) =>
    (text) => {
      const mm = parse(text, entry.units);
      return mm >= min && mm <= max ? write(mm, units, language) : text;
    };
  const convertLength = convert(parseLength, lengthEntry, LIMITS.lengthMm);
  const nominalWidthsMm = parseWidths(entry.nominalWidths ?? "", entry.units);
  const areWidths = nominalWidthsMm.length > 0 && nominalWidthsMm.every((mm) => mm >= LIMITS.widthMm.min);
  return {
    ...(areWidths && { nominalWidths: widthsEntry(nominalWidthsMm, units, language) }),
    thickness: convert(parseThickness, thicknessEntry, LIMITS.thicknessMm)(entry.thickness),
    defaultLength: convertLength(entry.defaultLength),
    extraLengths: entry.extraLengths.map(convertLength),
  };
}

/** The first few of `species`, without repeats, narrowed to those that hold `typed` until it names one of them. */
export function suggestSpecies(species, typed) {
  const names = distinctNames(species);
  const wanted = names.map(nameKey).includes(nameKey(typed)) ? "" : nameKey(typed);
  return names.filter((name) => nameKey(name).includes(wanted)).slice(0, SPECIES_SUGGESTED);
}
