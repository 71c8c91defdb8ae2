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

/** Resolves to whether there was a key. */
export async function revokeKey(db, accountId) {
  const { numDeletedRows } = await db.deleteFrom("apiKeys").where("accountId", "=", accountId).executeTakeFirst();
  return numDeletedRows > 0n;
}

/** Resolves to the names of the deactivated users who have been the supervisor since the key was made. */
async function findFormerHolders(db, accountId, key) {
  const users = await db
    .selectFrom("users")
    .select("displayName")
    .where("accountId", "=", accountId)
    .where("active", "=", 0)
    .where("supervisedUntil", ">=", key.createdAt)
    .orderBy("supervisedUntil")
    .execute();
  return users.map((user) => user.displayName);
}

/** Resolves to `{hasKey, keyCreatedAt, keyKnownTo}`. A key that is known to anyone who has left should be replaced. */
export async function describeKey(db, accountId) {
  const key = await db.selectFrom("apiKeys").select("createdAt").where("accountId", "=", accountId).executeTakeFirst();
  const keyKnownTo = key ? await findFormerHolders(db, accountId, key) : [];
  return { hasKey: Boolean(key), keyCreatedAt: key?.createdAt ?? null, keyKnownTo };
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
