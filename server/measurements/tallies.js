// A tally is `{survey, plane, boards}`: what an analysis gave, with the corrections made since.
import { deriveMeasurement } from "../../core/measurement.js";

export const NO_TALLY = { survey: null, plane: null, boards: [] };

/** The `figures` of a measurement that has no tally. */
export const NO_FIGURES = {
  scalePxPerMm: null,
  measuredThicknessMm: null,
  warnings: [],
  boardCount: 0,
  volumeM3: 0,
  boardFeet: 0,
};

/** Measures the boards by the rules in core. Returns the tally, and as `figures` what the summary keeps of it. */
export function deriveTally({ survey, form, boards }) {
  const derived = deriveMeasurement({ survey, form, boards });
  const figures = Object.fromEntries(Object.keys(NO_FIGURES).map((name) => [name, derived[name]]));
  return { survey, plane: derived.plane, boards: derived.boards, figures };
}

/** Resolves to a Map from measurement id to tally, for those of the ids that have one. */
export async function findTallies(db, ids) {
  const rows = await db.selectFrom("tallies").selectAll().where("measurementId", "in", ids).execute();
  const toTally = (row) => ({
    survey: JSON.parse(row.survey),
    plane: JSON.parse(row.plane),
    boards: JSON.parse(row.boards),
  });
  return new Map(rows.map((row) => [row.measurementId, toTally(row)]));
}

export async function saveTally(trx, measurementId, { survey, plane, boards }) {
  const columns = { survey: JSON.stringify(survey), plane: JSON.stringify(plane), boards: JSON.stringify(boards) };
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
