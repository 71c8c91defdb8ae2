import { choicesOf } from "../../core/measurement.js";
import { refusalOf, statusUnderArchive } from "../../core/rights.js";
import { rememberAnswers } from "../account/answers.js";
import { actAs } from "../account/lock.js";
import { ApiError } from "../errors.js";
import { loadMeasurement } from "./queries.js";
import { saveChange } from "./records.js";
import { requireCompleteRule } from "./rule.js";
import { mergeSentBoards, requireKnownStacks, requireMeasurable } from "./sent-boards.js";
import { deriveTally, loadDetections, saveTally } from "./tallies.js";
import { requireAllowed } from "./workflow.js";

/** A submitted tally, archived or not, must stay one that could be submitted. */
function requireStillSubmittable(user, before, { boardCount }) {
  if (statusUnderArchive(before) !== "submitted") return;
  const refusal = refusalOf("submit", user, { ...before, status: "draft", boardCount });
  if (refusal) throw new ApiError(refusal, { field: "boards" });
}

/** The choices after an edit. A null that was sent takes a choice back. */
const choicesAfter = (before, sent) =>
  choicesOf({ ...before, ...Object.fromEntries(Object.entries(sent).filter(([, value]) => value !== undefined)) });

/** Changes a measurement's form, boards and choices, and works out all that follows. Resolves to the measurement. */
export function editMeasurement({ db }, caller, id, changes) {
  const { version, boards, leftOut, chosenStacks, answers, tape, emptyGaps, ...formChanges } = changes;
  return actAs(db, caller, async (trx, user) => {
    const before = await loadMeasurement(trx, user.accountId, id);
    const { survey } = before;
    requireAllowed("edit", user, before, version);
    if (!survey && boards?.length > 0) throw new ApiError("no_scale", { field: "boards" });
    requireKnownStacks(survey, changes);

    const form = { ...before, ...formChanges };
    requireCompleteRule(form);
    const choices = choicesAfter(before, { chosenStacks, answers, tape, emptyGaps });
    const detections = boards || leftOut ? await loadDetections(trx, id) : [];
    const outlines = mergeSentBoards({ boards, leftOut }, { before, detections, form, choices });
    const tally = deriveTally({ survey, form, choices, ...outlines });
    requireMeasurable(tally, before);
    requireStillSubmittable(user, before, tally.figures);

    if (survey) await saveTally(trx, id, tally);
    await rememberAnswers(trx, before, tally.answers);
    const event = before.submittedAt ? { kind: "edit", byUser: user.id } : undefined;
    await saveChange(trx, before, { ...formChanges, ...tally.figures }, event);
    return loadMeasurement(trx, user.accountId, id);
  });
}
