import { withUpload } from "../utils/queuedBundle";
import { useMeasurementsStore } from "./measurementsStore";
import { useQueueStore } from "./queueStore";
import { currentUser } from "./sessionStore";

/** A bundle as the list now has it, queued or not; null when the phone knows no such bundle. */
export function currentBundle(id) {
  const isItsUpload = ({ measurementId, senderId }) => measurementId === id && senderId === currentUser()?.id;
  const summary = useMeasurementsStore.getState().summaries.get(id);
  return withUpload(summary, useQueueStore.getState().items.find(isItsUpload));
}
