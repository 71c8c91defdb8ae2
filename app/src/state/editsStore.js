// Corrections that the server does not have yet. Each is written to the phone as it is made.
import { useEffect } from "react";
import { create } from "zustand";
import { useShallow } from "zustand/react/shallow";
import { saveMeasurement } from "../api/measurements";
import { tallyAfter } from "../editing/edits";
import { NO_HISTORY } from "../editing/history";
import { userFiles } from "./userFiles";

const FORMAT = 1;

/** By user and measurement: {history, sending (the save under way), isUnstored}. */
const useEditsStore = create(() => ({}));

const keyOf = (userId, measurementId) => `${userId}/${measurementId}`;
const entryOf = (userId, measurementId) => useEditsStore.getState()[keyOf(userId, measurementId)];
const filesOf = (userId) => userFiles(userId, "edits");

function update(userId, measurementId, changes) {
  const key = keyOf(userId, measurementId);
  useEditsStore.setState((entries) => ({ [key]: { ...entries[key], ...changes } }));
}

/** Resolves to a measurement's history as it now stands. */
export async function loadHistory(userId, measurementId) {
  const stored = entryOf(userId, measurementId) ? null : await filesOf(userId).read(measurementId);
  if (!entryOf(userId, measurementId)) update(userId, measurementId, { history: stored?.history ?? NO_HISTORY });
  return entryOf(userId, measurementId).history;
}

/** Resolves to the ids of the measurements that have corrections on this phone. */
export const editedIds = (userId) => filesOf(userId).keys();

const openEditors = new Set();

/** Marks a measurement as being edited until the returned function is called. A save would end its undo history. */
export function beginEditing(measurementId) {
  const editor = { measurementId };
  openEditors.add(editor);
  return () => openEditors.delete(editor);
}

export const isBeingEdited = (id) => [...openEditors].some(({ measurementId }) => measurementId === id);

/** A measurement's entry, or undefined while it is read from the phone. */
export function useStoredEdits(userId, measurementId) {
  useEffect(() => {
    loadHistory(userId, measurementId);
  }, [userId, measurementId]);
  return useEditsStore((entries) => entries[keyOf(userId, measurementId)]);
}

/** Whether the phone holds corrections that the server lacks. */
export function useHasUnsentEdits(userId, measurementId) {
  return (useStoredEdits(userId, measurementId)?.history.done.length ?? 0) > 0;
}

/** The ids of the measurements whose corrections wait on this phone, as far as they have been read. */
export function useWaitingEditIds(userId) {
  const prefix = keyOf(userId, "");
  const isWaiting = ([key, { history, sending }]) => key.startsWith(prefix) && history.done.length > 0 && !sending;
  return useEditsStore(
    useShallow((entries) =>
      Object.entries(entries)
        .filter(isWaiting)
        .map(([key]) => key.slice(prefix.length)),
    ),
  );
}

/** Shows the history at once and stores it. A file exists only while there is something to send. */
export async function keepHistory(userId, measurementId, history) {
  update(userId, measurementId, { history });
  const files = filesOf(userId);
  const storing =
    history.done.length > 0 ? files.write(measurementId, { format: FORMAT, history }) : files.remove(measurementId);
  const isUnstored = await storing.then(
    () => false,
    () => true,
  );
  if (isUnstored || entryOf(userId, measurementId).isUnstored) update(userId, measurementId, { isUnstored });
}

async function save(userId, measurement, edits) {
  const { form, boards } = tallyAfter(measurement, edits);
  const saved = await saveMeasurement(measurement.id, { ...form, boards, version: measurement.version });
  await keepHistory(userId, measurement.id, NO_HISTORY);
  return saved;
}

/** Sends the edits and resolves to the saved measurement. They leave the phone only once the server has them. */
export function sendEdits(userId, measurement, edits) {
  const { id } = measurement;
  if (!entryOf(userId, id).sending) {
    const sending = save(userId, measurement, edits).finally(() => update(userId, id, { sending: null }));
    update(userId, id, { sending });
  }
  return entryOf(userId, id).sending;
}
