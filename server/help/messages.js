// Messages from the contact form. The operator reads them with `lumber support`.
import { randomUUID } from "node:crypto";

/** Resolves to the message's id. Sending the same `id` again changes nothing. */
export async function saveMessage(db, user, { id = randomUUID(), message, language }) {
  const createdAt = new Date().toISOString();
  await db
    .insertInto("supportMessages")
    .values({ id, userId: user.id, language, message, createdAt })
    .onConflict((conflict) => conflict.column("id").doNothing())
    .execute();
  return id;
}

/**
 * Resolves to the latest `limit` messages, oldest first:
 * [{createdAt, language, message, displayName, email, accountName}].
 */
export async function latestMessages(db, { language, limit }) {
  const newestFirst = await db
    .selectFrom("supportMessages as m")
    .innerJoin("users", "users.id", "m.userId")
    .innerJoin("accounts", "accounts.id", "users.accountId")
    .select([
      "m.createdAt",
      "m.language",
      "m.message",
      "users.displayName",
      "users.email",
      "accounts.name as accountName",
    ])
    .$if(language !== undefined, (query) => query.where("m.language", "=", language))
    .orderBy("m.createdAt", "desc")
    .limit(limit)
    .execute();
  return newestFirst.reverse();
}
