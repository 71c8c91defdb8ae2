// Each input's rules, declared once for the app's forms and the server's routes.
// Every issue's message is a problem code, which `problemText` turns into a sentence in any language.
import { z } from "zod";
import { area } from "./geometry.js";
import { BOARD_SOURCES, LIMITS, LUMBER_TYPES, REFERENCE_TYPES, UNIT_SYSTEMS } from "./limits.js";
import { formatNumber } from "./numbers.js";
import { roundTo } from "./statistics.js";
import { ruleOf, TALLY_RULES, UNEDGED_WIDTHS } from "./tally-rules.js";
import { fillIn, TEXTS } from "./texts/index.js";
import {
  isInQuarters,
  lengthEntry,
  parseLength,
  parseThickness,
  parseWidth,
  parseWidths,
  thicknessEntry,
  widthsEntry,
} from "./units.js";

const PROBLEM_LIMITS = {
  bundle_code_length: LIMITS.bundleCode,
  species_length: LIMITS.species,
  grade_length: LIMITS.grade,
  notes_length: LIMITS.notes,
  thickness_range: LIMITS.thicknessMm,
  length_range: LIMITS.lengthMm,
  width_range: LIMITS.widthMm,
  marker_side_range: LIMITS.markerSideMm,
  extra_lengths_count: LIMITS.extraLengths,
  nominal_widths_count: LIMITS.nominalWidths,
  address_length: LIMITS.address,
  boards_count: LIMITS.boardList,
  outline_invalid: LIMITS.outlinePoints,
  name_length: LIMITS.name,
  password_length: LIMITS.password,
  invite_code_invalid: LIMITS.inviteCode,
  customer_length: LIMITS.loadText,
  load_text_length: LIMITS.loadText,
  load_bundles_count: LIMITS.loadBundles,
  comment_length: LIMITS.comment,
  message_length: LIMITS.supportMessage,
};

/** The sentence for a problem code. Anything that is not a code is returned as it is. */
export function problemText(code, language = "en") {
  const limits = Object.entries(PROBLEM_LIMITS[code] ?? {}).map(([key, value]) => [key, formatNumber(value, language)]);
  return fillIn(TEXTS[language].problems[code] ?? code, Object.fromEntries(limits));
}

/** The first thing wrong with an input: {field, code, message}, with an English message. */
export function firstProblem({ issues: [issue] }) {
  const field = issue.path.join(".");
  const code = Object.hasOwn(TEXTS.en.problems, issue.message) ? issue.message : "value_invalid";
  return { field, code, message: problemText(code) };
}

/** Two bundle codes are the same when their keys are. */
export const bundleCodeKey = (code) => cleanLine(code).normalize("NFKC").toUpperCase().toLowerCase();

/** Two species, or two grades, are the same when their keys are: whatever their case and spaces. */
export const nameKey = (name) => bundleCodeKey(name).replaceAll(" ", "");

/** Each name once, as it is first written. */
export function distinctNames(names) {
  const byKey = new Map();
  for (const name of names) if (name && !byKey.has(nameKey(name))) byKey.set(nameKey(name), name);
  return [...byKey.values()];
}

// Pasted text brings along control characters, invisible marks and broken
// surrogates, which no export or database wants.
const UNPRINTABLE = /(?![\t\n])[\p{Cc}\p{Cs}\u200b\u200e\u200f\u202a-\u202e\u2066-\u2069\ufeff]/gu;
const cleanText = (text) => text.replace(/\r\n?/g, "\n").replace(UNPRINTABLE, "").normalize("NFC").trim();
const cleanLine = (text) => cleanText(text).replace(/\s+/g, " ");

function textSchema(clean, { min = 0, max }, code) {
  const fits = (text) => [...text].length >= min && [...text].length <= max;
  return z.string(code).overwrite(clean).refine(fits, code);
}

const requiredLine = (limit, code) => textSchema(cleanLine, { min: 1, ...limit }, code);
const emptyAsNull = (schema) => schema.nullable().transform((text) => text || null);

const inRange = ({ min, max }, code) => z.number(code).min(min, code).max(max, code);
const thicknessMm = inRange(LIMITS.thicknessMm, "thickness_range");
const lengthMm = inRange(LIMITS.lengthMm, "length_range").int("length_range");
const toStoredWidth = (mm) => roundTo(mm, 4);
const widthMm = inRange(LIMITS.widthMm, "width_range").overwrite(toStoredWidth);

/** The side of a marker's black square. */
export const markerSideSchema = inRange(LIMITS.markerSideMm, "marker_side_range");

const distinctLengths = (item) =>
  z
    .array(item, "length_range")
    .max(LIMITS.extraLengths.max, "extra_lengths_count")
    .transform((lengths) => [...new Set(lengths.filter((length) => length !== null))]);

// A multipart form carries every value as text.
const orMetricText = (parse, schema) =>
  z.preprocess((value) => (typeof value === "string" ? parse(value, "metric") : value), schema);

function parseList(value) {
  if (typeof value !== "string") return value;
  try {
    return JSON.parse(value || "[]");
  } catch {
    return value;
  }
}

const nominalWidthsMm = z
  .array(widthMm, "nominal_widths_count")
  .max(LIMITS.nominalWidths.max, "nominal_widths_count")
  .overwrite((widths) => [...new Set(widths)].sort((a, b) => a - b));

/** How a bundle is counted, or an account's new bundles are. Each field may be left out. */
export const ruleFields = {
  tallyRule: z.enum(TALLY_RULES, "tally_rule_invalid").optional(),
  nominalWidthsMm: z.preprocess(parseList, nominalWidthsMm).optional(),
  unedgedWidth: z.enum(UNEDGED_WIDTHS, "unedged_width_invalid").optional(),
};

/** Whether these rule fields, taken together, can count a board. */
export const isCompleteRule = ({ tallyRule, nominalWidthsMm }) =>
  tallyRule !== "nominal" || nominalWidthsMm?.length > 0;

// The typed widths are out of sight under any other rule, so there a fault in them must not stop the form.
function typedNominalWidths({ tallyRule, nominalWidths = "", units }) {
  const widths = parseWidths(nominalWidths, units);
  return tallyRule === "nominal" || nominalWidthsMm.safeParse(widths).success ? widths : [];
}

// A list is typed into one field, which takes the fault of any of its items.
const typedRuleFields = {
  tallyRule: ruleFields.tallyRule,
  unedgedWidth: ruleFields.unedgedWidth,
  nominalWidths: z.any().transform((rule, context) => {
    const { data, error } = nominalWidthsMm.safeParse(rule.nominalWidthsMm);
    const message = error?.issues[0].message ?? (isCompleteRule(rule) ? null : "nominal_widths_count");
    if (message) context.addIssue({ code: "custom", message });
    return data;
  }),
};

const withTypedRule = (entry) => ({
  ...entry,
  nominalWidths: { tallyRule: entry.tallyRule, nominalWidthsMm: typedNominalWidths(entry) },
});

/** A rule as typed, where `nominalWidths` is text in the entry's `units`. Gives the values of `ruleFields`. */
export const ruleEntrySchema = z.preprocess(
  withTypedRule,
  z.object(typedRuleFields).transform(({ nominalWidths, ...rule }) => ({ ...rule, nominalWidthsMm: nominalWidths })),
);

/** A rule as the text of its fields: the way back from `ruleEntrySchema`. */
export function ruleEntryOf(fields, units, language) {
  const { nominalWidthsMm, ...rule } = ruleOf(fields);
  return { ...rule, units, nominalWidths: widthsEntry(nominalWidthsMm, units, language) };
}

const describingFields = {
  bundleCode: requiredLine(LIMITS.bundleCode, "bundle_code_length"),
  lumberType: z.enum(LUMBER_TYPES, "lumber_type_invalid"),
  species: requiredLine(LIMITS.species, "species_length"),
  grade: emptyAsNull(textSchema(cleanLine, LIMITS.grade, "grade_length")),
  units: z.enum(UNIT_SYSTEMS, "units_invalid"),
  referenceType: z.enum(REFERENCE_TYPES, "reference_type_invalid"),
  notes: emptyAsNull(textSchema(cleanText, LIMITS.notes, "notes_length")),
};

const bundleFields = {
  ...describingFields,
  thicknessMm: orMetricText(parseThickness, thicknessMm),
  defaultLengthMm: orMetricText(parseLength, lengthMm),
  extraLengthsMm: z.preprocess(parseList, distinctLengths(lengthMm)),
  markerSideMm: orMetricText(parseThickness, markerSideSchema).optional(),
  thicknessInQuarters: z.union([z.boolean(), z.stringbool()], "value_invalid").optional(),
  ...ruleFields,
};

const optionalFields = {
  lumberType: bundleFields.lumberType.default("edged"),
  grade: bundleFields.grade.default(null),
  units: bundleFields.units.default("metric"),
  referenceType: bundleFields.referenceType.default("marker_pair"),
  notes: bundleFields.notes.default(null),
};

/** A new bundle's form, with sizes in millimetres. */
export const bundleSchema = z.object({
  ...bundleFields,
  ...optionalFields,
  extraLengthsMm: bundleFields.extraLengthsMm.default(() => []),
});

/** Changes to a bundle's form. What is left out stays as it was. */
export const bundleChangesSchema = z.object(bundleFields).partial();

const entrySchema = (parse, units, schema, code) =>
  z
    .string(code)
    .transform((text) => parse(text, units))
    .pipe(schema);

/** A typed length, to millimetres. */
export const lengthEntrySchema = (units) => entrySchema(parseLength, units, lengthMm, "length_range");

/** A marker's side as taped, to millimetres. It is read like a thickness, and so keeps its fraction. */
export const markerSideEntrySchema = (units) =>
  entrySchema(parseThickness, units, markerSideSchema, "marker_side_range");

/** A typed width, to millimetres. */
export const widthEntrySchema = (units) => entrySchema(parseWidth, units, widthMm, "width_range");

/**
 * The bundle form as typed, where `thickness`, `defaultLength` and `extraLengths` are text in the chosen units.
 * Gives the same values as `bundleSchema`, and reports every faulty field at once, under the name it was typed in.
 */
export const bundleEntrySchema = z.preprocess(
  (entry) => ({
    ...withTypedRule(entry),
    thickness: parseThickness(entry.thickness, entry.units),
    thicknessInQuarters: isInQuarters(entry.thickness),
    defaultLength: parseLength(entry.defaultLength, entry.units),
    // A blank row is no length, and unreadable text is out of range.
    extraLengths: (entry.extraLengths ?? []).map((text) =>
      text.trim() ? (parseLength(text, entry.units) ?? 0) : null,
    ),
  }),
  z
    .object({
      ...describingFields,
      ...optionalFields,
      ...typedRuleFields,
      thickness: thicknessMm,
      thicknessInQuarters: z.boolean(),
      defaultLength: lengthMm,
      extraLengths: distinctLengths(lengthMm.nullable()),
    })
    .transform(({ thickness, defaultLength, extraLengths, nominalWidths, ...described }) => ({
      ...described,
      thicknessMm: thickness,
      defaultLengthMm: defaultLength,
      extraLengthsMm: extraLengths,
      nominalWidthsMm: nominalWidths,
    })),
);

/** A bundle's form as the text of its fields: the way back from `bundleEntrySchema`. */
export function bundleEntryOf(form, language) {
  const { bundleCode, lumberType, species, units, referenceType } = form;
  return {
    bundleCode,
    lumberType,
    species,
    grade: form.grade ?? "",
    ...ruleEntryOf(form, units, language),
    referenceType,
    notes: form.notes ?? "",
    thickness: thicknessEntry(form.thicknessMm, units, language, { quarters: form.thicknessInQuarters }),
    defaultLength: lengthEntry(form.defaultLengthMm, units, language),
    extraLengths: (form.extraLengthsMm ?? []).map((mm) => lengthEntry(mm, units, language)),
  };
}

// Far outside any photo, yet small enough that sums over an outline stay exact.
const MAX_COORDINATE_PX = 1e6;
const coordinate = inRange({ min: -MAX_COORDINATE_PX, max: MAX_COORDINATE_PX }, "outline_invalid").overwrite(
  Math.round,
);

/** An outline in photo pixels. */
export const polygonSchema = z
  .array(z.tuple([coordinate, coordinate], "outline_invalid"), "outline_invalid")
  .min(LIMITS.outlinePoints.min, { error: "outline_invalid", abort: true })
  .max(LIMITS.outlinePoints.max, { error: "outline_invalid", abort: true })
  .refine((points) => area(points) > 0, "outline_invalid");

export const stackIdSchema = z.int("value_invalid").min(0, "value_invalid");

/** A board as a client sends it. A width that is not marked as typed may be a measured one, which has no limits. */
const boardSchema = z
  .object({
    id: z.guid("value_invalid").toLowerCase(),
    polygon: polygonSchema,
    stack: stackIdSchema.nullish(),
    source: z.enum(BOARD_SOURCES, "value_invalid").optional(),
    doubtful: z.boolean("value_invalid").optional(),
    doubt: z.string("value_invalid").nullish(),
    deleted: z.boolean("value_invalid").default(false),
    widthMm: z.number("width_range").overwrite(toStoredWidth).nullish(),
    lengthMm: lengthMm.nullish(),
    widthTyped: z.boolean("value_invalid").optional(),
    lengthTyped: z.boolean("value_invalid").optional(),
  })
  .refine((board) => !board.widthTyped || widthMm.safeParse(board.widthMm).success, {
    path: ["widthMm"],
    error: "width_range",
  })
  .refine((board) => !board.lengthTyped || typeof board.lengthMm === "number", {
    path: ["lengthMm"],
    error: "length_range",
  });

/** A measurement's whole list of boards. */
export const boardsSchema = z
  .array(boardSchema, "value_invalid")
  .max(LIMITS.boardList.max, "boards_count")
  .refine((boards) => new Set(boards.map((board) => board.id)).size === boards.length, "board_ids_repeated");

const idList = z.array(stackIdSchema, "value_invalid").max(LIMITS.boardList.max, "value_invalid");

/** Changes to a measurement's choices, which measurement.js explains. What is left out stays as it was. */
export const choicesSchema = z
  .object({
    chosenStacks: idList.nullable(),
    answers: z
      .object({
        which_boards: z.literal(true),
        scale: markerSideSchema,
        thickness: z.object({
          enteredMm: thicknessMm,
          measuredMm: z.number().nonnegative().nullable(),
          layersDiffer: z.boolean().default(false),
        }),
        lumber_type: describingFields.lumberType,
      })
      .partial(),
    tape: z.object({ polygon: polygonSchema, widthMm }).nullable(),
    emptyGaps: idList,
  })
  .partial();

const loadText = emptyAsNull(textSchema(cleanLine, LIMITS.loadText, "load_text_length")).optional();

/** Whom a load is for, and how it travels. `reference` is that of a waybill or a seal. */
export const loadSchema = z.object({
  customer: requiredLine(LIMITS.loadText, "customer_length"),
  order: loadText,
  vehicle: loadText,
  reference: loadText,
});

export const LOAD_TEXTS = Object.keys(loadSchema.shape);

/** An e-mail address, trimmed and in lower case. Letters of any alphabet are allowed. */
export const emailSchema = z
  .string("email_invalid")
  .overwrite((text) => cleanLine(text).toLowerCase())
  .max(LIMITS.email.max, { error: "email_invalid", abort: true })
  .regex(/^[^\s@,;<>]+@[^\s@,;<>.]+(\.[^\s@,;<>.]+)+$/, "email_invalid");

/** A new password, taken exactly as typed. */
export const passwordSchema = textSchema((text) => text, LIMITS.password, "password_length");

/** The name of a person or an account. */
export const nameSchema = requiredLine(LIMITS.name, "name_length");

/** A mill's address for its tally sheets, on any number of lines; null when empty. */
export const addressSchema = emptyAsNull(textSchema(cleanText, LIMITS.address, "address_length"));

/** An invite code, in any case and with any spaces or dashes. */
export const inviteCodeSchema = z
  .string("invite_code_invalid")
  .overwrite((text) =>
    cleanLine(text)
      .normalize("NFKC")
      .replace(/[\s\u2010-\u2015-]/g, "")
      .toUpperCase(),
  )
  .length(LIMITS.inviteCode.length, "invite_code_invalid");

/** A comment that must say something, as on a redo request. */
export const commentSchema = textSchema(cleanText, { min: 1, ...LIMITS.comment }, "comment_length");

/** A message to support. */
export const supportMessageSchema = textSchema(cleanText, { min: 1, ...LIMITS.supportMessage }, "message_length");

/** An http or https address with no user name, password or unprintable character in it. */
export const webhookUrlSchema = z
  .url({ protocol: /^https?$/, error: "webhook_url_invalid" })
  .max(LIMITS.webhookUrl.max, { error: "webhook_url_invalid", abort: true })
  .regex(/^https?:\/\/[^\s/?#@\\]+([/?#]\S*)?$/i, "webhook_url_invalid")
  .refine((url) => url.search(UNPRINTABLE) < 0, "webhook_url_invalid");
