import { api, unreachable } from "../api/client";
import { beginRestore, endRestore } from "../state/losses";
import { expectChanges, saveList, useMeasurementsStore } from "../state/measurementsStore";
import { pullList } from "./pullList";

// A page of 100 bundles with their boards can be several megabytes.
const PAGE_TIMEOUT_MS = 120_000;
// Saving rewrites much of the list, so a long catching up saves only now and then.
const PAGES_PER_SAVE = 10;

const { getState, setState } = useMeasurementsStore;

async function pullPage() {
  const since = encodeURIComponent(getState().cursor);
  const { userId } = getState();
  const apply = expectChanges();
  const page = await api.get(`/measurements?since=${since}`, { timeoutMs: PAGE_TIMEOUT_MS });
  if (!Array.isArray(page?.measurements)) throw unreachable();
  await apply(page);
  if (getState().userId !== userId) return false;
  setState({ cursor: page.cursor, catchingUp: page.hasMore });
  return page.hasMore;
}

async function pullFeed() {
  for (let pages = 1; await pullPage(); pages++) {
    if (pages % PAGES_PER_SAVE === 0) await saveList();
  }
}

async function catchUp() {
  const { userId } = getState();
  try {
    if (getState().cursor === null) await pullList();
    if (getState().userId !== userId) return;
    await pullFeed();
  } catch (error) {
    if (error.code !== "invalid_cursor" || getState().cursor === null) throw error;
    // The server has been restored from a backup.
    await beginRestore();
    setState({ cursor: null });
    await saveList();
    await pullList();
  }
}

/** Brings the phone's copy of the bundles up to date. A new phone gets their boards afterwards, by `fillDetails`. */
export async function pullChanges() {
  const { userId, cursor: cursorBefore } = getState();
  try {
    await catchUp();
  } finally {
    setState({ catchingUp: false });
    if (getState().cursor !== cursorBefore) await saveList();
  }
  if (getState().userId === userId) endRestore();
}
