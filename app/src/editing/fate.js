// What becomes of work that the server does not have yet. The editor, the sync, the uploader and Home all ask here.
// Work is sent, or it is kept and shown. Only its author discards it.
import { NIL, v5 } from "uuid";
import { choicesOf, NO_CHOICES } from "../../../core/measurement.js";
import { isHandEdited } from "../../../core/review.js";
import { can, isOffered } from "../../../core/rights.js";
import { liveBoards } from "../../../core/tally.js";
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
 * and past this phone's own saves. One that a colleague's work has overtaken is returned as it is.
 */
export function reconcile(history, measurement) {
  const { base, photoId, baseVersion, done } = history;
  const isSamePhoto = photoId === measurement.photoId;
  if (isSamePhoto && baseVersion === measurement.version) {
    return base ? history : { ...history, base: startHistory(measurement, []).base };
  }
  if (isSamePhoto && base) {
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
 * - "overtaken", "retaken", "closed" (it may not be edited now), "deleted": see `isHeld`.
 */
export function fateOf(history, bundle, user) {
  if (!hasUnsent(history)) return null;
  if (!bundle) return "deleted";
  if (bundle.upload) return "waiting";
  if (bundle.photoId !== history.photoId) return "retaken";
  if (bundle.status === "analysing") return "waiting";
  if (!can("edit", user, bundle)) return "closed";
  if (bundle.version !== history.baseVersion) return "overtaken";
  if (history.refusal) return "refused";
  return leadsToSubmit(user, bundle) ? "due" : "unsaved";
}

/** Whether the user's work on the bundle ends in Submit: it is a draft, or a redo request that they may reopen. */
export const leadsToSubmit = (user, bundle) => isOffered("submit", user, bundle) || can("reopen", user, bundle);

/** Whether the edits are kept apart from the bundle, for their author to read, and to apply again or discard. */
export const isHeld = (fate) => ["overtaken", "retaken", "closed", "deleted"].includes(fate);

/** Those of the unsent edits that can be made again on the measurement. On another photo, only the form's can. */
export function editsThatFit(history, measurement) {
  const { made } = unsentEdits(history);
  const isSamePhoto = history.photoId === measurement.photoId;
  return tallyAfter(measurement, isSamePhoto ? made : made.filter(({ type }) => type === "changeForm")).applied;
}

const fingerprintOf = (measurement, edits) => v5(contentAfter(measurement, edits), NIL);

const markOf = ({ photoId, done }) => v5(JSON.stringify([photoId, done]), NIL);

/**
 * What a retake that starts now stands on: the `version` and the `fingerprints` of the tallies that its author knows it
 * will replace, their unsent `formChanges`, which go up with the photo, and the `mark` of the history that it ends.
 * Edits that are held are no part of what they see, and stay held.
 */
export function retakeBasis(stored, measurement, user) {
  const basis = { version: measurement.version, fingerprints: [], formChanges: {}, mark: null };
  if (!measurement.boards) return basis;
  const history = reconcile(stored, measurement);
  const shown = fingerprintOf(measurement, []);
  if (isHeld(fateOf(history, measurement, user))) return { ...basis, fingerprints: [shown] };

  const { base, done, unconfirmed } = history;
  const changesSince = (edits) => formChanges(tallyAfter(base, edits).form, tallyAfter(base, done).form);
  return {
    ...basis,
    fingerprints: [shown, ...[done, ...unconfirmed].map((edits) => fingerprintOf(base, edits))],
    formChanges: Object.assign({}, ...listsSent(history).map(changesSince)),
    mark: markOf(history),
  };
}

/** Whether the author gave up these very edits by retaking the photo. Any made since then are held instead. */
export const isReplacedBy = (basis, history) => basis.mark === markOf(history);

const isUncorrected = (measurement) =>
  JSON.stringify(choicesOf(measurement)) === JSON.stringify(NO_CHOICES) &&
  !measurement.boards.some((board) => isHandEdited(board) || board.lengthTyped);

/** Whether a retake would wipe only what its author knew of. The first release queued retakes without a `basis`. */
export function mayReplace(basis, measurement) {
  if (!basis) return isUncorrected(measurement);
  return measurement.version === basis.version || basis.fingerprints.includes(fingerprintOf(measurement, []));
}
