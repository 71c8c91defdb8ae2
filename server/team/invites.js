import { ApiError } from "../errors.js";
import { newCode } from "./codes.js";

const LIFETIME_MS = 7 * 24 * 60 * 60 * 1000;

const toInvite = ({ code, createdAt, expiresAt }) => ({ code, role: "measurer", createdAt, expiresAt });
const selectUnused = (db) => db.selectFrom("invites").selectAll().where("usedBy", "is", null);

/** Resolves to a new Invite: `{code, role, createdAt, expiresAt}`. */
export async function createInvite(db, supervisor) {
  const now = Date.now();
  const inserted = await db
    .insertInto("invites")
    .values({
      code: newCode(),
      accountId: supervisor.accountId,
      createdBy: supervisor.id,
      createdAt: new Date(now).toISOString(),
      expiresAt: new Date(now + LIFETIME_MS).toISOString(),
    })
    .onConflict((conflict) => conflict.column("code").doNothing())
    .returningAll()
    .executeTakeFirst();
  return inserted ? toInvite(inserted) : createInvite(db, supervisor);
}

/** Resolves to the Invites that can still be used, newest first. */
export async function listOpenInvites(db, accountId) {
  const rows = await selectUnused(db)
    .where("accountId", "=", accountId)
    .where("expiresAt", ">", new Date().toISOString())
    .orderBy("createdAt", "desc")
    .execute();
  return rows.map(toInvite);
}

/** Resolves to the invite's row, or throws the reason why the code cannot be used. */
export async function loadOpenInvite(db, code) {
  const invite = await selectUnused(db).where("code", "=", code).executeTakeFirst();
  if (!invite) throw new ApiError("invite_invalid", { field: "code" });
  if (Date.parse(invite.expiresAt) <= Date.now()) throw new ApiError("invite_expired", { field: "code" });
  return invite;
}

export async function markInviteUsed(db, code, userId) {
  await db.updateTable("invites").set({ usedBy: userId }).where("code", "=", code).execute();
}

/** A code that has been used cannot be revoked, and the supervisor must not be led to think that it was. */
export async function revokeInvite(db, { accountId }, code) {
  const { numDeletedRows } = await db
    .deleteFrom("invites")
    .where("accountId", "=", accountId)
    .where("code", "=", code)
    .where("usedBy", "is", null)
    .executeTakeFirstOrThrow();
  if (numDeletedRows === 0n) throw new ApiError("not_found", { message: "No open invite has this code." });
}

/** Ends the open invites that a user made or could read while they were the supervisor. */
export async function endInvitesKnownTo(db, { id, accountId }) {
  await db
    .deleteFrom("invites")
    .where("accountId", "=", accountId)
    .where("usedBy", "is", null)
    .where("createdAt", "<=", db.selectFrom("users").select("supervisedUntil").where("id", "=", id))
    .execute();
}
