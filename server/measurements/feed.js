// An account's feed lists each of its measurements once, in the order of their latest changes. Sync pages through it.
import { inSnapshot } from "../database/snapshot.js";
import { cursorAt, lastPosition, positionOf } from "../sync/cursor.js";
import { fitToPage } from "../sync/page-size.js";
import { findSummaries, withDetails } from "./queries.js";

/** Moves a measurement to the end of the feed. The caller holds the account's lock, so positions commit in order. */
export async function markChanged(trx, { accountId, id }) {
  // Keeping up with the clock means that a position also tells when the account was last changed.
  const position = Math.max((await lastPosition(trx, accountId)) + 1, Date.now());
  await trx
    .insertInto("changes")
    .values({ measurementId: id, accountId, position })
    .onConflict((conflict) => conflict.column("measurementId").doUpdateSet({ position }))
    .execute();
}

/** Has phones fetch the user's bundles again, or those in one `status`, though they have not changed themselves. */
export async function resendBundlesOf(trx, user, status) {
  const bundles = await trx
    .selectFrom("measurements")
    .select(["id", "accountId"])
    .where("accountId", "=", user.accountId)
    .where("createdBy", "=", user.id)
    .$if(status !== undefined, (query) => query.where("status", "=", status))
    .execute();
  for (const measurement of bundles) await markChanged(trx, measurement);
}

/** Resolves to the id of the account that has, or once had, a measurement with this id; or to undefined. */
export async function findOwningAccount(db, id) {
  const change = await db.selectFrom("changes").select("accountId").where("measurementId", "=", id).executeTakeFirst();
  return change?.accountId;
}

/**
 * Resolves to the next `limit` changes after the cursor `since`: `{measurements, deletedIds, cursor, hasMore}`.
 * A measurement comes with its details if `detailed(summary)` says so. Large details make a page shorter.
 */
export function readChanges(db, accountId, { since, limit, detailed }) {
  return inSnapshot(db, async (trx) => {
    const start = await positionOf(trx, accountId, since);
    const following = await trx
      .selectFrom("changes")
      .select(["measurementId", "position"])
      .where("accountId", "=", accountId)
      .where("position", ">", start)
      .orderBy("position")
      .limit(limit + 1)
      .execute();
    const wanted = following.slice(0, limit).map((change) => change.measurementId);
    const summaries = await findSummaries(trx, wanted);
    const ids = await fitToPage(trx, wanted, summaries.filter(detailed));

    const onPage = summaries.filter(({ id }) => ids.includes(id));
    const details = await withDetails(trx, onPage.filter(detailed));
    const byId = new Map([...onPage, ...details].map((measurement) => [measurement.id, measurement]));
    return {
      measurements: ids.filter((id) => byId.has(id)).map((id) => byId.get(id)),
      deletedIds: ids.filter((id) => !byId.has(id)),
      cursor: await cursorAt(trx, following[ids.length - 1]?.position ?? start),
      hasMore: following.length > ids.length,
    };
  });
}
