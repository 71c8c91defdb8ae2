import { api, unreachable } from "../api/client";
import { expectChanges, saveList, useMeasurementsStore } from "../state/measurementsStore";

// A page of 100 bundles with their boards can be several megabytes.
const PAGE_TIMEOUT_MS = 120_000;
// Saving rewrites much of the list, so a long first sync saves only now and then.
const PAGES_PER_SAVE = 10;

const { getState, setState } = useMeasurementsStore;

async function pullPage() {
  const since = encodeURIComponent(getState().cursor ?? "");
  const { userId } = getState();
  const apply = expectChanges();
  const page = await api.get(`/measurements?since=${since}`, { timeoutMs: PAGE_TIMEOUT_MS });
  if (!Array.isArray(page?.measurements)) throw unreachable();
  await apply(page);
  if (getState().userId !== userId) return false;
  setState({ cursor: page.cursor, catchingUp: page.hasMore });
  return page.hasMore;
}

/** Brings the phone's copy of the bundles up to date. */
export async function pullChanges() {
  const cursorBefore = getState().cursor;
  try {
    for (let pages = 1; await pullPage(); pages++) {
      if (pages % PAGES_PER_SAVE === 0) await saveList();
    }
  } finally {
    setState({ catchingUp: false });
    if (getState().cursor !== cursorBefore) await saveList();
  }
}
