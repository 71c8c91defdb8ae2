import { documents } from "../device/files";
import { basisOverQueued, isReplacedBy, retakeBasis } from "../editing/fate";
import { NO_HISTORY } from "../editing/history";
import { isOnline } from "../state/connectionStore";
import { currentBundle } from "../state/currentBundle";
import { currentHistory, keepHistory, loadHistory } from "../state/editsStore";
import { useMeasurementsStore } from "../state/measurementsStore";
import { addToQueue, analysisPathOf, changeQueueItem, loadQueue, removeFromQueue } from "../state/queueStore";
import { currentUser, useSessionStore } from "../state/sessionStore";
import { captureFor, changeWork, currentWork } from "../state/workStore";
import { formOf } from "../utils/bundleForm";
import { newId } from "../utils/newId";
import { analysedFields, withUpload } from "../utils/queuedBundle";
import { withdrawSubmission } from "./submissions";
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

function itemOf(capture, formChanges) {
  const user = currentUser();
  return {
    localId: capture.id,
    photoPath: capture.photoPath,
    createdAt: capture.takenAt,
    accountId: user.accountId,
    senderId: user.id,
    createdBy: user.id,
    createdByName: user.displayName,
    markerSideMm: formChanges?.markerSideMm ?? useSessionStore.getState().account?.markerSideMm,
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
  const [history, item] = [currentHistory(user.id, id), currentBundle(id)?.upload];
  if (item) return basisOverQueued(history, item);
  return measurement ? retakeBasis(history, measurement, user) : null;
}

/** Queues a new photo for the bundle `capture.retakeId`, in place of any photo of it that still waits here. */
export async function queueRetake(capture, basis = currentBasis(capture.retakeId)) {
  const { retakeId: measurementId } = capture;
  const waiting = (await loadQueue()).find((item) => item.measurementId === measurementId);
  const summary = useMeasurementsStore.getState().summaries.get(measurementId);
  await withdrawSubmission(measurementId);
  // The app may have stopped just after queueing this very photo.
  if (waiting?.localId !== capture.id) {
    const fresh = {
      kind: "retake",
      measurementId,
      form: summary && formOf(summary),
      payload: basis?.formChanges ?? {},
    };
    // While a photo waited, the server's boards were out of sight, so the user has seen nothing newer.
    if (withUpload(summary, waiting)?.upload) await queueInPlaceOf(waiting, capture);
    else await addToQueue({ ...itemOf(capture, fresh.payload), ...fresh, basis });
    if (waiting) await removeFromQueue(waiting);
  }
  await changeWork({ captures: capturesBut(capture) });
  sendSoon();
}

async function queueInPlaceOf({ analysed, analysisStarts, ...waiting }, capture) {
  const { measurementId, kind, createdAt, createdBy, createdByName } = waiting;
  const basis = basisOverQueued(await loadHistory(currentUser().id, measurementId), waiting);
  const payload = { ...waiting.payload, ...basis.formChanges };
  const origin = kind === "new" && { createdAt, createdBy, createdByName };
  await addToQueue({ ...waiting, ...UNTRIED, ...itemOf(capture, payload), ...origin, payload, basis });
  await forgetEditsOn(waiting);
}

async function forgetEdits(id, isGivenUp) {
  const userId = currentUser().id;
  if (isGivenUp(await loadHistory(userId, id))) await keepHistory(userId, id, NO_HISTORY);
}

const forgetEditsOn = ({ measurementId, localId }) => forgetEdits(measurementId, ({ photoId }) => photoId === localId);

/** Gives a queue item the phone's analysis of its photo, which from then on is its bundle's tally. */
export async function keepAnalysis(item, analysis) {
  const { localId, measurementId, basis } = item;
  const analysed = analysedFields(currentBundle(measurementId), analysis, useSessionStore.getState().account);
  await documents.write(analysisPathOf(item), JSON.stringify(analysis));
  // A bundle has one history, so the edits that a retake gave up make room now.
  if (basis) await forgetEdits(measurementId, (history) => isReplacedBy(basis, history));
  await changeQueueItem(localId, { analysed });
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
  await withdrawSubmission(measurementId);
  const hasArrived = currentBundle(measurementId)?.photoId === localId;
  if (!hasArrived) await forgetEditsOn(item);
}

/** Makes the signed-in user the sender of a colleague's items. The bundles stay the colleague's. */
export async function sendForColleagues(items) {
  for (const item of items) await changeQueueItem(item.localId, { senderId: currentUser().id });
  sendSoon();
}
