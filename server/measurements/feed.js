// An account's feed lists each of its measurements once, in the order of their latest changes. Sync pages through it.
import { inSnapshot } from "../database/snapshot.js";
import { ApiError } from "../errors.js";
import { findSummaries, withDetails } from "./queries.js";

/** Moves a measurement to the end of the feed. The caller holds the account's lock, so positions commit in order. */
export async function markChanged(trx, { accountId, id }) {
  const { last } = await trx
    .selectFrom("changes")
    .select((table) => table.fn.max("position").as("last"))
    .where("accountId", "=", accountId)
    .executeTakeFirstOrThrow();
  // Keeping up with the clock means that, after a backup is restored, new changes still lie past every phone's cursor.
  const position = Math.max((last ?? 0) + 1, Date.now());
  await trx
    .insertInto("changes")
    .values({ measurementId: id, accountId, position })
    .onConflict((conflict) => conflict.column("measurementId").doUpdateSet({ position }))
    .execute();
}

/** Has phones fetch the user's bundles that wait for a redo again, though they have not changed themselves. */
export async function resendRedoRequests(trx, user) {
  const waiting = await trx
    .selectFrom("measurements")
    .select(["id", "accountId"])
    .where("status", "=", "redo_requested")
    .where("createdBy", "=", user.id)
    .execute();
  for (const measurement of waiting) await markChanged(trx, measurement);
}

/** Resolves to the id of the account that has, or once had, a measurement with this id; or to undefined. */
export async function findOwningAccount(db, id) {
  const change = await db.selectFrom("changes").select("accountId").where("measurementId", "=", id).executeTakeFirst();
  return change?.accountId;
}

function positionOf(cursor) {
  if (!cursor) return 0;
  if (!/^\d{1,15}$/.test(cursor)) throw new ApiError("invalid_cursor", { field: "since" });
  return Number(cursor);
}

/**
 * Resolves to the next `limit` changes after the cursor `since`: `{measurements, deletedIds, cursor, hasMore}`.
 * A measurement comes with its details if `detailed(summary)` says so.
 */
export function readChanges(db, accountId, { since, limit, detailed }) {
  return inSnapshot(db, async (trx) => {
    const start = positionOf(since);
    const following = await trx
      .selectFrom("changes")
      .select(["measurementId", "position"])
      .where("accountId", "=", accountId)
      .where("position", ">", start)
      .orderBy("position")
      .limit(limit + 1)
      .execute();
    const page = following.slice(0, limit);
    const ids = page.map((change) => change.measurementId);

    const summaries = await findSummaries(trx, ids);
    const details = await withDetails(trx, summaries.filter(detailed));
    const byId = new Map([...summaries, ...details].map((measurement) => [measurement.id, measurement]));
    return {
      measurements: ids.filter((id) => byId.has(id)).map((id) => byId.get(id)),
      deletedIds: ids.filter((id) => !byId.has(id)),
      cursor: String(page.at(-1)?.position ?? start),
      hasMore: following.length > limit,
    };
  });
}
