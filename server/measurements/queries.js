// A summary is a measurement's own row, and names its load. Its details are its tally and history.
import { tallyOf } from "../../core/tally.js";
import { bundleCodeKey } from "../../core/validation.js";
import { inSnapshot } from "../database/snapshot.js";
import { ApiError } from "../errors.js";
import { photoUrls } from "../photos/renditions.js";
import { findHistories } from "./history.js";
import { findTallies, NO_TALLY } from "./tallies.js";

function selectSummaries(db) {
  return db
    .selectFrom("measurements")
    .innerJoin("users", "users.id", "measurements.createdBy")
    .leftJoin("loadItems", "loadItems.measurementId", "measurements.id")
    .leftJoin("loads", "loads.id", "loadItems.loadId")
    .selectAll("measurements")
    .select(["loadId", "loads.number as loadNumber", "customer", "shippedAt"])
    .select(["users.displayName as createdByName", "users.active as creatorActive"]);
}

function toSummary({ tallyVolumeM3, tallyBoardFeet, loadId, loadNumber, customer, ...row }) {
  return {
    ...row,
    ...photoUrls(row),
    extraLengthsMm: JSON.parse(row.extraLengthsMm),
    nominalWidthsMm: JSON.parse(row.nominalWidthsMm),
    thicknessInQuarters: row.thicknessInQuarters === 1,
    tally: { rule: row.tallyRule, pieces: row.boardCount, volumeM3: tallyVolumeM3, boardFeet: tallyBoardFeet },
    warnings: JSON.parse(row.warnings),
    questions: JSON.parse(row.questions),
    creatorActive: row.creatorActive === 1,
    load: loadId && { id: loadId, number: loadNumber, customer },
    loadNumber: row.shippedAt && loadNumber,
  };
}

/** Resolves to the summaries of those ids that exist. The caller vouches for whose they are. */
export async function findSummaries(db, ids) {
  if (ids.length === 0) return [];
  const rows = await selectSummaries(db).where("measurements.id", "in", ids).execute();
  return rows.map(toSummary);
}

/** Resolves to the summaries of those ids that are the account's, in the order of the ids. */
export async function findOwnSummaries(db, accountId, ids) {
  const own = (await findSummaries(db, ids)).filter((summary) => summary.accountId === accountId);
  const byId = new Map(own.map((summary) => [summary.id, summary]));
  return ids.flatMap((id) => byId.get(id) ?? []);
}

/** Resolves to the summary, or to undefined if this account has no such measurement. */
export async function findSummary(db, accountId, id) {
  const [summary] = await findOwnSummaries(db, accountId, [id]);
  return summary;
}

/** `findSummary`, but throws `not_found`. */
export async function loadSummary(db, accountId, id) {
  const summary = await findSummary(db, accountId, id);
  if (!summary) throw new ApiError("not_found", { message: "There is no such measurement." });
  return summary;
}

/** Resolves to the summaries with their tallies' fields, `tally.grid` and `statusEvents` added. */
export async function withDetails(db, summaries) {
  if (summaries.length === 0) return [];
  const ids = summaries.map(({ id }) => id);
  const tallies = await findTallies(db, ids);
  const histories = await findHistories(db, ids);
  return summaries.map((summary) => {
    const details = tallies.get(summary.id) ?? NO_TALLY;
    const { grid } = tallyOf(details.boards, summary);
    return { ...summary, ...details, tally: { ...summary.tally, grid }, statusEvents: histories.get(summary.id) };
  });
}

/** Resolves to the measurement with its details, or throws `not_found`. */
export async function loadMeasurement(db, accountId, id) {
  if (!db.isTransaction) return inSnapshot(db, (trx) => loadMeasurement(trx, accountId, id));
  const [measurement] = await withDetails(db, [await loadSummary(db, accountId, id)]);
  return measurement;
}

/** Resolves to `{id, accountId, analysisId}` of every measurement that waits for analysis, longest waiting first. */
export function listAnalysing(db) {
  return db
    .selectFrom("measurements")
    .select(["id", "accountId", "analysisId"])
    .where("status", "=", "analysing")
    .orderBy("analysisStartedAt")
    .execute();
}

/** Resolves to those of `codes` that a bundle of the account has, in any case. */
export async function takenBundleCodes(db, accountId, codes) {
  const rows = await db
    .selectFrom("measurements")
    .select("bundleCodeKey")
    .where("accountId", "=", accountId)
    .where("bundleCodeKey", "in", codes.map(bundleCodeKey))
    .execute();
  const takenKeys = new Set(rows.map((row) => row.bundleCodeKey));
  return codes.filter((code) => takenKeys.has(bundleCodeKey(code)));
}
