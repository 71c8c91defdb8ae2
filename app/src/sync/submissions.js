// "Submit when online". A submission is {bundleCode, units, photoId, shown: the totals that its user saw}. One that was
// stopped stays, with its `problem` and the bundle's `status` at that time, until its user has seen it.
import { habitsAfter } from "../../../core/habits.js";
import { isUnmoved } from "../../../core/origin.js";
import { headlineOf } from "../../../core/tally.js";
import { isRefusal, isStale } from "../api/client";
import { findMeasurement, performAction } from "../api/measurements";
import { fateOf, reconcile } from "../editing/fate";
import { currentBundle } from "../state/currentBundle";
import { loadHistory } from "../state/editsStore";
import { useQueueStore } from "../state/queueStore";
import { currentUser, refreshSession, useSessionStore } from "../state/sessionStore";
import { changeWork, currentWork } from "../state/workStore";
import { singleFlight } from "../utils/concurrency";
import { pushEdits } from "./pushEdits";

// In m³. Sums of the same boards differ by far less, and 1 mm on the smallest board is 1,500 times more.
const ROUNDING_M3 = 1e-9;

function keepSubmission(id, submission) {
  const { [id]: replaced, ...others } = currentWork().submissions;
  return changeWork({ submissions: submission ? { ...others, [id]: submission } : others });
}

/** Has the bundle submitted once the server holds it at the total of this editor's `tally`. */
export async function submitWhenOnline(measurement, tally) {
  const { bundleCode, units } = tally.form;
  const shown = { boardCount: tally.boardCount, volumeM3: tally.volumeM3, tally: headlineOf(tally) };
  await keepSubmission(measurement.id, { bundleCode, units, photoId: measurement.photoId, shown });
  const { account } = useSessionStore.getState();
  if (account) refreshSession("account", { ...account, ...habitsAfter(account, measurement, tally.choices.answers) });
}

/** Forgets a bundle's submission, waiting or stopped, if it has one. */
export const withdrawSubmission = (id) => currentWork().submissions[id] && keepSubmission(id, null);

const comesTo = (shown, { boardCount, volumeM3, tally }) =>
  boardCount === shown.boardCount &&
  tally.rule === shown.tally.rule &&
  Math.abs(volumeM3 - shown.volumeM3) < ROUNDING_M3 &&
  Math.abs(tally.volumeM3 - shown.tally.volumeM3) < ROUNDING_M3;

/** Whether it has been submitted since its photo was analysed, whatever became of it then. */
function wasSubmitted({ statusEvents }) {
  const lastOf = (status) => statusEvents.findLastIndex(({ toStatus }) => toStatus === status);
  return lastOf("submitted") > lastOf("analysing");
}

/** -> "wait", "submit", "done", or one of the problems: "deleted", "changed", "edits", "total". */
function nextStep({ photoId, shown }, measurement, history, user) {
  if (!measurement) return "deleted";
  if (measurement.photoId !== photoId) return "changed";
  const fate = fateOf(reconcile(history, measurement), measurement, user);
  if (measurement.status === "analysing" || fate === "due") return "wait";
  if (fate) return "edits";
  if (!comesTo(shown, measurement)) return "total";
  if (isUnmoved(measurement)) return "submit";
  return wasSubmitted(measurement) ? "done" : "changed";
}

async function pushSubmission(user, id, submission) {
  const isCurrent = () => currentWork().submissions[id] === submission;
  const settle = (outcome) => isCurrent() && keepSubmission(id, outcome);
  const stop = (problem) => settle({ ...submission, problem, status: currentBundle(id)?.status });
  if (submission.problem) return submission.status === currentBundle(id)?.status || settle(null);
  // Whoever is to send it.
  if (useQueueStore.getState().items.some(({ measurementId }) => measurementId === id)) return undefined;

  const measurement = await findMeasurement(id);
  const step = nextStep(submission, measurement, await loadHistory(user.id, id), user);
  if (step === "wait" || !isCurrent()) return undefined;
  if (step !== "submit") return step === "done" ? settle(null) : stop(step);
  return performAction("submit", measurement).then(
    () => settle(null),
    (error) => {
      if (!isRefusal(error)) throw error;
      // A bundle that has just moved on is looked at again by the next sync.
      return (isStale(error) && error.code !== "forbidden") || stop("refused");
    },
  );
}

/** Sends the corrections that are due, and then the submissions. One bundle's failure holds back no other. */
export const pushWork = singleFlight(async () => {
  const user = currentUser();
  const failures = [];
  const note = (error) => failures.push(error);
  await pushEdits().catch(note);
  for (const [id, submission] of Object.entries(currentWork().submissions)) {
    if (currentUser()?.id === user?.id) await pushSubmission(user, id, submission).catch(note);
  }
  if (failures.length > 0) throw failures[0];
});
