import { api, unreachable } from "../api/client";
import { noteLosses } from "../state/losses";
import { detailFiles } from "../state/measurementFiles";
import { expectChanges, useMeasurementsStore } from "../state/measurementsStore";

// The first page fills the screen at once. Each later one makes Home sort its list again, so they are few.
const PAGE_SIZES = { first: 200, later: 2000 };
const PAGE_TIMEOUT_MS = 120_000;

const { getState, setState } = useMeasurementsStore;

async function fetchPage(mark) {
  const query = new URLSearchParams(mark ? { page: mark, limit: PAGE_SIZES.later } : { limit: PAGE_SIZES.first });
  const page = await api.get(`/measurements/list?${query}`, { timeoutMs: PAGE_TIMEOUT_MS });
  if (!Array.isArray(page?.measurements)) throw unreachable();
  return page;
}

/** Replaces the phone's list with the server's, newest first, and sets the cursor once all of it has come. */
export async function pullList() {
  const { userId, summaries: known } = getState();
  const unlisted = new Map(known);
  const files = detailFiles(userId);
  const storedIds = new Set(await files.keys());

  let page;
  do {
    const apply = expectChanges();
    page = await fetchPage(page?.nextPage);
    const rows = page.measurements;
    const setBack = rows.filter(({ id, updatedAt }) => updatedAt < known.get(id)?.updatedAt);
    noteLosses(
      "setBack",
      setBack.map(({ id }) => known.get(id)),
    );
    const outdated = rows.filter(({ id, version }) => storedIds.has(id) && version !== known.get(id)?.version);
    await Promise.all(outdated.map(({ id }) => files.remove(id)));
    if (getState().userId !== userId) return;

    setState({ catchingUp: page.nextPage !== null, hasAllDetails: false });
    await apply(page);
    for (const { id } of rows) unlisted.delete(id);
  } while (page.nextPage && getState().userId === userId);
  if (getState().userId !== userId) return;

  noteLosses("gone", [...unlisted.values()]);
  await expectChanges()({ deletedIds: [...unlisted.keys()] });
  if (getState().userId === userId) setState({ cursor: page.cursor });
}
