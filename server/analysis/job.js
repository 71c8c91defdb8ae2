import { randomUUID } from "node:crypto";
import { boardsFromAnalysis } from "../../core/measurement.js";
import { changeAccount } from "../account/lock.js";
import { findSummary } from "../measurements/queries.js";
import { saveChange } from "../measurements/records.js";
import { deriveTally, saveDetections, saveTally } from "../measurements/tallies.js";
import { isPhotoFault } from "../photos/library.js";

/** Resolves to the job's measurement, unless it has since been analysed, retaken or deleted. */
async function findAwaiting(db, { accountId, id, analysisId }) {
  const measurement = await findSummary(db, accountId, id);
  return measurement?.status === "analysing" && measurement.analysisId === analysisId ? measurement : undefined;
}

async function saveDraft(trx, measurement, tally) {
  await saveDetections(trx, measurement.id, tally.boards);
  await saveTally(trx, measurement.id, tally);
  await saveChange(trx, measurement, { ...tally.figures, status: "draft" }, { kind: "status" });
}

/** Resolves to `{tally}` or `{failureCode}`. The form cannot be edited meanwhile, so the tally stays true to it. */
async function analyse({ photos, analysers, log }, measurement) {
  try {
    const { survey, boards } = await analysers.run("analyse", photos.originalPath(measurement));
    const found = boardsFromAnalysis(boards).map((board) => ({ ...board, id: randomUUID() }));
    return { tally: deriveTally({ survey, form: measurement, boards: found }) };
  } catch (error) {
    if (analysers.closed) return null;
    log.warn({ err: error }, `The analysis of ${measurement.id} failed`);
    return { failureCode: isPhotoFault(error) ? error.code : "analysis_failed" };
  }
}

/** Analyses one photo, and moves its measurement to `draft` or `failed`. Safe to run more than once. */
export async function runAnalysis(services, job) {
  const awaiting = await findAwaiting(services.db, job);
  if (!awaiting) return;

  const outcome = await analyse(services, awaiting);
  if (!outcome) throw new Error("The analysis was cut off by a shutdown");

  await changeAccount(services.db, job.accountId, async (trx) => {
    const measurement = await findAwaiting(trx, job);
    if (!measurement) return;
    if (outcome.tally) await saveDraft(trx, measurement, outcome.tally);
    else await saveChange(trx, measurement, { status: "failed", failureCode: outcome.failureCode }, { kind: "status" });
  });
}
