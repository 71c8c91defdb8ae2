import { useCallback, useEffect, useMemo, useState } from "react";
import { fetchMeasurement } from "../api/measurements";
import { useReconnections } from "../state/connectionStore";
import { loadStoredDetail, useMeasurementsStore, watchDetail } from "../state/measurementsStore";
import { readAnalysis } from "../state/queueStore";
import { withBoards, withUpload } from "../utils/queuedBundle";
import { useLoaded } from "./useLoaded";
import { useOwnQueue } from "./useOwnQueue";

const POLL_INTERVAL_MS = 3000;
// Most analyses end before the first regular poll, and a second saved counts 200 times a day.
const EARLY_POLLS_MS = [1000, 2000];

/**
 * One bundle as {id, measurement, error, reload}: the phone's copy at once, then the server's, and polled while it is
 * analysed. `measurement` lacks `boards` until they are loaded, and is null when the bundle is unknown or deleted.
 */
export function useMeasurement(id) {
  const reconnections = useReconnections();
  const summary = useMeasurementsStore((cache) => cache.summaries.get(id));
  const detail = useMeasurementsStore((cache) => cache.details.get(id));
  const item = useOwnQueue().find(({ measurementId }) => measurementId === id);
  const [error, setError] = useState(null);

  // An open screen keeps its boards, and with them its sheets and what is typed there, while a newer version loads.
  const stored = detail && detail.photoId === summary?.photoId ? detail : summary;
  const analysis = useLoaded(item?.analysed ? item.localId : null, () => readAnalysis(item));
  const measurement = useMemo(() => {
    const bundle = withUpload(stored, item);
    return analysis ? withBoards(bundle, analysis) : bundle;
  }, [stored, item, analysis]);
  const isQueued = measurement?.status === "queued";
  const isAnalysing = measurement?.status === "analysing";
  const missingVersion = detail?.version === summary?.version ? null : summary?.version;
  const isKnown = Boolean(summary);

  const reload = useCallback(async () => {
    try {
      const fresh = await fetchMeasurement(id);
      setError(null);
      return fresh;
    } catch (failure) {
      setError(failure);
      return null;
    }
  }, [id]);

  useEffect(() => watchDetail(id), [id]);

  useEffect(() => {
    if (!isQueued) loadStoredDetail(id).then(reload, reload);
  }, [id, isQueued, isKnown, missingVersion, reconnections, reload]);

  useEffect(() => {
    if (!isAnalysing) return undefined;
    const earlyPolls = EARLY_POLLS_MS.map((delay) => setTimeout(reload, delay));
    const regularPolls = setInterval(reload, POLL_INTERVAL_MS);
    return () => {
      earlyPolls.forEach(clearTimeout);
      clearInterval(regularPolls);
    };
  }, [isAnalysing, reload]);

  return { id, measurement, error, reload };
}
