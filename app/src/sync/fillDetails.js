import { api, unreachable } from "../api/client";
import { detailFiles, oldestDetailKept } from "../state/measurementFiles";
import { useMeasurementsStore } from "../state/measurementsStore";
import { singleFlight } from "../utils/concurrency";

// About a megabyte, which is read and stored without holding up a scrolling list for long.
const BATCH = 20;
const BATCH_TIMEOUT_MS = 120_000;

const { getState, setState } = useMeasurementsStore;

/** Resolves to the ids that did not fit the reply. */
async function storeBatch(files, ids) {
  const reply = await api.get(`/measurements/details?ids=${ids}`, { timeoutMs: BATCH_TIMEOUT_MS });
  if (!Array.isArray(reply?.measurements)) throw unreachable();
  // The feed brings, or has brought, any other version.
  const current = reply.measurements.filter(({ id, version }) => version === getState().summaries.get(id)?.version);
  await files.writeAll(current.map((measurement) => [measurement.id, measurement]));
  return reply.remainingIds;
}

/** Stores the boards and history of recent bundles that came as list rows, newest first, so that they open offline. */
export const fillDetails = singleFlight(async () => {
  const { userId, summaries, cursor, hasAllDetails } = getState();
  if (hasAllDetails || cursor === null) return;
  // Set now, so that a list which is read afresh meanwhile can take it back.
  setState({ hasAllDetails: true });
  try {
    const files = detailFiles(userId);
    const storedIds = new Set(await files.keys());
    const oldest = oldestDetailKept();
    const ids = [...summaries.values()]
      .filter(({ id, updatedAt }) => updatedAt >= oldest && !storedIds.has(id))
      .sort((a, b) => (a.createdAt < b.createdAt ? 1 : -1))
      .map(({ id }) => id);
    while (ids.length > 0 && getState().userId === userId)
      ids.unshift(...(await storeBatch(files, ids.splice(0, BATCH))));
  } catch (error) {
    setState({ hasAllDetails: false });
    throw error;
  }
});
