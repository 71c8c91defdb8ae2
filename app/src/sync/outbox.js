import { documents } from "../device/files";
import { isOnline } from "../state/connectionStore";
import { addToQueue, changeQueueItem, loadQueue, removeFromQueue } from "../state/queueStore";
import { currentUser } from "../state/sessionStore";
import { changeSettings } from "../state/settingsStore";
import { captureFor, changeWork, currentWork } from "../state/workStore";
import { newId } from "../utils/newId";
import { flushQueue } from "./uploader";

// A photo's way into the queue. A capture is {id, photoPath, takenAt, retakeId}; its id becomes the item's localId.

function sendSoon() {
  if (isOnline()) flushQueue().catch((error) => console.warn("The queue was not read", error));
}

const capturesBut = ({ id }) => currentWork().captures.filter((capture) => capture.id !== id);

/** Moves a photo from the camera or the picker into lasting storage, in place of an unused one of the same bundle. */
export async function keepCapture(photo, retakeId = null) {
  const id = newId();
  const capture = { id, photoPath: `photos/${id}.jpg`, takenAt: new Date().toISOString(), retakeId };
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
  };
}

/** Queues a new bundle under the id of its capture, and remembers its form for the next one. */
export async function queueBundle(capture, form) {
  await addToQueue({ ...itemOf(capture), kind: "new", measurementId: capture.id, payload: form });
  const numbers = currentWork().numbers.filter((number) => String(number) !== form.bundleCode);
  await changeWork({ captures: capturesBut(capture), lastForm: form, numbers });
  changeSettings({ units: form.units, referenceType: form.referenceType });
  sendSoon();
}

/** Queues a new photo for the bundle `capture.retakeId`, in place of any photo of it that still waits here. */
export async function queueRetake(capture) {
  const { retakeId: measurementId, photoPath } = capture;
  const waiting = (await loadQueue()).find((item) => item.measurementId === measurementId);
  if (waiting?.kind === "new" && waiting.refusal) {
    // The server refused this bundle, so it has no record whose photo could be replaced.
    await changeQueueItem(waiting.localId, { photoPath, attempts: 0, refusal: null });
    await documents.remove(waiting.photoPath);
  } else {
    await addToQueue({ ...itemOf(capture), kind: "retake", measurementId, payload: {} });
    if (waiting?.kind === "retake" && waiting.localId !== capture.id) await removeFromQueue(waiting);
  }
  await changeWork({ captures: capturesBut(capture) });
  sendSoon();
}

/** Sends a parked item again, with a corrected form if one is given. */
export async function resend(item, payload = item.payload) {
  await changeQueueItem(item.localId, { payload, attempts: 0, refusal: null });
  sendSoon();
}

/** Makes the signed-in user the sender of a colleague's items. The bundles stay the colleague's. */
export async function sendForColleagues(items) {
  for (const item of items) await changeQueueItem(item.localId, { senderId: currentUser().id });
  sendSoon();
}
