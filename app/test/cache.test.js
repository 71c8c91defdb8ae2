import { act, renderHook, waitFor } from "@testing-library/react-native";
import { fetchMeasurement } from "../src/api/measurements";
import { documents, downloads } from "../src/device/files";
import { useMeasurement } from "../src/hooks/useMeasurement";
import { detailFiles, shardOf } from "../src/state/measurementFiles";
import { openCache, useMeasurementsStore } from "../src/state/measurementsStore";
import { cachedPhotoUri } from "../src/state/photoCache";
import { currentUser } from "../src/state/sessionStore";
import { fillDetails } from "../src/sync/fillDetails";
import { pullChanges } from "../src/sync/pullChanges";
import { syncNow } from "../src/sync/sync";
import { tidyStorage } from "../src/sync/tidyStorage";
import { freshPhone, measurementOf, MEASURER, signInAs, SUPERVISOR } from "./support/phone";
import { refusal } from "./support/standInServer";

let server;
beforeEach(async () => (server = await freshPhone()));
afterEach(() => jest.useRealTimers());

const cached = () => useMeasurementsStore.getState().summaries;
const restart = () => openCache(null).then(() => openCache(MEASURER.id));

/** Holds the reply to the next request until the returned function is called. */
function holdNextReply() {
  let release;
  const released = new Promise((resolve) => (release = resolve));
  server.interceptors.push((_, answer) => {
    const reply = answer();
    return released.then(() => reply);
  });
  return release;
}

async function downloadThumbnail(bundle) {
  server.interceptors.push(() => new Response("thumbnail"));
  await cachedPhotoUri(MEASURER.id, { ...bundle, thumbnailUrl: "/photo" }, "thumbnail");
}

test("the list and the boards of the last sync open without a connection", async () => {
  const bundles = Array.from({ length: 250 }, () => server.store(measurementOf()));
  await pullChanges();
  await fillDetails();
  await restart();
  global.fetch = () => Promise.reject(new TypeError("Network request failed"));

  const { result } = renderHook(() => useMeasurement(bundles[7].id));
  await waitFor(() => expect(result.current.error?.code).toBe("unreachable"), { timeout: 30_000 });
  expect(result.current.measurement).toEqual(bundles[7]);
  expect(cached().size).toBe(250);
});

test("a deleted bundle leaves the list, with its boards and its photo", async () => {
  const bundle = server.store(measurementOf());
  await pullChanges();
  await fillDetails();
  await downloadThumbnail(bundle);
  server.delete(bundle.id);
  await pullChanges();
  await restart();
  expect(cached().size).toBe(0);
  expect(await detailFiles(MEASURER.id).keys()).toEqual([]);
  expect(await downloads.list(`users/${MEASURER.id}/thumbnail`)).toEqual([]);
});

test("a slow reply neither sets a bundle back nor revives a deleted one", async () => {
  const [changed, deleted] = [server.store(measurementOf()), server.store(measurementOf())];
  await pullChanges();
  const releases = [holdNextReply(), holdNextReply()];
  const slowReplies = [fetchMeasurement(changed.id), fetchMeasurement(deleted.id)];
  server.store({ ...changed, status: "submitted", version: 2 });
  server.delete(deleted.id);
  await pullChanges();
  releases.forEach((release) => release());
  await Promise.all(slowReplies);
  expect([...cached().values()]).toMatchObject([{ id: changed.id, status: "submitted" }]);
});

test("a reply that arrives after a change of user reaches nobody, and signs nobody out", async () => {
  const bundle = server.store(measurementOf());
  const release = holdNextReply();
  server.interceptors.push(() => refusal(401, "unauthenticated"));
  const late = Promise.allSettled([fetchMeasurement(bundle.id), fetchMeasurement(bundle.id)]);
  await signInAs(SUPERVISOR);
  release();
  await late;
  expect([cached().size, currentUser()]).toEqual([0, SUPERVISOR]);
});

test("each user has a list of their own", async () => {
  server.store(measurementOf());
  await pullChanges();
  await signInAs(SUPERVISOR);
  expect(cached().size).toBe(0);
  await signInAs(MEASURER);
  expect(cached().size).toBe(1);
});

test("a damaged list is fetched again", async () => {
  const bundle = server.store(measurementOf());
  await pullChanges();
  await documents.write(`users/${MEASURER.id}/list-1/${shardOf(bundle.id)}`, '[{"id":');
  await restart();
  await pullChanges();
  expect([...cached().keys()]).toEqual([bundle.id]);
});

test("after the server is restored from a backup, a bundle that is opened shows what the server has", async () => {
  const [kept, lost] = [server.store(measurementOf({ version: 5 })), server.store(measurementOf())];
  await pullChanges();
  server.measurements.delete(lost.id);
  server.measurements.set(kept.id, { ...kept, version: 1 });
  await Promise.allSettled([fetchMeasurement(kept.id), fetchMeasurement(lost.id)]);
  expect([...cached().values()]).toMatchObject([{ id: kept.id, version: 1 }]);
});

test("a change of role arrives with the next sync", async () => {
  server.user = { ...MEASURER, role: "supervisor" };
  await syncNow();
  expect(currentUser().role).toBe("supervisor");
});

test("tidying keeps the list, and drops old boards and replaced photos", async () => {
  await pullChanges();
  const old = server.store(measurementOf({ updatedAt: "2020-01-01T00:00:00.000Z" }));
  const recent = server.store(measurementOf());
  await pullChanges();
  await downloadThumbnail({ ...recent, photoId: "before-the-retake" });
  await downloadThumbnail(recent);
  await tidyStorage();
  expect([...cached().keys()]).toEqual([old.id, recent.id]);
  expect(await detailFiles(MEASURER.id).keys()).toEqual([recent.id]);
  expect(await downloads.list(`users/${MEASURER.id}/thumbnail`)).toEqual([`${recent.id}-photo-1.jpg`]);
});

test("a bundle is polled until its analysis ends, however long that takes", async () => {
  jest.useFakeTimers();
  const bundle = server.store(measurementOf({ status: "analysing" }));
  const { result } = renderHook(() => useMeasurement(bundle.id));
  await act(() => jest.advanceTimersByTimeAsync(90_000));
  expect(result.current.measurement.status).toBe("analysing");

  server.store({ ...bundle, status: "draft", version: 2 });
  await act(() => jest.advanceTimersByTimeAsync(3000));
  expect(result.current.measurement.status).toBe("draft");

  const requests = jest.spyOn(global, "fetch");
  await act(() => jest.advanceTimersByTimeAsync(10_000));
  expect(requests).not.toHaveBeenCalled();
});
