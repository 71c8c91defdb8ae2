// History = {
//   base          the measurement that the first edit was made on; null in what an earlier release stored
//   done, undone  [Edit] on top of `base`. A save leaves them as they are, so that undo reaches past it.
//   saved         what `done` was when the server last agreed, and `baseVersion` the version that it then had
//   unconfirmed   what `done` was at each save since then whose reply never came
//   refusal       {code, message} when the server will not take `done` as it stands
//   photoId
// }

export const NO_HISTORY = {
  photoId: null,
  baseVersion: null,
  base: null,
  done: [],
  undone: [],
  saved: [],
  unconfirmed: [],
  refusal: null,
};

export function startHistory({ statusEvents, upload, ...base }, edits) {
  return { ...NO_HISTORY, photoId: base.photoId, baseVersion: base.version, base, done: edits };
}

const withEdits = (history, done, undone) => ({ ...history, done, undone, refusal: null });

export const record = (history, edit) => withEdits(history, [...history.done, edit], []);

export function undo(history) {
  const { done, undone } = history;
  return done.length === 0 ? history : withEdits(history, done.slice(0, -1), [...undone, done.at(-1)]);
}

export function redo(history) {
  const { done, undone } = history;
  return undone.length === 0 ? history : withEdits(history, [...done, undone.at(-1)], undone.slice(0, -1));
}

/** The history once the server is known to hold the edits `saved`, at `version`. */
export function confirmed(history, saved, version) {
  return { ...history, baseVersion: version, saved, unconfirmed: [], refusal: null };
}

/** Each list of edits that the server may hold through this phone's doing. */
export const listsSent = ({ saved, unconfirmed }) => [saved, ...unconfirmed];

function sharedStart(edits, others) {
  const differs = (edit, i) => edit !== others[i] && JSON.stringify(edit) !== JSON.stringify(others[i]);
  const first = edits.findIndex(differs);
  return first < 0 ? edits.length : first;
}

export const areSameEdits = (edits, others) =>
  edits.length === others.length && sharedStart(edits, others) === edits.length;

/** Whether the server may hold anything but what the user last saw. */
export const hasUnsent = (history) => listsSent(history).some((edits) => !areSameEdits(edits, history.done));

/** {made: the edits that the server lacks, withdrawn: those that it has or may have, but that were then undone} */
export function unsentEdits(history) {
  const { done, saved } = history;
  const withdrawn = listsSent(history).flatMap((edits) => edits.slice(sharedStart(edits, done)));
  return {
    made: done.slice(sharedStart(done, saved)),
    withdrawn: [...new Map(withdrawn.map((edit) => [JSON.stringify(edit), edit])).values()],
  };
}
