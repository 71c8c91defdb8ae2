// What the bundle form can be about: {id, initial (core's Form), send(form)}, with the `photoPath` of a photo on the
// phone. Each function gives null when its subject is gone.
import { ruleOf } from "../../../../core/tally-rules.js";
import { saveMeasurement } from "../../api/measurements";
import { formChanges, tallyAfter } from "../../editing/edits";
import { hasUnsent, record } from "../../editing/history";
import { currentBundle } from "../../state/currentBundle";
import { changeHistory, currentHistory } from "../../state/editsStore";
import { useQueueStore } from "../../state/queueStore";
import { currentUser, useSessionStore } from "../../state/sessionStore";
import { useSettingsStore } from "../../state/settingsStore";
import { takenCodes } from "../../state/takenCodes";
import { captureFor, changeWork, currentWork } from "../../state/workStore";
import { queueBundle, resend } from "../../sync/outbox";
import { formOf } from "../../utils/bundleForm";
import { nextForm, nextRule } from "./nextBundle";

function presentForm(id) {
  const history = currentHistory(currentUser().id, id);
  const bundle = hasUnsent(history) && history.base ? tallyAfter(history.base, history.done).form : currentBundle(id);
  return bundle && formOf(bundle);
}

/** The photo just taken. What is typed for it is kept as `entry`, so that it outlasts a change of photo. */
export function newBundle() {
  const work = currentWork();
  const capture = captureFor(work, null);
  if (!capture) return null;
  const { account } = useSessionStore.getState();
  const next = nextForm(work, useSettingsStore.getState(), takenCodes(), work.lastId && presentForm(work.lastId));
  return {
    ...capture,
    initial: { ...next, ...nextRule(work, next, account) },
    entry: work.entry,
    keepEntry: (entry) => changeWork({ entry }),
    async send(form) {
      await queueBundle(capture, form);
      if (account) await changeWork({ accountRule: ruleOf(account) });
    },
  };
}

/** An upload that the server refused. */
export function parkedUpload(localId) {
  const item = useQueueStore.getState().items.find((candidate) => candidate.localId === localId);
  if (!item?.refusal) return null;
  const id = item.measurementId;
  const queued = { ...item.form, ...item.payload };
  const isEdited = currentHistory(currentUser().id, id).photoId === localId;
  const initial = isEdited ? presentForm(id) : queued;
  async function send(form) {
    // The edits of the phone's own tally are made again after the upload, and must not take this change back.
    const edit = { type: "changeForm", changes: formChanges(initial, form) };
    if (isEdited) await changeHistory(currentUser().id, id, (history) => record(history, edit));
    await resend(item, { payload: { ...item.payload, ...formChanges(queued, form) } });
  }
  return { id, photoPath: item.photoPath, initial, send };
}

/** A bundle whose analysis failed, and that so has no Results on which to edit its form. */
export function failedBundle(id) {
  const bundle = currentBundle(id);
  if (!bundle) return null;
  const initial = formOf(bundle);
  const send = (form) => saveMeasurement(id, { ...formChanges(initial, form), version: bundle.version });
  return { id, initial, send, isStored: true };
}
