import { detailFiles, oldestDetailKept } from "../state/measurementFiles";
import { useMeasurementsStore } from "../state/measurementsStore";
import { keepOnlyPhotosOf } from "../state/photoCache";

// A preview is about 2 MB and a thumbnail 20 kB. What is removed here is fetched again when it is opened.
const PREVIEWS_KEPT = 100;
const THUMBNAILS_KEPT = 2000;

/** Keeps the phone from filling up: only the photos and boards of recently changed bundles stay. */
export async function tidyStorage() {
  const { userId, summaries } = useMeasurementsStore.getState();
  const latestFirst = [...summaries.values()].sort((a, b) => (a.updatedAt < b.updatedAt ? 1 : -1));
  await keepOnlyPhotosOf(userId, latestFirst.slice(0, PREVIEWS_KEPT), "preview");
  await keepOnlyPhotosOf(userId, latestFirst.slice(0, THUMBNAILS_KEPT), "thumbnail");

  const oldestKept = oldestDetailKept();
  const files = detailFiles(userId);
  const stale = (await files.keys()).filter((id) => summaries.get(id)?.updatedAt < oldestKept);
  await Promise.all(stale.map(files.remove));
}
