import { isPhoneDraft } from "../../../core/origin.js";
import { api, ApiError, isRefusal } from "../api/client";
import { fetchMeasurement, requestMeasurement } from "../api/measurements";
import { documents } from "../device/files";
import { isReplacedBy, mayReplace, reconcile } from "../editing/fate";
import { NO_HISTORY } from "../editing/history";
import { useConnectionStore } from "../state/connectionStore";
import { changeHistory, keepHistory, loadHistory } from "../state/editsStore";
import { keepAsPreview } from "../state/photoCache";
import { analysisPathOf, changeQueueItem, loadQueue, readAnalysis, removeFromQueue } from "../state/queueStore";
import { currentUser } from "../state/sessionStore";
import { singleFlight } from "../utils/concurrency";
import { pushWork } from "./submissions";

/** After this many failures an item no longer holds up those behind it. It is still tried for ever. */
const ATTEMPTS_BEFORE_OTHERS_PASS = 3;

// From then on it rests between attempts, twice as long each time, so that a broken server costs little mobile data.
const FIRST_REST_MS = 15_000;
const LONGEST_REST_MS = 600_000;

// A stalled upload is given up once a slow connection would have carried it. Each further attempt gets longer.
const UPLOAD_GRACE_MS = 30_000;
const SLOW_BYTES_PER_MS = 90;

const warn = (error) => console.warn("Work that follows an upload failed", error);

const restingUntil = new Map();
const isResting = (item) => restingUntil.get(item.localId) > Date.now();
useConnectionStore.subscribe(({ online }) => online && restingUntil.clear());

async function postPhoto(item, path, fields) {
  const photo = await documents.formPart(item.photoPath);
  if (!photo) throw new ApiError(422, { code: "photo_missing" });
  const formData = new FormData();
  for (const [name, value] of Object.entries({ ...fields, markerSideMm: item.markerSideMm })) {
    if (value != null) formData.append(name, Array.isArray(value) ? JSON.stringify(value) : String(value));
  }
  const analysis = item.analysed && (await documents.formPart(analysisPathOf(item)));
  if (analysis) formData.append("analysis", analysis);
  formData.append("photo", photo);
  return api.upload(path, formData, (UPLOAD_GRACE_MS + photo.size / SLOW_BYTES_PER_MS) * (1 + item.attempts));
}

// Both requests carry an id made on the phone, so sending one again after a lost reply changes nothing.
async function uploadNew(item) {
  const { measurementId: id, localId: photoId, payload, createdAt, createdBy } = item;
  // `sentAt` lets the server take this phone's clock error out of `createdAt`.
  const fields = { ...payload, id, photoId, createdAt, createdBy, sentAt: new Date().toISOString() };
  const measurement = await requestMeasurement(id, () => postPhoto(item, "/measurements", fields));
  if (!item.basis || measurement.photoId === photoId) return measurement;
  // The photo that this one replaced had arrived after all.
  const asRetake = { kind: "retake", form: payload };
  await changeQueueItem(photoId, asRetake);
  return uploadRetake({ ...item, ...asRetake });
}

async function uploadRetake(item) {
  const { measurementId: id, localId: photoId, payload, basis, createdBy } = item;
  let current = await fetchMeasurement(id);
  if (current.photoId !== photoId) {
    if (!mayReplace(basis, current)) throw new ApiError(409, { code: "version_conflict" });
    if (current.status === "analysing") throw new ApiError(503, { code: "unavailable" });
    // In a multipart form, empty text clears a field.
    const changes = Object.fromEntries(Object.entries(payload).map(([name, value]) => [name, value ?? ""]));
    const fields = { ...changes, photoId, version: current.version };
    current = await requestMeasurement(id, () => postPhoto(item, `/measurements/${id}/retake`, fields));
  }
  if (basis && isReplacedBy(basis, await loadHistory(createdBy, id))) await keepHistory(createdBy, id, NO_HISTORY);
  return current;
}

/** Gives the server an analysis that was made after its photo had left. Resolves to the measurement, taken or not. */
async function offerAnalysis(item) {
  const { measurementId: id, localId: photoId } = item;
  const body = { photoId, analysis: await readAnalysis(item) };
  return requestMeasurement(id, () => api.put(`/measurements/${id}/analysis`, body)).catch((error) =>
    isRefusal(error) ? fetchMeasurement(id) : Promise.reject(error),
  );
}

/** Moves the work on an analysed item over to the measurement that its upload made. */
async function handOver(item, uploaded) {
  const { measurementId: id, localId: photoId, senderId } = item;
  const measurement = isPhoneDraft(uploaded) ? uploaded : await offerAnalysis(item);
  await loadHistory(senderId, id);
  await changeHistory(senderId, id, (history) => reconcile(history, measurement));
  await keepAsPreview(senderId, { id, photoId }, await documents.formPart(item.photoPath)).catch(warn);
}

/** Sends one item, and resolves to whether the next may follow. */
async function send(item) {
  let analysed;
  try {
    const uploaded = await (item.kind === "retake" ? uploadRetake(item) : uploadNew(item));
    // The phone may have analysed the photo while it was under way.
    analysed = (await loadQueue()).find((now) => now.localId === item.localId && now.analysed);
    if (analysed) await handOver(analysed, uploaded);
  } catch (error) {
    // This one had arrived before, and the supervisor has since deleted it.
    if (error.code !== "measurement_deleted") return recordFailure(item, error);
  }
  await removeFromQueue(item);
  // Before the next photo, whose questions this bundle's answers may settle.
  if (analysed) await pushWork().catch(warn);
  return true;
}

async function recordFailure(item, error) {
  const attempts = item.attempts + 1;
  const refusal = isRefusal(error) ? { code: error.code, message: error.message } : null;
  await changeQueueItem(item.localId, { attempts, lastError: error.code ?? error.message, refusal });
  if (refusal) return true;
  if (attempts < ATTEMPTS_BEFORE_OTHERS_PASS) return false;
  const restMs = Math.min(FIRST_REST_MS * 2 ** (attempts - ATTEMPTS_BEFORE_OTHERS_PASS), LONGEST_REST_MS);
  restingUntil.set(item.localId, Date.now() + restMs);
  return true;
}

/** Uploads the signed-in user's queue in order. The phone drops its copy only when the server echoes the bundle's id. */
export const flushQueue = singleFlight(async () => {
  const tried = new Set();
  const isDue = (item) =>
    item.senderId === currentUser()?.id && !item.refusal && !isResting(item) && !tried.has(item.localId);
  for (;;) {
    const item = (await loadQueue()).find(isDue);
    if (!item) return;
    tried.add(item.localId);
    if (!(await send(item))) return;
  }
});
