// A one-time code from the supervisor lets a measurer set a new password. A user has one at most, kept as its hash.
import { hashToken } from "../auth/tokens.js";
import { ApiError } from "../errors.js";
import { newCode } from "./codes.js";

const LIFETIME_MS = 24 * 60 * 60 * 1000;

/** Resolves to `{code, expiresAt}`. The code replaces the user's earlier one. */
export async function createResetCode(trx, { id, accountId }) {
  const code = newCode();
  const expiresAt = new Date(Date.now() + LIFETIME_MS).toISOString();
  await endResetCode(trx, id);
  await trx
    .insertInto("resetCodes")
    .values({ userId: id, accountId, codeHash: hashToken(code), expiresAt })
    .execute();
  return { code, expiresAt };
}

/** Throws unless `code` is the user's open one. The refusal is the same for any reason, so it tells a guesser nothing. */
export async function requireResetCode(db, userId, code) {
  const open = await db
    .selectFrom("resetCodes")
    .select("userId")
    .where("userId", "=", userId)
    .where("codeHash", "=", hashToken(code))
    .where("expiresAt", ">", new Date().toISOString())
    .executeTakeFirst();
  if (!open) throw new ApiError("reset_code_invalid", { field: "code" });
}

export const endResetCode = (trx, userId) => trx.deleteFrom("resetCodes").where("userId", "=", userId).execute();

export const endAllResetCodes = (trx, accountId) =>
  trx.deleteFrom("resetCodes").where("accountId", "=", accountId).execute();
