import { isDeepStrictEqual } from "node:util";
import { LIMITS } from "../../core/limits.js";
import { refusalOf } from "../../core/rights.js";
import { problemText } from "../../core/validation.js";
import { actAs } from "../account/lock.js";
import { ApiError } from "../errors.js";
import { loadMeasurement } from "./queries.js";
import { saveChange } from "./records.js";
import { deriveTally, loadDetections, saveTally } from "./tallies.js";
import { requireAllowed } from "./workflow.js";

const byId = (boards) => new Map(boards.map((board) => [board.id, board]));

/**
 * A width is the sender's only if it is marked as typed. A length cannot be measured in a photo, so one that is
 * neither the stored nor the default length was chosen by hand, marked or not.
 */
function mergeBoard(sent, { stored, detected, defaultLengthMm }) {
  const lengthMm = sent.lengthMm ?? stored?.lengthMm ?? defaultLengthMm;
  const isNewLength = lengthMm !== stored?.lengthMm && lengthMm !== defaultLengthMm;
  const keepsTypedWidth = stored?.widthTyped === true && sent.widthTyped === undefined;
  return {
    id: sent.id,
    polygon: sent.polygon,
    source: detected ? (sent.source ?? stored?.source ?? "ai") : "manual",
    confidence: detected?.confidence ?? null,
    doubtful: sent.doubtful ?? stored?.doubtful ?? false,
    widthMm: keepsTypedWidth ? stored.widthMm : sent.widthMm,
    widthTyped: keepsTypedWidth || sent.widthTyped === true,
    lengthMm,
    lengthTyped: isNewLength || (sent.lengthTyped ?? stored?.lengthTyped ?? false),
    deleted: sent.deleted,
  };
}

async function mergeBoards(trx, before, sentBoards, { defaultLengthMm }) {
  const stored = byId(before.boards);
  const detected = byId(await loadDetections(trx, before.id));
  return sentBoards.map((sent) =>
    mergeBoard(sent, { stored: stored.get(sent.id), detected: detected.get(sent.id), defaultLengthMm }),
  );
}

/** An outline far off the end face maps to no width, or to an absurd one. What the model drew is not the editor's fault. */
function requireMeasurable({ plane, boards }, storedBoards) {
  const stored = byId(storedBoards);
  boards.forEach((board, position) => {
    if (board.deleted || board.widthTyped) return;
    if (!plane) throw new ApiError("no_scale", { field: `boards.${position}` });
    const isRedrawn = !isDeepStrictEqual(board.polygon, stored.get(board.id)?.polygon);
    if (isRedrawn && !(board.widthMm > 0 && board.widthMm <= LIMITS.widthMm.max)) {
      const problem = { code: "width_range", field: `boards.${position}.polygon`, message: problemText("width_range") };
      throw new ApiError("value_invalid", problem);
    }
  });
}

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
    const boards = sentBoards ? await mergeBoards(trx, before, sentBoards, form) : before.boards;
    const tally = deriveTally({ survey: before.survey, form, boards });
    requireMeasurable(tally, before.boards);
    requireStillSubmittable(user, before, tally.figures);

    if (before.survey) await saveTally(trx, id, tally);
    const event = before.submittedAt ? { kind: "edit", byUser: user.id } : undefined;
    await saveChange(trx, before, { ...formChanges, ...tally.figures }, event);
    return loadMeasurement(trx, user.accountId, id);
  });
}
