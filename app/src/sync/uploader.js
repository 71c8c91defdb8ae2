import { api, ApiError, isRefusal } from "../api/client";
import { requestMeasurement } from "../api/measurements";
import { documents } from "../device/files";
import { useConnectionStore } from "../state/connectionStore";
import { changeQueueItem, loadQueue, removeFromQueue } from "../state/queueStore";
import { currentUser } from "../state/sessionStore";
import { singleFlight } from "../utils/concurrency";

/** After this many failures an item no longer holds up those behind it. It is still tried for ever. */
const ATTEMPTS_BEFORE_OTHERS_PASS = 3;

// From then on it rests between attempts, twice as long each time, so that a broken server costs little mobile data.
const FIRST_REST_MS = 15_000;
const LONGEST_REST_MS = 600_000;

// A stalled upload is given up once a slow connection would have carried it. Each further attempt gets longer.
const UPLOAD_GRACE_MS = 30_000;
const SLOW_BYTES_PER_MS = 90;

// How the server says that the supervisor has deleted the bundle, which leaves nothing to send.
const DELETED_CODES = { new: "measurement_deleted", retake: "not_found" };

const restingUntil = new Map();
const isResting = (item) => restingUntil.get(item.localId) > Date.now();
useConnectionStore.subscribe(({ online }) => online && restingUntil.clear());

async function postPhoto(item, path, fields) {
  const photo = await documents.formPart(item.photoPath);
  if (!photo) throw new ApiError(422, { code: "photo_missing" });
  const formData = new FormData();
  for (const [name, value] of Object.entries(fields)) {
    if (value !== null) formData.append(name, Array.isArray(value) ? JSON.stringify(value) : String(value));
  }
  formData.append("photo", photo);
  return api.upload(path, formData, (UPLOAD_GRACE_MS + photo.size / SLOW_BYTES_PER_MS) * (1 + item.attempts));
}

// Both requests carry an id made on the phone, so sending one again after a lost reply changes nothing.
function upload(item) {
  const { kind, localId, measurementId: id, payload, createdAt, createdBy } = item;
  if (kind === "retake") return postPhoto(item, `/measurements/${id}/retake`, { photoId: localId });
  return postPhoto(item, "/measurements", { ...payload, id, createdAt, createdBy });
}

/** Sends one item, and resolves to whether the next may follow. */
async function send(item) {
  try {
    await requestMeasurement(item.measurementId, () => upload(item));
  } catch (error) {
    if (error.code !== DELETED_CODES[item.kind]) return recordFailure(item, error);
  }
  await removeFromQueue(item);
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
