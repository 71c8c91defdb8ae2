// An analysis is what the model makes of one photo, whoever ran it: the server, the command line or a phone.
// It needs nothing from the bundle form. `deriveMeasurement` turns the two into widths, totals and questions.
// Points are whole pixels of the upright photo, and planes are those of plane.js.
import { z } from "zod";
import { LIMITS } from "./limits.js";
import { boardsFromAnalysis } from "./measurement.js";
import { polygonSchema, stackIdSchema } from "./validation.js";
import { WARNINGS } from "./warnings.js";

/** Why a board should be checked. */
export const DOUBTS = [
  "maybe_two", // A joint may run through it.
  "maybe_part", // It may be one board with its neighbour, which carries this doubt too.
  "maybe_none", // It may be no board.
  "width",
];

const positive = z.number().positive();
const plane = z.array(z.number()).length(9);
const warnings = z.array(z.enum(WARNINGS)).max(WARNINGS.length);
const listOf = (shape) => z.array(z.object(shape)).max(LIMITS.boardList.max);

const survey = z.object({
  photoWidth: z.int().positive(),
  photoHeight: z.int().positive(),
  // To millimetres, if the markers' side is MARKER_SIDE_MM. Null without markers.
  markerFit: z.object({ plane, scalePxPerMm: positive, warnings }).nullable(),
  // To a unit of about one board thickness, which is `thicknessPx` long in the photo. Null without boards.
  boardFit: z.object({ plane, thicknessPx: positive }).nullable(),
  warnings,
  // `chosen` stacks are the bundle; there may be none. `thickness` is their boards' median, in `boardFit`'s unit.
  stacks: listOf({ id: stackIdSchema, chosen: z.boolean(), thickness: positive }),
  // Another choice of stacks is plausible, or much of the face has no outlines.
  choiceUnsure: z.boolean(),
  // Places in a layer where a board may be missing.
  gaps: listOf({ polygon: polygonSchema, stack: stackIdSchema }),
});

// A lower confidence is worse.
const board = {
  polygon: polygonSchema,
  confidence: z.number().min(0).max(1),
  doubtful: z.boolean(),
  doubt: z.enum(DOUBTS).nullable(),
  // With `maybe_two`: a point on the likeliest joint.
  joint: z.tuple([z.number(), z.number()]).optional(),
  stack: stackIdSchema,
};

function namesItsOwnStacks({ survey: { stacks, gaps }, boards: found }) {
  const ids = new Set(stacks.map((stack) => stack.id));
  return ids.size === stacks.length && [...found, ...gaps].every((item) => ids.has(item.stack));
}

const modelVersion = z
  .string()
  .max(LIMITS.name.max)
  .regex(/^[ -~]+$/);

// `boards` are those of all stacks, in tally order.
const analysisOf = (boardShape) =>
  z
    .object({ modelVersion, survey, boards: listOf(boardShape) })
    .refine(namesItsOwnStacks, { path: ["survey", "stacks"], error: "value_invalid" });

export const analysisSchema = analysisOf(board);

/** An analysis as a phone sends it. Its boards have their ids already, since the phone's edits name them. */
export const sentAnalysisSchema = analysisOf({ id: z.guid().toLowerCase(), ...board }).refine(
  ({ boards }) => new Set(boards.map(({ id }) => id)).size === boards.length,
  { path: ["boards"], error: "board_ids_repeated" },
);

/**
 * An analysis as `deriveMeasurement` takes it, before anyone has edited it: {survey, boards}. Each stack keeps the
 * number of boards that were found in it, so that later edits of boards cannot move the scale.
 */
export function startingPointOf(analysis) {
  const counts = new Map();
  for (const { stack } of analysis.boards) counts.set(stack, (counts.get(stack) ?? 0) + 1);
  const stacks = analysis.survey.stacks.map((stack) => ({ ...stack, boardCount: counts.get(stack.id) ?? 0 }));
  return { survey: { ...analysis.survey, stacks }, boards: boardsFromAnalysis(analysis.boards) };
}
