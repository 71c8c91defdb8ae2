import { bundleCodeKey } from "../../../core/validation.js";
import { useMeasurementsStore } from "./measurementsStore";
import { useQueueStore } from "./queueStore";
import { currentUser } from "./sessionStore";

/** The keys of the bundle codes that this phone knows to be in use, but for that of the bundle `exceptId`. */
export function takenCodes(exceptId) {
  const stored = [...useMeasurementsStore.getState().summaries.values()];
  const queued = useQueueStore
    .getState()
    .items.filter(({ kind, accountId }) => kind === "new" && accountId === currentUser().accountId)
    .map(({ measurementId, payload }) => ({ id: measurementId, bundleCode: payload.bundleCode }));
  const others = [...stored, ...queued].filter(({ id }) => id !== exceptId);
  return new Set(others.map(({ bundleCode }) => bundleCodeKey(bundleCode)));
}
