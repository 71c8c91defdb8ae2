import { isOffered } from "../../../core/rights.js";
import { fetchMeasurement } from "../api/measurements";
import { editedIds, isBeingEdited, loadHistory, sendEdits } from "../state/editsStore";
import { useMeasurementsStore } from "../state/measurementsStore";
import { currentUser } from "../state/sessionStore";

// A submitted tally changes only by the Save button, and edits of an older version wait for the user's choice.
function maySend(user, bundle, history) {
  const isCurrent = bundle?.version === history.baseVersion && bundle.photoId === history.photoId;
  return isCurrent && history.done.length > 0 && isOffered("submit", user, bundle) && !isBeingEdited(bundle.id);
}

async function pushEditsOf(user, id) {
  if (!maySend(user, useMeasurementsStore.getState().summaries.get(id), await loadHistory(user.id, id))) return;
  const measurement = await fetchMeasurement(id);
  // The user may have opened the bundle meanwhile.
  const history = await loadHistory(user.id, id);
  if (maySend(user, measurement, history)) await sendEdits(user.id, measurement, history.done);
}

/** Sends the corrections of drafts that were left without a connection. Those that fail stay on the phone. */
export async function pushEdits() {
  const user = currentUser();
  for (const id of await editedIds(user.id)) {
    await pushEditsOf(user, id).catch((error) => {
      // One bundle that is refused must not hold back the rest.
      if (!(error.status >= 400 && error.status < 500)) throw error;
    });
  }
}
