/**
 * How a queue item looks among the measurements: status "queued", no boards, and the item as `upload`. `stored` is the
 * server's record of the same bundle, if the phone knows one.
 */
export function withUpload(stored, item) {
  // The server has the photo already when only the reply to its upload was lost.
  const hasArrived = stored && (item?.kind === "new" || item?.localId === stored.photoId);
  if (!item || hasArrived) return stored ?? null;
  const { measurementId: id, payload, form, createdBy, createdByName, createdAt } = item;
  const { boards, tally, ...known } = stored ?? { id, bundleCode: "", ...form, createdBy, createdByName, createdAt };
  return { ...known, ...payload, status: "queued", boardCount: 0, volumeM3: 0, boardFeet: 0, upload: item };
}

// ISO times in UTC sort as text.
export const newestFirst = (a, b) => (a.createdAt < b.createdAt) - (a.createdAt > b.createdAt);
