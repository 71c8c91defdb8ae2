import { isRefusal, isStale } from "../api/client";
import { findMeasurement, saveMeasurement } from "../api/measurements";
import { savedFieldsOf, tallyAfter } from "../editing/edits";
import { fateOf, reconcile } from "../editing/fate";
import { areSameEdits, confirmed, hasUnsent } from "../editing/history";
import { currentBundle } from "../state/currentBundle";
import { changeHistory, currentHistory, loadUnsentHistories } from "../state/editsStore";
import { currentUser } from "../state/sessionStore";
import { inTurn } from "../utils/concurrency";

const takeTurn = inTurn();

// The version with which each history was last compared, so that one which waits for its author costs no requests.
const comparedAt = new WeakMap();

const fateNow = (user, id) => fateOf(currentHistory(user.id, id), currentBundle(id), user);

async function compareWithServer(user, id) {
  const measurement = await findMeasurement(id);
  if (!measurement) return;
  await changeHistory(user.id, id, (history) => reconcile(history, measurement));
  comparedAt.set(currentHistory(user.id, id), measurement.version);
}

async function save(user, id) {
  const before = currentHistory(user.id, id);
  if (!hasUnsent(before)) return;
  const { base, done, baseVersion: version, unconfirmed } = before;
  // The author may discard the edits, or start afresh, while they are under way.
  const change = (step) => changeHistory(user.id, id, (history) => (history.base === base ? step(history) : history));

  // Stored first: if the reply is lost, this is how the phone knows its own save from a colleague's.
  const others = unconfirmed.filter((edits) => !areSameEdits(edits, done));
  await change((history) => ({ ...history, unconfirmed: [...others, done] }));
  try {
    const saved = await saveMeasurement(id, { ...savedFieldsOf(tallyAfter(base, done)), version });
    await change((history) => confirmed(history, done, saved.version));
  } catch (error) {
    if (!isRefusal(error)) throw error;
    const refusal = isStale(error) ? null : { code: error.code, message: error.message };
    await change((history) => ({ ...history, unconfirmed, refusal: history.done === done ? refusal : null }));
    throw error;
  }
}

/** Saves a bundle's edits at the user's word. Resolves to the version that holds them. */
export function sendEdits(user, id) {
  return takeTurn(async () => {
    try {
      await save(user, id);
    } catch (error) {
      if (!isStale(error)) throw error;
      await compareWithServer(user, id);
      if (![null, "due", "unsaved"].includes(fateNow(user, id))) throw error;
      await save(user, id);
    }
    return currentHistory(user.id, id).baseVersion;
  });
}

async function pushEditsOf(user, id) {
  const [history, bundle] = [currentHistory(user.id, id), currentBundle(id)];
  if (currentUser()?.id !== user.id || !bundle || bundle.upload || [null, "waiting"].includes(fateNow(user, id)))
    return;
  const isLevel = history.base && history.baseVersion === bundle.version;
  if (!isLevel && comparedAt.get(history) !== bundle.version) await compareWithServer(user, id);
  if (fateNow(user, id) === "due") await save(user, id).catch((error) => isRefusal(error) || Promise.reject(error));
}

/** Sends the corrections that are due. One bundle's failure holds back no other. */
export async function pushEdits() {
  const user = currentUser();
  const failures = [];
  for (const id of await loadUnsentHistories(user.id)) {
    await takeTurn(() => pushEditsOf(user, id)).catch((error) => failures.push(error));
  }
  if (failures.length > 0) throw failures[0];
}
