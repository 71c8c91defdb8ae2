// An account's one webhook: its address, its signing secret and how its last delivery went.
import { randomBytes } from "node:crypto";
import { hastenMessages } from "./outbox.js";

/** Resolves to `{url, secret, lastResult (JSON text)}`, or to undefined. */
export const findWebhook = (db, accountId) =>
  db.selectFrom("webhooks").selectAll().where("accountId", "=", accountId).executeTakeFirst();

/** Resolves to `{url, secret, isNew}`. A new address gets a new secret. Waiting messages are tried again at once. */
export async function saveWebhook(trx, accountId, url) {
  await hastenMessages(trx, accountId);
  const current = await findWebhook(trx, accountId);
  if (current?.url === url) return current;

  const webhook = { url, secret: `whsec_${randomBytes(32).toString("base64")}`, lastResult: null };
  await trx
    .insertInto("webhooks")
    .values({ accountId, ...webhook })
    .onConflict((conflict) => conflict.column("accountId").doUpdateSet(webhook))
    .execute();
  return { ...webhook, isNew: true };
}

/** Removes the webhook with its waiting messages. Resolves to whether there was one. */
export async function removeWebhook(db, accountId) {
  const { numDeletedRows } = await db.deleteFrom("webhooks").where("accountId", "=", accountId).executeTakeFirst();
  return numDeletedRows > 0n;
}

/** Keeps a delivery's result, unless the address has changed meanwhile. */
export function recordResult(db, { accountId, url }, result) {
  return db
    .updateTable("webhooks")
    .set({ lastResult: JSON.stringify({ at: new Date().toISOString(), ...result }) })
    .where("accountId", "=", accountId)
    .where("url", "=", url)
    .execute();
}

/** Resolves to `{url, pending, lastResult}`, or to null. */
export async function describeWebhook(db, accountId) {
  const webhook = await findWebhook(db, accountId);
  if (!webhook) return null;
  const { pending } = await db
    .selectFrom("webhookMessages")
    .select((table) => table.fn.countAll().as("pending"))
    .where("accountId", "=", accountId)
    .executeTakeFirstOrThrow();
  return { url: webhook.url, pending, lastResult: JSON.parse(webhook.lastResult) };
}
