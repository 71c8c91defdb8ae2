/**
 * How a queue item looks among the measurements: status "queued", no boards, and the item as `upload`. `stored` is the
 * server's record of the same bundle, if the phone knows one.
 */
export function withUpload(stored, item) {
  // The server has a new bundle already when only the reply to its upload was lost.
  if (!item || (item.kind === "new" && stored)) return stored ?? null;
  const { measurementId: id, payload, createdBy, createdByName, createdAt } = item;
  const { boards, ...known } = stored ?? { id, bundleCode: "", createdBy, createdByName, createdAt, ...payload };
  return { ...known, status: "queued", boardCount: 0, volumeM3: 0, boardFeet: 0, upload: item };
}
