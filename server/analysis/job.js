import { analysisSchema } from "../../core/analysis.js";
import { changeAccount } from "../account/lock.js";
import { findSummary } from "../measurements/queries.js";
import { saveChange } from "../measurements/records.js";
import { isPhotoFault } from "../photos/library.js";
import { saveDraft } from "./draft.js";

/** Resolves to the job's measurement, unless it has since been analysed, retaken or deleted. */
async function findAwaiting(db, { accountId, id, analysisId }) {
  const measurement = await findSummary(db, accountId, id);
  return measurement?.status === "analysing" && measurement.analysisId === analysisId ? measurement : undefined;
}

/** Resolves to `{analysis}` or `{failureCode}`. */
async function analyse({ photos, analysers, log }, measurement) {
  try {
    return { analysis: analysisSchema.parse(await analysers.run("analyse", photos.originalPath(measurement))) };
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
    if (outcome.analysis) await saveDraft(trx, measurement, outcome.analysis);
    else await saveChange(trx, measurement, { status: "failed", failureCode: outcome.failureCode }, { kind: "status" });
  });
}
