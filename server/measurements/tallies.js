// A tally is what an analysis gave, with the corrections and choices made since: the fields of NO_TALLY.
import { choicesOf, deriveMeasurement, NO_CHOICES } from "../../core/measurement.js";

const NO_OUTLINES = { survey: null, plane: null, boards: [], leftOut: [] };
export const NO_TALLY = { ...NO_OUTLINES, ...NO_CHOICES };

/** The `figures` of a measurement that has no tally. */
export const NO_FIGURES = {
  scalePxPerMm: null,
  measuredThicknessMm: null,
  warnings: [],
  questions: [],
  doubtCount: 0,
  handEditCount: 0,
  boardCount: 0,
  volumeM3: 0,
  boardFeet: 0,
  tally: { volumeM3: 0, boardFeet: 0 },
};

const eachOf = (shape, valueOf) => Object.fromEntries(Object.keys(shape).map((name) => [name, valueOf(name)]));

/**
 * Takes what core's `deriveMeasurement` does, and gives what that gives with the rest of the tally, and as `figures`
 * what the summary keeps of it.
 */
export function deriveTally({ survey, choices = NO_CHOICES, ...rest }) {
  const derived = deriveMeasurement({ survey, choices, ...rest });
  return { ...derived, survey, ...choices, figures: eachOf(NO_FIGURES, (name) => derived[name]) };
}

/** Resolves to a Map from measurement id to tally, for those of the ids that have one. */
export async function findTallies(db, ids) {
  const rows = await db.selectFrom("tallies").selectAll().where("measurementId", "in", ids).execute();
  const toTally = (row) => ({
    ...eachOf(NO_OUTLINES, (name) => JSON.parse(row[name])),
    ...choicesOf(JSON.parse(row.choices)),
  });
  return new Map(rows.map((row) => [row.measurementId, toTally(row)]));
}

export async function saveTally(trx, measurementId, tally) {
  const columns = {
    ...eachOf(NO_OUTLINES, (name) => JSON.stringify(tally[name])),
    choices: JSON.stringify(choicesOf(tally)),
  };
  await trx
    .insertInto("tallies")
    .values({ measurementId, ...columns })
    .onConflict((conflict) => conflict.column("measurementId").doUpdateSet(columns))
    .execute();
}

/** Keeps the boards as the model found them. Edits never touch this copy. */
export async function saveDetections(trx, measurementId, boards) {
  await trx
    .insertInto("detections")
    .values({ measurementId, boards: JSON.stringify(boards) })
    .execute();
}

/** Resolves to the boards as the model found them. */
export async function loadDetections(db, measurementId) {
  const row = await db
    .selectFrom("detections")
    .select("boards")
    .where("measurementId", "=", measurementId)
    .executeTakeFirst();
  return row ? JSON.parse(row.boards) : [];
}

/** Forgets all that was measured in a photo that is being replaced. */
export async function clearTally(trx, measurementId) {
  await trx.deleteFrom("tallies").where("measurementId", "=", measurementId).execute();
  await trx.deleteFrom("detections").where("measurementId", "=", measurementId).execute();
}
