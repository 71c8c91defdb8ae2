import { useEffect, useLayoutEffect, useMemo, useState } from "react";
import { can } from "../../../../core/rights.js";
import { liveBoards } from "../../../../core/tally.js";
import { tallyAfter } from "../../editing/edits";
import { fateOf, isHeld, reconcile } from "../../editing/fate";
import { NO_HISTORY, record, redo, undo } from "../../editing/history";
import { changeHistory, forgetSavedHistories, useStoredEdits } from "../../state/editsStore";
import { useUser } from "../../state/sessionStore";
import { sendEdits } from "../../sync/pushEdits";
import { withdrawSubmission } from "../../sync/submissions";
import { asUploaded } from "../../utils/queuedBundle";

/**
 * A measurement with this phone's corrections on top.
 *
 * `tally` is what `tallyAfter` gives, with `live` (the boards that count). While the corrections are held (see
 * editing/fate.js) it is the server's. `send` saves them, and resolves to the measurement with its new version.
 */
export function useEditor(measurement) {
  const user = useUser();
  const { id } = measurement;
  const entry = useStoredEdits(user.id, id);
  const stored = entry?.history;
  const [isSending, setIsSending] = useState(false);

  function change(step) {
    withdrawSubmission(id);
    return changeHistory(user.id, id, step);
  }

  const history = useMemo(() => reconcile(stored ?? NO_HISTORY, measurement), [stored, measurement]);
  useLayoutEffect(() => {
    if (stored) changeHistory(user.id, id, (current) => (current === stored ? history : current));
  }, [user.id, id, stored, history]);
  useEffect(() => forgetSavedHistories(user.id, id), [user.id, id]);

  const fate = fateOf(history, measurement, user);
  const mayEdit = can("edit", user, asUploaded(measurement));
  const { base, done, undone } = isHeld(fate) ? { ...NO_HISTORY, base: measurement } : history;

  const tally = useMemo(() => {
    const derived = tallyAfter(base, done);
    return { ...derived, live: liveBoards(derived.boards) };
  }, [base, done]);

  async function send() {
    setIsSending(true);
    const version = await sendEdits(user, id).finally(() => setIsSending(false));
    return { ...measurement, version };
  }

  return {
    tally,
    isLoaded: entry !== undefined,
    mayEdit,
    isEditable: mayEdit && !isHeld(fate) && !isSending,
    isHeld: isHeld(fate),
    hasUnsent: fate !== null,
    isUnstored: Boolean(entry?.isUnstored),
    refusal: history.refusal,
    editCount: done.length,
    redoCount: undone.length,
    apply: (edit) => change((current) => record(current, edit)),
    undo: () => change(undo),
    redo: () => change(redo),
    send,
  };
}
