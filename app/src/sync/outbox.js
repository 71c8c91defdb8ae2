import { documents } from "../device/files";
import { retakeBasis } from "../editing/fate";
import { NO_HISTORY } from "../editing/history";
import { isOnline } from "../state/connectionStore";
import { currentHistory, keepHistory } from "../state/editsStore";
import { useMeasurementsStore } from "../state/measurementsStore";
import { addToQueue, changeQueueItem, loadQueue, removeFromQueue } from "../state/queueStore";
import { currentUser, useSessionStore } from "../state/sessionStore";
import { captureFor, changeWork, currentWork } from "../state/workStore";
import { formOf } from "../utils/bundleForm";
import { newId } from "../utils/newId";
import { flushQueue } from "./uploader";

// A photo's way into the queue. A capture is {id, photoPath, takenAt, retakeId, basis}; its id becomes the localId.

const UNTRIED = { attempts: 0, lastError: null, refusal: null };
const DISCARDS_KEPT = 50;

function sendSoon() {
  if (isOnline()) flushQueue().catch((error) => console.warn("The queue was not read", error));
}

const capturesBut = ({ id }) => currentWork().captures.filter((capture) => capture.id !== id);

/** Moves a photo from the camera or the picker into lasting storage, in place of an unused one of the same bundle. */
export async function keepCapture(photo, retakeId = null, basis = null) {
  const id = newId();
  const capture = { id, photoPath: `photos/${id}.jpg`, takenAt: new Date().toISOString(), retakeId, basis };
  await documents.adopt(photo, capture.photoPath);
  const replaced = captureFor(currentWork(), retakeId);
  if (replaced) await discardCapture(replaced);
  await changeWork({ captures: [...currentWork().captures, capture] });
  return capture;
}

export async function discardCapture(capture) {
  await changeWork({ captures: capturesBut(capture) });
  // The app may have stopped just after queueing it, and then the photo belongs to the queue.
  const isQueued = (await loadQueue()).some((item) => item.photoPath === capture.photoPath);
  if (!isQueued) await documents.remove(capture.photoPath);
}

function itemOf(capture) {
  const user = currentUser();
  return {
    localId: capture.id,
    photoPath: capture.photoPath,
    createdAt: capture.takenAt,
    accountId: user.accountId,
    senderId: user.id,
    createdBy: user.id,
    createdByName: user.displayName,
    markerSideMm: useSessionStore.getState().account?.markerSideMm,
  };
}

/** Queues a new bundle under the id of its capture, and remembers its form for the next one. */
export async function queueBundle(capture, form) {
  await addToQueue({ ...itemOf(capture), kind: "new", measurementId: capture.id, payload: form });
  const numbers = currentWork().numbers.filter((number) => String(number) !== form.bundleCode);
  const isOwnCode = numbers.length === currentWork().numbers.length;
  const last = { lastForm: form, lastId: capture.id, isOwnCode };
  await changeWork({ ...last, captures: capturesBut(capture), entry: null, numbers });
  sendSoon();
}

/** What a retake of the bundle stands on, going by what the phone now shows of it; null if it knows no such bundle. */
export function currentBasis(id) {
  const { details, summaries } = useMeasurementsStore.getState();
  const [measurement, user] = [details.get(id) ?? summaries.get(id), currentUser()];
  return measurement ? retakeBasis(currentHistory(user.id, id), measurement, user) : null;
}

/** Queues a new photo for the bundle `capture.retakeId`, in place of any photo of it that still waits here. */
export async function queueRetake(capture, basis = currentBasis(capture.retakeId)) {
  const { retakeId: measurementId, photoPath } = capture;
  const waiting = (await loadQueue()).find((item) => item.measurementId === measurementId);
  if (waiting?.kind === "new" && waiting.refusal) {
    // The server refused this bundle, so it has no record whose photo could be replaced.
    await changeQueueItem(waiting.localId, { photoPath, ...UNTRIED });
    await documents.remove(waiting.photoPath);
  } else {
    const summary = useMeasurementsStore.getState().summaries.get(measurementId);
    const fresh = { form: summary && formOf(summary), payload: basis?.formChanges ?? {}, basis };
    // While a retake waited, its bundle's boards were out of sight, so the user has seen nothing newer.
    const isUnseen = waiting?.kind === "retake" && waiting.localId !== summary?.photoId;
    await addToQueue({
      ...fresh,
      ...(isUnseen && waiting),
      ...UNTRIED,
      ...itemOf(capture),
      kind: "retake",
      measurementId,
    });
    if (waiting?.kind === "retake" && waiting.localId !== capture.id) await removeFromQueue(waiting);
  }
  await changeWork({ captures: capturesBut(capture) });
  sendSoon();
}

/** Sends a parked item again, with any `changes`, such as a corrected `payload`. */
export async function resend(item, changes = {}) {
  await changeQueueItem(item.localId, { ...changes, ...UNTRIED });
  sendSoon();
}

/** Sends a retake that was parked because its bundle had changed. It replaces `measurement`, but nothing later. */
export const resendOver = (item, { version }) => resend(item, { basis: { ...item.basis, version } });

/** Takes an item off the phone. It is remembered, because it may turn out to have reached the server already. */
export async function discardUpload(item) {
  const { localId, measurementId } = item;
  await changeWork({
    discarded: [...currentWork().discarded, { measurementId, photoId: localId }].slice(-DISCARDS_KEPT),
  });
  await removeFromQueue(item);
  const hasArrived = useMeasurementsStore.getState().summaries.has(measurementId);
  if (item.kind === "new" && !hasArrived) await keepHistory(currentUser().id, measurementId, NO_HISTORY);
}

/** Makes the signed-in user the sender of a colleague's items. The bundles stay the colleague's. */
export async function sendForColleagues(items) {
  for (const item of items) await changeQueueItem(item.localId, { senderId: currentUser().id });
  sendSoon();
}
