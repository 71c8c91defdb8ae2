import { isOffered } from "../../../core/rights.js";
import { isRefusal } from "../api/client";
import { fetchMeasurement } from "../api/measurements";
import { isAlreadySaved } from "../editing/edits";
import { NO_HISTORY } from "../editing/history";
import { editedIds, isBeingEdited, keepHistory, loadHistory, sendEdits } from "../state/editsStore";
import { useMeasurementsStore } from "../state/measurementsStore";
import { currentUser } from "../state/sessionStore";

// Histories that wait for the user, with the bundle's version when that was found. They rest until one of the two changes.
const heldAtVersion = new WeakMap();

const versionOf = (id) => useMeasurementsStore.getState().summaries.get(id)?.version;

function isObsolete(history, measurement) {
  if (measurement?.photoId !== history.photoId) return true;
  return measurement.version !== history.baseVersion && isAlreadySaved(measurement, history.done);
}

async function pushEditsOf(user, id) {
  const history = await loadHistory(user.id, id);
  const isHeld = heldAtVersion.has(history) && heldAtVersion.get(history) === versionOf(id);
  if (isHeld || isBeingEdited(id) || history.done.length === 0) return;
  const measurement = await fetchMeasurement(id).catch((error) =>
    error.code === "not_found" ? null : Promise.reject(error),
  );
  // The user may have opened the bundle meanwhile, or signed out.
  if (history !== (await loadHistory(user.id, id)) || isBeingEdited(id) || currentUser()?.id !== user.id) return;
  if (isObsolete(history, measurement)) return keepHistory(user.id, id, NO_HISTORY);

  // A submitted tally changes only by the Save button, and edits of an older version wait for the user's choice.
  if (measurement.version === history.baseVersion && isOffered("submit", user, measurement))
    await sendEdits(user.id, measurement, history.done).catch((error) => isRefusal(error) || Promise.reject(error));
  heldAtVersion.set(history, measurement.version);
}

/** Sends the corrections of drafts that were left without a connection. Home points to those that stay on the phone. */
export async function pushEdits() {
  const user = currentUser();
  const failures = [];
  for (const id of await editedIds(user.id)) await pushEditsOf(user, id).catch((error) => failures.push(error));
  if (failures.length > 0) throw failures[0];
}
