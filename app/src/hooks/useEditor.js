import { useEffect, useMemo } from "react";
import { can } from "../../../core/rights.js";
import { liveBoards } from "../../../core/tally.js";
import { isAlreadySaved, tallyAfter } from "../editing/edits";
import { historyFor, NO_HISTORY, record, redo, startHistory, undo } from "../editing/history";
import { beginEditing, keepHistory, sendEdits, useStoredEdits } from "../state/editsStore";
import { useUser } from "../state/sessionStore";

const NO_EDITS = [];

/**
 * A measurement with this phone's corrections on top.
 *
 * `tally` is what `tallyAfter` gives, with `live` (the boards that count). `isOutdated` says that the edits were made
 * on an older version: they then wait, unapplied, for `reapply` or `discard`. `send` resolves to the saved measurement.
 */
export function useEditor(measurement) {
  const user = useUser();
  const { id, version } = measurement;
  const entry = useStoredEdits(user.id, id);
  const stored = entry?.history ?? NO_HISTORY;
  const isSending = Boolean(entry?.sending);
  const keep = (history) => keepHistory(user.id, id, history);

  useEffect(() => beginEditing(id), [id]);

  const history = useMemo(() => {
    const kept = historyFor(measurement, stored);
    const hasArrived = kept.baseVersion !== measurement.version && isAlreadySaved(measurement, kept.done);
    return hasArrived ? startHistory(measurement, []) : kept;
  }, [measurement, stored]);

  const isOutdated = history.baseVersion !== version && !isSending;
  const mayEdit = can("edit", user, measurement);
  const edits = isOutdated || !mayEdit ? NO_EDITS : history.done;

  const tally = useMemo(() => {
    const derived = tallyAfter(measurement, edits);
    return { ...derived, live: liveBoards(derived.boards) };
  }, [measurement, edits]);

  const isObsolete = stored.done.length > 0 && history.done.length === 0;
  useEffect(() => {
    if (isObsolete) keepHistory(user.id, id, NO_HISTORY);
  }, [isObsolete, user.id, id]);

  return {
    tally,
    isLoaded: entry !== undefined,
    mayEdit,
    isEditable: mayEdit && !isOutdated && !isSending,
    isOutdated,
    isSending,
    isUnstored: Boolean(entry?.isUnstored),
    editCount: history.done.length,
    redoCount: history.undone.length,
    apply: (edit) => keep(record(history, edit)),
    undo: () => keep(undo(history)),
    redo: () => keep(redo(history)),
    discard: () => keep(NO_HISTORY),
    /** Moves the edits onto the current version, and gives the number that no longer fit. */
    reapply() {
      const { applied } = tallyAfter(measurement, history.done);
      keep(startHistory(measurement, applied));
      return history.done.length - applied.length;
    },
    send: async () => (edits.length > 0 ? sendEdits(user.id, measurement, edits) : measurement),
  };
}
