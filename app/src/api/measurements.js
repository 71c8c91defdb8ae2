import { statusAfter } from "../../../core/rights.js";
import { expectChanges, saveList } from "../state/measurementsStore";
import { currentUser } from "../state/sessionStore";
import { api, isStale, unreachable } from "./client";

// The server holds the truth, so a phone too full to keep a copy must not turn a success into a failure.
const store = (applied) => applied.then(saveList).catch((error) => console.warn("The copy was not stored", error));

/** Sends a request that answers with the measurement `id`, and caches it. Any other answer is not our server's. */
export async function requestMeasurement(id, send) {
  const apply = expectChanges();
  const measurement = await send();
  if (measurement?.id !== id) throw unreachable();
  await store(apply({ measurements: [measurement] }));
  return measurement;
}

const forget = (id) => store(expectChanges()({ deletedIds: [id] }));

export async function fetchMeasurement(id) {
  try {
    return await requestMeasurement(id, () => api.get(`/measurements/${id}`));
  } catch (error) {
    if (error.code === "not_found") await forget(id);
    throw error;
  }
}

/** `fetchMeasurement`, but resolves to null when the server has no such bundle. */
export const findMeasurement = (id) =>
  fetchMeasurement(id).catch((error) => (error.code === "not_found" ? null : Promise.reject(error)));

/** `changes` holds `version`, with any form fields and `boards`. */
export const saveMeasurement = (id, changes) => requestMeasurement(id, () => api.put(`/measurements/${id}`, changes));

const ACTIONS_WITH_OWN_ROUTE = ["restore", "retry"];

async function sendAction(action, measurement, comment) {
  const { id, version } = measurement;
  const path = `/measurements/${id}`;
  if (action === "delete") {
    await api.delete(path);
    await forget(id);
    return null;
  }
  if (ACTIONS_WITH_OWN_ROUTE.includes(action)) {
    return requestMeasurement(id, () => api.post(`${path}/${action}`, { version }));
  }
  const toStatus = statusAfter(action, measurement);
  return requestMeasurement(id, () => api.post(`${path}/status`, { toStatus, comment, version }));
}

/** Whether `now` is `before` after this user's action, and nothing else. */
function showsAction(action, before, now) {
  const event = now.statusEvents.at(-1);
  const isOwnMove = event?.byUser === currentUser().id && event.toStatus === statusAfter(action, before);
  return isOwnMove && now.version === before.version + 1;
}

/**
 * Carries out one of core's ACTIONS on the version that the user saw. Resolves to the measurement; after delete, null.
 * If this reply is lost, or an earlier one was, it looks at the bundle before it calls the action a failure.
 */
export async function performAction(action, measurement, { comment } = {}) {
  try {
    return await sendAction(action, measurement, comment);
  } catch (error) {
    if (error.status !== 0 && !isStale(error)) throw error;
    const now = await fetchMeasurement(measurement.id).catch(({ code }) =>
      code === "not_found" ? null : Promise.reject(error),
    );
    if (action === "delete" ? now === null : now && showsAction(action, measurement, now)) return now;
    throw error;
  }
}
