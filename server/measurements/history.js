import { randomUUID } from "node:crypto";
import { headlineOf } from "../../core/tally.js";

/** As measured, the totals are the tally. Any other rule adds its own figures. */
function totalsAsJson(measurement) {
  const { boardCount, volumeM3, boardFeet } = measurement;
  const tally = measurement.tallyRule === "measured" ? undefined : headlineOf(measurement);
  return JSON.stringify({ boardCount, volumeM3, boardFeet, tally });
}

/** Adds a change to the history. `kind` is "status", "retake", "edit", "ship" or "unship". */
export async function recordEvent(trx, before, after, { kind, byUser = null, comment = null }) {
  const totals = kind === "edit" ? { totalsBefore: totalsAsJson(before), totalsAfter: totalsAsJson(after) } : {};
  await trx
    .insertInto("events")
    .values({
      id: randomUUID(),
      measurementId: after.id,
      version: after.version,
      kind,
      // Until its upload, a measurement was queued on a phone.
      fromStatus: before?.status ?? "queued",
      toStatus: after.status,
      byUser,
      comment: comment || null,
      at: after.updatedAt,
      ...totals,
    })
    .execute();
}

/** Resolves to a Map from each of the measurement ids to its events, oldest first. */
export async function findHistories(db, ids) {
  const rows = await db
    .selectFrom("events")
    .leftJoin("users", "users.id", "events.byUser")
    .selectAll("events")
    .select("users.displayName as byUserName")
    .where("measurementId", "in", ids)
    .orderBy("version")
    .execute();

  const histories = new Map(ids.map((id) => [id, []]));
  for (const row of rows) {
    const event = { ...row, totalsBefore: JSON.parse(row.totalsBefore), totalsAfter: JSON.parse(row.totalsAfter) };
    histories.get(row.measurementId).push(event);
  }
  return histories;
}
