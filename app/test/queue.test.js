import AsyncStorage from "@react-native-async-storage/async-storage";
import { Directory, Paths } from "expo-file-system";
import { signOut } from "../src/api/account";
import { documents } from "../src/device/files";
import { isOnline } from "../src/state/connectionStore";
import { useMeasurementsStore } from "../src/state/measurementsStore";
import { loadQueue, useQueueStore } from "../src/state/queueStore";
import { currentUser } from "../src/state/sessionStore";
import { changeWork, currentWork } from "../src/state/workStore";
import { discardCapture, keepCapture, queueBundle, queueRetake, resend, sendForColleagues } from "../src/sync/outbox";
import { pullChanges } from "../src/sync/pullChanges";
import { syncNow } from "../src/sync/sync";
import { flushQueue } from "../src/sync/uploader";
import {
  cameraPhoto,
  emptyFolder,
  FORM,
  freshPhone,
  measurementOf,
  MEASURER,
  queue,
  queueBundles,
  signInAs,
  SUPERVISOR,
} from "./support/phone";
import { loginPage, refusal } from "./support/standInServer";

let server;
beforeEach(async () => (server = await freshPhone()));
afterEach(() => jest.restoreAllMocks());

const noConnection = () => Promise.reject(new TypeError("Network request failed"));
const uploadedCodes = () => server.uploads.map(({ bundleCode }) => bundleCode);
const queuedCodes = () => queue().map(({ payload }) => payload.bundleCode);

test("bundles upload in the order in which they were queued, and then leave the phone", async () => {
  await queueBundles("1", "2", "3");
  await flushQueue();
  expect(server.uploads.map(({ photo }) => photo)).toEqual(["photo of 1", "photo of 2", "photo of 3"]);
  expect(server.uploads[0]).toMatchObject({ thicknessMm: "38", extraLengthsMm: "[3000]", createdBy: MEASURER.id });
  expect(server.uploads[0]).not.toHaveProperty("grade");
  expect(queue()).toEqual([]);
  expect(await documents.list("photos")).toEqual([]);
});

test("a network error keeps the item queued, counts the attempt, and holds back those behind it", async () => {
  await queueBundles("1", "2");
  server.interceptors.push(noConnection);
  await flushQueue();
  expect(queue().map(({ attempts, lastError }) => [attempts, lastError])).toEqual([
    [1, "unreachable"],
    [0, null],
  ]);
  await flushQueue();
  expect(uploadedCodes()).toEqual(["1", "2"]);
});

test("an upload whose reply is lost makes one bundle", async () => {
  await queueBundles("1");
  server.interceptors.push((_, answer) => answer().then(noConnection));
  await flushQueue();
  expect(queuedCodes()).toEqual(["1"]);
  await flushQueue();
  expect([server.measurements.size, queue().length]).toEqual([1, 0]);
});

test.each([
  ["a Wi-Fi login page", loginPage],
  ["JSON that is not the bundle", () => new Response(JSON.stringify({ ok: true }))],
  ["a proxy's own refusal", () => new Response("Forbidden", { status: 403 })],
  ["too many requests", () => refusal(429, "too_many_attempts")],
])("an item stays queued when the answer is %s", async (_, answer) => {
  await queueBundles("1");
  server.interceptors.push(answer);
  await flushQueue();
  expect(queue()).toMatchObject([{ refusal: null, attempts: 1 }]);
  expect(await documents.readText(queue()[0].photoPath)).toBe("photo of 1");
});

test("behind a Wi-Fi login page the phone counts as offline, and stays signed in", async () => {
  await syncNow();
  server.interceptors.push(loginPage);
  await syncNow();
  expect([isOnline(), currentUser()]).toEqual([false, MEASURER]);
});

test("a refused item is parked while the rest go on, and is sent once it is corrected", async () => {
  server.store(measurementOf({ bundleCode: "1" }));
  await queueBundles("1", "2");
  await flushQueue();
  await flushQueue();
  expect(queue()).toMatchObject([{ attempts: 1, refusal: { code: "bundle_code_taken" } }]);
  await resend(queue()[0], { payload: { ...FORM, bundleCode: "1b" } });
  await flushQueue();
  expect(uploadedCodes()).toEqual(["2", "1b"]);
});

test("the rest pass an item that keeps getting server errors, which is tried again after a rest", async () => {
  await queueBundles("1", "2");
  for (let round = 0; round < 3; round++) {
    expect(uploadedCodes()).toEqual([]);
    server.interceptors.push(() => refusal(500, "internal"));
    await flushQueue();
  }
  await flushQueue();
  expect(uploadedCodes()).toEqual(["2"]);
  jest.spyOn(Date, "now").mockReturnValue(Date.now() + 16_000);
  await flushQueue();
  expect(uploadedCodes()).toEqual(["2", "1"]);
});

test("an upload of a bundle that the supervisor has deleted meanwhile is dropped", async () => {
  await queueBundles("1");
  server.interceptors.push(() => refusal(409, "measurement_deleted"));
  await flushQueue();
  expect(queue()).toEqual([]);
});

test("a 401 signs the user out and keeps the queue for their return", async () => {
  await queueBundles("1", "2");
  server.interceptors.push(() => refusal(401, "unauthenticated"));
  await flushQueue();
  expect([currentUser(), queuedCodes()]).toEqual([null, ["1", "2"]]);
  await signInAs(MEASURER);
  await flushQueue();
  expect(uploadedCodes()).toEqual(["1", "2"]);
});

test("a colleague's bundles are sent only when asked, and stay the colleague's", async () => {
  await queueBundles("1");
  signOut();
  await signInAs(SUPERVISOR);
  await flushQueue();
  expect(uploadedCodes()).toEqual([]);
  await sendForColleagues(queue());
  await flushQueue();
  expect(server.uploads).toMatchObject([{ bundleCode: "1", createdBy: MEASURER.id }]);
});

test("queued photos upload after an update has moved the documents folder and cleared the cache", async () => {
  await queueBundles("1", "2", "3");
  const moved = new Directory("file:///mock/after-update/");
  moved.create({ intermediates: true });
  new Directory(Paths.document, "photos").moveSync(moved);
  emptyFolder(Paths.cache);
  jest.spyOn(Paths, "document", "get").mockReturnValue(moved);
  useQueueStore.setState({ items: [] });

  await flushQueue();
  expect(server.uploads.map(({ photo }) => photo)).toEqual(["photo of 1", "photo of 2", "photo of 3"]);
});

test("200 synced bundles of 150 boards leave AsyncStorage's 6 MB free for the queue", async () => {
  for (let number = 0; number < 200; number++)
    server.store(measurementOf({ bundleCode: `S${number}`, boardCount: 150 }));
  await pullChanges();
  await queueBundles("1");

  const entries = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  const storedBytes = entries.reduce((sum, [key, value]) => sum + key.length + value.length, 0);
  expect([useMeasurementsStore.getState().summaries.size, queuedCodes()]).toEqual([200, ["1"]]);
  expect(storedBytes).toBeLessThan(10_000);
});

test("a bundle that storage cannot take is reported, and its photo is kept", async () => {
  const capture = await keepCapture(cameraPhoto("photo"));
  AsyncStorage.setItem.mockRejectedValueOnce(new Error("database or disk is full"));
  await expect(queueBundle(capture, FORM)).rejects.toThrow("disk is full");
  expect([queue(), currentWork().captures]).toEqual([[], [capture]]);
  expect(await documents.readText(capture.photoPath)).toBe("photo");
});

test("a new photo replaces an unused one, but never one that is queued", async () => {
  const unused = await keepCapture(cameraPhoto("unused"));
  const queued = await keepCapture(cameraPhoto("queued"));
  await queueBundle(queued, FORM);
  // As after a crash between queueing a photo and forgetting that it was unused.
  await changeWork({ captures: [queued] });
  await discardCapture(queued);
  expect(await documents.readText(unused.photoPath)).toBeNull();
  expect(await documents.readText(queued.photoPath)).toBe("queued");
});

test("a retake of a refused photo goes up under the same id and code", async () => {
  await queueBundles("1");
  const [{ measurementId }] = queue();
  server.interceptors.push(() => refusal(422, "photo_unreadable"));
  await flushQueue();
  await queueRetake(await keepCapture(cameraPhoto("better photo"), measurementId));
  await flushQueue();
  expect(server.uploads).toMatchObject([{ id: measurementId, bundleCode: "1", photo: "better photo" }]);
  expect(await documents.list("photos")).toEqual([]);
});

test("of two retakes that wait for one bundle, only the later is kept", async () => {
  await queueRetake(await keepCapture(cameraPhoto("first"), "bundle-1"));
  await queueRetake(await keepCapture(cameraPhoto("second"), "bundle-1"));
  const items = await loadQueue();
  expect(await Promise.all(items.map(({ photoPath }) => documents.readText(photoPath)))).toEqual(["second"]);
});

test("the phone keeps enough bundle numbers for a day offline, and uses each once", async () => {
  await syncNow();
  await queueBundles("1");
  expect(currentWork().numbers[0]).toBe(2);
  await changeWork({ numbers: currentWork().numbers.slice(-199) });
  await syncNow();
  expect(new Set(currentWork().numbers).size).toBe(300);
});

test("an unused photo outlasts the photos of other bundles", async () => {
  const unused = await keepCapture(cameraPhoto("new bundle"));
  const unusedRetake = await keepCapture(cameraPhoto("first retake"), "bundle-1");
  await queueRetake(await keepCapture(cameraPhoto("second retake"), "bundle-2"));
  expect(currentWork().captures).toEqual([unused, unusedRetake]);
  expect(await documents.readText(unused.photoPath)).toBe("new bundle");
  expect(await documents.readText(unusedRetake.photoPath)).toBe("first retake");
});

test("a stalled upload of a small photo is given up within a minute, and the next attempt gets longer", async () => {
  await queueBundles("1");
  jest.useFakeTimers({ doNotFake: ["nextTick", "queueMicrotask", "setImmediate"] });
  const stall = ({ signal }) => new Promise((_, reject) => signal.addEventListener("abort", reject));
  server.interceptors.push(stall, stall);
  const attemptsAfter = async (ms) => {
    await jest.advanceTimersByTimeAsync(ms);
    return queue()[0].attempts;
  };
  flushQueue();
  expect(await attemptsAfter(45_000)).toBe(1);
  flushQueue();
  expect(await attemptsAfter(45_000)).toBe(1);
  expect(await attemptsAfter(45_000)).toBe(2);
  jest.useRealTimers();
});
