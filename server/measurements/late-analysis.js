import { isPhoneDraft, isUntouched } from "../../core/origin.js";
import { actAs } from "../account/lock.js";
import { saveDraft } from "../analysis/draft.js";
import { checkAnalysis } from "../analysis/sent.js";
import { ApiError } from "../errors.js";
import { loadMeasurement } from "./queries.js";
import { saveChange } from "./records.js";
import { clearTally, NO_FIGURES } from "./tallies.js";
import { analysisFields, requireAllowed } from "./workflow.js";

/**
 * Takes a phone's analysis of a photo that arrived without it, in place of the server's own, because the phone's user
 * has been correcting that one. Nobody's work is replaced. Resolves to the measurement.
 */
export function takeLateAnalysis({ db }, caller, id, { photoId, analysis: sent }) {
  return actAs(db, caller, async (trx, user) => {
    const before = await loadMeasurement(trx, user.accountId, id);
    requireAllowed("retake", user, before.status === "analysing" ? { ...before, status: "draft" } : before);
    if (before.photoId === photoId && isPhoneDraft(before)) return before;
    if (before.photoId !== photoId || !isUntouched(before)) throw new ApiError("version_conflict");
    const { analysis, analysisRefusal } = checkAnalysis(sent, before);
    if (analysisRefusal) throw new ApiError("value_invalid", analysisRefusal);

    let awaiting = before;
    if (before.status !== "analysing") {
      await clearTally(trx, id);
      awaiting = await saveChange(trx, before, { ...NO_FIGURES, ...analysisFields(before.attempts) });
    }
    await saveDraft(trx, awaiting, analysis, user.id);
    return loadMeasurement(trx, user.accountId, id);
  });
}
