// An account has at most one inventory API key, and only its hash is stored.
import { hashToken, newToken } from "../auth/tokens.js";

// Lets people and secret scanners tell a key from other secrets.
const KEY_PREFIX = "lumber_";

/** Resolves to a new key, which replaces any earlier one. */
export async function generateKey(db, accountId) {
  const key = KEY_PREFIX + newToken();
  const stored = { keyHash: hashToken(key), createdAt: new Date().toISOString() };
  await db
    .insertInto("apiKeys")
    .values({ accountId, ...stored })
    .onConflict((conflict) => conflict.column("accountId").doUpdateSet(stored))
    .execute();
  return key;
}

export const revokeKey = (db, accountId) => db.deleteFrom("apiKeys").where("accountId", "=", accountId).execute();

/** Resolves to `{hasKey, keyCreatedAt}`. */
export async function describeKey(db, accountId) {
  const key = await db.selectFrom("apiKeys").select("createdAt").where("accountId", "=", accountId).executeTakeFirst();
  return { hasKey: Boolean(key), keyCreatedAt: key?.createdAt ?? null };
}

/** Resolves to the id of the account that a key opens, or to undefined. */
export async function findKeyAccount(db, key) {
  const row = await db
    .selectFrom("apiKeys")
    .select("accountId")
    .where("keyHash", "=", hashToken(key))
    .executeTakeFirst();
  return row?.accountId;
}
