// What becomes of work that the server does not have yet. The editor, the sync, the uploader and Home all ask here.
// Work is sent, or it is kept and shown. Only its author discards it.
import { NIL, v5 } from "uuid";
import { choicesOf, NO_CHOICES } from "../../../core/measurement.js";
import { isPhoneDraft, isUntouched } from "../../../core/origin.js";
import { isHandEdited } from "../../../core/review.js";
import { can, isOffered } from "../../../core/rights.js";
import { liveBoards } from "../../../core/tally.js";
import { asUploaded, UNSENT_VERSION } from "../utils/queuedBundle";
import { editCarrier } from "./carryOver";
import { contentOf, formChanges, tallyAfter } from "./edits";
import { confirmed, hasUnsent, listsSent, startHistory, unsentEdits } from "./history";

const contentAfter = (measurement, edits) => JSON.stringify(contentOf(tallyAfter(measurement, edits)));

/** Whether the measurement shows every unsent edit, as when a reply was lost and a colleague then changed more. */
function hasArrived(history, measurement) {
  const { made, withdrawn } = unsentEdits(history);
  // An edit also changes nothing when its board is gone, so both sides must count the same boards.
  const idsOf = ({ boards }) =>
    String(
      liveBoards(boards)
        .map(({ id }) => id)
        .sort(),
    );
  return (
    withdrawn.length === 0 &&
    idsOf(measurement) === idsOf(tallyAfter(history.base, history.done)) &&
    contentAfter(measurement, made) === contentAfter(measurement, [])
  );
}

/**
 * The history, brought up to a measurement with its boards as far as that needs nobody's word: past changes of status,
 * and past this phone's own upload and saves. One that a colleague's work has overtaken is returned as it is.
 */
export function reconcile(history, measurement) {
  const { base, photoId, baseVersion, done } = history;
  const isSamePhoto = photoId === measurement.photoId;
  if (isSamePhoto && baseVersion === measurement.version) {
    return base ? history : { ...history, base: startHistory(measurement, []).base };
  }
  if (isSamePhoto && base) {
    if (measurement.upload) return history;
    if (baseVersion === UNSENT_VERSION && isPhoneDraft(measurement) && isUntouched(measurement)) {
      return { ...startHistory(measurement, done), undone: history.undone };
    }
    const theirs = contentAfter(measurement, []);
    const landed = [done, ...listsSent(history)].find((edits) => contentAfter(base, edits) === theirs);
    if (landed) return confirmed(history, landed, measurement.version);
    if (hasArrived(history, measurement)) return startHistory(measurement, []);
  }
  return hasUnsent(history) ? history : startHistory(measurement, []);
}

/**
 * (reconciled history, the bundle as the list has it or undefined, user) -> one of:
 *
 * - null: there is nothing to send.
 * - "waiting": the bundle's photo has to go up and be analysed first.
 * - "due": the next sync sends it.
 * - "unsaved": the bundle is past its draft, and changes only by the Save button.
 * - "refused": the server will not take it until the author mends it.
 * - "overtaken", "remeasured" (the server did not keep this phone's analysis as it was), "retaken",
 *   "closed" (it may not be edited now), "deleted": see `isHeld`.
 */
export function fateOf(history, bundle, user) {
  if (!hasUnsent(history)) return null;
  if (!bundle) return "deleted";
  if (bundle.upload && !bundle.upload.analysed) return "waiting";
  if (bundle.photoId !== history.photoId) return "retaken";
  if (bundle.upload || bundle.status === "analysing") return "waiting";
  if (!can("edit", user, bundle)) return "closed";
  if (history.baseVersion === UNSENT_VERSION) return "remeasured";
  if (bundle.version !== history.baseVersion) return "overtaken";
  if (history.refusal) return "refused";
  return leadsToSubmit(user, bundle) ? "due" : "unsaved";
}

/** Whether the user's work on the bundle ends in Submit: it is a draft, or a redo request that they may reopen. */
export const leadsToSubmit = (user, bundle) =>
  isOffered("submit", user, asUploaded(bundle)) || can("reopen", user, bundle);

/** Whether the edits are kept apart from the bundle, for their author to read, and to apply again or discard. */
export const isHeld = (fate) => ["overtaken", "remeasured", "retaken", "closed", "deleted"].includes(fate);

/** [[edit, the same for the measurement]] for the unsent edits that fit it. On another photo, only the form's do. */
function fittingPairs(history, measurement) {
  const isSamePhoto = history.photoId === measurement.photoId;
  const carry = editCarrier(history.base ?? measurement, measurement);
  const pairs = unsentEdits(history).made.map((edit) => [
    edit,
    (isSamePhoto || edit.type === "changeForm") && carry(edit),
  ]);
  const { applied } = tallyAfter(measurement, pairs.map(([, carried]) => carried).filter(Boolean));
  return pairs.filter(([, carried]) => applied.includes(carried));
}

/** Those of the unsent edits that can be made again on the measurement. */
export const editsThatFit = (history, measurement) => fittingPairs(history, measurement).map(([edit]) => edit);

/** The history that makes them again. */
export const appliedAgain = (history, measurement) =>
  startHistory(
    measurement,
    fittingPairs(history, measurement).map(([, carried]) => carried),
  );

const fingerprintOf = (measurement, edits) => v5(contentAfter(measurement, edits), NIL);

const markOf = ({ photoId, done }) => v5(JSON.stringify([photoId, done]), NIL);

function basisOfEdits(history, fingerprints) {
  const { base, done, unconfirmed } = history;
  const changesSince = (edits) => formChanges(tallyAfter(base, edits).form, tallyAfter(base, done).form);
  return {
    fingerprints: [...fingerprints, ...[done, ...unconfirmed].map((edits) => fingerprintOf(base, edits))],
    formChanges: Object.assign({}, ...listsSent(history).map(changesSince)),
    mark: markOf(history),
  };
}

const NO_BASIS = { version: null, fingerprints: [], formChanges: {}, mark: null };

/**
 * What a retake that starts now stands on: the `version` and the `fingerprints` of the tallies that its author knows it
 * will replace, their unsent `formChanges`, which go up with the photo, and the `mark` of the history that it ends.
 * Edits that are held are no part of what they see, and stay held.
 */
export function retakeBasis(stored, measurement, user) {
  const basis = { ...NO_BASIS, version: measurement.version };
  if (!measurement.boards) return basis;
  const history = reconcile(stored, measurement);
  const shown = fingerprintOf(measurement, []);
  if (isHeld(fateOf(history, measurement, user))) return { ...basis, fingerprints: [shown] };
  return { ...basis, ...basisOfEdits(history, [shown]) };
}

/**
 * The basis of a retake that replaces a queue item. That item's photo may have arrived unheard, so it joins the
 * `photoIds`: those that the author has given up.
 */
export function basisOverQueued(history, { basis, localId }) {
  const earlier = { ...NO_BASIS, ...basis, formChanges: {}, photoIds: [...(basis?.photoIds ?? []), localId] };
  const isEdited = history.base && history.photoId === localId;
  return { ...earlier, ...(isEdited && basisOfEdits(history, earlier.fingerprints)) };
}

/** Whether the author gave up these very edits by retaking the photo. Any made since then are held instead. */
export const isReplacedBy = (basis, history) => basis.mark === markOf(history);

const isUncorrected = (measurement) =>
  JSON.stringify(choicesOf(measurement)) === JSON.stringify(NO_CHOICES) &&
  !measurement.boards.some((board) => isHandEdited(board) || board.lengthTyped);

/** Whether a retake would wipe only what its author knew of. The first release queued retakes without a `basis`. */
export function mayReplace(basis, measurement) {
  if (!basis) return isUncorrected(measurement);
  if (basis.photoIds?.includes(measurement.photoId) && isUntouched(measurement)) return true;
  return measurement.version === basis.version || basis.fingerprints.includes(fingerprintOf(measurement, []));
}
