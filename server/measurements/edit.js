import { refusalOf } from "../../core/rights.js";
import { actAs } from "../account/lock.js";
import { ApiError } from "../errors.js";
import { loadMeasurement } from "./queries.js";
import { saveChange } from "./records.js";
import { mergeBoards, requireMeasurable } from "./sent-boards.js";
import { deriveTally, loadDetections, saveTally } from "./tallies.js";
import { requireAllowed } from "./workflow.js";

/** A submitted tally, archived or not, must stay one that could be submitted. */
function requireStillSubmittable(user, before, { boardCount }) {
  if ((before.archivedFrom ?? before.status) !== "submitted") return;
  const refusal = refusalOf("submit", user, { ...before, status: "draft", boardCount });
  if (refusal) throw new ApiError(refusal, { field: "boards" });
}

/** Changes a measurement's form and boards, and works out its widths and totals afresh. Resolves to the measurement. */
export function editMeasurement({ db }, caller, id, { version, boards: sentBoards, ...formChanges }) {
  return actAs(db, caller, async (trx, user) => {
    const before = await loadMeasurement(trx, user.accountId, id);
    requireAllowed("edit", user, before, version);
    if (!before.survey && sentBoards?.length > 0) throw new ApiError("no_scale", { field: "boards" });

    const form = { ...before, ...formChanges };
    const boards = sentBoards ? mergeBoards(sentBoards, before, await loadDetections(trx, id), form) : before.boards;
    const tally = deriveTally({ survey: before.survey, form, boards });
    requireMeasurable(tally, before.boards);
    requireStillSubmittable(user, before, tally.figures);

    if (before.survey) await saveTally(trx, id, tally);
    const event = before.submittedAt ? { kind: "edit", byUser: user.id } : undefined;
    await saveChange(trx, before, { ...formChanges, ...tally.figures }, event);
    return loadMeasurement(trx, user.accountId, id);
  });
}
