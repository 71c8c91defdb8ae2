import { addNetworkStateListener } from "expo-network";
import { AppState } from "react-native";
import { fetchAccount, fetchProfile } from "../api/account";
import { isOnline, setOnline } from "../state/connectionStore";
import { useMeasurementsStore } from "../state/measurementsStore";
import { currentUser } from "../state/sessionStore";
import { singleFlight } from "../utils/concurrency";
import { topUpBundleNumbers } from "./bundleNumbers";
import { fillDetails } from "./fillDetails";
import { pushLanguage } from "./language";
import { pullChanges } from "./pullChanges";
import { pushWork } from "./submissions";
import { tidyStorage } from "./tidyStorage";
import { flushQueue } from "./uploader";

const TICK_MS = 3000;
// While nothing is awaited, only every fifth tick syncs.
const IDLE_TICKS = 5;
const TIDY_INTERVAL_MS = 3_600_000;

const warn = (error) => console.warn("Background work failed", error);

/** Refreshes the user's rights and the list, and sends what waits. It never throws: a failure is `syncError`. */
export const syncNow = singleFlight(async () => {
  const { userId } = useMeasurementsStore.getState();
  if (!userId || userId !== currentUser()?.id) return;
  let syncError = null;
  try {
    await fetchProfile();
    // A day's queue takes many minutes to send, and the list must not wait for it.
    flushQueue().catch(warn);
    // A server that cannot write, as with a full disk, can still send the list.
    await Promise.all([fetchAccount(), topUpBundleNumbers().catch(warn), pushLanguage().catch(warn)]);
    await pullChanges();
    fillDetails().catch(warn);
    await pushWork();
  } catch (error) {
    syncError = error;
  }
  if (userId === currentUser()?.id) useMeasurementsStore.setState({ syncError });
});

function isAwaitingNews() {
  const bundles = [...useMeasurementsStore.getState().summaries.values()];
  return !isOnline() || bundles.some(({ status }) => status === "analysing");
}

/** Syncs now, at intervals, and whenever the network or the app comes back, until the returned function is called. */
export function keepInSync() {
  let ticks = 0;
  const tick = () => {
    const isDue = ++ticks % IDLE_TICKS === 0 || isAwaitingNews();
    if (isDue && AppState.currentState !== "background") syncNow();
  };
  const tidy = () => tidyStorage().catch(warn);
  const timers = [setInterval(tick, TICK_MS), setInterval(tidy, TIDY_INTERVAL_MS)];
  const subscriptions = [
    addNetworkStateListener(({ isConnected }) => (isConnected ? syncNow() : setOnline(false))),
    // Also on the way into a pocket, so that corrections do not wait there.
    AppState.addEventListener("change", syncNow),
  ];
  syncNow();
  tidy();
  return () => {
    timers.forEach(clearInterval);
    subscriptions.forEach((subscription) => subscription.remove());
  };
}
