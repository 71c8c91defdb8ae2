// Each bundle's history of corrections. One that holds anything unsent is written to the phone at every change.
import { useEffect } from "react";
import { create } from "zustand";
import { hasUnsent, NO_HISTORY } from "../editing/history";
import { inTurn } from "../utils/concurrency";
import { detailFiles } from "./measurementFiles";
import { userFiles } from "./userFiles";

const FORMAT = 2;

/** By user id, then by measurement id: {history, isUnstored}. */
export const useEditsStore = create(() => ({}));

const filesOf = (userId) => userFiles(userId, "edits");
const entriesOf = (userId) => useEditsStore.getState()[userId] ?? {};
const takeTurn = inTurn();

function update(userId, id, changes) {
  const entries = entriesOf(userId);
  useEditsStore.setState({ [userId]: { ...entries, [id]: { ...entries[id], ...changes } } });
}

async function readHistory(userId, id) {
  const stored = await filesOf(userId).read(id);
  if (stored?.format !== 1) return stored?.history ?? NO_HISTORY;
  // Format 1 held no `base`, but the phone's copy of the bundle may still be the version that was edited.
  const copy = await detailFiles(userId).read(id);
  return { ...NO_HISTORY, ...stored.history, base: copy?.version === stored.history.baseVersion ? copy : null };
}

/** A measurement's history, once it has been loaded. */
export const currentHistory = (userId, id) => entriesOf(userId)[id]?.history ?? NO_HISTORY;

/** Resolves to a measurement's history as it now stands. */
export async function loadHistory(userId, id) {
  const history = entriesOf(userId)[id] ? null : await readHistory(userId, id);
  if (!entriesOf(userId)[id]) update(userId, id, { history });
  return currentHistory(userId, id);
}

/** Loads every history that holds something unsent, and resolves to the ids of their measurements. */
export async function loadUnsentHistories(userId) {
  await Promise.all((await filesOf(userId).keys()).map((id) => loadHistory(userId, id)));
  return Object.keys(entriesOf(userId)).filter((id) => hasUnsent(currentHistory(userId, id)));
}

/** A measurement's entry, or undefined while it is read from the phone. */
export function useStoredEdits(userId, id) {
  useEffect(() => {
    loadHistory(userId, id);
  }, [userId, id]);
  return useEditsStore((byUser) => byUser[userId]?.[id]);
}

/** The number of bundles of which the user has unsent corrections. */
export function useUnsentCount(userId) {
  return useEditsStore(
    (byUser) => Object.values(byUser[userId] ?? {}).filter(({ history }) => hasUnsent(history)).length,
  );
}

/** Shows the history at once, and stores it. */
export async function keepHistory(userId, id, history) {
  if (history === entriesOf(userId)[id]?.history) return;
  update(userId, id, { history });
  const files = filesOf(userId);
  const store = () => (hasUnsent(history) ? files.write(id, { format: FORMAT, history }) : files.remove(id));
  const isUnstored = await takeTurn(store).then(
    () => false,
    () => true,
  );
  if (isUnstored || entriesOf(userId)[id].isUnstored) update(userId, id, { isUnstored });
}

/** Keeps what `change` makes of a loaded history. The user and the sync both change it, each from where it stands. */
export const changeHistory = (userId, id, change) => keepHistory(userId, id, change(currentHistory(userId, id)));

/** Frees the memory of the histories that serve only for undo, but for that of `keptId`. */
export function forgetSavedHistories(userId, keptId) {
  for (const [id, { history }] of Object.entries(entriesOf(userId))) {
    if (id !== keptId && history !== NO_HISTORY && !hasUnsent(history)) update(userId, id, { history: NO_HISTORY });
  }
}
