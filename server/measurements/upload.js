// A photo is moved into place as the last step before the commit, so that a stored measurement never lacks it.
import { randomUUID } from "node:crypto";
import { stat } from "node:fs/promises";
import { join } from "node:path";
import { actAs } from "../account/lock.js";
import { loadAccount } from "../account/queries.js";
import { saveDraft } from "../analysis/draft.js";
import { checkAnalysisPart } from "../analysis/sent.js";
import { requireWithinStorageLimit } from "../auth/signup-policy.js";
import { ApiError } from "../errors.js";
import { discardFolder, removeDiscardedFolders } from "../files/discard.js";
import { photoFolder } from "../photos/library.js";
import { ORIGINAL_FILE } from "../photos/renditions.js";
import { findUser } from "../users/queries.js";
import { creationTime } from "./creation-time.js";
import { findOwningAccount } from "./feed.js";
import { findSummary, loadMeasurement, loadSummary } from "./queries.js";
import { saveChange, saveNew } from "./records.js";
import { requireCompleteRule, ruleOfUpload } from "./rule.js";
import { clearTally, NO_FIGURES } from "./tallies.js";
import { analysisFields, requireAllowed } from "./workflow.js";

const unanalysed = () => ({ ...NO_FIGURES, modelVersion: null, ...analysisFields(1) });

/** A deleted measurement must not come back when a phone that missed the reply sends it again. */
async function requireUnusedId(trx, accountId, id) {
  const owner = await findOwningAccount(trx, id);
  if (owner) throw new ApiError(owner === accountId ? "measurement_deleted" : "id_taken", { field: "id" });
}

/** Resolves to the columns that describe a received photo, which is thereby proven readable. */
async function examine(photos, incomingFolder) {
  const { size } = await stat(join(incomingFolder, ORIGINAL_FILE));
  return { ...(await photos.examine(incomingFolder)), photoBytes: size };
}

/**
 * Stores a received photo with its form, and has it analysed unless a usable `analysis` came with it. Sending the same
 * `id` again changes nothing. `createdBy` names the colleague whose queued bundle the caller is sending.
 * Resolves to the measurement, with any `analysisRefusal`.
 */
export async function uploadMeasurement(services, caller, incomingFolder, sent) {
  const { db, files, photos, analyses, settings } = services;
  const { accountId } = caller;
  const { id = randomUUID(), createdBy = caller.id, createdAt, sentAt, arrivedMs, ...rest } = sent;
  // Not a random id, so that a repeat after a crash overwrites whatever was left of the photo.
  const { photoId = id, analysis: analysisPart, ...form } = rest;
  const photoSize = await examine(photos, incomingFolder);
  const { analysis, analysisRefusal } = checkAnalysisPart(analysisPart, photoSize);

  const measurement = await actAs(db, caller, async (trx) => {
    const isRepeat = await findSummary(trx, accountId, id);
    if (!isRepeat) {
      await requireUnusedId(trx, accountId, id);
      if (!(await findUser(trx, accountId, createdBy))) throw new ApiError("unknown_user", { field: "createdBy" });

      const takenAt = await creationTime(trx, accountId, { createdAt, sentAt, arrivedMs });
      const identity = { id, accountId, createdBy, createdAt: takenAt, photoId };
      const account = await loadAccount(trx, accountId);
      const settled = { markerSideMm: form.markerSideMm ?? account.markerSideMm, ...ruleOfUpload(form, account) };
      const fields = { ...form, ...settled, ...identity, ...photoSize, ...unanalysed() };
      const created = await saveNew(trx, fields, { kind: "status", byUser: caller.id });
      if (analysis) await saveDraft(trx, created, analysis, caller.id);
      await requireWithinStorageLimit(trx, accountId, settings);
      await files.adopt(incomingFolder, photoFolder(created));
    }
    return loadMeasurement(trx, accountId, id);
  });
  if (measurement.status === "analysing") await analyses.request(measurement);
  return { ...measurement, analysisRefusal };
}

/**
 * Replaces a measurement's photo, boards and choices, and keeps its form and history. Sending the same `photoId` again changes
 * nothing. Resolves as `uploadMeasurement` does.
 */
export async function retakePhoto(services, caller, id, incomingFolder, sent) {
  const { db, files, photos, analyses, settings } = services;
  const { photoId = randomUUID(), version, analysis: analysisPart, ...form } = sent;
  const photoSize = await examine(photos, incomingFolder);
  const { analysis, analysisRefusal } = checkAnalysisPart(analysisPart, photoSize);

  const measurement = await actAs(db, caller, async (trx, user) => {
    const before = await loadSummary(trx, user.accountId, id);
    const isRepeat = before.photoId === photoId;
    if (!isRepeat) {
      requireAllowed("retake", user, before, version);
      requireCompleteRule({ ...before, ...form });
      await clearTally(trx, id);
      const fields = { ...form, photoId, ...photoSize, ...unanalysed() };
      const after = await saveChange(trx, before, fields, { kind: "retake", byUser: user.id });
      if (analysis) await saveDraft(trx, after, analysis, user.id);
      await requireWithinStorageLimit(trx, user.accountId, settings);
      await discardFolder(trx, photoFolder(before));
      await files.adopt(incomingFolder, photoFolder(after));
    }
    return loadMeasurement(trx, user.accountId, id);
  });
  if (measurement.status === "analysing") await analyses.request(measurement);
  await removeDiscardedFolders(services);
  return { ...measurement, analysisRefusal };
}
