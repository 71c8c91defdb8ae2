// History = {photoId, baseVersion, done: [Edit], undone: [Edit]}: the edits that the server does not have yet,
// and the photo and version that they were made on.

export const NO_HISTORY = { photoId: null, baseVersion: null, done: [], undone: [] };

/** What of a stored history still counts. Edits of a replaced photo mean nothing on the new one. */
export function historyFor(measurement, stored) {
  const isOutlived = stored.done.length === 0 && stored.baseVersion !== measurement.version;
  if (stored.photoId === measurement.photoId && !isOutlived) return stored;
  return startHistory(measurement, []);
}

export function startHistory({ photoId, version }, edits) {
  return { photoId, baseVersion: version, done: edits, undone: [] };
}

export function record(history, edit) {
  return { ...history, done: [...history.done, edit], undone: [] };
}

export function undo(history) {
  const { done, undone } = history;
  return done.length === 0 ? history : { ...history, done: done.slice(0, -1), undone: [...undone, done.at(-1)] };
}

export function redo(history) {
  const { done, undone } = history;
  return undone.length === 0 ? history : { ...history, done: [...done, undone.at(-1)], undone: undone.slice(0, -1) };
}
