// The shapes of measurements in replies.
import { DOUBTS } from "../../core/analysis.js";
import { BOARD_SOURCES, LUMBER_TYPES, REFERENCE_TYPES, UNIT_SYSTEMS } from "../../core/limits.js";
import { OFF_NOMINAL } from "../../core/nominal.js";
import { QUESTIONS } from "../../core/questions.js";
import { STATUSES } from "../../core/rights.js";
import { GRID_UNITS, TALLY_RULES, UNEDGED_WIDTHS } from "../../core/tally-rules.js";
import { WARNINGS } from "../../core/warnings.js";
import { boolean, integer, listOf, nullable, number, object, oneOf, text, timestamp, uuid } from "../http/schema.js";

const status = oneOf(STATUSES);
const totalsFields = { boardCount: integer, volumeM3: number, boardFeet: number };

export const ruleReplyFields = {
  tallyRule: oneOf(TALLY_RULES),
  nominalWidthsMm: listOf(number),
  unedgedWidth: oneOf(UNEDGED_WIDTHS),
};

export const amountFields = { pieces: integer, volumeM3: number, boardFeet: number };
const cells = listOf(object({ column: number, ...amountFields }));
const grid = object({
  unit: oneOf(GRID_UNITS),
  thicknessMm: number,
  columns: cells,
  rows: listOf(object({ lengthMm: integer, ...amountFields, cells })),
});
const tally = {
  ...object({ rule: oneOf(TALLY_RULES), ...amountFields }, { grid }),
  description: "What the bundle comes to under its rule. The grid comes with the boards.",
};

const polygon = listOf(listOf(number));

export const boardReply = object(
  {
    id: uuid,
    index: integer,
    polygon,
    stack: nullable(integer),
    source: oneOf(BOARD_SOURCES),
    confidence: nullable(number),
    doubtful: boolean,
    doubt: nullable(oneOf([...DOUBTS, OFF_NOMINAL])),
    widthMm: number,
    lengthMm: integer,
    widthTyped: boolean,
    lengthTyped: boolean,
    reshaped: boolean,
    deleted: boolean,
  },
  { joint: listOf(number) },
);

const eventReply = object({
  id: uuid,
  kind: oneOf(["status", "retake", "edit", "ship", "unship"]),
  fromStatus: status,
  toStatus: status,
  byUser: nullable(uuid),
  byUserName: nullable(text),
  comment: nullable(text),
  at: timestamp,
  version: integer,
  totalsBefore: nullable(object(totalsFields, { tally })),
  totalsAfter: nullable(object(totalsFields, { tally })),
});

export const summaryFields = {
  id: uuid,
  accountId: uuid,
  createdBy: uuid,
  createdByName: text,
  creatorActive: boolean,
  bundleCode: text,
  lumberType: oneOf(LUMBER_TYPES),
  species: text,
  grade: nullable(text),
  thicknessMm: number,
  thicknessInQuarters: boolean,
  ...ruleReplyFields,
  defaultLengthMm: integer,
  extraLengthsMm: listOf(integer),
  units: oneOf(UNIT_SYSTEMS),
  referenceType: oneOf(REFERENCE_TYPES),
  markerSideMm: number,
  notes: nullable(text),
  status,
  archivedFrom: nullable(status),
  attempts: integer,
  analysisStartedAt: timestamp,
  failureCode: nullable(text),
  scalePxPerMm: nullable(number),
  measuredThicknessMm: nullable(number),
  warnings: listOf(oneOf(WARNINGS)),
  questions: listOf(oneOf(QUESTIONS)),
  doubtCount: integer,
  handEditCount: integer,
  modelVersion: nullable(text),
  ...totalsFields,
  tally,
  photoId: uuid,
  photoWidth: integer,
  photoHeight: integer,
  photoUrl: text,
  previewUrl: text,
  thumbnailUrl: text,
  createdAt: timestamp,
  updatedAt: timestamp,
  submittedAt: nullable(timestamp),
  shippedAt: nullable(timestamp),
  loadNumber: nullable({ ...integer, description: "The load on which it was shipped" }),
  load: nullable({
    ...object({ id: uuid, number: integer, customer: text }),
    description: "The load that it is on, shipped or not",
  }),
  version: integer,
};

const detailFields = {
  boards: listOf(boardReply),
  leftOut: listOf(boardReply),
  chosenStacks: nullable({ ...listOf(integer), description: "The stacks that count; null leaves it to the survey" }),
  answers: { type: "object", additionalProperties: true, description: "By question, what was confirmed" },
  tape: nullable(object({ polygon, widthMm: number })),
  emptyGaps: listOf(integer),
  statusEvents: listOf(eventReply),
  survey: nullable({
    type: "object",
    additionalProperties: true,
    description: "What the photo shows of its scale and stacks",
  }),
  plane: nullable({ ...listOf(number), description: "From photo px to mm on the end face, as a row-major 3×3 matrix" }),
};

export const measurementReply = object({ ...summaryFields, ...detailFields });

export const syncPageReply = object({
  measurements: listOf(object(summaryFields, detailFields)),
  deletedIds: listOf(uuid),
  cursor: text,
  hasMore: boolean,
});
