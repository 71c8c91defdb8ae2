import { useEffect, useState } from "react";
import { keepAnalysing } from "../analysis/analyseQueue";
import { loadUnsentHistories } from "../state/editsStore";
import { openCache, useMeasurementsStore } from "../state/measurementsStore";
import { loadQueue } from "../state/queueStore";
import { useSessionStore, useUser } from "../state/sessionStore";
import { useSettingsStore } from "../state/settingsStore";
import { useWorkStore } from "../state/workStore";
import { keepInSync } from "../sync/sync";

const PERSISTED_STORES = [useSessionStore, useSettingsStore, useWorkStore];

/** Loads what the phone has stored, and keeps the signed-in user's bundles in sync. True once screens can be shown. */
export function useStoredState() {
  const [loaded, setLoaded] = useState(false);
  const userId = useUser()?.id ?? null;
  const isCacheOpen = useMeasurementsStore((cache) => cache.userId === userId);

  useEffect(() => {
    const loading = [...PERSISTED_STORES.map((store) => store.persist.rehydrate()), loadQueue()];
    Promise.allSettled(loading).then(() => setLoaded(true));
  }, []);

  useEffect(() => {
    openCache(userId);
    if (userId) loadUnsentHistories(userId);
  }, [userId]);

  const workingUserId = loaded && isCacheOpen ? userId : null;
  useEffect(() => (workingUserId ? keepInSync() : undefined), [workingUserId]);
  useEffect(() => (workingUserId ? keepAnalysing() : undefined), [workingUserId]);

  return loaded && isCacheOpen;
}
