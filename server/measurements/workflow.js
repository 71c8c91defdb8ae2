import { randomUUID } from "node:crypto";
import { actionForMove, needsComment, refusalOf, statusAfter } from "../../core/rights.js";
import { actAs } from "../account/lock.js";
import { ApiError } from "../errors.js";
import { removeDiscardedFolders } from "../files/discard.js";
import { loadMeasurement, loadSummary } from "./queries.js";
import { saveChange, saveDeletion } from "./records.js";

/** Throws unless the table of rights allows the action, and `version`, if one was sent, is the present one. */
export function requireAllowed(action, user, measurement, version) {
  const refusal = refusalOf(action, user, measurement);
  if (refusal) throw new ApiError(refusal);
  if (version !== undefined && version !== measurement.version) throw new ApiError("version_conflict");
}

/** The fields that send a measurement off to its `attempt`th analysis of the present photo. */
export function analysisFields(attempt) {
  return {
    status: "analysing",
    attempts: attempt,
    failureCode: null,
    analysisId: randomUUID(),
    analysisStartedAt: new Date().toISOString(),
  };
}

function fieldsAfter(action, measurement) {
  if (action === "retry") return analysisFields(measurement.attempts + 1);
  return {
    status: statusAfter(action, measurement),
    archivedFrom: action === "archive" ? measurement.status : null,
    submittedAt: measurement.submittedAt ?? (action === "submit" ? new Date().toISOString() : null),
  };
}

/** Changes a measurement's status, by naming either the `action` or the `toStatus`. Resolves to the measurement. */
export async function moveMeasurement({ db, analyses }, caller, id, { toStatus, comment, version, ...move }) {
  const moved = await actAs(db, caller, async (trx, user) => {
    const measurement = await loadSummary(trx, user.accountId, id);
    const action = move.action ?? actionForMove(measurement, toStatus);
    if (!action) {
      throw new ApiError("wrong_status", {
        message: `A measurement cannot go from ${measurement.status} to ${toStatus}.`,
      });
    }
    requireAllowed(action, user, measurement, version);
    if (needsComment(action) && !comment) throw new ApiError("comment_required", { field: "comment" });

    await saveChange(trx, measurement, fieldsAfter(action, measurement), { kind: "status", byUser: user.id, comment });
    return loadMeasurement(trx, user.accountId, id);
  });
  if (moved.status === "analysing") await analyses.request(moved);
  return moved;
}

/** Deletes the measurement with its history, photo and exports. */
export async function deleteMeasurement(services, caller, id) {
  await actAs(services.db, caller, async (trx, user) => {
    const measurement = await loadSummary(trx, user.accountId, id);
    requireAllowed("delete", user, measurement);
    await saveDeletion(trx, measurement);
  });
  await removeDiscardedFolders(services);
}
