// Webhook messages are rows, written in the transaction of the change that they tell of, so that none is lost or
// sent for a change that was rolled back. `dueAt` is in milliseconds since 1970.
import { randomUUID } from "node:crypto";
import { isPublished } from "../../core/rights.js";
import { headlineOf } from "../../core/tally.js";

function eventOf(before, after) {
  const [wasPublished, published] = [before, after].map((summary) => summary !== null && isPublished(summary));
  if (!published) return wasPublished ? "withdrawn" : null;
  if (after.shippedAt !== before.shippedAt) return after.shippedAt ? "shipped" : "unshipped";
  if (after.status === "locked" && before.status !== "locked") return "locked";
  return wasPublished ? "changed" : "submitted";
}

/** The change listener that queues a message, if the account has a webhook and an inventory system would care. */
export async function queueWebhookMessage(trx, { before, after }) {
  const event = eventOf(before, after);
  if (!event) return;
  const current = after ?? { ...before, status: "deleted", version: before.version + 1 };
  const { id, accountId, bundleCode, status, version, boardCount, volumeM3, boardFeet, shippedAt, loadNumber } =
    current;
  const webhook = await trx.selectFrom("webhooks").select("url").where("accountId", "=", accountId).executeTakeFirst();
  if (!webhook) return;

  const payload = JSON.stringify({
    type: `measurement.${event}`,
    timestamp: new Date().toISOString(),
    data: {
      id,
      accountId,
      bundleCode,
      status,
      version,
      boardCount,
      volumeM3,
      boardFeet,
      tally: headlineOf(current),
      shippedAt,
      loadNumber,
    },
  });
  await trx
    .insertInto("webhookMessages")
    .values({ id: `msg_${randomUUID()}`, accountId, payload, attempts: 0, dueAt: Date.now() })
    .execute();
}

const dueMessages = (db) => db.selectFrom("webhookMessages").where("dueAt", "<=", Date.now());

/** Resolves to the ids of the accounts that have a message to send now. */
export async function accountsWithDueMessages(db) {
  const rows = await dueMessages(db).select("accountId").distinct().execute();
  return rows.map((row) => row.accountId);
}

/**
 * Takes the account's longest-due message, and keeps other servers off it for `holdSeconds`; if this one dies, the
 * message falls due again by itself. Resolves to undefined if none is due, or if another server got there first.
 */
export async function claimMessage(db, accountId, holdSeconds) {
  const next = await dueMessages(db)
    .select(["id", "dueAt"])
    .where("accountId", "=", accountId)
    .orderBy("dueAt")
    .limit(1)
    .executeTakeFirst();
  if (!next) return undefined;
  return db
    .updateTable("webhookMessages")
    .set({ dueAt: Date.now() + holdSeconds * 1000 })
    .where("id", "=", next.id)
    .where("dueAt", "=", next.dueAt)
    .returningAll()
    .executeTakeFirst();
}

/** Puts a claimed message back, to be tried again in `seconds`. */
export function postponeMessage(db, { id, attempts }, seconds) {
  const dueAt = Date.now() + Math.round(seconds * 1000);
  return db.updateTable("webhookMessages").set({ attempts, dueAt }).where("id", "=", id).execute();
}

export const removeMessage = (db, { id }) => db.deleteFrom("webhookMessages").where("id", "=", id).execute();

/** Makes the messages that wait for a retry due now. */
export function hastenMessages(db, accountId) {
  return db
    .updateTable("webhookMessages")
    .set({ dueAt: Date.now() })
    .where("accountId", "=", accountId)
    .where("attempts", ">", 0)
    .execute();
}
