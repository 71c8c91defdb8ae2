import { addNetworkStateListener } from "expo-network";
import { AppState } from "react-native";
import { fetchAccount, fetchProfile } from "../api/account";
import { isOnline, setOnline } from "../state/connectionStore";
import { useMeasurementsStore } from "../state/measurementsStore";
import { currentUser } from "../state/sessionStore";
import { singleFlight } from "../utils/concurrency";
import { topUpBundleNumbers } from "./bundleNumbers";
import { pullChanges } from "./pullChanges";
import { tidyStorage } from "./tidyStorage";
import { flushQueue } from "./uploader";

const ONLINE_INTERVAL_MS = 15_000;
const OFFLINE_INTERVAL_MS = 5_000;
const TIDY_INTERVAL_MS = 3_600_000;

const warn = (error) => console.warn("Background work failed", error);

/** Refreshes the user's rights and the list, and starts the uploads. It never throws: a failure is `syncError`. */
export const syncNow = singleFlight(async () => {
  const { userId } = useMeasurementsStore.getState();
  if (!userId || userId !== currentUser()?.id) return;
  let syncError = null;
  try {
    await fetchProfile();
    // A day's queue takes many minutes to send, and the list must not wait for it.
    flushQueue().catch(warn);
    await Promise.all([fetchAccount(), topUpBundleNumbers()]);
    await pullChanges();
  } catch (error) {
    syncError = error;
  }
  if (userId === currentUser()?.id) useMeasurementsStore.setState({ syncError });
});

/** Syncs now, at intervals, and whenever the network or the app comes back, until the returned function is called. */
export function keepInSync() {
  let timer;
  const tick = () => {
    clearTimeout(timer);
    timer = setTimeout(tick, isOnline() ? ONLINE_INTERVAL_MS : OFFLINE_INTERVAL_MS);
    if (AppState.currentState !== "background") syncNow();
  };
  const tidy = () => tidyStorage().catch(warn);
  const tidyTimer = setInterval(tidy, TIDY_INTERVAL_MS);
  const subscriptions = [
    addNetworkStateListener(({ isConnected }) => (isConnected ? tick() : setOnline(false))),
    AppState.addEventListener("change", (state) => state === "active" && tick()),
  ];
  tick();
  tidy();
  return () => {
    clearTimeout(timer);
    clearInterval(tidyTimer);
    subscriptions.forEach((subscription) => subscription.remove());
  };
}
